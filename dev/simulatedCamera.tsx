import { useEffect, useState } from "react";
import { Image, StyleSheet } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import type {
  Camera,
  CameraPermission,
  CameraPosition,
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
import {
  TOUR_INTERVAL_MS,
  type SubjectName,
  type SubjectSelector,
} from "./subjectSelector";

const DEFAULT_FRAME_RATE = 30;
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

export function createSimulatedCamera(
  fileStore: BrowserFileStore,
  subjectSelector: SubjectSelector,
): Camera {
  const frameRate = Number(getParameter("frameRate") ?? DEFAULT_FRAME_RATE);
  const fault = getParameter("camera");
  const attitude = readAttitude();
  const sensorPromises = new Map<CameraPosition, Promise<SimulatedSensor>>();
  const permission: CameraPermission = {
    isGranted: getParameter("cameraPermission") !== "denied",
    canRequest: false,
    requestPermission: async () => undefined,
  };

  async function loadSensor(
    position: CameraPosition,
    subjectName: SubjectName,
  ): Promise<SimulatedSensor> {
    const sensorPromise =
      sensorPromises.get(position) ??
      loadSimulatedSensor(subjectName, attitude, position === "front");
    sensorPromises.set(position, sensorPromise);
    // A failed load is not cached, so that Try again repeats it.
    sensorPromise.catch(() => sensorPromises.delete(position));
    const sensor = await sensorPromise;
    await sensor.panToSubject(subjectName);
    return sensor;
  }

  function useSession({
    isActive,
    maximumFrameRate,
    position,
    usesPlainPreview,
    zoom,
    onError,
    onFrame,
  }: CameraSessionOptions): CameraSession {
    const [sensor, setSensor] = useState<SimulatedSensor | null>(null);
    const subjectName = useStore(
      subjectSelector.state,
      ({ subjectNames }) => subjectNames[position],
    );
    const frameIntervalMs =
      1000 / Math.min(frameRate, maximumFrameRate ?? Infinity);
    const isMirrored = position === "front";
    // After a flip, `sensor` is the previous one until `loadSensor` resolves.
    const isRunning =
      isActive && sensor?.isMirrored === isMirrored && fault !== "interrupted";

    useEffect(() => subjectSelector.setActivePosition(position), [position]);

    useEffect(() => {
      let isCurrent = true;
      if (fault === "error")
        onError(new Error('The camera parameter is "error"'));
      else if (fault !== "starting")
        loadSensor(position, subjectName).then((loadedSensor) => {
          if (isCurrent) setSensor(loadedSensor);
        }, onError);
      return () => {
        isCurrent = false;
      };
    }, [onError, position, subjectName]);

    useEffect(() => {
      if (!isRunning) return undefined;
      const timer = setInterval(subjectSelector.advanceTour, TOUR_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isRunning]);

    useEffect(() => {
      if (!isRunning || usesPlainPreview || fault === "noFrames")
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
            frameIntervalMs - (performance.now() - startTime),
          ),
        );
      };
      let timer = setTimeout(emitFrame, 0);
      return () => clearTimeout(timer);
    }, [
      frameIntervalMs,
      isMirrored,
      isRunning,
      onFrame,
      sensor,
      usesPlainPreview,
      zoom,
    ]);

    return {
      isRunning,
      interruptionReason: fault === "interrupted" ? "inUse" : null,
      hasFlash: position === "back",
      canFlip: true,
      minimumZoom: LENS_ZOOM_FACTORS[position][0],
      maximumZoom: 8,
      lensZoomFactors: LENS_ZOOM_FACTORS[position],
      plainPreview:
        usesPlainPreview && subjectName !== "webcam" ? (
          <Image
            source={{ uri: getSampleUri(subjectName) }}
            style={StyleSheet.absoluteFill}
          />
        ) : null,
      async capturePhoto() {
        performance.mark("capture");
        if (sensor === null) throw new Error("The session has not started");
        return fileStore.createTemporaryFile(sensor.capturePhoto(zoom.get()));
      },
      focusAt: async () => undefined,
    };
  }

  return {
    addCaptureKeyListener,
    usePermission() {
      if (fault === "crash") throw new Error('The camera parameter is "crash"');
      return permission;
    },
    useDeviceOrientation: () => attitude.orientation,
    useGravity: () => useSharedValue<Gravity | null>(getGravity(attitude)),
    useSession,
  };
}
