import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import type { ViewfinderSettings } from "../../lib/camera/drawViewfinderFrame";
import { getActiveStyle } from "../../lib/camera/sceneSelector";
import type { Orientation } from "../../lib/imaging/orientation";
import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";
import { usePlan } from "../usePlan";

type LoadedStyles = Pick<ViewfinderSettings, "style" | "thumbnailStyles">;

/** Keeps the previous styles while those of a new scene load, so no frame is dropped. */
export function useViewfinderSettings(
  deviceOrientation: Orientation,
  isThrottled: boolean,
): ViewfinderSettings | null {
  const { sceneSelector, styleLoader } = useAppCore();
  const style = useStore(sceneSelector.state, getActiveStyle);
  const { hasWatermark } = usePlan().exportPolicy;
  const createFailureHandler = useFailureHandlerFactory();
  const [loadedStyles, setLoadedStyles] = useState<LoadedStyles | null>(null);

  useEffect(() => {
    let isCurrent = true;
    styleLoader.loadSceneStyles(style.sceneId).then((thumbnailStyles) => {
      if (isCurrent)
        setLoadedStyles({
          style: thumbnailStyles[style.order - 1],
          thumbnailStyles,
        });
    }, createFailureHandler("previewFailed"));
    return () => {
      isCurrent = false;
    };
  }, [createFailureHandler, style, styleLoader]);

  return useMemo(
    () =>
      loadedStyles && {
        ...loadedStyles,
        hasWatermark,
        deviceOrientation,
        isThrottled,
      },
    [deviceOrientation, hasWatermark, isThrottled, loadedStyles],
  );
}
