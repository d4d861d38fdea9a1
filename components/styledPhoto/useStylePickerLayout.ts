import type { SkRect } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import type { Size } from "../../lib/imaging/size";
import { RADIUS } from "../../lib/theme";
import { useLayoutDirection } from "../ui/appearance";

export const STYLE_CELL_RADIUS = RADIUS.button;

const CELL_COUNT = 3;
const CELL_GAP = 8;
const CELL_ASPECT_RATIO = 114 / 66;
const MAXIMUM_CELL_WIDTH = 132;
const ROW_MARGIN = 16;

interface StylePickerLayout {
  rowSize: Size;
  cellSize: Size;
  /** Indexed by `Style.order - 1`. `x` is from the row's left edge in every language. */
  cellRects: SkRect[];
}

function getStylePickerLayout(
  screenWidth: number,
  direction: "ltr" | "rtl",
): StylePickerLayout {
  const totalGap = (CELL_COUNT - 1) * CELL_GAP;
  const width = Math.min(
    MAXIMUM_CELL_WIDTH,
    Math.floor((screenWidth - 2 * ROW_MARGIN - totalGap) / CELL_COUNT),
  );
  const height = Math.round(width / CELL_ASPECT_RATIO);
  const cellRects = Array.from({ length: CELL_COUNT }, (_, index) => ({
    x: index * (width + CELL_GAP),
    y: 0,
    width,
    height,
  }));
  return {
    rowSize: { width: CELL_COUNT * width + totalGap, height },
    cellSize: { width, height },
    cellRects: direction === "rtl" ? cellRects.reverse() : cellRects,
  };
}

export function useStylePickerLayout(): StylePickerLayout {
  const { width } = useSafeAreaFrame();
  const direction = useLayoutDirection();
  return useMemo(
    () => getStylePickerLayout(width, direction),
    [direction, width],
  );
}
