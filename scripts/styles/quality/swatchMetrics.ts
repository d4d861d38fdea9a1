import { lerp } from "culori";

import {
  getGrayLevel,
  getOklab,
  getOklch,
  mapChannels,
  MAXIMUM_CODE,
  type Channels,
  type ColorTransform,
} from "../color";
import { LAST_NODE_INDEX, LUT_SIZE } from "../lut";

/** The channel values of the 33 gray nodes. */
export const GRAY_LEVELS = Array.from(
  { length: LUT_SIZE },
  (_, index) => index / LAST_NODE_INDEX,
);

function getDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

/** Returns the code of the gray that is as light as the styled gray of `level`. */
export function measureGrayCode(
  transform: ColorTransform,
  level: number,
): number {
  return getGrayLevel(transform([level, level, level])) * MAXIMUM_CODE;
}

export function measureGraySlopes(transform: ColorTransform): number[] {
  const codes = GRAY_LEVELS.map((level) => measureGrayCode(transform, level));
  return getDifferences(codes).map(
    (step) => (step * LAST_NODE_INDEX) / MAXIMUM_CODE,
  );
}

export function measureGrayChroma(
  transform: ColorTransform,
  level: number,
): number {
  return getOklch(transform([level, level, level])).c;
}

/** In degrees, from 0 to 180. */
export function measureHueDrift(
  transform: ColorTransform,
  swatch: Channels,
): number {
  const drift = Math.abs(getOklch(transform(swatch)).h - getOklch(swatch).h);
  return Math.min(drift, 360 - drift);
}

/** Returns the distance that `swatch` moves in the a–b plane of OKLab. */
export function measureChromaticShift(
  transform: ColorTransform,
  swatch: Channels,
): number {
  const source = getOklab(swatch);
  const styled = getOklab(transform(swatch));
  return Math.hypot(styled.a - source.a, styled.b - source.b);
}

export function measureChromaRatio(
  transform: ColorTransform,
  swatch: Channels,
): number {
  return getOklch(transform(swatch)).c / getOklch(swatch).c;
}

export function measureLightnessShift(
  transform: ColorTransform,
  swatch: Channels,
): number {
  return getOklab(transform(swatch)).l - getOklab(swatch).l;
}

/** Returns each styled lightness step between `swatches`, as a share of the unstyled one. */
export function measureStepRatios(
  transform: ColorTransform,
  swatches: Channels[],
): number[] {
  const sourceSteps = getDifferences(
    swatches.map((swatch) => getOklab(swatch).l),
  );
  const styledSteps = getDifferences(
    swatches.map((swatch) => getOklab(transform(swatch)).l),
  );
  return styledSteps.map((step, index) => step / sourceSteps[index]);
}

/** Returns the largest output step, in codes, along the 8-bit gradient from `start` to `end`. */
export function measureGradientStep(
  transform: ColorTransform,
  [start, end]: Channels[],
): number {
  const outputs = Array.from({ length: MAXIMUM_CODE + 1 }, (_, stepIndex) =>
    transform(
      mapChannels(start, (value, index) => {
        const mixed = lerp(value, end[index], stepIndex / MAXIMUM_CODE);
        return Math.round(mixed * MAXIMUM_CODE) / MAXIMUM_CODE;
      }),
    ),
  );
  const steps = [0, 1, 2].flatMap((index) =>
    getDifferences(outputs.map((color) => color[index])),
  );
  return Math.max(...steps.map(Math.abs)) * MAXIMUM_CODE;
}
