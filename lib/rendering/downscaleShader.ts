import {
  FilterMode,
  Skia,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import type { Matrix3 } from "../imaging/orientation";
import {
  compileEffect,
  createImageShader,
  IDENTITY_MATRIX,
} from "../imaging/shaders";

/** In source pixels. SkSL requires a constant loop bound. */
const MAXIMUM_RADIUS = 64;

// A triangle filter with a radius of one output pixel, so every source pixel
// contributes at any scale. Coordinates are source pixels.
const DOWNSCALE_SHADER_SOURCE = `
uniform shader image;
uniform float2 radius;

// Returns the weighted sum of 4x4 pixels, with the total weight as its alpha.
// Adjacent pixels form pairs, which one bilinear sample weights: xy holds the
// first pair of columns and rows, and zw the second.
float4 sumBlock(float2 firstPixel, float2 center) {
  float4 pixel = firstPixel.xyxy + float4(0, 0, 2, 2);
  float4 offset = pixel - center.xyxy;
  float4 nextWeight = max(radius.xyxy - abs(offset + 1), 0);
  float4 pairWeight = max(radius.xyxy - abs(offset), 0.0001) + nextWeight;
  float4 point = pixel + nextWeight / pairWeight;
  float2 totalWeight = pairWeight.xy + pairWeight.zw;
  float2 fraction = pairWeight.zw / totalWeight;
  float4 top = mix(image.eval(point.xy), image.eval(point.zy), fraction.x);
  float4 bottom = mix(image.eval(point.xw), image.eval(point.zw), fraction.x);
  return mix(top, bottom, fraction.y) * (totalWeight.x * totalWeight.y);
}

half4 main(float2 center) {
  float2 firstPixel = floor(center - radius + 0.5) + 0.5;
  float4 sum = float4(0);
  for (float y = 0; y < ${2 * MAXIMUM_RADIUS}; y += 4) {
    for (float x = 0; x < ${2 * MAXIMUM_RADIUS}; x += 4) {
      sum += sumBlock(firstPixel + float2(x, y), center);
      if (x + 4 >= 2 * radius.x) break;
    }
    if (y + 4 >= 2 * radius.y) break;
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
  if (radius.every((value) => value === 1)) {
    return createImageShader(image, matrix, FilterMode.Nearest);
  }
  return runWithDisposal((deferDisposal) =>
    effect.makeShaderWithChildren(
      radius,
      [
        deferDisposal(
          createImageShader(image, IDENTITY_MATRIX, FilterMode.Linear),
        ),
      ],
      deferDisposal(Skia.Matrix(matrix)),
    ),
  );
}
