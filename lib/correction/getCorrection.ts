import type { SceneId } from "../catalog/scenes";
import type { Style } from "../catalog/styles";
import type { ImageStatistics } from "./imageStatistics";
import { clampValue, computeSmoothstep, mixValues } from "./interpolation";
import { SCENE_TARGETS } from "./sceneTargets";

/** The white point raises the mean luma no further than this. */
const MAXIMUM_LUMA = 0.62;
/** The exposure raises the highlights to this level, and `headroomStops` beyond it. */
const LIT_LEVEL = 0.83;
const MAXIMUM_HAZE_LEVEL = 0.2;
/** Together, these limits move no skin tone by more than 0.06 in OKLab L. */
const SKIN_HAZE_LEVEL = 0.05;
const SKIN_HEADROOM_STOPS = 0.33;
const SKIN_SHADOW_STOPS = 0.3;
/** The whole gain of a portrait whose face is already lit. */
const LIT_FACE_STOPS = 0.2;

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
  return computeSmoothstep(0.03, 0.08, Math.sqrt(variance) / (mean + 0.04));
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
  // Haze dulls the whites too, and removing it from the blacks alone would darken the image.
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

function getWarmthStops(
  statistics: ImageStatistics,
  sceneId: SceneId,
  castRemoval: number,
): number {
  "worklet";
  // At night, a frame that is warmer throughout than any skin is lamplit.
  const { sharedWarmthStops } = statistics;
  const lampWeight =
    sceneId === "night" ? computeSmoothstep(1.15, 1.6, sharedWarmthStops) : 0;
  const warmthStops = mixValues(
    statistics.warmthStops,
    sharedWarmthStops,
    lampWeight,
  );
  // Slight warmth is as likely to be cream paint as a cast, and in a portrait it is often skin.
  const [doubtfulStops, certainStops] =
    sceneId === "portrait" ? [0.25, 0.75] : [0.05, 0.4];
  const cast =
    warmthStops *
    computeSmoothstep(doubtfulStops, certainStops, Math.abs(warmthStops));
  // A strong cast keeps some warmth, so a mistaken crust or face does not turn gray.
  return castRemoval * clampValue(Math.min(cast, 0.6 + 0.35 * cast), -0.7, 1.4);
}

/** Returns 1 if a large area may be dark skin. Under a lamp, white walls have that color too. */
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

/** Returns what brings an image toward the targets of the scene of `style`. */
export function getCorrection(
  statistics: ImageStatistics,
  style: Pick<Style, "sceneId" | "correction">,
): Correction {
  "worklet";
  const targets = {
    ...SCENE_TARGETS[style.sceneId],
    ...style.correction,
  };
  const contentWeight = getContentWeight(statistics.lumaQuantiles);
  const skinWeight = getSkinWeight(statistics);
  const isPortrait = style.sceneId === "portrait";
  const litFaceWeight = isPortrait
    ? computeSmoothstep(0.002, 0.03, statistics.litSkinShare)
    : 0;
  const maximumStops =
    contentWeight *
    Math.min(
      targets.maximumStops,
      mixValues(targets.maximumStops, LIT_FACE_STOPS, litFaceWeight),
    );

  const blackPoint = getBlackPoint(
    statistics,
    contentWeight * targets.hazeRemoval,
    mixValues(MAXIMUM_HAZE_LEVEL, SKIN_HAZE_LEVEL, skinWeight),
  );
  const blackLevel = blackPoint[1];
  const whiteStops = clampValue(
    getWhiteStops(statistics, blackLevel),
    0,
    0.85 * maximumStops,
  );
  const whitePoint = 2 ** (-whiteStops / 2);
  const applyLevels = (level: number): number =>
    (level - blackLevel) / (whitePoint - blackLevel);
  const lumas = statistics.lumaQuantiles.map(applyLevels);

  // In a portrait of dark skin, even a small white area shows that the exposure is right.
  const litLevel = mixValues(
    statistics.highlightLevel,
    statistics.whiteLevel,
    isPortrait ? skinWeight : 0,
  );
  const headroomStops =
    mixValues(targets.headroomStops, SKIN_HEADROOM_STOPS, skinWeight) +
    Math.max(0, computeLogit(LIT_LEVEL) - computeLogit(applyLevels(litLevel)));
  const exposureStops = clampValue(
    computeLogit(targets.minimumLuma) - computeLogit(computeMean(lumas)),
    0,
    Math.min(maximumStops - whiteStops, headroomStops),
  );

  const shadowStops = Math.min(
    targets.maximumShadowStops *
      computeSmoothstep(0.12, 0.52, getShadowShare(lumas, exposureStops)),
    mixValues(targets.maximumShadowStops, SKIN_SHADOW_STOPS, skinWeight),
    maximumStops - whiteStops - exposureStops,
  );
  const warmthStops = getWarmthStops(
    statistics,
    style.sceneId,
    contentWeight * targets.castRemoval,
  );
  return { blackPoint, whitePoint, warmthStops, exposureStops, shadowStops };
}
