import type {
  CameraController,
  InterruptionReason as NativeInterruptionReason,
} from "react-native-vision-camera";

import type { InterruptionReason } from "../../lib/camera/camera";

export function convertInterruptionReason(
  reason: NativeInterruptionReason,
  controller: CameraController | undefined,
): InterruptionReason {
  switch (reason) {
    case "audio-device-in-use-by-another-client":
    case "video-device-in-use-by-another-client":
      return "inUse";
    case "video-device-not-available-with-multiple-foreground-apps":
      return "multitasking";
    case "video-device-not-available-due-to-system-pressure":
      return "overheated";
    default:
      // On Android `reason` is always "unknown".
      return controller?.isUsedByAnotherApp ? "inUse" : "unknown";
  }
}
