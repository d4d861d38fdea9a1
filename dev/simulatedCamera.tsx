import { useEffect, useState } from "react";
import { Image, StyleSheet } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import type {
  Camera,
  CameraPermission,
  CameraSession,
  CameraSessionOptions,
  CaptureKeyPhase,
  Gravity,
} from "../lib/camera/camera";
import type { BrowserFileStore } from "./browserFileStore";
import { getParameter } from "./previewParameters";
import { getSampleUri } from "./samplePhotos";
import { getGravity, readAttitude } from "./simulatedAttitude";
import { loadSimulatedSensor, type SimulatedSensor } from "./simulatedSensor";

const FRAME_INTERVAL_MS = 1000 / 30;
/** Leaves the page responsive where a frame takes longer than its interval. */
const MINIMUM_IDLE_MS = 8;
const LENS_ZOOM_FACTORS = { back: [0.5, 1, 2], front: [1] };
const CAPTURE_KEY_CODES = ["KeyV", "AudioVolumeUp", "AudioVolumeDown"];

function addCaptureKeyListener(
  listener: (phase: CaptureKeyPhase) => void,
): () => void {
  function handleKey({ code, repeat, type }: KeyboardEvent): void {
    if (CAPTURE_KEY_CODES.includes(code) && !repeat)
      listener(type === "keydown" ? "down" : "up");
  }
  const controller = new AbortController();
  const { signal } = controller;
  window.addEventListener("keydown", handleKey, { signal, capture: true });
  window.addEventListener("keyup", handleKey, { signal, capture: true });
  window.addEventListener("blur", () => listener("cancel"), { signal });
  return () => controller.abort();
}

export function createSimulatedCamera(fileStore: BrowserFileStore): Camera {
  const sampleName = getParameter("sample") ?? "travel-1";
  const fault = getParameter("camera");
  const attitude = readAttitude();
  const loadingSensor = loadSimulatedSensor(sampleName, attitude);
  const permission: CameraPermission = {
    isGranted: getParameter("cameraPermission") !== "denied",
    canRequest: false,
    requestPermission: async () => undefined,
  };

  function useSession({
    isActive,
    position,
    usesPlainPreview,
    zoom,
    onError,
    onFrame,
  }: CameraSessionOptions): CameraSession {
    const [sensor, setSensor] = useState<SimulatedSensor | null>(null);
    const isMirrored = position === "front";
    const isRunning = isActive && sensor !== null && fault !== "interrupted";

    useEffect(() => {
      if (fault === "error")
        onError(new Error('The camera parameter is "error"'));
      else if (fault !== "starting") loadingSensor.then(setSensor, onError);
    }, [onError]);

    useEffect(() => {
      if (!isRunning || usesPlainPreview || fault === "noFrames")
        return undefined;
      const emitFrame = (): void => {
        const startTime = performance.now();
        const image = sensor.readFrame(zoom.get(), isMirrored);
        onFrame({ image, orientation: "left", isMirrored });
        image.dispose();
        timer = setTimeout(
          emitFrame,
          Math.max(
            MINIMUM_IDLE_MS,
            FRAME_INTERVAL_MS - (performance.now() - startTime),
          ),
        );
      };
      let timer = setTimeout(emitFrame, 0);
      return () => clearTimeout(timer);
    }, [isMirrored, isRunning, onFrame, sensor, usesPlainPreview, zoom]);

    return {
      isRunning,
      interruptionReason: fault === "interrupted" ? "inUse" : null,
      hasFlash: position === "back",
      canFlip: true,
      minimumZoom: LENS_ZOOM_FACTORS[position][0],
      maximumZoom: 8,
      lensZoomFactors: LENS_ZOOM_FACTORS[position],
      plainPreview:
        usesPlainPreview && sampleName !== "webcam" ? (
          <Image
            source={{ uri: getSampleUri(sampleName) }}
            style={StyleSheet.absoluteFill}
          />
        ) : null,
      async capturePhoto() {
        performance.mark("capture");
        const photo = (await loadingSensor).capturePhoto(
          zoom.get(),
          isMirrored,
        );
        return fileStore.createTemporaryFile(photo);
      },
      focusAt: async () => undefined,
    };
  }

  return {
    addCaptureKeyListener,
    usePermission: () => permission,
    useDeviceOrientation: () => attitude.orientation,
    useGravity: () => useSharedValue<Gravity | null>(getGravity(attitude)),
    useSession,
  };
}
