import * as statistics from "simple-statistics";

export interface LinearLayer {
  /** One row per class, with one weight per feature. */
  weights: Float32Array[];
  biases: number[];
}

export function computeDotProduct(
  first: Float32Array,
  second: Float32Array,
): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** Adds `factor` × `vector` to `target`, in place. */
export function addScaledVector(
  target: Float32Array,
  vector: Float32Array,
  factor: number,
): void {
  for (let index = 0; index < target.length; index++) {
    target[index] += factor * vector[index];
  }
}

export function computeLogits(
  { weights, biases }: LinearLayer,
  features: Float32Array,
): number[] {
  return weights.map(
    (row, index) => computeDotProduct(row, features) + biases[index],
  );
}

export function computeSoftmax(logits: number[]): number[] {
  const maximum = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maximum));
  const sum = statistics.sum(exponentials);
  return exponentials.map((exponential) => exponential / sum);
}

/** Returns a layer whose logits are those of `layer` times `factor`. */
export function scaleLayer(layer: LinearLayer, factor: number): LinearLayer {
  return {
    weights: layer.weights.map((row) => row.map((weight) => weight * factor)),
    biases: layer.biases.map((bias) => bias * factor),
  };
}
