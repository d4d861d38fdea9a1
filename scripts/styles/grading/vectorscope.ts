// A grade selects and rotates hues in YIQ, the plane of a vectorscope. Unlike
// OKLab, YIQ is linear in the LUT's axes, so the result stays smooth between
// nodes at the gamut boundary.
import { convertRgbToYiq } from "culori";

import { createRgb, getChannels, type Channels } from "../color";

/** Keeps the saturation of near-black noise low. */
const SATURATION_BLACK_OFFSET = 0.2;

/** Returns degrees from the skin line: red is -20, yellow 44 and cyan 160. */
export function getHueAngle(color: Channels): number {
  const { i, q } = convertRgbToYiq(createRgb(color));
  return (Math.atan2(-q, i) * 180) / Math.PI;
}

/** Returns the position along the skin line: 0 for gray, negative for blue. */
export function getWarmth(color: Channels): number {
  return convertRgbToYiq(createRgb(color)).i;
}

/** Returns the distance from the gray axis, scaled to 1 for an sRGB primary. */
export function getChroma([red, green, blue]: Channels): number {
  return Math.hypot(red - green, green - blue, blue - red) / Math.SQRT2;
}

/** From 0 for a gray to 1 for an sRGB primary. */
export function getSaturation(color: Channels): number {
  return (
    (getChroma(color) * (1 + SATURATION_BLACK_OFFSET)) /
    (Math.max(...color) + SATURATION_BLACK_OFFSET)
  );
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
