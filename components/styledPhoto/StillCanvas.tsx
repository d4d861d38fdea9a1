import { SkiaPictureView } from "@shopify/react-native-skia";
import { useEffect, useMemo, type ReactNode } from "react";
import { PixelRatio } from "react-native";

import type { Size } from "../../lib/imaging/size";
import { recordStill } from "../../lib/rendering/recordStill";
import type { Still } from "../../lib/rendering/renderStill";
import { useLoadedPanes, type StillPane } from "./useLoadedPanes";

interface StillCanvasProps {
  still: Still;
  size: Size;
  /** Memoize it: each new array draws again. */
  panes: StillPane[];
}

/**
 * Draws `still` with the style shader, once for each pane. `SkiaPictureView` takes
 * its picture during the commit, while a `<Canvas>` could read it after its disposal.
 */
export function StillCanvas({
  still,
  size,
  panes,
}: StillCanvasProps): ReactNode {
  const loadedPanes = useLoadedPanes(panes);
  const picture = useMemo(
    () => recordStill(still, loadedPanes, PixelRatio.get()),
    [loadedPanes, still],
  );
  useEffect(() => () => picture.dispose(), [picture]);
  return <SkiaPictureView aria-hidden picture={picture} style={size} />;
}
