import { mapChannels, type ColorTransform } from "../../color";
import { bakeLut } from "../../lut";
import { COLOR_RULES } from "../colorRules";
import { isWithinLimits } from "../limits";
import { createStyleResponse } from "../styleResponse";

/** Returns the names of the rules whose paid limits the clamped `transform` exceeds. */
function findViolations(transform: ColorTransform) {
  const lut = bakeLut((color) =>
    mapChannels(transform(color), (value) => Math.min(1, Math.max(0, value))),
  );
  const response = createStyleResponse(0, lut);
  return COLOR_RULES.filter((rule) =>
    rule
      .measureValues(response)
      .some((value) => !isWithinLimits(value, rule.paid)),
  ).map(({ name }) => name);
}

function createCurve(mapValue: (value: number) => number): ColorTransform {
  return (color) => mapChannels(color, mapValue);
}

it("reports only the missing shoulder of the identity", () => {
  expect(findViolations((color) => color)).toEqual(["highlight slope"]);
});

it.each<[string, ColorTransform, string[]]>([
  [
    "a clamped contrast gain",
    createCurve((value) => (value - 0.5) * 1.3 + 0.5),
    [
      "gray ramp slope",
      "gray ramp end slope",
      "dark skin lightness shift",
      "clipped node percentage",
    ],
  ],
  [
    "a strong fade",
    createCurve((value) => 0.5 + value * 0.4),
    [
      "black code",
      "white code",
      "mid-gray shift",
      "skin chroma ratio",
      "skin lightness shift",
      "skin tone separation",
    ],
  ],
  [
    "an unprotected teal cast",
    ([red, green, blue]) => [red - 0.25, green, blue],
    ["gray tint", "skin hue drift", "skin chromatic shift"],
  ],
  [
    "swapped channels",
    ([red, green, blue]) => [red, blue, green],
    ["sky hue drift", "foliage hue drift", "Jacobian determinant"],
  ],
  [
    "posterization",
    createCurve((value) => Math.round(value * 6) / 6),
    ["second difference", "gradient step"],
  ],
])("rejects %s", (_, transform, expected) => {
  expect(findViolations(transform)).toEqual(expect.arrayContaining(expected));
});
