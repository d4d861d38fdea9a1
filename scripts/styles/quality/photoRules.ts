import { combinations, mean } from "simple-statistics";

import type { SceneId } from "../../../lib/catalog/scenes";
import { STYLES, type Style, type StyleId } from "../../../lib/catalog/styles";
import { GRADES } from "../grades";
import { isMonochrome } from "../grading/grade";
import type { Limits } from "./limits";
import {
  measureMeanDistance,
  measureMeanLightness,
  type OklabPixels,
} from "./oklabPixels";

type VersionId = StyleId | "unstyled";

export interface RenderedPhoto {
  sceneId: SceneId;
  versions: Record<VersionId, OklabPixels>;
}

export interface Measurement {
  /** The ids of the measured styles. */
  label: string;
  value: number;
  limits: Limits;
}

/** Their subjects must stay dark or keep their complexion. */
const SUBTLE_SCENE_IDS: SceneId[] = ["night", "portrait"];

function getStrengthLimits(style: Style): Limits {
  if (style.isFree) {
    const minimum = SUBTLE_SCENE_IDS.includes(style.sceneId) ? 0.03 : 0.04;
    return { minimum, maximum: 0.08 };
  }
  return isMonochrome(GRADES[style.id])
    ? { minimum: 0.05 }
    : { minimum: 0.05, maximum: 0.12 };
}

function measureDistance(
  photos: RenderedPhoto[],
  firstId: VersionId,
  secondId: VersionId,
): number {
  return mean(
    photos.map(({ versions }) =>
      measureMeanDistance(versions[firstId], versions[secondId]),
    ),
  );
}

function measureLightnessShift(
  photos: RenderedPhoto[],
  styleId: StyleId,
): number {
  return mean(
    photos.map(
      ({ versions }) =>
        measureMeanLightness(versions[styleId]) -
        measureMeanLightness(versions.unstyled),
    ),
  );
}

function measurePair(
  photos: RenderedPhoto[],
  [first, second]: Style[],
  limits: Limits,
): Measurement {
  const value = measureDistance(photos, first.id, second.id);
  return { label: `${first.id}, ${second.id}`, value, limits };
}

/** Returns the measurements of each rule, by its name. `photos` must cover every scene. */
export function measurePhotoRules(
  photos: RenderedPhoto[],
): Record<string, Measurement[]> {
  const getScenePhotos = (style: Style): RenderedPhoto[] =>
    photos.filter(({ sceneId }) => sceneId === style.sceneId);
  const pairs = combinations(STYLES, 2);
  return {
    "ΔE from unstyled": STYLES.map((style) => ({
      label: style.id,
      value: measureDistance(getScenePhotos(style), "unstyled", style.id),
      limits: getStrengthLimits(style),
    })),
    "Lightness shift": STYLES.map((style) => ({
      label: style.id,
      value: measureLightnessShift(getScenePhotos(style), style.id),
      limits: { minimum: -0.03 },
    })),
    "ΔE within a scene": pairs
      .filter(([first, second]) => first.sceneId === second.sceneId)
      .map((pair) =>
        measurePair(getScenePhotos(pair[0]), pair, { minimum: 0.04 }),
      ),
    "ΔE between paid styles": pairs
      .filter((pair) => pair.every(({ isFree }) => !isFree))
      .map((pair) => measurePair(photos, pair, { minimum: 0.025 })),
    "ΔE between free styles": pairs
      .filter((pair) => pair.every(({ isFree }) => isFree))
      .map((pair) =>
        measurePair(photos, pair, { minimum: 0.015, maximum: 0.07 }),
      ),
  };
}
