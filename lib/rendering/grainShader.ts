/** The part of the style shader that defines `addGrainAndDither`. */
export const GRAIN_SHADER_SOURCE = `
uniform float grainDeviation;
uniform float grainsPerPixel;
uniform float grainSeed;

// Skews squares into pairs of equilateral triangles, and rotates them so that
// no row of the lattice follows the pixels.
const float2x2 LATTICE_MATRIX = float2x2(1.1448, 0.4419, 0.1507, 1.0668);
// The share of the grain's variance that is per pixel, so that large grains do not look blurred.
const float PIXEL_VARIANCE_SHARE = 0.2;
// These scale noise with a variance of 1/6 and of 1/12 to its share of a variance of 1.
const float PIXEL_NOISE_SCALE = sqrt(PIXEL_VARIANCE_SHARE * 6);
const float LATTICE_NOISE_SCALE = sqrt((1 - PIXEL_VARIANCE_SHARE) * 12);
// Scales the maximum of midtoneWeight to 1.
const float MIDTONE_WEIGHT_SCALE = 4;
// One 8-bit code.
const float MAXIMUM_DITHER_AMPLITUDE = 1.0 / 255;

// Hashes three points to uniform values from 0 to 1. It avoids sin(),
// which a phone's GPU computes inaccurately for large arguments. The
// literals here and in the other calls of fract() only scramble digits.
float3 hashPoints(float3 x, float3 y) {
  float3 first = fract(x * 0.137137 + y * 0.071933 + grainSeed);
  float3 second = fract(x * 0.053629 - y * 0.119471);
  float3 product = fract((first + 0.2787) * (second * 2867 + 793));
  return fract((product * 29 + 11) * (first + second + 1));
}

// Returns the corners and barycentric weights of the triangle around position.
void findGrainTriangle(float2 position, out float3 x, out float3 y, out float3 weights) {
  float2 point = LATTICE_MATRIX * position * grainsPerPixel;
  float2 cell = floor(point);
  float2 offset = point - cell;
  float isBelowDiagonal = step(offset.y, offset.x);
  x = cell.x + float3(0, isBelowDiagonal, 1);
  y = cell.y + float3(0, 1 - isBelowDiagonal, 1);
  weights = float3(1 - max(offset.x, offset.y), abs(offset.x - offset.y), min(offset.x, offset.y));
}

// Returns noise with a variance of 1/12, correlated over about one grain, in x.
// y is a uniform value from 0 to 1 for this pixel, derived to save a hash.
float2 getLatticeNoise(float2 position) {
  float3 x, y, weights;
  findGrainTriangle(position, x, y, weights);
  float value = dot(hashPoints(x, y), weights);
  // Normalized weights keep the variance constant, which hides the lattice.
  float noise = (value - 0.5) * inversesqrt(dot(weights, weights));
  return float2(noise, fract(977 * value * (value + 1)));
}

// Adds the same value to every channel, which changes only the lightness.
float3 addGrainAndDither(float3 color, float2 position) {
  float luma = dot(color, LUMA_WEIGHTS);
  float midtoneWeight = luma * (1 - luma);
  float deviation = HAS_FILM_EFFECTS ? MIDTONE_WEIGHT_SCALE * grainDeviation * midtoneWeight : 0;
  float2 noise = HAS_FILM_EFFECTS
    ? getLatticeNoise(position)
    : float2(0, hashPoints(position.xxx, position.yyy).x);
  // The difference of two uniform values: from -1 to 1, with a variance of 1/6.
  float pixelNoise = noise.y - fract(noise.y * 53);
  // Pure black and pure white stay exact.
  float ditherAmplitude = min(MAXIMUM_DITHER_AMPLITUDE, midtoneWeight);
  // Per-pixel grain that exceeds the dither replaces it.
  float pixelAmplitude = max(PIXEL_NOISE_SCALE * deviation, ditherAmplitude);
  return color + (LATTICE_NOISE_SCALE * deviation * noise.x + pixelAmplitude * pixelNoise);
}`;
