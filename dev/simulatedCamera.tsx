import { useEffect, useState } from "react";
import { Image, StyleSheet } from "react-native";

import type {
  Camera,
  CameraPermission,
  CameraSession,
  CameraSessionOptions,
} from "../lib/camera/camera";
import type { BrowserFileStore } from "./browserFileStore";
import { getParameter } from "./previewParameters";
import { getSampleUri } from "./samplePhotos";
import { loadSimulatedSensor, type SimulatedSensor } from "./simulatedSensor";

const FRAME_INTERVAL_MS = 1000 / 30;
/** Leaves the page responsive where a frame takes longer than its interval. */
const MINIMUM_IDLE_MS = 8;

export function createSimulatedCamera(fileStore: BrowserFileStore): Camera {
  const sampleName = getParameter("sample") ?? "travel-1";
  const fault = getParameter("camera");
  const loadingSensor = loadSimulatedSensor(sampleName);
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

    useEffect(() => {
      if (fault === "error")
        onError(new Error('The camera parameter is "error"'));
      else if (fault !== "starting") loadingSensor.then(setSensor, onError);
    }, [onError]);

    useEffect(() => {
      if (
        sensor === null ||
        !isActive ||
        usesPlainPreview ||
        fault === "noFrames"
      )
        return undefined;
      const emitFrame = (): void => {
        const startTime = performance.now();
        const image = sensor.readFrame(zoom.get());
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
    }, [isActive, isMirrored, onFrame, sensor, usesPlainPreview, zoom]);

    return {
      isRunning: isActive && sensor !== null,
      hasFlash: position === "back",
      canFlip: true,
      minimumZoom: 1,
      maximumZoom: 8,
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
    usePermission: () => permission,
    useDeviceOrientation: () => "up",
    useSession,
  };
}
