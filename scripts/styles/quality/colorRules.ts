import { averageNumber } from "culori";

import { MAXIMUM_CODE } from "../color";
import {
  measureClipping,
  measureJacobian,
  measureSecondDifference,
} from "./cubeMetrics";
import { measureInputs, type ColorRule } from "./rule";
import { SKIN_RULES } from "./skinRules";
import { FOLIAGE, GRADIENTS, SKY } from "./swatches";
import {
  GRAY_LEVELS,
  measureGradientStep,
  measureGrayChroma,
  measureGrayCode,
  measureGraySlopes,
  measureHueDrift,
} from "./swatchMetrics";

/** Slopes are in output codes per input code, tints in OKLCh chroma and drifts in degrees. */
export const COLOR_RULES: ColorRule[] = [
  {
    name: "gray ramp slope",
    measureValues: ({ transform }) => measureGraySlopes(transform).slice(1, -1),
    free: { minimum: 0.5, maximum: 1.45 },
    paid: { minimum: 0.25, maximum: 1.8 },
  },
  {
    name: "gray ramp end slope",
    measureValues: ({ transform }) => {
      const slopes = measureGraySlopes(transform);
      return [slopes[0], slopes[slopes.length - 1]];
    },
    free: { minimum: 0.01, maximum: 1.45 },
    paid: { minimum: 0.01, maximum: 1.8 },
  },
  {
    name: "black code",
    measureValues: measureInputs([0], measureGrayCode),
    free: { maximum: 6 },
    paid: { maximum: 26 },
  },
  {
    name: "white code",
    measureValues: measureInputs([1], measureGrayCode),
    free: { minimum: 250 },
    paid: { minimum: 240 },
  },
  {
    name: "mid-gray shift",
    measureValues: ({ transform }) => [
      measureGrayCode(transform, 0.5) - MAXIMUM_CODE / 2,
    ],
    free: { minimum: -20, maximum: 20 },
    paid: { minimum: -40, maximum: 40 },
  },
  {
    name: "highlight slope",
    measureValues: ({ transform }) => [
      averageNumber(measureGraySlopes(transform).slice(-3)),
    ],
    free: { minimum: 0.3, maximum: 1 },
    paid: { minimum: 0.3, maximum: 0.9 },
  },
  {
    name: "gray tint",
    measureValues: measureInputs(GRAY_LEVELS.slice(2), measureGrayChroma),
    free: { maximum: 0.02 },
    paid: { maximum: 0.05 },
  },
  ...SKIN_RULES,
  {
    name: "sky hue drift",
    measureValues: measureInputs([SKY], measureHueDrift),
    free: { maximum: 8 },
    paid: { maximum: 45 },
    excludesMonochrome: true,
  },
  {
    name: "foliage hue drift",
    measureValues: measureInputs([FOLIAGE], measureHueDrift),
    free: { maximum: 12 },
    paid: { maximum: 45 },
    excludesMonochrome: true,
  },
  {
    name: "clipped node percentage",
    measureValues: ({ nodeCodes }) => [measureClipping(nodeCodes)],
    free: { maximum: 1 },
    paid: { maximum: 2 },
  },
  {
    name: "second difference",
    measureValues: ({ nodeCodes }) => [measureSecondDifference(nodeCodes)],
    free: { maximum: 6 },
    paid: { maximum: 10 },
  },
  {
    name: "Jacobian determinant",
    measureValues: ({ nodeCodes }) => [measureJacobian(nodeCodes)],
    free: { minimum: -0.001 },
    paid: { minimum: -0.001 },
  },
  {
    name: "gradient step",
    measureValues: measureInputs(GRADIENTS, measureGradientStep),
    free: { maximum: 3 },
    paid: { maximum: 3 },
  },
];
