import { SCENE_IDS, type SceneId } from "../../../../lib/catalog/scenes";
import { createRange } from "../../createRange";
import type { Example } from "../examples";
import { FOLD_COUNT } from "../folds";

/** A feature that is active in none of `EXAMPLES`. */
export const UNUSED_FEATURE_INDEX = SCENE_IDS.length;

/** Returns nine features: 11 at `activeIndex`, and 10 elsewhere. */
export function createFeatures(activeIndex: number): Float32Array {
  return new Float32Array(SCENE_IDS.length + 1).fill(10).with(activeIndex, 11);
}

export function createExamples(
  sceneId: SceneId,
  count: number,
  overrides: Partial<Example> = {},
): Example[] {
  return createRange(count).map((index) => ({
    features: createFeatures(SCENE_IDS.indexOf(sceneId)),
    sceneId,
    foldIndex: index % FOLD_COUNT,
    isOriginal: true,
    ...overrides,
  }));
}

/** Every scene has its own active feature, and examples in every fold. */
export const EXAMPLES = SCENE_IDS.flatMap((id) => createExamples(id, 20));
