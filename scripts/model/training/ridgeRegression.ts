import { createRange } from "../createRange";
import {
  computeCholeskyFactor,
  computeDotProduct,
  solveCholesky,
  sumMatrices,
  type TriangularMatrix,
} from "./linearAlgebra";

export interface WeightedExample {
  features: Float32Array;
  classIndex: number;
  weight: number;
}

/**
 * The sums that determine a least-squares fit of features X to one-hot classes
 * Y. Those of disjoint sets of examples add up to those of their union.
 */
export interface NormalEquations {
  /** XᵀX. */
  gramMatrix: TriangularMatrix;
  /** YᵀX, with one row per class. */
  momentMatrix: Float64Array[];
}

/** Keeps the transposed features of a batch within the CPU cache. */
const BATCH_SIZE = 64;

export function accumulateNormalEquations(
  examples: WeightedExample[],
  classCount: number,
): NormalEquations {
  const featureIndices = createRange(examples[0].features.length);
  const gramMatrix = featureIndices.map((index) => new Float64Array(index + 1));
  const momentMatrix = createRange(classCount).map(
    () => new Float64Array(featureIndices.length),
  );
  for (let start = 0; start < examples.length; start += BATCH_SIZE) {
    const batch = examples.slice(start, start + BATCH_SIZE);
    const createColumn = (
      getValue: (example: WeightedExample) => number,
    ): Float64Array =>
      new Float64Array(
        batch.map((example) => getValue(example) * Math.sqrt(example.weight)),
      );
    const featureColumns = featureIndices.map((index) =>
      createColumn(({ features }) => features[index]),
    );
    gramMatrix.forEach((row, index) => {
      addDotProducts(row, featureColumns[index], featureColumns);
    });
    momentMatrix.forEach((row, index) => {
      const targetColumn = createColumn(({ classIndex }) =>
        Number(classIndex === index),
      );
      addDotProducts(row, targetColumn, featureColumns);
    });
  }
  return { gramMatrix, momentMatrix };
}

function addDotProducts(
  sums: Float64Array,
  vector: Float64Array,
  columns: Float64Array[],
): void {
  for (let index = 0; index < sums.length; index++) {
    sums[index] += computeDotProduct(vector, columns[index]);
  }
}

/** Fits the examples of all `parts`, and returns one row of weights per class. */
export function solveRidgeRegression(
  parts: NormalEquations[],
  l2Penalty: number,
): Float64Array[] {
  const gramMatrix = sumMatrices(parts.map((part) => part.gramMatrix));
  const momentMatrix = sumMatrices(parts.map((part) => part.momentMatrix));
  gramMatrix.forEach((row, index) => {
    row[index] += l2Penalty;
  });
  const factor = computeCholeskyFactor(gramMatrix);
  return momentMatrix.map((moments) => solveCholesky(factor, moments));
}
