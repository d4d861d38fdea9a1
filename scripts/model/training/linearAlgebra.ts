/** A symmetric or lower triangular matrix. Row i holds columns 0 to i. */
export type TriangularMatrix = Float64Array[];

/** Sums the products of the first `length` elements. */
export function computeDotProduct(
  a: Float64Array,
  b: Float64Array,
  length = a.length,
): number {
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += a[index] * b[index];
  }
  return sum;
}

/** Returns L such that L × Lᵀ is the symmetric positive definite `matrix`. */
export function computeCholeskyFactor(
  matrix: TriangularMatrix,
): TriangularMatrix {
  const factor = matrix.map((row) => row.slice());
  factor.forEach((row, rowIndex) => {
    for (let column = 0; column <= rowIndex; column++) {
      const residual =
        row[column] - computeDotProduct(row, factor[column], column);
      row[column] =
        column === rowIndex
          ? Math.sqrt(residual)
          : residual / factor[column][column];
    }
  });
  return factor;
}

/** Solves L × Lᵀ × x = `vector` by forward and then backward substitution. */
export function solveCholesky(
  factor: TriangularMatrix,
  vector: Float64Array,
): Float64Array {
  const solution = vector.slice();
  factor.forEach((row, index) => {
    solution[index] -= computeDotProduct(row, solution, index);
    solution[index] /= row[index];
  });
  for (let index = factor.length - 1; index >= 0; index--) {
    solution[index] /= factor[index][index];
    for (let column = 0; column < index; column++) {
      solution[column] -= factor[index][column] * solution[index];
    }
  }
  return solution;
}

/** Adds matrices of the same shape, element by element. */
export function sumMatrices(matrices: Float64Array[][]): Float64Array[] {
  return matrices[0].map((row, rowIndex) =>
    row.map((_, column) =>
      matrices.reduce((sum, matrix) => sum + matrix[rowIndex][column], 0),
    ),
  );
}
