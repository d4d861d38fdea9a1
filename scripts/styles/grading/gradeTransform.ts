import { interpolatorSplineNatural } from "culori";

import { mapChannels, MAXIMUM_CODE, type ColorTransform } from "../color";
import type { Grade, ToneCurve } from "./grade";
import { createHueTransform } from "./hueAdjustments";
import { createSplitToner } from "./splitTone";

export function createGradeTransform(grade: Grade): ColorTransform {
  const adjustHues = createHueTransform(grade);
  const applyTone = createToneTransform(grade.tone);
  const applyTints = createSplitToner(grade);
  return (color) => applyTints(applyTone(adjustHues(color)), color);
}

/** Acts on each channel, so colors lose chroma in the shoulder as on film. */
function createToneTransform(tone: ToneCurve): ColorTransform {
  const spline = interpolatorSplineNatural(
    tone.map((code) => code / MAXIMUM_CODE),
  );
  return (color) => mapChannels(color, spline);
}
