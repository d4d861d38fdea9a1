import type { CorrectionTargets, Style } from "../catalog/styles";
import type { ImageStatistics } from "./imageStatistics";
import { clampValue, computeSmoothstep } from "./interpolation";
import { SCENE_TARGETS } from "./sceneTargets";

export interface Correction {
  /** The sRGB value that becomes black. */
  blackPoint: number;
  /** The sRGB value that becomes white. */
  whitePoint: number;
  /** The cast to remove, as log2(red / blue) in linear light. */
  warmthStops: number;
  exposureStops: number;
  /** The additional gain in the shadows. */
  shadowStops: number;
}

function computeMean(values: number[]): number {
  "worklet";
  return values.reduce((sum, value) => sum + value, 0) / values.length;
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

/** Returns 0 for a blank frame, such as a wall, and 1 for a frame with content. */
function getContentWeight(lumaQuantiles: number[]): number {
  "worklet";
  const mean = computeMean(lumaQuantiles);
  const variance = computeMean(lumaQuantiles.map((luma) => (luma - mean) ** 2));
  return computeSmoothstep(0.03, 0.08, Math.sqrt(variance) / (mean + 0.02));
}

/** Returns what brings an image toward the targets of the scene of `style`. */
export function getCorrection(
  statistics: ImageStatistics,
  style: Pick<Style, "sceneId" | "correction">,
): Correction {
  "worklet";
  const targets: CorrectionTargets = {
    ...SCENE_TARGETS[style.sceneId],
    ...style.correction,
  };
  const weight = getContentWeight(statistics.lumaQuantiles);
  const blackPoint =
    weight *
    clampValue((statistics.hazeLevel - 0.02) * targets.hazeRemoval, 0, 0.2);
  const whiteStops =
    weight *
    clampValue(
      -2 * Math.log2(1 - 0.9 * (0.93 - statistics.whiteLevel)),
      0,
      0.7 * targets.maximumStops,
    );
  const whitePoint = 2 ** (-whiteStops / 2);
  const applyLevels = (level: number): number =>
    (level - blackPoint) / (whitePoint - blackPoint);
  const lumas = statistics.lumaQuantiles.map(applyLevels);
  const headroomStops =
    0.3 +
    Math.max(
      0,
      computeLogit(0.85) - computeLogit(applyLevels(statistics.highlightLevel)),
    );
  const exposureStops =
    weight *
    clampValue(
      computeLogit(targets.minimumLuma) - computeLogit(computeMean(lumas)),
      0,
      Math.min(targets.maximumStops - whiteStops, headroomStops),
    );
  const shadowShare = computeMean(
    lumas
      .map((luma) => applyGain(luma, exposureStops))
      .map(
        (luma) =>
          computeSmoothstep(0.02, 0.06, luma) -
          computeSmoothstep(0.22, 0.34, luma),
      ),
  );
  const skinWeight = computeSmoothstep(0.08, 0.2, statistics.darkSkinShare);
  const cast =
    statistics.warmthStops - clampValue(statistics.warmthStops, -0.15, 0.15);
  return {
    blackPoint,
    whitePoint,
    warmthStops: weight * clampValue(cast * targets.castRemoval, -0.4, 2),
    exposureStops,
    shadowStops:
      weight *
      targets.maximumShadowStops *
      computeSmoothstep(0.15, 0.5, shadowShare) *
      (1 - 0.7 * skinWeight),
  };
}
