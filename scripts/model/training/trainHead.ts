import * as statistics from "simple-statistics";

import { SCENE_IDS } from "../../../lib/catalog/scenes";
import { createRange } from "../createRange";
import type { LabelledPrediction } from "../metrics";
import type { Example } from "./examples";
import { FOLD_COUNT } from "./folds";
import { computeDotProduct } from "./linearAlgebra";
import { fitLogitScale, predictScenes, type ScoredPhoto } from "./logitScale";
import {
  accumulateNormalEquations,
  solveRidgeRegression,
  type WeightedExample,
} from "./ridgeRegression";

export interface LinearLayer {
  /** One row per class, with one weight per feature. */
  weights: Float64Array[];
  biases: number[];
}

export interface TrainingResult {
  /** Maps raw features to logits. */
  head: LinearLayer;
  /** For each photo, the prediction of a head fitted without the photo's fold. */
  heldOutPredictions: LabelledPrediction[];
}

interface Standardization {
  means: Float64Array;
  scales: Float64Array;
}

const L2_PENALTY = 0.05;

/** Added to each deviation, so that scaling does not amplify a flat feature. */
const DEVIATION_OFFSET = 0.05;

/** Gives every class the same total weight, and all examples a total of 1. */
function balanceClasses(examples: Example[]): (Example & WeightedExample)[] {
  return SCENE_IDS.flatMap((_, index) => {
    const members = examples.filter(({ classIndex }) => classIndex === index);
    const weight = 1 / SCENE_IDS.length / members.length;
    return members.map((example) => ({ ...example, weight }));
  });
}

/**
 * Centring on the weighted mean gives every class the same intercept. Softmax
 * ignores a shared offset, so the regression fits none.
 */
function fitStandardization(examples: WeightedExample[]): Standardization {
  const means = new Float64Array(examples[0].features.length);
  const scales = new Float64Array(means.length);
  for (const index of means.keys()) {
    const values = examples.map(({ features }) => features[index]);
    means[index] = statistics.sum(
      examples.map(({ weight }, row) => weight * values[row]),
    );
    scales[index] =
      1 / (statistics.standardDeviation(values) + DEVIATION_OFFSET);
  }
  return { means, scales };
}

function scoreOriginalPhotos(
  examples: Example[],
  weights: Float64Array[],
): ScoredPhoto[] {
  return examples
    .filter(({ isOriginal }) => isOriginal)
    .map(({ features, classIndex }) => ({
      scores: weights.map((row) =>
        computeDotProduct(row, new Float64Array(features)),
      ),
      expectedSceneId: SCENE_IDS[classIndex],
    }));
}

/** Fits a ridge regression, and sets its confidence by cross-validation. */
export function trainHead(examples: Example[]): TrainingResult {
  const weightedExamples = balanceClasses(examples);
  const { means, scales } = fitStandardization(weightedExamples);
  const standardizedExamples = weightedExamples.map((example) => ({
    ...example,
    features: example.features.map(
      (value, index) => (value - means[index]) * scales[index],
    ),
  }));
  const folds = createRange(FOLD_COUNT).map((index) =>
    standardizedExamples.filter(({ foldIndex }) => foldIndex === index),
  );
  const equations = folds.map((fold) =>
    accumulateNormalEquations(fold, SCENE_IDS.length),
  );

  const heldOutPhotos = folds.flatMap((fold, index) => {
    const otherEquations = equations.toSpliced(index, 1);
    return scoreOriginalPhotos(
      fold,
      solveRidgeRegression(otherEquations, L2_PENALTY),
    );
  });
  const logitScale = fitLogitScale(heldOutPhotos);

  const weights = solveRidgeRegression(equations, L2_PENALTY).map((row) =>
    row.map((weight, index) => weight * scales[index] * logitScale),
  );
  const biases = weights.map((row) => -computeDotProduct(row, means));
  return {
    head: { weights, biases },
    heldOutPredictions: predictScenes(heldOutPhotos, logitScale),
  };
}
