import { useEffect } from "react";
import { makeMutable } from "react-native-reanimated";
import { createStore, useStore } from "zustand";

import type {
  Camera,
  CameraPermission,
  CameraSession,
  CameraSessionOptions,
  CaptureKeyPhase,
  FlashMode,
  Gravity,
  InterruptionReason,
  NormalizedPoint,
} from "../../lib/camera/camera";
import type { Orientation, OrientedImage } from "../../lib/imaging/orientation";
import type { FileUri } from "../../lib/storage/fileStore";
import { createGrayJpeg, decodeImage } from "../skiaFixtures";
import type { FakeDisk } from "./disk.fake";

export class FakeCamera implements Camera {
  /** A change renders the components that use the camera's hooks. */
  state = createStore(() => ({
    isGranted: true,
    canRequest: false,
    deviceOrientation: "up" as Orientation,
    isStarting: false,
    isInterrupted: false,
    /** Reported while `isInterrupted`. */
    interruptionReason: "inUse" as InterruptionReason,
  }));
  gravity = makeMutable<Gravity | null>({ x: 0, y: -1, z: 0 });
  lensZoomFactors = { back: [0.5, 1, 2], front: [1] };
  frame: OrientedImage | null = {
    image: decodeImage(createGrayJpeg({ width: 8, height: 6 })),
    orientation: "left",
    isMirrored: false,
  };
  /** Long by default, because Jest draws each frame on the CPU. */
  frameIntervalMs = 1500;
  photoBytes = createGrayJpeg();
  captureDurationMs = 0;
  /** The options of the latest `useSession` render. */
  options!: CameraSessionOptions;
  /** While this is empty, the volume keys change the volume. */
  captureKeyListeners = new Set<(phase: CaptureKeyPhase) => void>();

  requestPermission = jest.fn(async () => {});
  focusAt = jest.fn(async (_sensorPoint: NormalizedPoint) => {});
  capturePhoto = jest.fn(async (_flashMode: FlashMode): Promise<FileUri> => {
    if (this.captureDurationMs > 0)
      await new Promise((resolve) =>
        setTimeout(resolve, this.captureDurationMs),
      );
    return this.disk.createTemporaryFile(this.photoBytes);
  });

  useDeviceOrientation = useDeviceOrientation.bind(null, this);
  useGravity = () => this.gravity;
  usePermission = usePermission.bind(null, this);
  useSession = useSession.bind(null, this);

  constructor(private disk: FakeDisk) {}

  addCaptureKeyListener = (listener: (phase: CaptureKeyPhase) => void) => {
    this.captureKeyListeners.add(listener);
    return () => void this.captureKeyListeners.delete(listener);
  };

  emitCaptureKey(phase: CaptureKeyPhase) {
    this.captureKeyListeners.forEach((listener) => listener(phase));
  }
}

function useDeviceOrientation(camera: FakeCamera): Orientation {
  return useStore(camera.state).deviceOrientation;
}

function usePermission(camera: FakeCamera): CameraPermission {
  const { isGranted, canRequest } = useStore(camera.state);
  return { isGranted, canRequest, requestPermission: camera.requestPermission };
}

function useSession(
  camera: FakeCamera,
  options: CameraSessionOptions,
): CameraSession {
  const { isActive, onFrame, position, usesPlainPreview } = options;
  const { isStarting, isInterrupted, interruptionReason } = useStore(
    camera.state,
  );
  const isRunning = isActive && !isStarting && !isInterrupted;

  useEffect(() => {
    Object.assign(camera, { options });
  });
  useEffect(() => {
    if (!isRunning || usesPlainPreview) return undefined;
    const timer = setInterval(
      () =>
        camera.frame &&
        onFrame({ ...camera.frame, isMirrored: position === "front" }),
      camera.frameIntervalMs,
    );
    return () => clearInterval(timer);
  }, [camera, isRunning, onFrame, position, usesPlainPreview]);

  return {
    isRunning,
    interruptionReason: isInterrupted ? interruptionReason : null,
    hasFlash: position === "back",
    canFlip: true,
    minimumZoom: camera.lensZoomFactors[position][0],
    maximumZoom: 8,
    lensZoomFactors: camera.lensZoomFactors[position],
    plainPreview: null,
    capturePhoto: camera.capturePhoto,
    focusAt: camera.focusAt,
  };
}
