import type { CorrectionTargets, Style } from "../catalog/styles";
import { computeMean } from "./computeMean";
import { getBrightening } from "./getBrightening";
import { getWarmthStops } from "./getWarmthStops";
import type { ImageStatistics } from "./imageStatistics";
import { clampValue, computeSmoothstep, mixValues } from "./interpolation";
import { SCENE_TARGETS } from "./sceneTargets";

const MAXIMUM_HAZE_LEVEL = 0.2;
/** Haze removal leaves the darkest pixels this far above black. */
const RETAINED_HAZE_LEVEL = 0.01;
/** Haze removal fades in over this range of `hazeLevel`. */
const HAZE_LEVEL_RANGE = [0, 0.1] as const;
/** As a fraction of the black point's level. */
const MAXIMUM_HAZE_BLUENESS = 0.5;
const HAZE_GREEN_PER_BLUE = 0.4;
/** A frame counts as having content as its relative deviation of luma crosses this range. */
const CONTENT_DEVIATION_RANGE = [0.03, 0.08] as const;
/** Keeps the relative deviation of a nearly black frame low. */
const MEAN_LUMA_OFFSET = 0.04;
const DARK_SKIN_SHARE_RANGE = [0.05, 0.22] as const;
const SKIN_FADE_WARMTH_RANGE = [0.25, 0.6] as const;
/** Together, these limits move no skin tone by more than 0.06 in OKLab L. */
const SKIN_HAZE_LEVEL = 0.05;
const SKIN_HEADROOM_STOPS = 0.33;
const SKIN_SHADOW_STOPS = 0.3;
/** The fraction of the brightening that a portrait keeps if its face is already lit. */
const LIT_FACE_FRACTION = 0.25;
const LIT_SKIN_SHARE_RANGE = [0, 0.04] as const;

type CorrectedStyle = Pick<Style, "sceneId" | "correction">;

export interface Correction {
  /** The sRGB color that becomes black. */
  blackPoint: [red: number, green: number, blue: number];
  /** The sRGB value that becomes white. */
  whitePoint: number;
  /** The cast to remove, which is negative for cool light. */
  warmthStops: number;
  exposureStops: number;
  /** The additional gain in the shadows. */
  shadowStops: number;
}

/** Returns 0 for a blank frame, such as a wall, and 1 for a frame with content. */
function getContentWeight(lumaQuantiles: number[]): number {
  "worklet";
  const mean = computeMean(lumaQuantiles);
  const variance = computeMean(lumaQuantiles.map((luma) => (luma - mean) ** 2));
  return computeSmoothstep(
    CONTENT_DEVIATION_RANGE,
    Math.sqrt(variance) / (mean + MEAN_LUMA_OFFSET),
  );
}

/**
 * Rises from 0 to 1 with `darkSkinShare`. It falls with `warmthStops`, since
 * `darkSkinShare` also counts neutral surfaces under warm light.
 */
function getSkinWeight({
  darkSkinShare,
  warmthStops,
}: ImageStatistics): number {
  "worklet";
  return (
    computeSmoothstep(DARK_SKIN_SHARE_RANGE, darkSkinShare) *
    (1 - computeSmoothstep(SKIN_FADE_WARMTH_RANGE, warmthStops))
  );
}

/** Returns the targets of `style`, reduced for a blank frame and for dark skin. */
function getTargets(
  statistics: ImageStatistics,
  style: CorrectedStyle,
  skinWeight: number,
): CorrectionTargets {
  "worklet";
  const targets = { ...SCENE_TARGETS[style.sceneId], ...style.correction };
  const contentWeight = getContentWeight(statistics.lumaQuantiles);
  const limitStopsForSkin = (stops: number, skinStops: number): number =>
    Math.min(stops, mixValues(stops, skinStops, skinWeight));
  return {
    minimumLuma: targets.minimumLuma,
    maximumStops: contentWeight * targets.maximumStops,
    castRemoval: contentWeight * targets.castRemoval,
    hazeRemoval: contentWeight * targets.hazeRemoval,
    headroomStops: limitStopsForSkin(
      targets.headroomStops,
      SKIN_HEADROOM_STOPS,
    ),
    maximumShadowStops: limitStopsForSkin(
      targets.maximumShadowStops,
      SKIN_SHADOW_STOPS,
    ),
  };
}

/** Haze is gray or blue. Removing only its gray part would leave the shadows blue. */
function getBlackPoint(
  { hazeLevel, hazeBlueness }: ImageStatistics,
  hazeRemoval: number,
  maximumLevel: number,
): Correction["blackPoint"] {
  "worklet";
  const level =
    hazeRemoval *
    clampValue(hazeLevel - RETAINED_HAZE_LEVEL, 0, maximumLevel) *
    computeSmoothstep(HAZE_LEVEL_RANGE, hazeLevel);
  const blueness = Math.min(
    hazeRemoval * hazeBlueness,
    MAXIMUM_HAZE_BLUENESS * level,
  );
  return [level, level + HAZE_GREEN_PER_BLUE * blueness, level + blueness];
}

/** Returns the correction that moves an image toward the `CorrectionTargets` of `style`. */
export function getCorrection(
  statistics: ImageStatistics,
  style: CorrectedStyle,
): Correction {
  "worklet";
  const skinWeight = getSkinWeight(statistics);
  const targets = getTargets(statistics, style, skinWeight);
  const blackPoint = getBlackPoint(
    statistics,
    targets.hazeRemoval,
    mixValues(MAXIMUM_HAZE_LEVEL, SKIN_HAZE_LEVEL, skinWeight),
  );

  const isPortrait = style.sceneId === "portrait";
  // For dark skin in a portrait, `whiteLevel` limits the exposure, so a small white area suffices.
  const highlightLevel = mixValues(
    statistics.highlightLevel,
    statistics.whiteLevel,
    isPortrait ? skinWeight : 0,
  );
  const brightening = getBrightening(
    { ...statistics, highlightLevel },
    targets,
    blackPoint[1],
  );
  const litFaceWeight = computeSmoothstep(
    LIT_SKIN_SHARE_RANGE,
    statistics.litSkinShare,
  );
  const fraction = isPortrait
    ? mixValues(1, LIT_FACE_FRACTION, litFaceWeight)
    : 1;

  return {
    blackPoint,
    whitePoint: 2 ** ((-fraction * brightening.whiteStops) / 2),
    warmthStops: getWarmthStops(statistics, style.sceneId, targets.castRemoval),
    exposureStops: fraction * brightening.exposureStops,
    shadowStops: fraction * brightening.shadowStops,
  };
}
