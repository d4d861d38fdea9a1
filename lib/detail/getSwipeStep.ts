/** In points per second. */
export const MINIMUM_FLING_VELOCITY = 250;
const MINIMUM_DRAG_FRACTION = 0.25;

interface Swipe {
  translationX: number;
  translationY: number;
  velocityX: number;
}

/** Returns 1 for the page to the right, -1 for the page to the left, and otherwise 0. */
export function getSwipeStep(
  { translationX, translationY, velocityX }: Swipe,
  pageWidth: number,
): number {
  if (Math.abs(translationY) > Math.abs(translationX)) return 0;
  const changesPage =
    Math.abs(velocityX) > MINIMUM_FLING_VELOCITY
      ? Math.sign(velocityX) === Math.sign(translationX)
      : Math.abs(translationX) > MINIMUM_DRAG_FRACTION * pageWidth;
  return changesPage ? -Math.sign(translationX) : 0;
}
