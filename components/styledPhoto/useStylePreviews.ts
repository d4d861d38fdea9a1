import { useEffect, useState } from "react";

import type { SceneId } from "../../lib/catalog/scenes";
import { getSceneStyles, type StyleId } from "../../lib/catalog/styles";
import type { PreviewImage } from "../../lib/rendering/previewRenderer";
import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";

type PreviewUris = Partial<Record<StyleId, string>>;

/** Renders `unstyledPreview` in each style of `sceneId` and returns the finished URIs. */
export function useStylePreviews(
  unstyledPreview: PreviewImage | null,
  sceneId: SceneId,
  hasWatermark: boolean,
): PreviewUris {
  const { previewRenderer } = useAppCore();
  const createFailureHandler = useFailureHandlerFactory();
  const [previewUris, setPreviewUris] = useState<PreviewUris>({});

  useEffect(() => {
    let isCurrent = true;
    async function renderPreviews(source: PreviewImage): Promise<void> {
      for (const style of getSceneStyles(sceneId)) {
        const { uri } = await previewRenderer.renderStyledPreview(
          source,
          style.id,
          hasWatermark,
        );
        if (!isCurrent) return;
        setPreviewUris((uris) => ({ ...uris, [style.id]: uri }));
      }
    }
    if (unstyledPreview !== null)
      renderPreviews(unstyledPreview).catch(
        createFailureHandler("previewFailed"),
      );
    return () => {
      isCurrent = false;
    };
  }, [
    hasWatermark,
    previewRenderer,
    createFailureHandler,
    sceneId,
    unstyledPreview,
  ]);

  return previewUris;
}
