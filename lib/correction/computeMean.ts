export function computeMean(values: number[]): number {
  "worklet";
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
