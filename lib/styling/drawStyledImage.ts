import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRuntimeEffect,
} from "@shopify/react-native-skia";

import type { Matrix3 } from "../imaging/orientation";
import type { Size } from "../imaging/size";
import type { StyleId, StyleUniforms } from "./styles";

export interface LoadedStyle extends StyleUniforms {
  id: StyleId;
  /** The decoded 1089×33 atlas, in CPU memory so that any thread can use it. */
  lut: SkImage;
}

export interface StyledImageParameters {
  effect: SkRuntimeEffect;
  image: SkImage;
  /** Maps the pixels of `image` to output pixels. */
  imageMatrix: Matrix3;
  /** Size of the whole output, also when `canvas` holds only one tile of it. */
  outputSize: Size;
  style: LoadedStyle;
  /** From 0 to 1. */
  grainSeed: number;
  /** Defaults to 1. A cross-fade draws the incoming style with less. */
  opacity?: number;
}

/** Fills the rectangle from (0, 0) to `outputSize` with the styled image. */
export function drawStyledImage(
  canvas: SkCanvas,
  parameters: StyledImageParameters,
): void {
  "worklet";
  const {
    effect,
    image,
    imageMatrix,
    outputSize,
    style,
    opacity = 1,
  } = parameters;
  const matrix = Skia.Matrix(imageMatrix);
  const imageShader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  const lutShader = style.lut.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
  const shader = effect.makeShaderWithChildren(
    [outputSize.width, outputSize.height, style.contrast, style.vignette],
    [imageShader, lutShader],
  );
  const paint = Skia.Paint();
  try {
    paint.setShader(shader);
    paint.setAlphaf(opacity);
    canvas.drawRect({ x: 0, y: 0, ...outputSize }, paint);
  } finally {
    [paint, shader, lutShader, imageShader, matrix].forEach((resource) =>
      resource.dispose(),
    );
  }
}
