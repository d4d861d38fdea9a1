export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function mixValues(from: number, to: number, fraction: number): number {
  "worklet";
  return from + (to - from) * fraction;
}

/** Rises from 0 to 1 as `value` crosses `range`, like SkSL's `smoothstep`. */
export function computeSmoothstep(
  range: readonly [start: number, end: number],
  value: number,
): number {
  "worklet";
  const fraction = clampValue((value - range[0]) / (range[1] - range[0]), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
