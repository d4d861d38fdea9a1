import {
  FilterMode,
  type SkCanvas,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from "@shopify/react-native-skia";

import type { StyleId, StyleUniforms } from "../catalog/styles";
import { runWithDisposal } from "../imaging/disposal";
import type { Matrix3 } from "../imaging/orientation";
import {
  createImageShader,
  fillWithShader,
  IDENTITY_MATRIX,
} from "../imaging/shaders";
import type { Size } from "../imaging/size";
import { getUniformValues } from "./styleShader";

export interface LoadedStyle extends StyleUniforms {
  id: StyleId;
  /** The decoded 1089×33 atlas, in CPU memory so that any thread can use it. */
  lut: SkImage;
}

interface StyleParameters {
  effect: SkRuntimeEffect;
  /** Size of the whole output, also when the canvas holds only one tile of it. */
  outputSize: Size;
  style: LoadedStyle;
  /** From 0 to 1. */
  grainSeed: number;
}

export interface StyledImageParameters extends StyleParameters {
  /** Opaque and in sRGB, as camera frames and exports are. */
  image: SkImage;
  /** Maps the pixels of `image` to output pixels. */
  imageMatrix: Matrix3;
  /** Defaults to 1. A cross-fade draws the incoming style with less. */
  opacity?: number;
}

/** Styles `sourceShader`, whose coordinates are output pixels. */
export function createStyledShader(
  sourceShader: SkShader,
  { effect, outputSize, style, grainSeed }: StyleParameters,
): SkShader {
  "worklet";
  return runWithDisposal((deferDisposal) =>
    effect.makeShaderWithChildren(
      getUniformValues(style, outputSize, grainSeed),
      [
        sourceShader,
        deferDisposal(
          createImageShader(style.lut, IDENTITY_MATRIX, FilterMode.Linear),
        ),
      ],
    ),
  );
}

/** Fills the rectangle from (0, 0) to `outputSize` with the styled image. */
export function drawStyledImage(
  canvas: SkCanvas,
  parameters: StyledImageParameters,
): void {
  "worklet";
  const { image, imageMatrix, outputSize, opacity } = parameters;
  runWithDisposal((deferDisposal) => {
    const imageShader = deferDisposal(
      createImageShader(image, imageMatrix, FilterMode.Linear),
    );
    const shader = deferDisposal(createStyledShader(imageShader, parameters));
    fillWithShader(canvas, shader, { x: 0, y: 0, ...outputSize }, opacity);
  });
}
