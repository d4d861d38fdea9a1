import { useRef } from "react";
import {
  VisionCamera,
  type CameraController,
  type CameraDevice,
  type MeteringMode,
} from "react-native-vision-camera";

import type { CameraSession } from "../../lib/camera/camera";

/** "AWB" is omitted, so that a tap on a colored subject does not tint the photo. */
function listMeteringModes(device: CameraDevice): MeteringMode[] {
  const modes: MeteringMode[] = [];
  if (device.supportsExposureMetering) modes.push("AE");
  if (device.supportsFocusMetering) modes.push("AF");
  return modes;
}

export function useFocusControl(
  controller: CameraController | undefined,
): CameraSession["focusAt"] {
  const latestRequestRef = useRef<Promise<void>>(null);

  return async function focusAt({ x, y }) {
    if (controller === undefined) return;
    const modes = listMeteringModes(controller.device);
    if (modes.length === 0) return;

    const request = controller.focusTo(
      VisionCamera.createNormalizedMeteringPoint(x, y),
      // The default, "snappy", uses iOS's one-shot modes, which end in a lock.
      // Android ignores `responsiveness`.
      { modes, responsiveness: "steady" },
    );
    latestRequestRef.current = request;
    try {
      await request;
    } catch (error) {
      // On iOS a request that needs no adjustment times out, and VisionCamera then
      // keeps metering at its point. A newer request also rejects this one.
      if (latestRequestRef.current === request) await controller.resetFocus();
      throw error;
    }
  };
}
