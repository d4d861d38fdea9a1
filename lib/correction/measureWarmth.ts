import { getQuantiles, getTotalWeight } from "./histogram";
import type { ImageStatistics } from "./imageStatistics";
import { clampValue, computeSmoothstep, mixValues } from "./interpolation";
import type { SampleGrid } from "./sampleGrid";

const BINS_PER_STOP = 16;
/** No sRGB color is 5 stops from neutral. */
const NEUTRAL_BIN_INDEX = 5 * BINS_PER_STOP;
/** In codes. The color of a darker sample is mostly noise. */
const MINIMUM_LUMA = 12;
const CLIPPED_LUMA = 248;
/** The highest warmth of a white object under a lamp. */
const MAXIMUM_LAMP_STOPS = 2.8;
/** The weight in `whiteWeights` of a sample at `brightLuma`. */
const FULL_WEIGHT = 100;
/** The warmth of a light whose red code is twice its blue code. */
const WARMTH_PER_CODE_STOP = 1.5;

/** In codes. */
interface HighlightCodes {
  /** The luma of the brightest few percent of the image. */
  brightLuma: number;
  peakRed: number;
  peakBlue: number;
}

interface WarmthHistograms {
  sampleCounts: Uint32Array;
  /** Of the samples that may be white objects: bright, smooth and less red than skin. */
  whiteWeights: Uint32Array;
  greenCount: number;
}

function countWarmth(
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
    // Skips red objects, whose `warmth` is high in any light.
    if (warmth > 1 && redness > 0.55 * warmth) continue;
    // `redness` limits `warmth`, which green and yellow objects also raise.
    const lampWarmth =
      warmth > 0 ? clampValue(12 * redness, 0, warmth) : warmth;
    const binIndex = NEUTRAL_BIN_INDEX + Math.round(lampWarmth * BINS_PER_STOP);
    sampleCounts[binIndex]++;
    if (warmth > 0.3 && redness < 0) greenCount++;
    const mayBeWhite =
      2 * luma > brightLuma &&
      luma < CLIPPED_LUMA &&
      20 * gradients[index] < luma &&
      warmth < MAXIMUM_LAMP_STOPS &&
      redness < 0.1 + 0.25 * Math.abs(warmth);
    if (mayBeWhite) {
      whiteWeights[binIndex] +=
        FULL_WEIGHT * Math.min(1, (2 * luma) / brightLuma - 1);
    }
  }
  return { sampleCounts, whiteWeights, greenCount };
}

function getWarmthQuantiles(
  histogram: Uint32Array,
  fractions: number[],
): number[] {
  "worklet";
  return getQuantiles(histogram, fractions).map(
    (binIndex) => (binIndex - NEUTRAL_BIN_INDEX) / BINS_PER_STOP,
  );
}

/** Counts the white samples within 3 bins of `warmth`. */
function countWhitesNear(whiteWeights: Uint32Array, warmth: number): number {
  "worklet";
  const binIndex = NEUTRAL_BIN_INDEX + Math.round(warmth * BINS_PER_STOP);
  return (
    getTotalWeight(whiteWeights.subarray(binIndex - 3, binIndex + 4)) /
    FULL_WEIGHT
  );
}

/** Returns the warmth of the white objects or, without enough of them, of the coolest samples. */
function getWhiteWarmth(
  { sampleCounts, whiteWeights, greenCount }: WarmthHistograms,
  sampleCount: number,
): number {
  "worklet";
  const [whiteWarmth] = getWarmthQuantiles(whiteWeights, [0.27]);
  const [lowestWarmth] = getWarmthQuantiles(sampleCounts, [0.015]);
  // A high `greenCount` indicates daylight, where `whiteWarmth` comes from skin or fur.
  const confidence =
    computeSmoothstep(
      0.005,
      0.03,
      countWhitesNear(whiteWeights, whiteWarmth) / sampleCount,
    ) *
    (1 - computeSmoothstep(0.1, 0.25, greenCount / sampleCount));
  return mixValues(
    Math.min(Math.max(lowestWarmth, 0), whiteWarmth),
    whiteWarmth,
    confidence,
  );
}

export function measureWarmth(
  grid: SampleGrid,
  { brightLuma, peakRed, peakBlue }: HighlightCodes,
): Pick<ImageStatistics, "warmthStops" | "sharedWarmthStops"> {
  "worklet";
  const histograms = countWarmth(grid, brightLuma);
  const [lowWarmth, middleWarmth, highWarmth] = getWarmthQuantiles(
    histograms.sampleCounts,
    [0.15, 0.35, 0.9],
  );
  const peakWarmth =
    WARMTH_PER_CODE_STOP * Math.log2((peakRed + 1) / (peakBlue + 1));
  // `peakWarmth` is a second estimate. It fades out from 1.4 stops, which a sunset reaches.
  const peakWeight =
    computeSmoothstep(0.3, 0.65, peakWarmth) -
    computeSmoothstep(1.4, 1.9, peakWarmth);
  const estimate = Math.max(
    getWhiteWarmth(histograms, grid.lumas.length),
    peakWeight * peakWarmth,
  );
  // The quantiles of all samples limit `estimate`, so one warm object gives no cast.
  const limitedEstimate = Math.min(
    estimate,
    lowWarmth + 0.45,
    middleWarmth + 0.1,
  );
  // A high `middleWarmth` without neutral whites indicates a lamp, even if a window lowers `lowWarmth`.
  const neutralShare =
    countWhitesNear(histograms.whiteWeights, 0) / grid.lumas.length;
  const orangeStops =
    0.6 *
    computeSmoothstep(0.9, 1.6, middleWarmth) *
    (1 - computeSmoothstep(0, 0.02, neutralShare));
  const coolStops = Math.max(peakWarmth, highWarmth);
  // `warmthStops` fades to 0 if `countWarmth` skipped most samples as dark or red.
  const usableShare =
    getTotalWeight(histograms.sampleCounts) / grid.lumas.length;
  return {
    warmthStops:
      computeSmoothstep(0.45, 0.7, usableShare) *
      (Math.max(limitedEstimate, orangeStops) + Math.min(0, coolStops)),
    sharedWarmthStops: Math.max(0, lowWarmth),
  };
}
