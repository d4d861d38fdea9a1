import { getQuantiles } from "./histogram";
import { clampValue } from "./interpolation";

const BINS_PER_STOP = 16;
const NEUTRAL_BIN_INDEX = 4 * BINS_PER_STOP;

/** Returns the least warmth that both all pixels and those from `brightLuma` up share. */
export function measureWarmth(
  rgbaPixels: Uint8Array,
  offsets: number[],
  brightLuma: number,
): number {
  "worklet";
  const histogram = new Float32Array(2 * NEUTRAL_BIN_INDEX + 1);
  histogram[NEUTRAL_BIN_INDEX] = 1;
  const brightHistogram = histogram.slice();
  for (const offset of offsets) {
    const red = rgbaPixels[offset];
    const green = rgbaPixels[offset + 1];
    const blue = rgbaPixels[offset + 2];
    const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    if (luma < 12 || Math.min(red, green, blue) > 242) continue;
    const redToBlue = 2.4 * Math.log2((red + 14) / (blue + 14));
    const redToGreen = 12 * Math.log2((red + 14) / (green + 14));
    const warmth = clampValue(
      0,
      Math.min(redToBlue, redToGreen, 4),
      Math.max(redToBlue, redToGreen, -4),
    );
    const binIndex = NEUTRAL_BIN_INDEX + Math.round(warmth * BINS_PER_STOP);
    histogram[binIndex]++;
    if (luma >= brightLuma) brightHistogram[binIndex]++;
  }
  const quartiles = [histogram, brightHistogram].flatMap((bins) =>
    getQuantiles(bins, [0.25, 0.75]),
  );
  const binIndex = clampValue(
    NEUTRAL_BIN_INDEX,
    Math.min(...quartiles),
    Math.max(...quartiles),
  );
  return (binIndex - NEUTRAL_BIN_INDEX) / BINS_PER_STOP;
}
