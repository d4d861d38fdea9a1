import type { Region } from "sharp";

import { clampValue } from "../../../lib/correction/interpolation";
import { CLASSIFIER_INPUT_SIDE } from "../../../lib/detection/classifierInput";
import type { Bitmap } from "../../../test/bitmap";
import { createRange } from "../createRange";

/** Two neighboring pixels on one axis, as byte offsets into the bitmap. */
interface Tap {
  lowerOffset: number;
  upperOffset: number;
  upperWeight: number;
}

function computeTaps(start: number, length: number, stride: number): Tap[] {
  return createRange(CLASSIFIER_INPUT_SIDE).map((index) => {
    const center = ((index + 0.5) * length) / CLASSIFIER_INPUT_SIDE - 0.5;
    const position = start + clampValue(center, 0, length - 1);
    return {
      lowerOffset: Math.floor(position) * stride,
      upperOffset: Math.ceil(position) * stride,
      upperWeight: position % 1,
    };
  });
}

function interpolateRow(pixels: Uint8Array, start: number, tap: Tap): number {
  const lower = pixels[start + tap.lowerOffset];
  return lower + (pixels[start + tap.upperOffset] - lower) * tap.upperWeight;
}

/**
 * Stretches `region` to 224×224 RGB bytes by bilinear sampling. Up to a short
 * edge of 448 px this equals `preprocessFrame`, which takes longer on Skia's
 * CPU backend than an inference does.
 */
export function resampleRegion(
  { pixels, width }: Bitmap,
  region: Region,
): Uint8Array {
  const columns = computeTaps(region.left, region.width, 4);
  const rows = computeTaps(region.top, region.height, width * 4);
  const output = new Uint8ClampedArray(rows.length * columns.length * 3);
  let index = 0;
  for (const row of rows) {
    for (const column of columns) {
      for (let channel = 0; channel < 3; channel++) {
        const lower = interpolateRow(pixels, row.lowerOffset + channel, column);
        const upper = interpolateRow(pixels, row.upperOffset + channel, column);
        output[index++] = lower + (upper - lower) * row.upperWeight;
      }
    }
  }
  return new Uint8Array(output.buffer);
}
