import { GRAIN_SHADER_SOURCE } from "./grainShader";

// `compileStyleEffects` defines HAS_FILM_EFFECTS.
// Every variable is a float, since a half has 16 bits on a phone's GPU.
export const STYLE_SHADER_SOURCE = `
uniform shader image;
uniform shader lightMap;
uniform shader lut;
uniform float3 blackPoint;
uniform float3 levelsGain;
uniform float2 redBlueGains;
uniform float greenToBlue;
uniform float exposureGain;
uniform float shadowLift;
uniform float shadowFadeRate;
uniform float detailGain;
uniform float noiseReduction;
uniform float contrast;
uniform float3 glowColor;
uniform float2 pixelSize;
uniform float2 cornerLoss;

const float3 LUMA_WEIGHTS = float3(0.2126, 0.7152, 0.0722);
${GRAIN_SHADER_SOURCE}

// Moves red and blue toward green but not past it, so windows and highlights never turn blue.
float3 balanceWhite(float3 color) {
  float2 balanced = color.rb * redBlueGains;
  balanced.y += greenToBlue * color.g;
  float2 lowest = min(color.rb, balanced);
  float2 highest = max(color.rb, balanced);
  // What stays red keeps some yellow, or skin would turn pink.
  float blue = min(min(color.r, color.g), 1.35 * color.g - 0.35 * lowest.x);
  // Where red and green are clipped, blue holds the only detail.
  blue = clamp(min(blue, 0.6 + 0.4 * color.b), lowest.y, highest.y);
  // What stays yellow keeps some red, or cheese would turn green.
  float red = clamp(1.2 * color.g - 0.2 * blue, lowest.x, highest.x);
  return float3(min(red, 1), color.g, blue);
}

// Returns the gain in linear light for exposure, shadows and clarity. Near a
// strong edge detail is 0, so the gain depends on luma alone and leaves no halo.
float getGain(float luma, float detail) {
  float darkness = saturate(1 - (luma - detail - blackPoint.g) * shadowFadeRate);
  float darknessSquared = darkness * darkness;
  // From 0 at black to PEAK_SHADOW_WEIGHT at a darkness of 0.8, and back to 0.
  float shadowWeight = darknessSquared * darknessSquared * (1 - darkness);
  return (exposureGain + shadowLift * shadowWeight) * (1 + detailGain * detail);
}

// Multiplies linear light, taken as the square, by a gain that falls to 1 at
// white. Half of the fall follows the highest channel, which preserves hues.
float3 applyGain(float3 color, float gain) {
  float3 linear = color * color;
  float highest = max(linear.r, max(linear.g, linear.b));
  float inverseGain = 1 / gain;
  float slope = 0.5 - 0.5 * inverseGain;
  return color * inversesqrt(inverseGain + slope * highest + slope * linear);
}

// Returns 32 * mix(color, smoothstep(0, 1, color), contrast), in Horner form.
float3 getLutNode(float3 color) {
  float scaledContrast = 32 * contrast;
  return color * (32 - scaledContrast + color * (3 * scaledContrast - 2 * scaledContrast * color));
}

// The sampler interpolates red and green; blue blends two slices of the atlas.
float3 applyLut(float3 node) {
  float slice = floor(node.b);
  float2 texel = float2(slice * 33 + node.r, node.g) + 0.5;
  float3 lower = lut.eval(texel).rgb;
  float3 upper = lut.eval(texel + float2(33, 0)).rgb;
  return mix(lower, upper, node.b - slice);
}

// Multiplies in linear light without decoding: gains.x scales the linear
// segment of the sRGB curve, and gains.y its offset power segment.
float3 applyVignette(float3 color, float2 position) {
  // From 0 at 40% of the radius to 1 in the corners.
  float fraction = max(length(position * pixelSize - 0.5) * (sqrt(2) / 0.6) - 0.4 / 0.6, 0);
  float2 gains = 1 - cornerLoss * (fraction * fraction * (3 - 2 * fraction));
  return max(color * gains.x, color * gains.y + 0.055 * (gains.y - 1));
}

half4 main(float2 position) {
  float3 light = lightMap.eval(position).rgb;
  float3 color = image.eval(position).rgb;
  float luma = dot(color, LUMA_WEIGHTS);
  float difference = clamp(luma - light.r, -0.1, 0.1);
  // Positive where difference is detail, and negative where it is noise.
  float signedWeight = 2 * light.g - 1;
  float detailWeight = max(signedWeight, 0);
  float noise = difference * (detailWeight - signedWeight);
  color = saturate((color - noiseReduction * noise - blackPoint) * levelsGain);
  color = applyGain(balanceWhite(color), getGain(luma, difference * detailWeight));
  color = applyLut(getLutNode(color));
  color += (1 - color) * glowColor * light.b;
  if (HAS_FILM_EFFECTS) color = applyVignette(color, position);
  return half4(addGrainAndDither(color, position), 1);
}`;
