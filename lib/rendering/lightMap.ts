import {
  FilterMode,
  type SkImage,
  type SkRuntimeEffect,
  type SkSurface,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import type { Matrix3 } from "../imaging/orientation";
import {
  createEffectShader,
  createImageShader,
  fillWithShader,
  IDENTITY_MATRIX,
} from "../imaging/shaders";
import { limitLongEdge, type Size } from "../imaging/size";

export const LIGHT_MAP_LONG_EDGE = 80;

// Averages 4×4 samples of each texel. Red is luma and green the share of highlights.
export const REDUCE_SHADER_SOURCE = `
uniform shader image;
uniform float2 texelSize;

half4 main(float2 position) {
  float2 sum = float2(0);
  for (float y = -0.375; y < 0.5; y += 0.25) {
    for (float x = -0.375; x < 0.5; x += 0.25) {
      float3 color = image.eval((position + float2(x, y)) * texelSize).rgb;
      float highest = max(color.r, max(color.g, color.b));
      sum += float2(dot(color, float3(0.2126, 0.7152, 0.0722)), smoothstep(0.8, 1, highest));
    }
  }
  return half4(sum / 16, 0, 1);
}`;

// A Gaussian with a sigma of 1.7 texels. Each bilinear sample weights 2×2 texels.
export const BLUR_SHADER_SOURCE = `
uniform shader image;

// Returns luma, its square and the share of highlights.
float3 readMoments(float x, float y) {
  float2 texel = image.eval(float2(x, y)).rg;
  return float3(texel.r, texel.r * texel.r, texel.g);
}

// The highlights have a narrower kernel, in the third component.
const float3 CENTER_WEIGHT = float3(0.236, 0.236, 0.34);
const float3 NEAR_WEIGHT = float3(0.317, 0.317, 0.305);
const float3 FAR_WEIGHT = float3(0.065, 0.065, 0.025);

float3 blurRow(float x, float y) {
  return CENTER_WEIGHT * readMoments(x, y)
    + NEAR_WEIGHT * (readMoments(x - 1.33, y) + readMoments(x + 1.33, y))
    + FAR_WEIGHT * (readMoments(x - 3.2, y) + readMoments(x + 3.2, y));
}

half4 main(float2 position) {
  float x = position.x;
  float y = position.y;
  float3 mean = CENTER_WEIGHT * blurRow(x, y)
    + NEAR_WEIGHT * (blurRow(x, y - 1.33) + blurRow(x, y + 1.33))
    + FAR_WEIGHT * (blurRow(x, y - 3.2) + blurRow(x, y + 3.2));
  float edgeStrength = (mean.y - mean.x * mean.x) / 0.008;
  float detailWeight = 1 / (1 + edgeStrength * edgeStrength);
  float glow = 1.3 * mean.z / (mean.z + 0.3) * (1 - smoothstep(0.5, 0.9, mean.x));
  return half4(mean.x, detailWeight, glow, 1);
}`;

/** An image and its position in an output. */
export interface FramedImage {
  /** Opaque and in sRGB, as camera frames and exports are. */
  image: SkImage;
  /** Maps the pixels of `image` to output pixels. */
  imageMatrix: Matrix3;
  outputSize: Size;
}

/**
 * Returns a small image of the whole output, which the caller disposes. Red is
 * the local mean of luma, green falls from 1 to 0 near a strong edge, and blue
 * is the glow. It overwrites the top left corner of `surface`, and the result
 * belongs to that surface's GPU context, if it has one.
 */
export function createLightMap(
  effects: Record<"reduce" | "blur", SkRuntimeEffect>,
  surface: SkSurface,
  { image, imageMatrix, outputSize }: FramedImage,
): SkImage {
  "worklet";
  const bounds = {
    x: 0,
    y: 0,
    ...limitLongEdge(outputSize, LIGHT_MAP_LONG_EDGE),
  };
  const texelSize = [
    outputSize.width / bounds.width,
    outputSize.height / bounds.height,
  ];
  return runWithDisposal((deferDisposal) => {
    const runPass = (
      effect: SkRuntimeEffect,
      input: SkImage,
      matrix: Matrix3,
    ): SkImage => {
      const inputShader = deferDisposal(
        createImageShader(input, matrix, FilterMode.Linear),
      );
      const shader = deferDisposal(
        createEffectShader(effect, { texelSize }, [inputShader]),
      );
      fillWithShader(surface.getCanvas(), shader, bounds);
      return surface.makeImageSnapshot(bounds);
    };
    const reduced = deferDisposal(runPass(effects.reduce, image, imageMatrix));
    return runPass(effects.blur, reduced, IDENTITY_MATRIX);
  });
}
