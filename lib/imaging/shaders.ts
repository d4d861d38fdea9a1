import {
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRect,
  type SkRuntimeEffect,
  type SkShader,
  type Uniforms,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "./disposal";
import type { Matrix3 } from "./orientation";
import type { Size } from "./size";

export const IDENTITY_MATRIX: Matrix3 = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export function compileEffect(source: string): SkRuntimeEffect {
  "worklet";
  const effect = Skia.RuntimeEffect.Make(source);
  if (effect === null) {
    throw new Error(`Skia.RuntimeEffect.Make rejected source: ${source}`);
  }
  return effect;
}

/** Throws if `uniforms` lacks a name that `effect` declares. `children` are in declaration order. */
export function createEffectShader(
  effect: SkRuntimeEffect,
  uniforms: Uniforms,
  children: SkShader[],
): SkShader {
  "worklet";
  return effect.makeShaderWithChildren(
    processUniforms(effect, uniforms),
    children,
  );
}

/** Repeats the edge pixels of `image` outside its bounds. */
export function createImageShader(
  image: SkImage,
  matrix: Matrix3,
  filterMode: FilterMode,
): SkShader {
  "worklet";
  return runWithDisposal((deferDisposal) =>
    image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      filterMode,
      MipmapMode.None,
      deferDisposal(Skia.Matrix(matrix)),
    ),
  );
}

/** Stretches `image` from (0, 0) to `size`, with linear sampling. */
export function createStretchedShader(image: SkImage, size: Size): SkShader {
  "worklet";
  const scaleX = size.width / image.width();
  const scaleY = size.height / image.height();
  const matrix = [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
  return createImageShader(image, matrix, FilterMode.Linear);
}

export function fillWithShader(
  canvas: SkCanvas,
  shader: SkShader,
  rect: SkRect,
): void {
  "worklet";
  runWithDisposal((deferDisposal) => {
    const paint = deferDisposal(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setShader(shader);
    canvas.drawRect(rect, paint);
  });
}
