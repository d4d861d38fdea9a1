import type { CorrectionTargets } from "../catalog/styles";
import { computeMean } from "./computeMean";
import type { ImageStatistics } from "./imageStatistics";
import { clampValue, computeSmoothstep } from "./interpolation";

/** The white point raises the mean luma no further than this. */
const MAXIMUM_LUMA = 0.62;
/** The exposure raises `highlightLevel` to this level, and `headroomStops` beyond it. */
const LIT_LEVEL = 0.83;

/** Three gains, whose sum is at most `maximumStops`. */
interface Brightening {
  whiteStops: number;
  exposureStops: number;
  shadowStops: number;
}

/** Returns the scale on which the shader's gain is an addition of stops. */
function computeLogit(level: number): number {
  "worklet";
  const linear = clampValue(level, 0.002, 0.998) ** 2;
  return Math.log2(linear / (1 - linear));
}

function applyGain(level: number, stops: number): number {
  "worklet";
  return Math.sqrt(1 / (1 + 2 ** -(computeLogit(level) + stops)));
}

/** Returns the plain gain, in stops, that brings the brightest pixels near white. */
function getWhiteStops(
  { whiteLevel, lumaQuantiles }: ImageStatistics,
  blackLevel: number,
): number {
  "worklet";
  const dimWhitePoint = Math.max(
    1 - 1.1 * (0.93 - whiteLevel),
    whiteLevel / 0.95,
  );
  // Mirrors `blackLevel`, since a black point alone would darken the image.
  const hazyWhitePoint = Math.max(1 - blackLevel, whiteLevel);
  const lowestWhitePoint =
    blackLevel + (computeMean(lumaQuantiles) - blackLevel) / MAXIMUM_LUMA;
  return (
    -2 *
    Math.log2(
      Math.max(Math.min(dimWhitePoint, hazyWhitePoint), lowestWhitePoint, 0.01),
    )
  );
}

/** Returns the share of `lumas` that `exposureStops` leaves dark but not black. */
function getShadowShare(lumas: number[], exposureStops: number): number {
  "worklet";
  return computeMean(
    lumas
      .map((luma) => applyGain(luma, exposureStops))
      .map(
        (luma) =>
          computeSmoothstep(0.02, 0.06, luma) -
          computeSmoothstep(0.23, 0.38, luma),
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
    0.85 * maximumStops,
  );
  const applyLevels = (level: number): number =>
    (level - blackLevel) / (2 ** (-whiteStops / 2) - blackLevel);
  const lumas = statistics.lumaQuantiles.map(applyLevels);

  const highlightStops =
    computeLogit(LIT_LEVEL) -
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
    targets.maximumShadowStops * computeSmoothstep(0.12, 0.52, shadowShare),
    maximumStops - whiteStops - exposureStops,
  );
  return { whiteStops, exposureStops, shadowStops };
}
