import type { CameraSession } from "./camera";

/** Cameras report digital zoom factors above 100, which give no usable photo. */
export const MAXIMUM_ZOOM = 10;
/** This zoom has a button even if no lens has it. */
const DIGITAL_ZOOM_STEP = 2;

/** Rounds to the precision of the zoom buttons. */
export function roundZoom(zoom: number): number {
  "worklet";
  return Math.round(zoom * 10) / 10;
}

/** Returns the zoom of each button, ascending: every lens, and `DIGITAL_ZOOM_STEP` within range. */
export function listZoomSteps({
  lensZoomFactors,
  maximumZoom,
}: Pick<CameraSession, "lensZoomFactors" | "maximumZoom">): number[] {
  if (
    maximumZoom < DIGITAL_ZOOM_STEP ||
    lensZoomFactors.map(roundZoom).includes(DIGITAL_ZOOM_STEP)
  )
    return lensZoomFactors;
  return [...lensZoomFactors, DIGITAL_ZOOM_STEP].sort(
    (first, second) => first - second,
  );
}

/** Returns the step whose button shows `zoom`: the last one that does not exceed it. */
export function getSelectedZoomStep(steps: number[], zoom: number): number {
  return (
    steps.findLast((step) => roundZoom(step) <= roundZoom(zoom)) ?? steps[0]
  );
}
