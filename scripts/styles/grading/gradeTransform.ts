import { interpolatorSplineNatural } from "culori";

import {
  getGrayLevel,
  mapChannels,
  MAXIMUM_CODE,
  type Channels,
  type ColorTransform,
} from "../color";
import { createAdjustmentLookup } from "./adjustments";
import { compressChroma, moveWithinGamut } from "./gamut";
import type { Grade } from "./grade";
import { createSplitToner } from "./splitTone";
import { rotateHue } from "./vectorscope";

const DISPLAY_GAMMA = 2.2;

export function createGradeTransform(grade: Grade): ColorTransform {
  const getAdjustment = createAdjustmentLookup(grade);
  const toneCurve = interpolatorSplineNatural(
    grade.tone.map((code) => code / MAXIMUM_CODE),
  );
  const applyTints = createSplitToner(grade);
  return (source) => {
    const { exposure, chroma, rotation } = getAdjustment(source);
    const exposed = adjustExposure(source, exposure);
    const toned = applyToneAndChroma(exposed, toneCurve, chroma);
    const rotated = moveWithinGamut(toned, rotateHue(toned, rotation));
    return applyTints(rotated, source);
  };
}

function adjustExposure(color: Channels, stops: number): Channels {
  const gain = 2 ** (stops / DISPLAY_GAMMA);
  return moveWithinGamut(
    color,
    mapChannels(color, (value) => value * gain),
  );
}

/** `toneCurve` maps the gray level, since a curve on each channel would shift the hue of skin. */
function applyToneAndChroma(
  color: Channels,
  toneCurve: (level: number) => number,
  chromaGain: number,
): Channels {
  const grayLevel = getGrayLevel(color);
  const tonedLevel = toneCurve(grayLevel);
  return compressChroma(
    mapChannels(
      color,
      (value) => tonedLevel + (value - grayLevel) * chromaGain,
    ),
    mapChannels(color, toneCurve),
  );
}
