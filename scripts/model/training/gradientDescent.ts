import * as statistics from "simple-statistics";

import { SCENE_IDS } from "../../../lib/catalog/scenes";
import { createRange } from "../createRange";
import type { Example } from "./examples";
import { addScaledVector, computeDotProduct } from "./linearLayer";

export interface WeightedExample extends Example {
  /** Averages 1 over all examples. */
  weight: number;
}

/** Maps logits to the outputs that are compared with the one-hot label. */
type Activation = (logits: number[]) => number[];

// There is no L2 penalty: a lower product of these two regularizes more.
const EPOCH_COUNT = 6;
const INITIAL_LEARNING_RATE = 0.0016;

/**
 * Fits one row of weights per scene by stochastic gradient descent, with a
 * learning rate that decays linearly to 0.
 */
export function fitWeights(
  examples: WeightedExample[],
  applyActivation: Activation,
  randomSource: () => number,
): Float32Array[] {
  const featureCount = examples[0].features.length;
  const weights = SCENE_IDS.map(() => new Float32Array(featureCount));
  const steps = createRange(EPOCH_COUNT).flatMap(() =>
    statistics.shuffle(examples, randomSource),
  );
  for (const [stepIndex, { features, sceneId, weight }] of steps.entries()) {
    const rate =
      weight * INITIAL_LEARNING_RATE * (1 - stepIndex / steps.length);
    // Keeping stepSize below 1 / curvature prevents divergence on an outlier.
    const curvature = computeDotProduct(features, features) / weights.length;
    const stepSize = rate / (1 + rate * curvature);
    const outputs = applyActivation(
      weights.map((row) => computeDotProduct(row, features)),
    );
    weights.forEach((row, index) => {
      const residual = Number(SCENE_IDS[index] === sceneId) - outputs[index];
      addScaledVector(row, features, stepSize * residual);
    });
  }
  return weights;
}
