import { convertRgbToLrgb, interpolatorSplineMonotone2 } from "culori";

import {
  createRgb,
  getChannels,
  mapChannels,
  MAXIMUM_CODE,
  type Channels,
  type ColorTransform,
} from "../color";
import {
  isMonochrome,
  type Grade,
  type MonochromeGrade,
  type ToneCurve,
} from "./grade";
import { createHueTransform } from "./hueAdjustments";
import { createSplitToner } from "./splitTone";

/** Applies the hue adjustments or channel mix, the tone curve, then the tints. */
export function createGradeTransform(grade: Grade): ColorTransform {
  const applyTone = createToneTransform(grade.tone);
  if (isMonochrome(grade)) {
    return (color) => applyTone(mixToGray(color, grade));
  }
  const adjustHues = createHueTransform(grade);
  const applyTints = createSplitToner(grade);
  return (color) => applyTints(applyTone(adjustHues(color)), color);
}

/** Acts on each channel, so colors lose chroma in the shoulder as on film. */
function createToneTransform(tone: ToneCurve): ColorTransform {
  const spline = interpolatorSplineMonotone2(
    tone.map((code) => code / MAXIMUM_CODE),
  );
  return (color) => mapChannels(color, spline);
}

function mixToGray(color: Channels, { channelMix }: MonochromeGrade): Channels {
  const { r, g, b } = convertRgbToLrgb(createRgb(color));
  const level = r * channelMix.red + g * channelMix.green + b * channelMix.blue;
  return getChannels({ mode: "lrgb", r: level, g: level, b: level });
}
