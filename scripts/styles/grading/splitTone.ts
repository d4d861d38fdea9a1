import { interpolatorSplineMonotone, lerp } from "culori";

import {
  getChannels,
  getGrayLevel,
  getOklab,
  mapChannels,
  type Channels,
} from "../color";
import { moveWithinGamut } from "./gamut";
import type { SplitTone, Tint } from "./grade";
import { getChromaticWeight, getWarmWeight } from "./masks";

/** A vector in the a–b plane of OKLab. */
interface ChromaVector {
  a: number;
  b: number;
}

const NO_TINT: Tint = { hue: 0, chroma: 0 };

/** Share of a tint that a saturated color receives. All of it would gray a blue sky. */
const SATURATED_TINT_SHARE = 0.2;

const SKIN_AXIS = getChromaVector({ hue: 62, chroma: 1 });

/**
 * Returns a function that tints `color` by its lightness. `source` is the same
 * color before grading, and decides how much of the tint applies.
 */
export function createSplitToner(
  splitTone: SplitTone,
): (color: Channels, source: Channels) => Channels {
  const { blacks, shadows, midtones, highlights, whites } = splitTone;
  const knots = [blacks, shadows, midtones, highlights, whites].map(
    (tint = NO_TINT) => getChromaVector(tint),
  );
  const splineA = interpolatorSplineMonotone(knots.map(({ a }) => a));
  const splineB = interpolatorSplineMonotone(knots.map(({ b }) => b));
  return (color, source) => {
    const grayLevel = getGrayLevel(color);
    const tint = protectSkin(
      { a: splineA(grayLevel), b: splineB(grayLevel) },
      source,
    );
    const tintedGray = getChannels({ ...getOklab(color), ...tint });
    const share = lerp(1, SATURATED_TINT_SHARE, getChromaticWeight(source));
    const target = mapChannels(
      color,
      (value, index) => value + (tintedGray[index] - grayLevel) * share,
    );
    return moveWithinGamut(color, target);
  };
}

function getChromaVector({ hue, chroma }: Tint): ChromaVector {
  const radians = (hue * Math.PI) / 180;
  return { a: chroma * Math.cos(radians), b: chroma * Math.sin(radians) };
}

/** A warm `source` keeps only the component of `tint` that points along `SKIN_AXIS`. */
function protectSkin(tint: ChromaVector, source: Channels): ChromaVector {
  const protection = getWarmWeight(source);
  const skinComponent = Math.max(
    0,
    tint.a * SKIN_AXIS.a + tint.b * SKIN_AXIS.b,
  );
  return {
    a: lerp(tint.a, skinComponent * SKIN_AXIS.a, protection),
    b: lerp(tint.b, skinComponent * SKIN_AXIS.b, protection),
  };
}
