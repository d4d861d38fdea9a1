import type { SkImage } from "@shopify/react-native-skia";

import type { Size } from "./size";

/** Ordered by the clockwise quarter turns that make such an image upright. */
export const ORIENTATIONS = ["up", "left", "down", "right"] as const;

export type Orientation = (typeof ORIENTATIONS)[number];

export interface ImageTransform {
  orientation: Orientation;
  /** Whether to flip the image horizontally after rotating it upright. */
  isMirrored: boolean;
}

export interface OrientedImage extends ImageTransform {
  image: SkImage;
}

/** A row-major 3×3 matrix, as `Skia.Matrix` and `canvas.concat` accept it. */
export type Matrix3 = number[];

/** Whether turning such an image upright swaps its width and height. */
export function swapsDimensions(orientation: Orientation): boolean {
  "worklet";
  return orientation === "left" || orientation === "right";
}

/**
 * Returns the matrix from the pixels of `source` to an output of `outputSize`
 * in which the image is upright, centered and scaled to cover.
 */
export function getCoverMatrix(
  source: OrientedImage,
  outputSize: Size,
): Matrix3 {
  "worklet";
  const width = source.image.width();
  const height = source.image.height();
  const quarterTurnCount = ORIENTATIONS.indexOf(source.orientation);
  const [uprightWidth, uprightHeight] = swapsDimensions(source.orientation)
    ? [height, width]
    : [width, height];
  const scale = Math.max(
    outputSize.width / uprightWidth,
    outputSize.height / uprightHeight,
  );
  const cosine = [1, 0, -1, 0][quarterTurnCount] * scale;
  const sine = [0, 1, 0, -1][quarterTurnCount] * scale;
  const mirrorSign = source.isMirrored ? -1 : 1;
  const [xx, xy, yx, yy] = [
    cosine * mirrorSign,
    -sine * mirrorSign,
    sine,
    cosine,
  ];
  const translateX = (outputSize.width - xx * width - xy * height) / 2;
  const translateY = (outputSize.height - yx * width - yy * height) / 2;
  return [xx, xy, translateX, yx, yy, translateY, 0, 0, 1];
}
