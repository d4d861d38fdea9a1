import { mean } from "simple-statistics";

import { getOklab, MAXIMUM_CODE } from "../color";

/** The OKLab L, a and b of each pixel. */
export type OklabPixels = Float32Array;

/** `channelCount` is 3 for RGB `codes` and 4 for RGBA. */
export function getOklabPixels(
  codes: Uint8Array,
  channelCount: 3 | 4,
): OklabPixels {
  const pixels = new Float32Array((3 * codes.length) / channelCount);
  for (let offset = 0; offset < codes.length; offset += channelCount) {
    const { l, a, b } = getOklab([
      codes[offset] / MAXIMUM_CODE,
      codes[offset + 1] / MAXIMUM_CODE,
      codes[offset + 2] / MAXIMUM_CODE,
    ]);
    pixels.set([l, a, b], (3 * offset) / channelCount);
  }
  return pixels;
}

/** Returns ΔE: the mean OKLab distance between corresponding pixels. */
export function measureMeanDistance(
  first: OklabPixels,
  second: OklabPixels,
): number {
  let sum = 0;
  for (let offset = 0; offset < first.length; offset += 3) {
    sum += Math.hypot(
      first[offset] - second[offset],
      first[offset + 1] - second[offset + 1],
      first[offset + 2] - second[offset + 2],
    );
  }
  return sum / (first.length / 3);
}

export function measureMeanLightness(pixels: OklabPixels): number {
  return mean([...pixels.filter((_, index) => index % 3 === 0)]);
}
