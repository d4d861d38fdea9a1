import * as statistics from "simple-statistics";

import type { SceneId } from "../../../lib/catalog/scenes";
import { getScenePrediction } from "../../../lib/detection/scenePrediction";
import { createRange } from "../createRange";
import { computeMetrics, type LabelledPrediction } from "../metrics";

export interface ScoredPhoto {
  /** One regression output per class. */
  scores: number[];
  expectedSceneId: SceneId;
}

/** A higher rate detects more scenes and makes more confident errors. */
const TARGET_CONFIDENT_RATE = 0.88;

/** From 0.25 to 50, ascending. */
const CANDIDATE_SCALES = createRange(200).map((index) => (index + 1) / 4);

/** Applies softmax to each photo's scores, multiplied by `logitScale`. */
export function predictScenes(
  photos: ScoredPhoto[],
  logitScale: number,
): LabelledPrediction[] {
  return photos.map(({ scores, expectedSceneId }) => {
    const exponentials = scores.map((score) => Math.exp(score * logitScale));
    const sum = statistics.sum(exponentials);
    const probabilities = Float32Array.from(exponentials, (term) => term / sum);
    return { ...getScenePrediction(probabilities), expectedSceneId };
  });
}

/** Returns the lowest scale that reaches `TARGET_CONFIDENT_RATE` on `photos`. */
export function fitLogitScale(photos: ScoredPhoto[]): number {
  const logitScale = CANDIDATE_SCALES.find((scale) => {
    const { confidentRate } = computeMetrics(predictScenes(photos, scale));
    return confidentRate >= TARGET_CONFIDENT_RATE;
  });
  if (logitScale === undefined) {
    throw new Error(
      `No logitScale reaches a confidentRate of ${TARGET_CONFIDENT_RATE}`,
    );
  }
  return logitScale;
}
