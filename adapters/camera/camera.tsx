import { useEffect, useMemo, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import {
  CommonDynamicRanges,
  CommonResolutions,
  NativePreviewView,
  useCamera,
  useCameraDevice,
  useCameraPermission,
  useOrientation,
  usePhotoOutput,
  usePreviewOutput,
  VisionCamera,
  type CameraDevice,
  type Constraint,
  type DeviceFilter,
} from "react-native-vision-camera";

import type {
  Camera,
  CameraPermission,
  CameraSession,
  CameraSessionOptions,
} from "../../lib/camera/camera";
import { selectPhotoSize } from "../../lib/camera/selectPhotoSize";
import type { Orientation } from "../../lib/imaging/orientation";
import { useFrameStream } from "./useFrameStream";
import { useZoomControl } from "./useZoomControl";

const ALL_LENSES: DeviceFilter = {
  physicalDevices: ["ultra-wide-angle", "wide-angle", "telephoto"],
};
const CAPTURE_JPEG_QUALITY = 0.95;
const SWAPPED_SIDES = {
  up: "up",
  left: "right",
  down: "down",
  right: "left",
} as const;

/**
 * Converts a device orientation from or to VisionCamera's. A phone turned
 * clockwise is "left" to the app and on Android, but "right" on iOS.
 */
function convertDeviceOrientation(orientation: Orientation): Orientation {
  return Platform.OS === "ios" ? SWAPPED_SIDES[orientation] : orientation;
}

function useDeviceOrientation(): Orientation {
  return convertDeviceOrientation(useOrientation("device") ?? "up");
}

function usePermission(): CameraPermission {
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  return {
    isGranted: hasPermission,
    canRequest: canRequestPermission,
    requestPermission,
  };
}

function getConstraints(
  device: CameraDevice | undefined,
  frameRate: number | null,
): Constraint[] {
  const constraints: Constraint[] = [];
  if (frameRate !== null && device?.supportsFPS(frameRate))
    constraints.push({ fps: frameRate });
  // This makes iOS deliver sRGB, which the LUTs expect, instead of Display P3.
  if (Platform.OS === "ios")
    constraints.push({ videoDynamicRange: CommonDynamicRanges.ANY_SDR });
  return constraints;
}

function useSession(options: CameraSessionOptions): CameraSession {
  const { deviceOrientation, isActive, position, usesPlainPreview } = options;
  const [isStarted, setIsStarted] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const devices = {
    back: useCameraDevice("back", ALL_LENSES),
    front: useCameraDevice("front"),
  };
  const device = devices[position] ?? devices.front;

  const photoSize = useMemo(
    () => selectPhotoSize(device?.getSupportedResolutions("photo") ?? []),
    [device],
  );
  const photoOutput = usePhotoOutput({
    targetResolution: photoSize ?? CommonResolutions.UHD_4_3,
    containerFormat: "jpeg",
    quality: CAPTURE_JPEG_QUALITY,
    qualityPrioritization: "balanced",
  });
  const frameOutput = useFrameStream({
    ...options,
    isActive: isActive && !usesPlainPreview,
  });
  const previewOutput = usePreviewOutput();

  // The frame output keeps its default, "up", because the interface is portrait.
  useEffect(() => {
    Object.assign(photoOutput, {
      outputOrientation: convertDeviceOrientation(deviceOrientation),
    });
  }, [deviceOrientation, photoOutput]);

  const controller = useCamera({
    // Given a position, a phone without that camera reports to `onError`.
    device: device ?? position,
    isActive,
    outputs: [photoOutput, usesPlainPreview ? previewOutput : frameOutput],
    constraints: getConstraints(device, options.maximumFrameRate),
    mirrorMode: device?.position === "front" ? "on" : "off",
    orientationSource: "custom",
    onStarted: () => setIsStarted(true),
    onStopped: () => setIsStarted(false),
    onInterruptionStarted: () => setIsInterrupted(true),
    onInterruptionEnded: () => setIsInterrupted(false),
    onError: options.onError,
  });
  const isRunning = isActive && isStarted && !isInterrupted;

  return {
    ...useZoomControl(controller, options.zoom, isRunning),
    isRunning,
    hasFlash: device?.hasFlash ?? false,
    canFlip: devices.back !== undefined && devices.front !== undefined,
    plainPreview: usesPlainPreview ? (
      <NativePreviewView
        previewOutput={previewOutput}
        implementationMode="compatible"
        style={StyleSheet.absoluteFill}
      />
    ) : null,
    async capturePhoto(flashMode) {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode },
        {},
      );
      return `file://${filePath}`;
    },
    async focusAt({ x, y }) {
      if (!device?.supportsFocusMetering) return;
      await controller?.focusTo(
        VisionCamera.createNormalizedMeteringPoint(x, y),
        {},
      );
    },
  };
}

export const camera: Camera = {
  useDeviceOrientation,
  usePermission,
  useSession,
};
