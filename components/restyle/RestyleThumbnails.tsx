import { useMemo, type ReactNode } from "react";

import type { SceneId } from "../../lib/catalog/scenes";
import { getSceneStyles } from "../../lib/catalog/styles";
import type { Still } from "../../lib/rendering/renderStill";
import { StillCanvas } from "../styledPhoto/StillCanvas";
import {
  STYLE_CELL_RADIUS,
  useStylePickerLayout,
} from "../styledPhoto/useStylePickerLayout";

interface RestyleThumbnailsProps {
  still: Still;
  sceneId: SceneId;
}

/** The `thumbnails` layer of a `StylePicker`. */
export function RestyleThumbnails({
  still,
  sceneId,
}: RestyleThumbnailsProps): ReactNode {
  const { rowSize, cellRects } = useStylePickerLayout();
  const panes = useMemo(
    () =>
      getSceneStyles(sceneId).map(({ id, order }) => ({
        styleId: id,
        rect: cellRects[order - 1],
        cornerRadius: STYLE_CELL_RADIUS,
      })),
    [cellRects, sceneId],
  );
  return <StillCanvas still={still} size={rowSize} panes={panes} />;
}
