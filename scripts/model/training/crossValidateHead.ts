import type { SceneId } from "../../../lib/catalog/scenes";
import { createRange } from "../createRange";
import type { CalibrationShot, Example } from "./examples";
import { FOLD_COUNT } from "./folds";
import { computeLogits } from "./linearLayer";
import { trainHead } from "./trainHead";

interface HeldOutPhoto {
  expectedSceneId: SceneId;
  logits: number[];
}

export interface HeldOutShot {
  expectedSceneId: SceneId;
  logitsByRun: number[][];
}

export interface HeldOutLogits {
  photos: HeldOutPhoto[];
  shots: HeldOutShot[];
}

/** Scores each original view and each shot with a head fitted without its fold. */
export function crossValidateHead(
  examples: Example[],
  shots: CalibrationShot[],
  randomSource: () => number,
): HeldOutLogits {
  const heads = createRange(FOLD_COUNT).map((heldOutIndex) =>
    trainHead(
      examples.filter(({ foldIndex }) => foldIndex !== heldOutIndex),
      randomSource,
    ),
  );
  return {
    photos: examples
      .filter(({ isOriginal }) => isOriginal)
      .map(({ features, sceneId, foldIndex }) => ({
        expectedSceneId: sceneId,
        logits: computeLogits(heads[foldIndex], features),
      })),
    shots: shots.map(({ featuresByRun, sceneId, foldIndex }) => ({
      expectedSceneId: sceneId,
      logitsByRun: featuresByRun.map((features) =>
        computeLogits(heads[foldIndex], features),
      ),
    })),
  };
}
