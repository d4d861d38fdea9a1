import { useMemo, type ReactNode } from "react";

import type { StyleId } from "../../lib/catalog/styles";
import { fitSize, type Size } from "../../lib/imaging/size";
import type { Still } from "../../lib/rendering/renderStill";
import { StillCanvas } from "./StillCanvas";

interface StyledStillProps {
  still: Still;
  size: Size;
  /** Null draws the still without a style or correction. */
  styleId: StyleId | null;
  hasWatermark?: boolean;
}

/** The whole of `still`, centered in `size`. */
export function StyledStill({
  still,
  size,
  styleId,
  hasWatermark,
}: StyledStillProps): ReactNode {
  const { width, height } = size;
  const panes = useMemo(() => {
    const fittedSize = fitSize(still.size, { width, height });
    const x = (width - fittedSize.width) / 2;
    const y = (height - fittedSize.height) / 2;
    return [{ rect: { x, y, ...fittedSize }, styleId, hasWatermark }];
  }, [hasWatermark, height, still, styleId, width]);
  return <StillCanvas still={still} size={size} panes={panes} />;
}
