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
// Limits both detail and noise.
const float MAXIMUM_LUMA_DIFFERENCE = 0.1;
// The white balance keeps blue below green by this fraction of red's excess over green.
const float RETAINED_YELLOWNESS = 0.35;
// It keeps red above green by this fraction of green's excess over blue.
const float RETAINED_REDNESS = 0.2;
// It keeps this fraction of the distance from blue to 1.
const float RETAINED_BLUE_HEADROOM = 0.4;
// Nodes along each axis.
const float LUT_SIZE = 33;
const float LAST_NODE_INDEX = LUT_SIZE - 1;
// As fractions of the distance from the center to a corner.
const float VIGNETTE_START = 0.4;
const float VIGNETTE_WIDTH = 1 - VIGNETTE_START;
// Scales the distance from the center to a corner of the unit square to 1.
const float RADIUS_SCALE = sqrt(2);
// The offset of the sRGB curve's power segment.
const float SRGB_OFFSET = 0.055;
${GRAIN_SHADER_SOURCE}

// Classifies the difference between luma and localMean. detailCode is the light
// map's green channel: 1 for detail, 0.5 for a strong edge and 0 for noise.
void splitLumaDifference(float luma, float localMean, float detailCode, out float detail, out float noise) {
  float difference = clamp(luma - localMean, -MAXIMUM_LUMA_DIFFERENCE, MAXIMUM_LUMA_DIFFERENCE);
  float signedWeight = 2 * detailCode - 1;
  float detailWeight = max(signedWeight, 0);
  detail = difference * detailWeight;
  noise = difference * (detailWeight - signedWeight);
}

float3 reduceNoise(float3 color, float noise) {
  return color - noiseReduction * noise;
}

float3 applyLevels(float3 color) {
  return saturate((color - blackPoint) * levelsGain);
}

// Moves red and blue toward green but not past it, so windows and highlights never turn blue.
float3 balanceWhite(float3 color) {
  float2 balanced = color.rb * redBlueGains;
  balanced.y += greenToBlue * color.g;
  float2 lowest = min(color.rb, balanced);
  float2 highest = max(color.rb, balanced);
  // A higher blue would turn skin pink.
  float skinBlueLimit = (1 + RETAINED_YELLOWNESS) * color.g - RETAINED_YELLOWNESS * lowest.x;
  // Where red and green are clipped, blue holds the only detail.
  float highlightBlueLimit = (1 - RETAINED_BLUE_HEADROOM) + RETAINED_BLUE_HEADROOM * color.b;
  float blueLimit = min(min(min(color.r, color.g), skinBlueLimit), highlightBlueLimit);
  float blue = clamp(blueLimit, lowest.y, highest.y);
  // A lower red would turn yellow into green.
  float redLimit = (1 + RETAINED_REDNESS) * color.g - RETAINED_REDNESS * blue;
  float red = clamp(redLimit, lowest.x, highest.x);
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

// Returns the LUT coordinates LAST_NODE_INDEX * mix(color, smoothstep(0, 1, color), contrast),
// computed in Horner form.
float3 applyContrast(float3 color) {
  float scaledContrast = LAST_NODE_INDEX * contrast;
  return color * (LAST_NODE_INDEX - scaledContrast + color * (3 * scaledContrast - 2 * scaledContrast * color));
}

// The sampler interpolates red and green; blue blends two slices of the atlas.
float3 applyLut(float3 node) {
  float slice = floor(node.b);
  float2 texel = float2(slice * LUT_SIZE + node.r, node.g) + 0.5;
  float3 lower = lut.eval(texel).rgb;
  float3 upper = lut.eval(texel + float2(LUT_SIZE, 0)).rgb;
  return mix(lower, upper, node.b - slice);
}

// A screen blend.
float3 addGlow(float3 color, float glowWeight) {
  return color + (1 - color) * glowColor * glowWeight;
}

// Multiplies in linear light without decoding: gains.x scales the linear
// segment of the sRGB curve, and gains.y its offset power segment.
float3 applyVignette(float3 color, float2 position) {
  float radius = length(position * pixelSize - 0.5);
  // From 0 at VIGNETTE_START to 1 in the corners. The compiler folds both quotients.
  float fraction = max(radius * (RADIUS_SCALE / VIGNETTE_WIDTH) - VIGNETTE_START / VIGNETTE_WIDTH, 0);
  float2 gains = 1 - cornerLoss * (fraction * fraction * (3 - 2 * fraction));
  return max(color * gains.x, color * gains.y + SRGB_OFFSET * (gains.y - 1));
}

half4 main(float2 position) {
  float3 light = lightMap.eval(position).rgb;
  float3 color = image.eval(position).rgb;
  float luma = dot(color, LUMA_WEIGHTS);
  float detail, noise;
  splitLumaDifference(luma, light.r, light.g, detail, noise);

  color = applyLevels(reduceNoise(color, noise));
  color = balanceWhite(color);
  color = applyGain(color, getGain(luma, detail));
  color = applyLut(applyContrast(color));
  color = addGlow(color, light.b);
  if (HAS_FILM_EFFECTS) color = applyVignette(color, position);
  return half4(addGrainAndDither(color, position), 1);
}`;
