// A grade selects and rotates hues in YIQ, the plane of a vectorscope. Unlike
// OKLab, YIQ is linear in the LUT's axes, so the result stays smooth between
// nodes at the gamut boundary.
import { convertRgbToYiq } from "culori";

import { createRgb, getChannels, type Channels } from "../color";

/** Keeps the saturation of near-black noise low. */
const SATURATION_BLACK_OFFSET = 0.2;

/** The saturation at which `getChromaticWeight` is 0.5. */
const HALF_WEIGHT_SATURATION = 0.35;

/** Returns degrees from the skin line: red is -20, yellow 44 and cyan 160. */
export function getHueAngle(color: Channels): number {
  const { i, q } = convertRgbToYiq(createRgb(color));
  return (Math.atan2(-q, i) * 180) / Math.PI;
}

/** Returns the position along the skin line: 0 for gray, negative for blue. */
export function getWarmth(color: Channels): number {
  return convertRgbToYiq(createRgb(color)).i;
}

/** From 0 for a gray to 1 for an sRGB primary. */
export function getSaturation(color: Channels): number {
  const maximum = Math.max(...color);
  const range = maximum - Math.min(...color);
  return (
    (range * (1 + SATURATION_BLACK_OFFSET)) /
    (maximum + SATURATION_BLACK_OFFSET)
  );
}

/** A mask from 0 for gray toward 1, flat around gray so that it ignores chroma noise. */
export function getChromaticWeight(color: Channels): number {
  const square = getSaturation(color) ** 2;
  return square / (square + HALF_WEIGHT_SATURATION ** 2);
}

/** Adds `degrees` to the hue angle. The result may be out of gamut. */
export function rotateHue(color: Channels, degrees: number): Channels {
  const { y, i, q } = convertRgbToYiq(createRgb(color));
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return getChannels({
    mode: "yiq",
    y,
    i: i * cosine + q * sine,
    q: q * cosine - i * sine,
  });
}
