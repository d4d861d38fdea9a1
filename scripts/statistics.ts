/** Returns the integers from 0 to `length` − 1. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the population standard deviation. */
export function computeDeviation(values: number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

/** Returns the upper of the two middle values if their count is even. */
export function computeMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}
