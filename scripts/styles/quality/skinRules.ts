import { measureInputs, type ColorRule } from "./rule";
import { getMonkTones, PREFERRED_SKIN } from "./swatches";
import {
  measureChromaRatio,
  measureChromaticShift,
  measureHueDrift,
  measureLightnessShift,
  measureStepRatios,
} from "./swatchMetrics";

export const SKIN_RULES: ColorRule[] = [
  {
    name: "skin hue drift",
    measureValues: measureInputs(
      [...getMonkTones(3, 8), PREFERRED_SKIN],
      measureHueDrift,
    ),
    free: { maximum: 4 },
    paid: { maximum: 8 },
    excludesMonochrome: true,
  },
  {
    // These four tones are so close to gray that their hue is unstable.
    name: "skin chromatic shift",
    measureValues: measureInputs(
      [...getMonkTones(1, 2), ...getMonkTones(9, 10)],
      measureChromaticShift,
    ),
    free: { maximum: 0.006 },
    paid: { maximum: 0.012 },
    excludesMonochrome: true,
  },
  {
    name: "skin chroma ratio",
    measureValues: measureInputs(
      [...getMonkTones(5, 8), PREFERRED_SKIN],
      measureChromaRatio,
    ),
    free: { minimum: 0.9, maximum: 1.15 },
    paid: { minimum: 0.7, maximum: 1.3 },
    excludesMonochrome: true,
  },
  {
    name: "skin lightness shift",
    measureValues: measureInputs(
      [...getMonkTones(1, 10), PREFERRED_SKIN],
      measureLightnessShift,
    ),
    free: { minimum: -0.04, maximum: 0.04 },
    paid: { minimum: -0.08, maximum: 0.08 },
  },
  {
    name: "dark skin lightness shift",
    measureValues: measureInputs(getMonkTones(8, 10), measureLightnessShift),
    free: { minimum: -0.01 },
    paid: { minimum: -0.03 },
  },
  {
    name: "skin tone separation",
    measureValues: ({ transform }) =>
      measureStepRatios(transform, getMonkTones(4, 10)),
    free: { minimum: 0.6 },
    paid: { minimum: 0.6 },
  },
];
