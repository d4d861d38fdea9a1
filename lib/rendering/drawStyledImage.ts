import {
  FilterMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from "@shopify/react-native-skia";

import type { Style } from "../catalog/styles";
import { runWithDisposal } from "../imaging/disposal";
import {
  createEffectShader,
  createImageShader,
  createStretchedShader,
  fillWithShader,
  IDENTITY_MATRIX,
} from "../imaging/shaders";
import { getBounds, type Size } from "../imaging/size";
import type { ImageAnalysis } from "./analyzeImage";
import type { FramedImage } from "./lightMap";
import type { StyleEffects } from "./styleEffects";
import { getStyleUniforms } from "./styleUniforms";

export interface LoadedStyle extends Style {
  /** The decoded 1089×33 atlas, in CPU memory so that any thread can use it. */
  lut: SkImage;
}

export interface Styling {
  effects: StyleEffects;
  /** Of the part of the image that the whole output shows. */
  analysis: ImageAnalysis;
  style: LoadedStyle;
  /** From 0 to 1. */
  grainSeed: number;
}

/**
 * Corrects and styles `sourceShader`, whose coordinates are output pixels.
 * `outputSize` is that of the whole output, also when only one tile is drawn.
 */
export function createStyledShader(
  sourceShader: SkShader,
  outputSize: Size,
  { effects, analysis, style, grainSeed }: Styling,
): SkShader {
  "worklet";
  const { lightMap, statistics } = analysis;
  return runWithDisposal((deferDisposal) =>
    createEffectShader(
      style.grain > 0 || style.vignette > 0 ? effects.filmStyle : effects.style,
      getStyleUniforms(style, statistics, outputSize, grainSeed),
      [
        sourceShader,
        deferDisposal(createStretchedShader(lightMap, outputSize)),
        deferDisposal(
          createImageShader(style.lut, IDENTITY_MATRIX, FilterMode.Linear),
        ),
      ],
    ),
  );
}

/** Fills the rectangle from (0, 0) to `outputSize` with the corrected and styled image. */
export function drawStyledImage(
  canvas: SkCanvas,
  { image, imageMatrix, outputSize }: FramedImage,
  styling: Styling,
): void {
  "worklet";
  runWithDisposal((deferDisposal) => {
    const imageShader = deferDisposal(
      createImageShader(image, imageMatrix, FilterMode.Linear),
    );
    const shader = deferDisposal(
      createStyledShader(imageShader, outputSize, styling),
    );
    fillWithShader(canvas, shader, getBounds(outputSize));
  });
}
