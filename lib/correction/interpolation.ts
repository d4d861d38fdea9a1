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

/** Rises from 0 at `start` to 1 at `end`, like SkSL's `smoothstep`. */
export function computeSmoothstep(
  start: number,
  end: number,
  value: number,
): number {
  "worklet";
  const fraction = clampValue((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
