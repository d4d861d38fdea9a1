import {
  convertRgbToYiq,
  easingSmoothstep,
  interpolatorSplineMonotone,
  lerp,
} from "culori";

import {
  createRgb,
  getChannels,
  getGrayLevel,
  getOklab,
  mapChannels,
  type Channels,
} from "../color";
import { moveWithinGamut } from "./gamut";
import type { SplitTone, Tint } from "./grade";

/** A vector in the a–b plane of OKLab. */
interface ChromaVector {
  a: number;
  b: number;
}

const NO_TINT: Tint = { hue: 0, chroma: 0 };

const SKIN_AXIS = getChromaVector({ hue: 62, chroma: 1 });

/**
 * Range of YIQ's I, a vectorscope's skin line, over which skin protection sets
 * in. A narrower range turns chroma noise on gray surfaces into blotches.
 */
const PROTECTION_RANGE = { start: -0.02, end: 0.07 };

/**
 * Returns a function that tints `color` by its lightness. `source` is the same
 * color before grading, and decides how far it is protected as skin.
 */
export function createSplitToner(
  splitTone: SplitTone,
): (color: Channels, source: Channels) => Channels {
  const {
    shadows = NO_TINT,
    midtones = NO_TINT,
    highlights = NO_TINT,
  } = splitTone;
  const knots = [shadows, shadows, midtones, highlights, highlights].map(
    getChromaVector,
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
    const target = mapChannels(
      color,
      (value, index) => value + tintedGray[index] - grayLevel,
    );
    return moveWithinGamut(color, target);
  };
}

function getChromaVector({ hue, chroma }: Tint): ChromaVector {
  const radians = (hue * Math.PI) / 180;
  return { a: chroma * Math.cos(radians), b: chroma * Math.sin(radians) };
}

/**
 * A LUT cannot tell dark skin from a warm shadow, so every warm `source` keeps
 * only the component of `tint` that points along `SKIN_AXIS`.
 */
function protectSkin(tint: ChromaVector, source: Channels): ChromaVector {
  const { start, end } = PROTECTION_RANGE;
  const position =
    (convertRgbToYiq(createRgb(source)).i - start) / (end - start);
  const protection = easingSmoothstep(Math.min(1, Math.max(0, position)));
  const skinComponent = Math.max(
    0,
    tint.a * SKIN_AXIS.a + tint.b * SKIN_AXIS.b,
  );
  return {
    a: lerp(tint.a, skinComponent * SKIN_AXIS.a, protection),
    b: lerp(tint.b, skinComponent * SKIN_AXIS.b, protection),
  };
}
