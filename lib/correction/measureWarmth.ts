import { getTotalWeight } from "./histogram";
import type { ImageStatistics } from "./imageStatistics";
import { computeSmoothstep, mixValues } from "./interpolation";
import type { SampleGrid } from "./sampleGrid";
import {
  buildWarmthHistograms,
  countWhitesNear,
  getWarmthQuantiles,
  type WarmthHistograms,
} from "./warmthHistograms";

const WHITE_QUANTILE = 0.27;
const COOLEST_QUANTILE = 0.015;
const LOW_MIDDLE_HIGH_QUANTILES = [0.15, 0.35, 0.9];
/** The weight of the white samples rises over this range of their share. */
const WHITE_SHARE_RANGE = [0.005, 0.03] as const;
/** It falls over this one: green indicates daylight, where warm whites are skin or fur. */
const GREEN_SHARE_RANGE = [0.1, 0.25] as const;

/** The warmth of a light whose red code is twice its blue code. */
const WARMTH_PER_CODE_STOP = 1.5;
/** The weight of `peakWarmth` rises over the first range and falls over the second, which a sunset reaches. */
const PEAK_START_STOPS_RANGE = [0.3, 0.65] as const;
const PEAK_END_STOPS_RANGE = [1.4, 1.9] as const;

/** How far the estimate may exceed each quantile, so that one warm object gives no cast. */
const LOW_QUANTILE_MARGIN_STOPS = 0.45;
const MIDDLE_QUANTILE_MARGIN_STOPS = 0.1;

/** The cast that `getLampStops` assumes. */
const LAMP_STOPS = 0.6;
const LAMP_MIDDLE_STOPS_RANGE = [0.9, 1.6] as const;
const NEUTRAL_SHARE_RANGE = [0, 0.02] as const;

/** `warmthStops` fades in over this range of the share of samples that are neither dark nor red. */
const USABLE_SHARE_RANGE = [0.45, 0.7] as const;

/** In codes. */
interface HighlightCodes {
  /** The luma of the brightest few percent of the image. */
  brightLuma: number;
  peakRed: number;
  peakBlue: number;
}

/** Returns the warmth of the white objects or, without enough of them, of the coolest samples. */
function getWhiteWarmth(
  { sampleCounts, whiteWeights, greenCount }: WarmthHistograms,
  sampleCount: number,
): number {
  "worklet";
  const [whiteWarmth] = getWarmthQuantiles(whiteWeights, [WHITE_QUANTILE]);
  const [lowestWarmth] = getWarmthQuantiles(sampleCounts, [COOLEST_QUANTILE]);
  const whiteShare = countWhitesNear(whiteWeights, whiteWarmth) / sampleCount;
  const confidence =
    computeSmoothstep(WHITE_SHARE_RANGE, whiteShare) *
    (1 - computeSmoothstep(GREEN_SHARE_RANGE, greenCount / sampleCount));
  return mixValues(
    Math.min(Math.max(lowestWarmth, 0), whiteWarmth),
    whiteWarmth,
    confidence,
  );
}

/** A high `middleWarmth` without neutral whites indicates a lamp, even if a window is in view. */
function getLampStops(middleWarmth: number, neutralShare: number): number {
  "worklet";
  return (
    LAMP_STOPS *
    computeSmoothstep(LAMP_MIDDLE_STOPS_RANGE, middleWarmth) *
    (1 - computeSmoothstep(NEUTRAL_SHARE_RANGE, neutralShare))
  );
}

export function measureWarmth(
  grid: SampleGrid,
  { brightLuma, peakRed, peakBlue }: HighlightCodes,
): Pick<ImageStatistics, "warmthStops" | "sharedWarmthStops"> {
  "worklet";
  const sampleCount = grid.lumas.length;
  const histograms = buildWarmthHistograms(grid, brightLuma);
  const [lowWarmth, middleWarmth, highWarmth] = getWarmthQuantiles(
    histograms.sampleCounts,
    LOW_MIDDLE_HIGH_QUANTILES,
  );

  const peakWarmth =
    WARMTH_PER_CODE_STOP * Math.log2((peakRed + 1) / (peakBlue + 1));
  const peakWeight =
    computeSmoothstep(PEAK_START_STOPS_RANGE, peakWarmth) -
    computeSmoothstep(PEAK_END_STOPS_RANGE, peakWarmth);
  const estimatedStops = Math.min(
    Math.max(getWhiteWarmth(histograms, sampleCount), peakWeight * peakWarmth),
    lowWarmth + LOW_QUANTILE_MARGIN_STOPS,
    middleWarmth + MIDDLE_QUANTILE_MARGIN_STOPS,
  );

  const neutralShare =
    countWhitesNear(histograms.whiteWeights, 0) / sampleCount;
  const warmStops = Math.max(
    estimatedStops,
    getLampStops(middleWarmth, neutralShare),
  );
  const coolStops = Math.min(0, Math.max(peakWarmth, highWarmth));
  const usableShare = getTotalWeight(histograms.sampleCounts) / sampleCount;
  return {
    warmthStops:
      computeSmoothstep(USABLE_SHARE_RANGE, usableShare) *
      (warmStops + coolStops),
    sharedWarmthStops: Math.max(0, lowWarmth),
  };
}
