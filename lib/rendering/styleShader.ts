import type { SkRuntimeEffect } from "@shopify/react-native-skia";

import type { StyleUniforms } from "../catalog/styles";
import { compileEffect } from "../imaging/shaders";
import type { Size } from "../imaging/size";

const MAXIMUM_VIGNETTE_STOPS = 0.7;
const GRAINS_PER_SHORT_EDGE = 1000;
/** In sRGB values. At middle gray this is 0.02 in OKLab L. */
const MAXIMUM_GRAIN_DEVIATION = 0.0232;
/** In pixels. A pixel averages smaller grains, which lowers their deviation. */
const MINIMUM_RESOLVED_GRAIN_SIZE = 1.25;

// Every variable is a float, since a half has 16 bits on a phone's GPU.
const STYLE_SHADER_SOURCE = `
uniform shader image;
uniform shader lut;
uniform float2 outputSize;
uniform float contrast;
uniform float vignetteStops;
uniform float grainDeviation;
uniform float grainSize;
uniform float grainSeed;

float3 applyContrast(float3 color) {
  return mix(color, color * color * (3 - 2 * color), contrast);
}

// The sampler interpolates red and green; blue blends two slices of the atlas.
float3 applyLut(float3 color) {
  float3 node = color * 32;
  float slice = min(floor(node.b), 31);
  float2 texel = float2(slice * 33 + node.r, node.g) + 0.5;
  float3 lower = lut.eval(texel).rgb;
  float3 upper = lut.eval(texel + float2(33, 0)).rgb;
  return mix(lower, upper, node.b - slice);
}

// Multiplies in linear light without decoding: a gain scales the linear segment
// of the sRGB curve as it is, and the offset power segment by gain^(1 / 2.4).
float3 applyVignette(float3 color, float2 position) {
  float radius = length(position / outputSize - 0.5) * sqrt(2);
  float stops = -vignetteStops * smoothstep(0.4, 1, radius);
  return max(color * exp2(stops), (color + 0.055) * exp2(stops / 2.4) - 0.055);
}

// Hashes three integer points to uniform values from 0 to 1. It avoids sin(),
// which a phone's GPU computes inaccurately for large arguments.
float3 hashPoints(float3 x, float3 y) {
  float3 first = fract(x * 0.137137 + y * 0.071933 + grainSeed);
  float3 second = fract(x * 0.053629 - y * 0.119471);
  float3 product = fract((first * 61 + 17) * (second * 47 + 13));
  return fract((product * 29 + 11) * (first + second + 1));
}

// Returns the corners and barycentric weights of the triangle around position.
// The lattice is equilateral and rotated, so none of its rows follows the pixels.
void findGrainTriangle(float2 position, out float3 x, out float3 y, out float3 weights) {
  float2 point = float2x2(1.1448, 0.4419, 0.1507, 1.0668) * position / grainSize;
  float2 cell = floor(point);
  float2 offset = point - cell;
  float isBelowDiagonal = step(offset.y, offset.x);
  x = cell.x + float3(0, isBelowDiagonal, 1);
  y = cell.y + float3(0, 1 - isBelowDiagonal, 1);
  weights = float3(1 - max(offset.x, offset.y), abs(offset.x - offset.y), min(offset.x, offset.y));
}

// Returns noise with a variance of 1, correlated over about one grain.
float getLatticeNoise(float2 position) {
  float3 x, y, weights;
  findGrainTriangle(position, x, y, weights);
  // Normalized weights keep the variance constant, which hides the lattice.
  return dot(hashPoints(x, y) - 0.5, normalize(weights)) * sqrt(12);
}

// Returns the difference of two uniform values: from -1 to 1, with a variance of 1/6.
float getPixelNoise(float2 position) {
  float hash = hashPoints(floor(position.xxx), floor(position.yyy)).x;
  return hash - fract(hash * 53);
}

// Adds the same value to every channel, which changes only the lightness.
float3 addGrainAndDither(float3 color, float2 position) {
  float luma = dot(color, float3(0.2126, 0.7152, 0.0722));
  float midtoneWeight = 4 * luma * (1 - luma);
  float deviation = grainDeviation * midtoneWeight;
  if (grainDeviation > 0) color += sqrt(0.8) * deviation * getLatticeNoise(position);
  // One code, except that pure black and pure white stay exact.
  float ditherAmplitude = min(1.0 / 255, midtoneWeight / 4);
  // A fifth of the grain's variance is per pixel, so that large grains do not
  // look blurred. Where that part exceeds the dither, it replaces it.
  return color + max(sqrt(0.2 * 6) * deviation, ditherAmplitude) * getPixelNoise(position);
}

half4 main(float2 position) {
  float3 color = saturate(image.eval(position).rgb);
  color = applyLut(applyContrast(color));
  if (vignetteStops > 0) color = applyVignette(color, position);
  return half4(saturate(addGrainAndDither(color, position)), 1);
}`;

export function compileStyleEffect(): SkRuntimeEffect {
  "worklet";
  return compileEffect(STYLE_SHADER_SOURCE);
}

/** Returns the values in the order in which the shader declares its uniforms. */
export function getUniformValues(
  style: StyleUniforms,
  { width, height }: Size,
  grainSeed: number,
): number[] {
  "worklet";
  const vignetteStops = style.vignette * MAXIMUM_VIGNETTE_STOPS;
  const grainSize = Math.min(width, height) / GRAINS_PER_SHORT_EDGE;
  const resolvedFraction = Math.min(1, grainSize / MINIMUM_RESOLVED_GRAIN_SIZE);
  const grainDeviation =
    style.grain * MAXIMUM_GRAIN_DEVIATION * resolvedFraction;
  return [
    width,
    height,
    style.contrast,
    vignetteStops,
    grainDeviation,
    grainSize,
    grainSeed,
  ];
}
