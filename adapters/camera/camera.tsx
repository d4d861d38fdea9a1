import { Platform, StyleSheet } from "react-native";
import {
  NativePreviewView,
  useCamera,
  useCameraDevice,
  useCameraPermission,
  useOrientation,
  usePreviewOutput,
  VisionCamera,
  type DeviceFilter,
} from "react-native-vision-camera";

import type {
  Camera,
  CameraPermission,
  CameraSession,
  CameraSessionOptions,
} from "../../lib/camera/camera";
import type { Orientation } from "../../lib/imaging/orientation";
import { convertDeviceOrientation } from "./convertOrientation";
import { useConstraints } from "./useConstraints";
import { useFrameStream } from "./useFrameStream";
import { usePhotoCapture } from "./usePhotoCapture";
import { useSessionStatus } from "./useSessionStatus";
import { useZoomControl } from "./useZoomControl";

/**
 * The default back camera has one lens on iOS and all of them on Android. There
 * their type is "unknown", so this filter would prefer a secondary camera.
 */
const BACK_CAMERA_FILTER = Platform.select<DeviceFilter>({
  ios: { physicalDevices: ["ultra-wide-angle", "wide-angle", "telephoto"] },
});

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

function useSession(options: CameraSessionOptions): CameraSession {
  const { deviceOrientation, isActive, position, usesPlainPreview } = options;
  const devices = {
    back: useCameraDevice("back", BACK_CAMERA_FILTER),
    front: useCameraDevice("front"),
  };
  const device = devices[position] ?? devices.front;
  const { isReady, listeners } = useSessionStatus(device);
  const isRunning = isActive && isReady;

  const { photoOutput, capturePhoto } = usePhotoCapture(
    device,
    deviceOrientation,
    isRunning,
  );
  const frameOutput = useFrameStream({
    ...options,
    isActive: isActive && !usesPlainPreview,
  });
  const previewOutput = usePreviewOutput();
  const constraints = useConstraints(device, options.maximumFrameRate);

  const controller = useCamera({
    // Given a position, a phone without that camera reports to `onError`.
    device: device ?? position,
    isActive,
    outputs: [photoOutput, usesPlainPreview ? previewOutput : frameOutput],
    constraints,
    mirrorMode: device?.position === "front" ? "on" : "off",
    // The frame output keeps its default, "up", because the interface is portrait.
    orientationSource: "custom",
    ...listeners,
    onError: options.onError,
  });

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
    capturePhoto,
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
