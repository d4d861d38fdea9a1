import type { SceneId } from "../catalog/scenes";
import type { CorrectionTargets, Style } from "../catalog/styles";
import { computeMean } from "./computeMean";
import { getBrightening } from "./getBrightening";
import type { ImageStatistics } from "./imageStatistics";
import { clampValue, computeSmoothstep, mixValues } from "./interpolation";
import { SCENE_TARGETS } from "./sceneTargets";

const MAXIMUM_HAZE_LEVEL = 0.2;
/** Together, these limits move no skin tone by more than 0.06 in OKLab L. */
const SKIN_HAZE_LEVEL = 0.05;
const SKIN_HEADROOM_STOPS = 0.33;
const SKIN_SHADOW_STOPS = 0.3;
/** The fraction of the brightening that a portrait keeps if its face is already lit. */
const LIT_FACE_FRACTION = 0.25;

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
  return computeSmoothstep(0.03, 0.08, Math.sqrt(variance) / (mean + 0.04));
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
    computeSmoothstep(0.05, 0.22, darkSkinShare) *
    (1 - computeSmoothstep(0.25, 0.6, warmthStops))
  );
}

/** Returns the targets of `style`, reduced for a blank frame and for dark skin. */
function getTargets(
  statistics: ImageStatistics,
  style: CorrectedStyle,
): CorrectionTargets {
  "worklet";
  const targets = { ...SCENE_TARGETS[style.sceneId], ...style.correction };
  const contentWeight = getContentWeight(statistics.lumaQuantiles);
  const limitForSkin = (stops: number, skinStops: number): number =>
    Math.min(stops, mixValues(stops, skinStops, getSkinWeight(statistics)));
  return {
    minimumLuma: targets.minimumLuma,
    maximumStops: contentWeight * targets.maximumStops,
    castRemoval: contentWeight * targets.castRemoval,
    hazeRemoval: contentWeight * targets.hazeRemoval,
    headroomStops: limitForSkin(targets.headroomStops, SKIN_HEADROOM_STOPS),
    maximumShadowStops: limitForSkin(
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
    clampValue(hazeLevel - 0.01, 0, maximumLevel) *
    computeSmoothstep(0, 0.1, hazeLevel);
  const blueness = Math.min(hazeRemoval * hazeBlueness, 0.5 * level);
  return [level, level + 0.4 * blueness, level + blueness];
}

function getWarmthStops(
  statistics: ImageStatistics,
  sceneId: SceneId,
  castRemoval: number,
): number {
  "worklet";
  // In Night and Event, `sharedWarmthStops` above the range of skin is taken as the cast.
  const { sharedWarmthStops } = statistics;
  const lampWeight =
    sceneId === "night" || sceneId === "event"
      ? computeSmoothstep(1.15, 1.6, sharedWarmthStops)
      : 0;
  const warmthStops = mixValues(
    statistics.warmthStops,
    sharedWarmthStops,
    lampWeight,
  );
  // A small `warmthStops` is often an object's own color, such as skin, so it fades to 0.
  const [fadeStartStops, fadeEndStops] =
    sceneId === "portrait" ? [0.25, 0.75] : [0.05, 0.4];
  const cast =
    warmthStops *
    computeSmoothstep(fadeStartStops, fadeEndStops, Math.abs(warmthStops));
  // The slope is 0.35 up to a `cast` of 1.45 stops, which skin and baked food
  // reach in neutral light, and 0.9 above it.
  const reducedCast = 0.6 + 0.35 * cast + 0.55 * Math.max(0, cast - 1.45);
  return castRemoval * clampValue(Math.min(cast, reducedCast), -0.7, 1.75);
}

/** Returns what brings an image toward the targets of the scene of `style`. */
export function getCorrection(
  statistics: ImageStatistics,
  style: CorrectedStyle,
): Correction {
  "worklet";
  const targets = getTargets(statistics, style);
  const skinWeight = getSkinWeight(statistics);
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
  const litFaceWeight = computeSmoothstep(0, 0.04, statistics.litSkinShare);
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
