import type { Random } from "../random";
import {
  computeDeviation,
  computeMean,
  computeSum,
  createRange,
} from "../statistics";

export interface Example {
  features: Float32Array;
  classIndex: number;
}

export interface LinearLayer {
  /** One row per class, with one weight per feature. */
  weights: number[][];
  biases: number[];
}

const EPOCH_COUNT = 20;
const INITIAL_LEARNING_RATE = 5e-4;
const L2_PENALTY = 0.01;

/** Added to each deviation, so that scaling does not amplify a flat feature. */
const DEVIATION_OFFSET = 0.05;

function computeDotProduct(
  weights: number[],
  features: ArrayLike<number>,
): number {
  let sum = 0;
  for (let index = 0; index < weights.length; index++) {
    sum += weights[index] * features[index];
  }
  return sum;
}

export function computeProbabilities(
  layer: LinearLayer,
  features: Float32Array,
): number[] {
  const logits = layer.weights.map(
    (row, index) => computeDotProduct(row, features) + layer.biases[index],
  );
  const maximumLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maximumLogit));
  const total = computeSum(exponentials);
  return exponentials.map((value) => value / total);
}

/** Minimizes the class-balanced cross-entropy by stochastic gradient descent. */
function runGradientDescent(
  examples: Example[],
  classCount: number,
  random: Random,
): LinearLayer {
  const classIndices = createRange(classCount);
  const classWeights = classIndices.map((index) => {
    const members = examples.filter(({ classIndex }) => classIndex === index);
    return examples.length / classCount / members.length;
  });
  const layer = {
    weights: classIndices.map(() => Array.from(examples[0].features, () => 0)),
    biases: classIndices.map(() => 0),
  };
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT) ** 2;
    const decay = 1 - learningRate * L2_PENALTY;
    for (const { features, classIndex } of random.shuffleItems(examples)) {
      computeProbabilities(layer, features).forEach((probability, rowIndex) => {
        const error = probability - (rowIndex === classIndex ? 1 : 0);
        const step = learningRate * classWeights[classIndex] * error;
        const row = layer.weights[rowIndex];
        for (let index = 0; index < row.length; index++) {
          row[index] = row[index] * decay - step * features[index];
        }
        layer.biases[rowIndex] -= step;
      });
    }
  }
  return layer;
}

/** Trains on standardized features and returns a layer that takes raw ones. */
export function trainSoftmaxRegression(
  examples: Example[],
  classCount: number,
  random: Random,
): LinearLayer {
  const means: number[] = [];
  const scales: number[] = [];
  for (const index of examples[0].features.keys()) {
    const values = examples.map(({ features }) => features[index]);
    means.push(computeMean(values));
    scales.push(1 / (computeDeviation(values) + DEVIATION_OFFSET));
  }
  const standardizedExamples = examples.map(({ features, classIndex }) => ({
    features: features.map(
      (value, index) => (value - means[index]) * scales[index],
    ),
    classIndex,
  }));
  const layer = runGradientDescent(standardizedExamples, classCount, random);
  const weights = layer.weights.map((row) =>
    row.map((weight, index) => weight * scales[index]),
  );
  const biases = layer.biases.map(
    (bias, index) => bias - computeDotProduct(weights[index], means),
  );
  return { weights, biases };
}
