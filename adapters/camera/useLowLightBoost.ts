import { useEffect } from "react";
import type { CameraController } from "react-native-vision-camera";

import { logger } from "../../lib/logger";

/**
 * The `enableLowLightBoost` option of `useCamera` is not used because it applies
 * before the session starts, which Android rejects and `useCamera` reports to
 * `onError`. Android also resets the boost each time the camera closes.
 */
export function useLowLightBoost(
  controller: CameraController | undefined,
  isRunning: boolean,
): void {
  useEffect(() => {
    if (!isRunning || !controller?.device.supportsLowLightBoost) return;
    controller
      .configure({ enableLowLightBoost: true })
      .catch((error: unknown) =>
        logger.info("A low-light boost request was canceled", { error }),
      );
  }, [controller, isRunning]);
}
