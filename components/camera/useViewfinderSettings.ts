import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import type { ViewfinderSettings } from "../../lib/camera/drawViewfinderFrame";
import { getActiveStyle } from "../../lib/camera/sceneSelector";
import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";
import { usePlan } from "../usePlan";

type LoadedStyles = Pick<ViewfinderSettings, "style" | "thumbnailStyles">;

/** Keeps the previous styles while those of a new scene load, so no frame is dropped. */
export function useViewfinderSettings({
  deviceOrientation,
  isThrottled,
  showsUnstyled,
}: Pick<
  ViewfinderSettings,
  "deviceOrientation" | "isThrottled" | "showsUnstyled"
>): ViewfinderSettings | null {
  const { sceneSelector, settingsStore, styleLoader } = useAppCore();
  const { aspectRatio } = useStore(settingsStore.state);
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
        aspectRatio,
        hasWatermark,
        showsUnstyled,
        deviceOrientation,
        isThrottled,
      },
    [
      aspectRatio,
      deviceOrientation,
      hasWatermark,
      isThrottled,
      loadedStyles,
      showsUnstyled,
    ],
  );
}
