// Each mask returns a weight from 0 to 1. The transitions are wide, since a steep
// one amplifies chroma noise.
import { interpolatorSplineMonotone } from "culori";

import { computeSmoothstep } from "../../../lib/correction/interpolation";
import { getGrayLevel, type Channels } from "../color";
import {
  getChroma,
  getHueAngle,
  getSaturation,
  getWarmth,
} from "./vectorscope";

/** The chroma at which `getChromaticWeight` is 0.5. */
const HALF_WEIGHT_CHROMA = 0.21;

/** The middle of the hue angles of skin, which run from about -10° to 25°. */
const SKIN_HUE_ANGLE = 7;

/** Over these ranges `getSkinWeight` falls from 1 to 0. The first is in degrees from `SKIN_HUE_ANGLE`. */
const SKIN_HUE_FADE = [10, 60] as const;
const SKIN_SATURATION_FADE = [0.34, 0.78] as const;

/** `getWarmWeight` starts at this multiple of `getFullWarmth`, on the cool side of gray. */
const WARMTH_START_RATIO = -0.13;

/** The warmth at which `getWarmWeight` is 1, by gray level: skin has the most chroma in the midtones. */
const getFullWarmth = interpolatorSplineMonotone([
  0.025, 0.055, 0.13, 0.13, 0.06,
]);

/** Selects saturated colors. It is flat around gray. */
export function getChromaticWeight(color: Channels): number {
  const square = getChroma(color) ** 2;
  return square / (square + HALF_WEIGHT_CHROMA ** 2);
}

/** Selects skin of any tone, but not the more saturated oranges of food, paint and lamps. */
export function getSkinWeight(color: Channels): number {
  const hueDistance = Math.abs(getHueAngle(color) - SKIN_HUE_ANGLE);
  return (
    (1 - computeSmoothstep(SKIN_HUE_FADE, hueDistance)) *
    (1 - computeSmoothstep(SKIN_SATURATION_FADE, getSaturation(color)))
  );
}

/** Selects the warm side of gray, where dark skin and a warm shadow have the same color. */
export function getWarmWeight(color: Channels): number {
  const fullWarmth = getFullWarmth(getGrayLevel(color));
  return computeSmoothstep(
    [WARMTH_START_RATIO * fullWarmth, fullWarmth],
    getWarmth(color),
  );
}
