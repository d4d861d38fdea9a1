import { getQuantiles, getTotalWeight } from "./histogram";
import { clampValue } from "./interpolation";
import type { SampleGrid } from "./sampleGrid";

// A sample's warmth is log2(L / S) of its cone responses, and its redness log2(L / M).

const BINS_PER_STOP = 16;
/** No sRGB color is 5 stops from neutral. */
const NEUTRAL_BIN_INDEX = 5 * BINS_PER_STOP;
const NEAR_BIN_RADIUS = 3;
/** In codes. The color of a darker sample is mostly noise. */
const MINIMUM_LUMA = 12;
const CLIPPED_LUMA = 248;

// A sample above both limits is a red object, whose warmth is high in any light.
const RED_OBJECT_WARMTH = 1;
const RED_OBJECT_REDNESS_PER_WARMTH = 0.55;
/** Green and yellow objects exceed this, since they raise the warmth but not the redness. */
const MAXIMUM_WARMTH_PER_REDNESS = 12;
const MINIMUM_GREEN_WARMTH = 0.3;

/** The highest warmth of a white object under a lamp. */
const MAXIMUM_LAMP_STOPS = 2.8;
/** The highest redness of a white object in neutral light, and its increase in colored light. */
const MAXIMUM_WHITE_REDNESS = 0.1;
const WHITE_REDNESS_PER_WARMTH = 0.25;
/** A sample is smooth if its luma exceeds this multiple of its gradient. */
const WHITE_LUMA_PER_GRADIENT = 20;
/** The weight in `whiteWeights` of a sample at `brightLuma`. */
const FULL_WEIGHT = 100;

export interface WarmthHistograms {
  sampleCounts: Uint32Array;
  /** Of the samples that may be white objects: bright, smooth and less red than skin. */
  whiteWeights: Uint32Array;
  greenCount: number;
}

export function buildWarmthHistograms(
  { reds, greens, blues, lumas, gradients }: SampleGrid,
  brightLuma: number,
): WarmthHistograms {
  "worklet";
  const sampleCounts = new Uint32Array(2 * NEUTRAL_BIN_INDEX + 1);
  // One neutral sample gives an image without usable samples a result of 0.
  sampleCounts[NEUTRAL_BIN_INDEX] = 1;
  const whiteWeights = sampleCounts.slice();
  const sampleCount = lumas.length;
  let greenCount = 0;
  for (let index = 0; index < sampleCount; index++) {
    const luma = lumas[index];
    if (luma < MINIMUM_LUMA) continue;
    const red = reds[index] * reds[index];
    const green = greens[index] * greens[index];
    const blue = blues[index] * blues[index];
    // Bradford cone responses, scaled so that they are equal for white.
    const long = 449 * red + 522 * green + 29 * blue;
    const medium = 53 * red + 925 * green + 22 * blue;
    const short = 20 * red + 80 * green + 900 * blue;
    const warmth = Math.log2(long / short);
    const redness = Math.log2(long / medium);
    const isRedObject =
      warmth > RED_OBJECT_WARMTH &&
      redness > RED_OBJECT_REDNESS_PER_WARMTH * warmth;
    if (isRedObject) continue;
    const lampWarmth =
      warmth > 0
        ? clampValue(MAXIMUM_WARMTH_PER_REDNESS * redness, 0, warmth)
        : warmth;
    const binIndex = NEUTRAL_BIN_INDEX + Math.round(lampWarmth * BINS_PER_STOP);
    sampleCounts[binIndex]++;
    if (warmth > MINIMUM_GREEN_WARMTH && redness < 0) greenCount++;
    const mayBeWhite =
      2 * luma > brightLuma &&
      luma < CLIPPED_LUMA &&
      WHITE_LUMA_PER_GRADIENT * gradients[index] < luma &&
      warmth < MAXIMUM_LAMP_STOPS &&
      redness <
        MAXIMUM_WHITE_REDNESS + WHITE_REDNESS_PER_WARMTH * Math.abs(warmth);
    if (mayBeWhite) {
      whiteWeights[binIndex] +=
        FULL_WEIGHT * Math.min(1, (2 * luma) / brightLuma - 1);
    }
  }
  return { sampleCounts, whiteWeights, greenCount };
}

export function getWarmthQuantiles(
  histogram: Uint32Array,
  fractions: number[],
): number[] {
  "worklet";
  return getQuantiles(histogram, fractions).map(
    (binIndex) => (binIndex - NEUTRAL_BIN_INDEX) / BINS_PER_STOP,
  );
}

/** Counts the white samples within `NEAR_BIN_RADIUS` bins of `warmth`. */
export function countWhitesNear(
  whiteWeights: Uint32Array,
  warmth: number,
): number {
  "worklet";
  const binIndex = NEUTRAL_BIN_INDEX + Math.round(warmth * BINS_PER_STOP);
  return (
    getTotalWeight(
      whiteWeights.subarray(
        binIndex - NEAR_BIN_RADIUS,
        binIndex + NEAR_BIN_RADIUS + 1,
      ),
    ) / FULL_WEIGHT
  );
}
