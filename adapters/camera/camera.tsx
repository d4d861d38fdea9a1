import { Platform, StyleSheet } from "react-native";
import {
  NativePreviewView,
  useCamera,
  useCameraDevice,
  useCameraPermission,
  useOrientation,
  usePreviewOutput,
  type DeviceFilter,
} from "react-native-vision-camera";

import type {
  Camera,
  CameraPermission,
  CameraSession,
  CameraSessionOptions,
  CaptureKeyPhase,
} from "../../lib/camera/camera";
import type { Orientation } from "../../lib/imaging/orientation";
import { DeviceUtilities } from "../../modules/device-utilities";
import { convertInterruptionReason } from "./convertInterruptionReason";
import { convertDeviceOrientation } from "./convertOrientation";
import { useConstraints } from "./useConstraints";
import { useFocusControl } from "./useFocusControl";
import { useFrameStream } from "./useFrameStream";
import { useGravity } from "./useGravity";
import { useLowLightBoost } from "./useLowLightBoost";
import { usePhotoCapture } from "./usePhotoCapture";
import { useSessionStatus } from "./useSessionStatus";
import { useWakeLock } from "./useWakeLock";
import { useZoomControl } from "./useZoomControl";

/**
 * The default back device on iOS has one lens. On Android it has all of them, each
 * of `type` "unknown", so this filter would rank a secondary device higher.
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

function addCaptureKeyListener(
  listener: (phase: CaptureKeyPhase) => void,
): () => void {
  const subscription = DeviceUtilities.addListener(
    "onCaptureKey",
    ({ phase }) => listener(phase),
  );
  return () => subscription.remove();
}

function useSession(options: CameraSessionOptions): CameraSession {
  const { deviceOrientation, isActive, position, usesPlainPreview } = options;
  const devices = {
    back: useCameraDevice("back", BACK_CAMERA_FILTER),
    front: useCameraDevice("front"),
  };
  const device = devices[position] ?? devices.front;
  const constraints = useConstraints(device, options.maximumFrameRate);
  // `useCamera` reconfigures exactly when one of these changes.
  const configurationKey = JSON.stringify([
    device?.id ?? position,
    usesPlainPreview,
    constraints,
  ]);
  const { isReady, interruptionReason, listeners } =
    useSessionStatus(configurationKey);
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

  const controller = useCamera({
    // `useCamera` calls `onError` if no device has this `position`.
    device: device ?? position,
    isActive,
    outputs: [photoOutput, usesPlainPreview ? previewOutput : frameOutput],
    constraints,
    mirrorMode: device?.position === "front" ? "on" : "off",
    // Only `photoOutput` follows the device; frames stay "up", like the interface.
    orientationSource: "custom",
    ...listeners,
    onError: options.onError,
  });

  const zoomProperties = useZoomControl(controller, options.zoom, isRunning);
  const focusAt = useFocusControl(controller);
  useLowLightBoost(controller, isRunning);
  useWakeLock(isRunning);

  return {
    ...zoomProperties,
    isRunning,
    interruptionReason:
      interruptionReason &&
      convertInterruptionReason(interruptionReason, controller),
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
    focusAt,
  };
}

export const camera: Camera = {
  addCaptureKeyListener,
  useDeviceOrientation,
  useGravity,
  usePermission,
  useSession,
};
