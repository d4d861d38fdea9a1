import { interpolatorSplineMonotone, lerp } from "culori";

import { mapChannels, type Channels, type ColorTransform } from "../color";
import { moveWithinGamut, scaleChroma } from "./gamut";
import type { Grade, HueAdjustment, HueBand } from "./grade";
import {
  getChromaticWeight,
  getHueAngle,
  getSaturation,
  rotateHue,
} from "./vectorscope";

const RED_HUE_ANGLE = -20;

/** The band at every 30° of hue angle, through a full turn from red. */
// prettier-ignore
const KNOT_BANDS: HueBand[] = [
  "red", "orange", "yellow", "green", "green", "green", "cyan",
  "blue", "blue", "purple", "purple", "magenta", "red",
];

const IDENTITY_ADJUSTMENT = { rotation: 0, chroma: 1, exposure: 0 };

const DISPLAY_GAMMA = 2.2;

/** Returns the transform for `grade.chroma` and `grade.hues`. */
export function createHueTransform(grade: Grade): ColorTransform {
  const getExposure = createHueCurve(grade, "exposure");
  const getBandGain = createHueCurve(grade, "chroma");
  const getRotation = createHueCurve(grade, "rotation");
  const { muted, vivid } = grade.chroma;
  return (color) => {
    const hueAngle = getHueAngle(color);
    const stops = getExposure(hueAngle) * getChromaticWeight(color);
    const gain =
      getBandGain(hueAngle) * lerp(muted, vivid, getSaturation(color));
    const scaled = scaleChroma(adjustExposure(color, stops), gain);
    return moveWithinGamut(scaled, rotateHue(scaled, getRotation(hueAngle)));
  };
}

function createHueCurve(
  grade: Grade,
  property: keyof HueAdjustment,
): (hueAngle: number) => number {
  const spline = interpolatorSplineMonotone(
    KNOT_BANDS.map(
      (band) => grade.hues[band]?.[property] ?? IDENTITY_ADJUSTMENT[property],
    ),
  );
  return (hueAngle) => spline(((hueAngle - RED_HUE_ANGLE + 360) % 360) / 360);
}

function adjustExposure(color: Channels, stops: number): Channels {
  const gain = 2 ** (stops / DISPLAY_GAMMA);
  return moveWithinGamut(
    color,
    mapChannels(color, (value) => value * gain),
  );
}
