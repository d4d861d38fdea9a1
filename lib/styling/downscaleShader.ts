import {
  Skia,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from "@shopify/react-native-skia";

import type { Matrix3 } from "../imaging/orientation";
import { runWithDisposal } from "./disposal";
import { compileEffect, createImageShader, IDENTITY_MATRIX } from "./shaders";

/** In source pixels. SkSL requires a constant loop bound. */
const MAXIMUM_RADIUS = 64;

// A triangle filter with a radius of one output pixel, so every source pixel
// contributes at any scale. Each bilinear sample weights 2×2 source pixels.
const DOWNSCALE_SHADER_SOURCE = `
uniform shader image;
uniform float2 radius;

half4 main(float2 center) {
  float2 origin = floor(center - radius + 0.5) + 0.5;
  float4 sum = float4(0);
  for (float row = 0; row < ${MAXIMUM_RADIUS}; row++) {
    if (row >= radius.y) break;
    for (float column = 0; column < ${MAXIMUM_RADIUS}; column++) {
      if (column >= radius.x) break;
      float2 pixel = origin + 2 * float2(column, row);
      float2 nextWeight = max(radius - abs(pixel + 1 - center), 0);
      float2 pairWeight = max(radius - abs(pixel - center), 0.0001) + nextWeight;
      float3 color = image.eval(pixel + nextWeight / pairWeight).rgb;
      sum += float4(color, 1) * (pairWeight.x * pairWeight.y);
    }
  }
  return half4(sum.rgb / sum.a, 1);
}`;

export function compileDownscaleEffect(): SkRuntimeEffect {
  "worklet";
  return compileEffect(DOWNSCALE_SHADER_SOURCE);
}

/**
 * Samples the opaque `image` without aliasing. `matrix` maps its pixels to
 * output pixels and only scales down and translates.
 */
export function createDownscaleShader(
  effect: SkRuntimeEffect,
  image: SkImage,
  matrix: Matrix3,
): SkShader {
  "worklet";
  const radius = [matrix[0], matrix[4]].map((scale) =>
    Math.min(1 / scale, MAXIMUM_RADIUS),
  );
  if (radius.every((value) => value === 1))
    return createImageShader(image, matrix);
  return runWithDisposal((deferDisposal) =>
    effect.makeShaderWithChildren(
      radius,
      [deferDisposal(createImageShader(image, IDENTITY_MATRIX))],
      deferDisposal(Skia.Matrix(matrix)),
    ),
  );
}
