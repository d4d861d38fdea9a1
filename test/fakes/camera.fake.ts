import { useEffect } from "react";
import { createStore, useStore } from "zustand";

import type {
  Camera,
  CameraSession,
  CameraSessionOptions,
} from "../../lib/camera/camera";
import type { OrientedImage } from "../../lib/imaging/orientation";
import type { FileUri } from "../../lib/storage/fileStore";
import { createGrayJpeg, decodeImage } from "../skiaFixtures";
import type { FakeDisk } from "./disk.fake";

export function createFakeCamera(disk: FakeDisk) {
  const state = createStore(() => ({
    isGranted: true,
    canRequest: false,
    isInterrupted: false,
  }));

  const fake = {
    state,
    frame: {
      image: decodeImage(createGrayJpeg({ width: 8, height: 6 })),
      orientation: "left",
      isMirrored: false,
    } as OrientedImage | null,
    /** Frames are drawn on the CPU here, so by default they are few. */
    frameIntervalMs: 1500,
    photoBytes: createGrayJpeg(),
    /** The options of the latest render. */
    options: null as unknown as CameraSessionOptions,
    requestPermission: jest.fn(async () => {}),
    focusAt: jest.fn<Promise<void>, Parameters<CameraSession["focusAt"]>>(
      async () => {},
    ),
    captureDurationMs: 0,
    capturePhoto: jest.fn(async (_flashMode: string): Promise<FileUri> => {
      if (fake.captureDurationMs > 0)
        await new Promise((resolve) =>
          setTimeout(resolve, fake.captureDurationMs),
        );
      return disk.createTemporaryFile(fake.photoBytes);
    }),
  };

  const hooks: Camera = {
    useDeviceOrientation: () => "up",
    usePermission: () => ({
      ...useStore(state),
      requestPermission: fake.requestPermission,
    }),
    useSession(options) {
      const { isActive, onFrame, position, usesPlainPreview } = options;
      const isRunning = !useStore(state).isInterrupted && isActive;

      useEffect(() => {
        fake.options = options;
      });
      useEffect(() => {
        if (!isRunning || usesPlainPreview) return undefined;
        const timer = setInterval(
          () =>
            fake.frame &&
            onFrame({ ...fake.frame, isMirrored: position === "front" }),
          fake.frameIntervalMs,
        );
        return () => clearInterval(timer);
      }, [isRunning, onFrame, position, usesPlainPreview]);

      return {
        isRunning,
        hasFlash: position === "back",
        canFlip: true,
        minimumZoom: 0.5,
        maximumZoom: 8,
        plainPreview: null,
        capturePhoto: fake.capturePhoto,
        focusAt: fake.focusAt,
      };
    },
  };
  return Object.assign(fake, hooks);
}
