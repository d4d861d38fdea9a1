const PROJECTION_SECONDS = 0.15;

/** Returns where a released drag would be after `PROJECTION_SECONDS` at `velocity`. */
export function projectTranslation(
  translation: number,
  velocity: number,
): number {
  "worklet";
  return translation + velocity * PROJECTION_SECONDS;
}
