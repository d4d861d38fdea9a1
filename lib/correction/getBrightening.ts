import type { CorrectionTargets } from "../catalog/styles";
import { computeMean } from "./computeMean";
import type { ImageStatistics } from "./imageStatistics";
import { clampValue, computeSmoothstep } from "./interpolation";

/** The white point raises the mean luma no further than this. */
const MAXIMUM_LUMA = 0.62;
/** The exposure raises `highlightLevel` to this level, and `headroomStops` beyond it. */
const TARGET_HIGHLIGHT_LEVEL = 0.83;
/** The share of `maximumStops` that the white point may use. */
const WHITE_STOPS_SHARE = 0.85;
/** Below this `whiteLevel`, the white point falls from 1 at `WHITE_POINT_SLOPE`. */
const DIM_WHITE_LEVEL = 0.93;
const WHITE_POINT_SLOPE = 1.1;
/** The white point of a dim image raises `whiteLevel` no further than this. */
const MAXIMUM_WHITE_LEVEL = 0.95;
const MINIMUM_WHITE_POINT = 0.01;
/** Keeps the result of `computeLogit` finite. */
const LOGIT_LEVEL_MARGIN = 0.002;
/** A luma's weight as a shadow rises over the first range and falls over the second. */
const SHADOW_START_LUMA_RANGE = [0.02, 0.06] as const;
const SHADOW_END_LUMA_RANGE = [0.23, 0.38] as const;
/** Over this range, `shadowStops` rises from 0 to `maximumShadowStops`. */
const SHADOW_SHARE_RANGE = [0.12, 0.52] as const;

/** Three gains, whose sum is at most `maximumStops`. */
interface Brightening {
  whiteStops: number;
  exposureStops: number;
  shadowStops: number;
}

/** Maps the sRGB `level` to a scale on which the shader's `applyGain` adds its stops. */
function computeLogit(level: number): number {
  "worklet";
  const linear =
    clampValue(level, LOGIT_LEVEL_MARGIN, 1 - LOGIT_LEVEL_MARGIN) ** 2;
  return Math.log2(linear / (1 - linear));
}

function applyGain(level: number, stops: number): number {
  "worklet";
  return Math.sqrt(1 / (1 + 2 ** -(computeLogit(level) + stops)));
}

/** Returns the linear gain, in stops, that brings the brightest pixels near white. */
function getWhiteStops(
  { whiteLevel, lumaQuantiles }: ImageStatistics,
  blackLevel: number,
): number {
  "worklet";
  const dimWhitePoint = Math.max(
    1 - WHITE_POINT_SLOPE * (DIM_WHITE_LEVEL - whiteLevel),
    whiteLevel / MAXIMUM_WHITE_LEVEL,
  );
  // Mirrors `blackLevel`, since a black point alone would darken the image.
  const hazyWhitePoint = Math.max(1 - blackLevel, whiteLevel);
  const lowestWhitePoint =
    blackLevel + (computeMean(lumaQuantiles) - blackLevel) / MAXIMUM_LUMA;
  const whitePoint = Math.max(
    Math.min(dimWhitePoint, hazyWhitePoint),
    lowestWhitePoint,
    MINIMUM_WHITE_POINT,
  );
  // Linear light is taken as the square of a level.
  return -2 * Math.log2(whitePoint);
}

/** Returns the share of `lumas` that `exposureStops` leaves dark but not black. */
function getShadowShare(lumas: number[], exposureStops: number): number {
  "worklet";
  return computeMean(
    lumas
      .map((luma) => applyGain(luma, exposureStops))
      .map(
        (luma) =>
          computeSmoothstep(SHADOW_START_LUMA_RANGE, luma) -
          computeSmoothstep(SHADOW_END_LUMA_RANGE, luma),
      ),
  );
}

/** `blackLevel` is the level that haze removal turns into black. */
export function getBrightening(
  statistics: ImageStatistics,
  targets: CorrectionTargets,
  blackLevel: number,
): Brightening {
  "worklet";
  const { maximumStops } = targets;
  const whiteStops = clampValue(
    getWhiteStops(statistics, blackLevel),
    0,
    WHITE_STOPS_SHARE * maximumStops,
  );
  const applyLevels = (level: number): number =>
    (level - blackLevel) / (2 ** (-whiteStops / 2) - blackLevel);
  const lumas = statistics.lumaQuantiles.map(applyLevels);

  const highlightStops =
    computeLogit(TARGET_HIGHLIGHT_LEVEL) -
    computeLogit(applyLevels(statistics.highlightLevel));
  const exposureStops = clampValue(
    computeLogit(targets.minimumLuma) - computeLogit(computeMean(lumas)),
    0,
    Math.min(
      maximumStops - whiteStops,
      Math.max(0, highlightStops) + targets.headroomStops,
    ),
  );

  const shadowShare = getShadowShare(lumas, exposureStops);
  const shadowStops = Math.min(
    targets.maximumShadowStops *
      computeSmoothstep(SHADOW_SHARE_RANGE, shadowShare),
    maximumStops - whiteStops - exposureStops,
  );
  return { whiteStops, exposureStops, shadowStops };
}
