import { IDENTITY_MATRIX } from "../lib/imaging/shaders";
import { analyzeImage } from "../lib/rendering/analyzeImage";
import {
  drawStyledImage,
  type LoadedStyle,
} from "../lib/rendering/drawStyledImage";
import { compileStyleEffects } from "../lib/rendering/styleEffects";
import type { Bitmap } from "./bitmap";
import { createSkiaImage, renderBitmap } from "./imageFixtures";

const effects = compileStyleEffects();

/** Returns the arguments with which `drawStyledImage` draws `source` at its own size. */
export function prepareDrawing(source: Bitmap, style: LoadedStyle) {
  const image = createSkiaImage(source);
  const outputSize = { width: source.width, height: source.height };
  return {
    framedImage: { image, imageMatrix: IDENTITY_MATRIX, outputSize },
    styling: {
      effects,
      analysis: analyzeImage(effects, image),
      style,
      grainSeed: 0.5,
    },
  };
}

export function applyStyle(source: Bitmap, style: LoadedStyle) {
  const { framedImage, styling } = prepareDrawing(source, style);
  return renderBitmap(framedImage.outputSize, (canvas) =>
    drawStyledImage(canvas, framedImage, styling),
  );
}
