import { getSwipeStep } from "../getSwipeStep";

describe("getSwipeStep", () => {
  it.each([
    [1, "a short fling to the left", -30, 0, -400],
    [-1, "a slow drag to the right over a quarter of the page", 110, 0, 0],
    [0, "a shorter slow drag", -90, 0, -100],
    [0, "a long drag that is flung back", -300, 0, 400],
    [0, "a mostly vertical fling", -30, -90, -400],
  ])(
    "returns %i for %s",
    (expected, _name, translationX, translationY, velocityX) => {
      expect(getSwipeStep({ translationX, translationY, velocityX }, 400)).toBe(
        expected,
      );
    },
  );
});
