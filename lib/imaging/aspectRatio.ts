import type { Size } from "./size";

export const ASPECT_RATIOS = ["3:4", "1:1", "9:16"] as const;

/** The short edge to the long edge, so one value serves both orientations. */
export type AspectRatio = (typeof ASPECT_RATIOS)[number];

export const ASPECT_RATIO_VALUES: Record<AspectRatio, number> = {
  "3:4": 3 / 4,
  "1:1": 1,
  "9:16": 9 / 16,
};

export interface Rect extends Size {
  x: number;
  y: number;
}

function getCropSize({ width, height }: Size, aspectRatio: AspectRatio): Size {
  "worklet";
  const ratio = ASPECT_RATIO_VALUES[aspectRatio];
  const [shortEdge, longEdge] = [
    Math.min(width, height),
    Math.max(width, height),
  ];
  const requiredShortEdge = Math.round(longEdge * ratio);
  const [cropShortEdge, cropLongEdge] =
    requiredShortEdge <= shortEdge
      ? [requiredShortEdge, longEdge]
      : [shortEdge, Math.round(shortEdge / ratio)];
  return width > height
    ? { width: cropLongEdge, height: cropShortEdge }
    : { width: cropShortEdge, height: cropLongEdge };
}

/**
 * Returns the largest centered rectangle of `aspectRatio` in `size`, in whole
 * pixels and in the orientation of `size`. Null selects the whole of `size`.
 */
export function getCropRect(size: Size, aspectRatio: AspectRatio | null): Rect {
  "worklet";
  const { width, height } =
    aspectRatio === null ? size : getCropSize(size, aspectRatio);
  return {
    x: Math.floor((size.width - width) / 2),
    y: Math.floor((size.height - height) / 2),
    width,
    height,
  };
}
