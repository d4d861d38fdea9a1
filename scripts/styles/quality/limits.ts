/** Inclusive bounds. An omitted bound is open. */
export interface Limits {
  minimum?: number;
  maximum?: number;
}

export function isWithinLimits(
  value: number,
  { minimum = -Infinity, maximum = Infinity }: Limits,
): boolean {
  return value >= minimum && value <= maximum;
}

export function formatLimits({ minimum, maximum }: Limits): string {
  if (minimum === undefined) {
    return `≤ ${maximum}`;
  }
  return maximum === undefined ? `≥ ${minimum}` : `${minimum} to ${maximum}`;
}
