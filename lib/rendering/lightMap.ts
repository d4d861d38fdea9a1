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
import { getBounds, limitLongEdge, type Size } from "../imaging/size";

const LIGHT_MAP_LONG_EDGE = 80;

// Reads 4×4 samples of each texel. Red is their mean luma, green its standard
// deviation and blue the share of highlights.
export const REDUCE_SHADER_SOURCE = `
uniform shader image;
uniform float2 texelSize;

half4 main(float2 position) {
  float3 mean = float3(0);
  for (float y = -0.375; y < 0.5; y += 0.25) {
    for (float x = -0.375; x < 0.5; x += 0.25) {
      float3 color = image.eval((position + float2(x, y)) * texelSize).rgb;
      float luma = dot(color, float3(0.2126, 0.7152, 0.0722));
      float highest = max(color.r, max(color.g, color.b));
      mean += float3(luma, luma * luma, smoothstep(0.78, 1, highest)) / 16;
    }
  }
  return half4(mean.x, sqrt(max(mean.y - mean.x * mean.x, 0)), mean.z, 1);
}`;

// A Gaussian with a sigma of 1.6 texels. Each bilinear sample weights 2×2 texels.
export const BLUR_SHADER_SOURCE = `
uniform shader image;

const float CENTER_WEIGHT = 0.25;
const float NEAR_WEIGHT = 0.321;
const float NEAR_OFFSET = 1.36;
const float FAR_WEIGHT = 0.054;
const float FAR_OFFSET = 3.2;

// Alpha is the square of luma.
float4 readMoments(float x, float y) {
  float3 texel = image.eval(float2(x, y)).rgb;
  return float4(texel, texel.r * texel.r);
}

float4 blurRowCenter(float x, float y) {
  return CENTER_WEIGHT * readMoments(x, y)
    + NEAR_WEIGHT * (readMoments(x - NEAR_OFFSET, y) + readMoments(x + NEAR_OFFSET, y));
}

float4 blurRow(float x, float y) {
  return blurRowCenter(x, y)
    + FAR_WEIGHT * (readMoments(x - FAR_OFFSET, y) + readMoments(x + FAR_OFFSET, y));
}

// Returns 1 where texel is dark and its 3×3 neighborhood varies no more than
// noise does. The curvature detects an edge that lies between two texels.
float getNoiseWeight(float2 position, float3 texel) {
  float2 mean = 0.25 * (
    image.eval(position + float2(-0.5, -0.5)).rg + image.eval(position + float2(0.5, -0.5)).rg
    + image.eval(position + float2(-0.5, 0.5)).rg + image.eval(position + float2(0.5, 0.5)).rg);
  float curvature = abs(texel.r - mean.r);
  return (1 - smoothstep(0.018, 0.05, mean.g + curvature)) * (1 - smoothstep(0.4, 0.7, mean.r));
}

half4 main(float2 position) {
  float x = position.x;
  float y = position.y;
  float4 mean = CENTER_WEIGHT * blurRow(x, y)
    + NEAR_WEIGHT * (blurRow(x, y - NEAR_OFFSET) + blurRow(x, y + NEAR_OFFSET))
    + FAR_WEIGHT * (blurRowCenter(x, y - FAR_OFFSET) + blurRowCenter(x, y + FAR_OFFSET));
  // The four corner samples are omitted.
  mean /= 1 - 4 * FAR_WEIGHT * FAR_WEIGHT;
  // Fine texture hides a halo, so it raises the variance that counts as an edge.
  float edgeStrength = (mean.a - mean.r * mean.r) / (0.008 + 3 * mean.g * mean.g);
  float detailWeight = 1 / (1 + edgeStrength * edgeStrength);
  // The compression lets a small lamp glow. Bright surroundings fade the glow.
  float glow = 1.2 * mean.b / (mean.b + 0.2) * (1 - smoothstep(0.6, 0.95, mean.r));
  float3 texel = image.eval(position).rgb;
  // Near black the S-curve compresses noise, so less of it is removed.
  float noiseScale = mix(0.4, 1, smoothstep(0.05, 0.22, texel.r));
  float signedWeight = mix(detailWeight, -noiseScale, getNoiseWeight(position, texel));
  // Noise is relative to the unblurred texel, so larger shapes keep their contrast.
  float localMean = mix(texel.r, mean.r, smoothstep(0, 0.7, signedWeight));
  return half4(localMean, 0.5 + 0.5 * signedWeight, glow, 1);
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
 * the local mean of luma. Green classifies the difference from that mean: 1 is
 * detail, 0.5 a strong edge and 0 noise. Blue is the glow. It overwrites the
 * top left corner of `surface`, and the result belongs to that surface's GPU
 * context, if it has one.
 */
export function createLightMap(
  effects: Record<"reduce" | "blur", SkRuntimeEffect>,
  surface: SkSurface,
  { image, imageMatrix, outputSize }: FramedImage,
): SkImage {
  "worklet";
  const bounds = getBounds(limitLongEdge(outputSize, LIGHT_MAP_LONG_EDGE));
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
