import { useEffect, useState } from "react";

import type { SceneId } from "../../lib/detection/scenes";
import type { PreviewImage } from "../../lib/styling/previewRenderer";
import { getSceneStyles, type Style } from "../../lib/styling/styles";
import { useAppCore } from "../AppCoreContext";
import { useFailureReporter } from "../notices/useFailureReporter";

type PreviewUris = Partial<Record<Style["order"], string>>;

/**
 * Returns the URI of `unstyledPreview` in each style of `sceneId`, by style
 * order. The previous scene's image stays until its replacement is rendered.
 */
export function useStylePreviews(
  unstyledPreview: PreviewImage | null,
  sceneId: SceneId,
  hasWatermark: boolean,
): PreviewUris {
  const { previewRenderer } = useAppCore();
  const reportFailure = useFailureReporter();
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
        setPreviewUris((uris) => ({ ...uris, [style.order]: uri }));
      }
    }
    if (unstyledPreview !== null)
      renderPreviews(unstyledPreview).catch(reportFailure("previewFailed"));
    return () => {
      isCurrent = false;
    };
  }, [hasWatermark, previewRenderer, reportFailure, sceneId, unstyledPreview]);

  return previewUris;
}
