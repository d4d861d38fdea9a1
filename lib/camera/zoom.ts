import type { CameraSession } from "./camera";

/** Cameras report digital zoom factors above 100, which give no usable photo. */
export const MAXIMUM_ZOOM = 10;

/** Rounds to the precision of the zoom buttons. */
export function roundZoom(zoom: number): number {
  "worklet";
  return Math.round(zoom * 10) / 10;
}

/** Returns the zoom of each button, ascending: every lens, and 2× within range. */
export function listZoomSteps({
  lensZoomFactors,
  maximumZoom,
}: Pick<CameraSession, "lensZoomFactors" | "maximumZoom">): number[] {
  if (maximumZoom < 2 || lensZoomFactors.map(roundZoom).includes(2))
    return lensZoomFactors;
  return [...lensZoomFactors, 2].sort((first, second) => first - second);
}

/** Returns the step whose button shows `zoom`: the last one that does not exceed it. */
export function getSelectedZoomStep(steps: number[], zoom: number): number {
  return (
    steps.findLast((step) => roundZoom(step) <= roundZoom(zoom)) ?? steps[0]
  );
}
