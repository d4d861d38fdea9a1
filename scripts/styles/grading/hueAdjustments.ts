import { convertRgbToYiq, interpolatorSplineMonotone, lerp } from "culori";

import {
  createRgb,
  getChannels,
  getOklch,
  mapChannels,
  type Channels,
  type ColorTransform,
} from "../color";
import { moveWithinGamut, scaleChroma } from "./gamut";
import type { ColorGrade, HueAdjustment, HueBand } from "./grade";

const FIRST_KNOT_HUE = 20;

/** The band at every 30° of OKLCh hue, from `FIRST_KNOT_HUE` round to itself. */
// prettier-ignore
const KNOT_BANDS: HueBand[] = [
  "red", "orange", "orange", "yellow", "green", "green", "cyan",
  "blue", "blue", "purple", "magenta", "magenta", "red",
];

const IDENTITY_ADJUSTMENT = { rotation: 0, chroma: 1, exposure: 0 };

const DISPLAY_GAMMA = 2.2;

/** Saturation at which a color receives half of its band's `exposure`. */
const HALF_EXPOSURE_SATURATION = 0.3;

/** Keeps the saturation of near-black noise low. */
const SATURATION_BLACK_OFFSET = 0.2;

/** Returns the transform for `grade.chroma` and `grade.hues`. */
export function createHueTransform(grade: ColorGrade): ColorTransform {
  const getRotation = createHueCurve(grade, "rotation");
  const getBandGain = createHueCurve(grade, "chroma");
  const getExposure = createHueCurve(grade, "exposure");
  return (color) => {
    const hue = getOklch(color).h;
    const saturation = getSaturation(color);
    const gain = lerp(grade.chroma.muted, grade.chroma.vivid, saturation);
    const exposureShare =
      saturation ** 2 / (saturation ** 2 + HALF_EXPOSURE_SATURATION ** 2);
    const scaled = scaleChroma(color, gain * getBandGain(hue));
    const rotated = rotateHue(scaled, getRotation(hue));
    return adjustExposure(rotated, getExposure(hue) * exposureShare);
  };
}

function createHueCurve(
  grade: ColorGrade,
  property: keyof HueAdjustment,
): (hue: number) => number {
  const spline = interpolatorSplineMonotone(
    KNOT_BANDS.map(
      (band) => grade.hues[band]?.[property] ?? IDENTITY_ADJUSTMENT[property],
    ),
  );
  return (hue) => spline(((hue - FIRST_KNOT_HUE + 360) % 360) / 360);
}

/** From 0 for a gray to 1 for an sRGB primary. */
function getSaturation(color: Channels): number {
  const maximum = Math.max(...color);
  const range = maximum - Math.min(...color);
  return (
    (range * (1 + SATURATION_BLACK_OFFSET)) /
    (maximum + SATURATION_BLACK_OFFSET)
  );
}

/** Rotates in YIQ, which is linear in the LUT's axes and so stays smooth at the gamut boundary. */
function rotateHue(color: Channels, degrees: number): Channels {
  const { y, i, q } = convertRgbToYiq(createRgb(color));
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const target = getChannels({
    mode: "yiq",
    y,
    i: i * cosine + q * sine,
    q: q * cosine - i * sine,
  });
  return moveWithinGamut(color, target);
}

function adjustExposure(color: Channels, stops: number): Channels {
  const gain = 2 ** (stops / DISPLAY_GAMMA);
  return moveWithinGamut(
    color,
    mapChannels(color, (value) => value * gain),
  );
}
