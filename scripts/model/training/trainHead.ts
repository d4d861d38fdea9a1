import { SCENE_IDS } from "../../../lib/catalog/scenes";
import type { Example } from "./examples";
import { fitWeights, type WeightedExample } from "./gradientDescent";
import {
  addScaledVector,
  computeDotProduct,
  computeSoftmax,
  type LinearLayer,
} from "./linearLayer";

interface Standardization {
  means: Float32Array;
  scales: Float32Array;
}

/** Added to each deviation, so that scaling does not amplify a flat feature. */
const DEVIATION_OFFSET = 0.05;

/** Gives every scene the same total weight. */
function balanceScenes(examples: Example[]): WeightedExample[] {
  return SCENE_IDS.flatMap((id) => {
    const members = examples.filter(({ sceneId }) => sceneId === id);
    const weight = examples.length / SCENE_IDS.length / members.length;
    return members.map((example) => ({ ...example, weight }));
  });
}

/** Centers on the weighted mean, which replaces a fitted intercept. */
function fitStandardization(examples: WeightedExample[]): Standardization {
  const means = new Float32Array(examples[0].features.length);
  for (const { features, weight } of examples) {
    addScaledVector(means, features, weight / examples.length);
  }
  const variances = new Float32Array(means.length);
  for (const { features } of examples) {
    const squares = features.map((value, index) => (value - means[index]) ** 2);
    addScaledVector(variances, squares, 1 / examples.length);
  }
  const scales = variances.map(
    (variance) => 1 / (Math.sqrt(variance) + DEVIATION_OFFSET),
  );
  return { means, scales };
}

/**
 * The first-order expansion of softmax around 0. As an `Activation` it gives a
 * least-squares fit whose logits have the scale of a logistic regression's.
 */
function computeLinearizedSoftmax(logits: number[]): number[] {
  return logits.map((logit) => (1 + logit) / logits.length);
}

/**
 * Returns the mean of a logistic and a least-squares regression, as one layer
 * over raw features. The mean has a higher held-out recall than either.
 */
export function trainHead(
  examples: Example[],
  randomSource: () => number,
): LinearLayer {
  const weightedExamples = balanceScenes(examples);
  const { means, scales } = fitStandardization(weightedExamples);
  const standardizedExamples = weightedExamples.map((example) => ({
    ...example,
    features: example.features.map(
      (value, index) => (value - means[index]) * scales[index],
    ),
  }));
  const [logistic, leastSquares] = [
    computeSoftmax,
    computeLinearizedSoftmax,
  ].map((activation) =>
    fitWeights(standardizedExamples, activation, randomSource),
  );
  const weights = logistic.map((row, classIndex) =>
    row.map(
      (weight, index) =>
        ((weight + leastSquares[classIndex][index]) / 2) * scales[index],
    ),
  );
  const biases = weights.map((row) => -computeDotProduct(row, means));
  return { weights, biases };
}
