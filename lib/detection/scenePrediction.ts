import { SCENES, type SceneId } from "../catalog/scenes";

/** The lowest confidence at which a prediction may select a scene. */
export const MINIMUM_CONFIDENCE = 0.6;

export interface ScenePrediction {
  sceneId: SceneId;
  /** The probability of `sceneId`, from 0 to 1. */
  confidence: number;
}

/** Returns the most probable scene. Throws if a probability is NaN or missing. */
export function getScenePrediction(
  classProbabilities: Float32Array,
): ScenePrediction {
  const predictions = SCENES.map((scene) => ({
    sceneId: scene.id,
    confidence: scene.classIndices.reduce(
      (sum, classIndex) => sum + classProbabilities[classIndex],
      0,
    ),
  }));
  if (!predictions.every(({ confidence }) => Number.isFinite(confidence))) {
    throw new Error(
      `classProbabilities must hold a finite value per class, received [${classProbabilities.join(", ")}]`,
    );
  }
  return predictions.reduce((best, prediction) =>
    prediction.confidence > best.confidence ? prediction : best,
  );
}
