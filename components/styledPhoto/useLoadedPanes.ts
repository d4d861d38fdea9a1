import { useEffect, useState } from "react";

import type { StyleId } from "../../lib/catalog/styles";
import type { LoadedPane, PaneLayout } from "../../lib/rendering/recordStill";
import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";

export interface StillPane extends PaneLayout {
  /** Null draws the still without a style or correction. */
  styleId: StyleId | null;
}

/**
 * Returns the previous panes until the LUTs of `panes` have settled. A pane whose
 * LUT fails to load is unstyled, and a notice says so.
 */
export function useLoadedPanes(panes: StillPane[]): LoadedPane[] {
  const { styleLoader } = useAppCore();
  const createFailureHandler = useFailureHandlerFactory();
  const [loadedPanes, setLoadedPanes] = useState<LoadedPane[]>([]);

  useEffect(() => {
    let isCurrent = true;
    async function loadPane({
      styleId,
      ...layout
    }: StillPane): Promise<LoadedPane> {
      try {
        const style = styleId && (await styleLoader.loadStyle(styleId));
        return { ...layout, style };
      } catch (error) {
        createFailureHandler("previewFailed")(error);
        return { ...layout, style: null };
      }
    }
    void Promise.all(panes.map(loadPane)).then((result) => {
      if (isCurrent) setLoadedPanes(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [createFailureHandler, panes, styleLoader]);

  return loadedPanes;
}
