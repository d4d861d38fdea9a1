import { useCallback, useLayoutEffect, useMemo } from "react";
import {
  clamp,
  useAnimatedReaction,
  type SharedValue,
} from "react-native-reanimated";
import type {
  CameraController,
  CameraDevice,
} from "react-native-vision-camera";
import { scheduleOnRN } from "react-native-worklets";

import type { CameraSession } from "../../lib/camera/camera";
import { logger } from "../../lib/logger";

/** On iOS, a zoom of 1 selects the ultra-wide lens of a device that has one. */
function getMainLensZoom(device: CameraDevice): number {
  const hasUltraWideLens = device.physicalDevices.some(
    ({ type }) => type === "ultra-wide-angle",
  );
  return hasUltraWideLens ? (device.zoomLensSwitchFactors.at(0) ?? 1) : 1;
}

/** On Android `zoomLensSwitchFactors` is empty and `minZoom` is the widest lens. */
function listLensZoomFactors(
  { device, minZoom }: CameraController,
  mainLensZoom: number,
): number[] {
  const zooms = new Set([
    minZoom,
    mainLensZoom,
    ...device.zoomLensSwitchFactors,
  ]);
  return [...zooms].map((zoom) => zoom / mainLensZoom);
}

/**
 * Applies `zoom`, which is relative to the main lens. The `zoom` option of
 * `useCamera` is not used because it reports to `onError` a request that Android
 * merely cancels, as it does while the camera is not yet open.
 */
export function useZoomControl(
  controller: CameraController | undefined,
  zoom: SharedValue<number>,
  isRunning: boolean,
): Pick<CameraSession, "minimumZoom" | "maximumZoom" | "lensZoomFactors"> {
  const mainLensZoom = useMemo(
    () => (controller ? getMainLensZoom(controller.device) : 1),
    [controller],
  );

  const applyZoom = useCallback(
    (relativeZoom: number) => {
      controller
        ?.setZoom(
          clamp(
            relativeZoom * mainLensZoom,
            controller.minZoom,
            controller.maxZoom,
          ),
        )
        .catch((error: unknown) =>
          logger.info("A zoom request was canceled", { relativeZoom, error }),
        );
    },
    [controller, mainLensZoom],
  );

  useAnimatedReaction(
    () => zoom.get(),
    (relativeZoom) => scheduleOnRN(applyZoom, relativeZoom),
    [applyZoom],
  );
  // Android resets the zoom each time the camera opens. A layout effect precedes
  // the session's start, so iOS shows no frame from the ultra-wide lens.
  useLayoutEffect(() => applyZoom(zoom.get()), [applyZoom, isRunning, zoom]);

  return {
    minimumZoom: (controller?.minZoom ?? 1) / mainLensZoom,
    maximumZoom: (controller?.maxZoom ?? 1) / mainLensZoom,
    lensZoomFactors: controller
      ? listLensZoomFactors(controller, mainLensZoom)
      : [1],
  };
}
