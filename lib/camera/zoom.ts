/** Cameras report digital zoom factors above 100, which give no usable photo. */
export const MAXIMUM_ZOOM = 10;

/** Returns the zoom button's next value: the widest zoom, 1× and 2×, in a cycle. */
export function getNextZoomStep(
  zoom: number,
  minimumZoom: number,
  maximumZoom: number,
): number {
  return (
    [1, 2].find((step) => step > zoom && step <= maximumZoom) ?? minimumZoom
  );
}
