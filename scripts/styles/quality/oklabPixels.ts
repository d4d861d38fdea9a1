import { mean } from "simple-statistics";

import { getOklab, MAXIMUM_CODE } from "../color";

/** The OKLab L, a and b of each pixel. */
export type OklabPixels = Float32Array;

export function getOklabPixels(rgbaCodes: Uint8Array): OklabPixels {
  const pixels = new Float32Array((3 * rgbaCodes.length) / 4);
  for (let offset = 0; offset < rgbaCodes.length; offset += 4) {
    const { l, a, b } = getOklab([
      rgbaCodes[offset] / MAXIMUM_CODE,
      rgbaCodes[offset + 1] / MAXIMUM_CODE,
      rgbaCodes[offset + 2] / MAXIMUM_CODE,
    ]);
    pixels.set([l, a, b], (3 * offset) / 4);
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
