import type { Bitmap } from "../bitmap";

const CORNER_FRACTION = 0.06;
const MINIMUM_WATERMARK_RED = 170;

/** `hasWatermark` is valid only for a photo whose bottom right corner is dark. */
export function describePhoto({ width, height, pixels }: Bitmap) {
  const side = Math.round(CORNER_FRACTION * Math.max(width, height));
  let maximumRed = 0;
  for (let y = height - side; y < height; y++) {
    for (let x = width - side; x < width; x++)
      maximumRed = Math.max(maximumRed, pixels[4 * (y * width + x)]);
  }
  return { width, height, hasWatermark: maximumRed > MINIMUM_WATERMARK_RED };
}
