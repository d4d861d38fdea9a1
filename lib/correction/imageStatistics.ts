import { mixValues } from "./interpolation";

export const LUMA_QUANTILE_COUNT = 16;

const EASING_TIME_CONSTANT_MS = 92;

/** What `getCorrection` needs to know about an image. Levels are sRGB values from 0 to 1. */
export interface ImageStatistics {
  /** How far haze raises the darkest pixels above black. */
  hazeLevel: number;
  /** How much further it raises their blue channel. */
  hazeBlueness: number;
  /** The highest channel of the brightest pixels. */
  whiteLevel: number;
  /** The 97th percentile of the highest channel. */
  highlightLevel: number;
  /** The color of the light, as log2(L / S) of its cone responses. */
  warmthStops: number;
  /** The warmth that 85% of the pixels have at least, from the light or not. */
  sharedWarmthStops: number;
  /** The share of pixels that have the color of dark skin. */
  darkSkinShare: number;
  /** The share that have the color of any skin in good light. */
  litSkinShare: number;
  /**
   * Evenly spaced quantiles of luma, in ascending order. A pixel counts as at
   * least 3/4 of its highest channel, so a vivid red or blue is not dark.
   */
  lumaQuantiles: number[];
}

/** The statistics of a flat gray frame, which no style corrects. */
export const BLANK_STATISTICS: ImageStatistics = {
  hazeLevel: 0,
  hazeBlueness: 0,
  whiteLevel: 1,
  highlightLevel: 1,
  warmthStops: 0,
  sharedWarmthStops: 0,
  darkSkinShare: 0,
  litSkinShare: 0,
  lumaQuantiles: new Array<number>(LUMA_QUANTILE_COUNT).fill(0.5),
};

function mixStatistics(
  current: ImageStatistics,
  target: ImageStatistics,
  fraction: number,
): ImageStatistics {
  "worklet";
  const mixField = (
    name: Exclude<keyof ImageStatistics, "lumaQuantiles">,
  ): number => mixValues(current[name], target[name], fraction);
  return {
    hazeLevel: mixField("hazeLevel"),
    hazeBlueness: mixField("hazeBlueness"),
    whiteLevel: mixField("whiteLevel"),
    highlightLevel: mixField("highlightLevel"),
    warmthStops: mixField("warmthStops"),
    sharedWarmthStops: mixField("sharedWarmthStops"),
    darkSkinShare: mixField("darkSkinShare"),
    litSkinShare: mixField("litSkinShare"),
    lumaQuantiles: current.lumaQuantiles.map((luma, index) =>
      mixValues(luma, target.lumaQuantiles[index], fraction),
    ),
  };
}

interface EasedStatistics extends ImageStatistics {
  /** The outputs of the first two filter stages. Absent before the first step. */
  stages?: [ImageStatistics, ImageStatistics];
}

/**
 * Moves `current` toward `target` through three exponential stages. For the same
 * largest step between frames, fewer stages take longer to settle.
 */
export function easeStatistics(
  current: EasedStatistics,
  target: ImageStatistics,
  elapsedMs: number,
): EasedStatistics {
  "worklet";
  const fraction = 1 - Math.exp(-elapsedMs / EASING_TIME_CONSTANT_MS);
  const previousStages = current.stages ?? [current, current];
  const firstStage = mixStatistics(previousStages[0], target, fraction);
  const secondStage = mixStatistics(previousStages[1], firstStage, fraction);
  return {
    ...mixStatistics(current, secondStage, fraction),
    stages: [firstStage, secondStage],
  };
}
