import type { Uniforms } from "@shopify/react-native-skia";

import type { Glow, Style } from "../catalog/styles";
import { getCorrection, type Correction } from "../correction/getCorrection";
import type { ImageStatistics } from "../correction/imageStatistics";
import { computeSmoothstep } from "../correction/interpolation";
import type { Size } from "../imaging/size";

const MAXIMUM_VIGNETTE_STOPS = 0.7;
/** Of the linear segment and the power segment of the sRGB curve. */
const SRGB_SEGMENT_GAMMAS = [1, 2.4];
const GRAINS_PER_SHORT_EDGE = 1000;
/** In sRGB values. At middle gray this is 0.02 in OKLab L. */
const MAXIMUM_GRAIN_DEVIATION = 0.0232;
/** In pixels. A pixel averages smaller grains, which lowers their deviation. */
const MINIMUM_RESOLVED_GRAIN_SIZE = 1.25;
/** The gain per unit of detail that doubles local contrast at middle gray. */
const DETAIL_GAIN_PER_CLARITY = 5.3;
/** The corrected luma at which `shadowStops` has faded out. */
const SHADOW_END_LUMA = 0.8;
/** The maximum of the shader's `shadowWeight`. */
const PEAK_SHADOW_WEIGHT = 0.8 ** 4 * 0.2;
/** A higher `noiseReduction` blurs the faint detail of a dim photo. */
const MAXIMUM_NOISE_REDUCTION = 0.38;
/** Log2 of the gains on the sRGB red and blue that remove one stop of warmth. */
const BALANCE_EXPONENTS = [-0.235, 0.54];
/** In stops per stop. It compensates for the reduced gain on red. */
const EXPOSURE_PER_WARMTH = 0.4;
/** A stronger cast clips blue to 0, where no gain can restore it, so green is added to blue. */
const BLUE_CLIPPING_STOPS = 1.15;
const GREEN_TO_BLUE_PER_STOP = 0.3;
/** The glow fades as the luma at this quantile crosses `GLOW_FADE_LUMA_RANGE`. */
const GLOW_FADE_QUANTILE = 0.85;
const GLOW_FADE_LUMA_RANGE = [0.62, 0.85] as const;
const MAXIMUM_GLOW_FADE = 0.85;

function getCorrectionUniforms({
  blackPoint,
  whitePoint,
  warmthStops,
  exposureStops,
  shadowStops,
}: Correction): Uniforms {
  "worklet";
  const levelsGain = blackPoint.map((level) => 1 / (whitePoint - level));
  const exposureGain =
    2 ** (exposureStops + EXPOSURE_PER_WARMTH * Math.max(0, warmthStops));
  const redBlueGains = BALANCE_EXPONENTS.map(
    (exponent) => 2 ** (exponent * warmthStops),
  );
  return {
    blackPoint,
    levelsGain,
    redBlueGains,
    greenToBlue:
      GREEN_TO_BLUE_PER_STOP * Math.max(0, warmthStops - BLUE_CLIPPING_STOPS),
    exposureGain,
    shadowLift: (exposureGain * (2 ** shadowStops - 1)) / PEAK_SHADOW_WEIGHT,
    shadowFadeRate: (levelsGain[1] * Math.sqrt(exposureGain)) / SHADOW_END_LUMA,
  };
}

/** Returns the fraction of noise to remove, so that `correction` and `contrast` do not amplify it. */
function getNoiseReduction(correction: Correction, contrast: number): number {
  "worklet";
  const { blackPoint, whitePoint, exposureStops, shadowStops } = correction;
  const slope =
    ((1 + Math.abs(contrast)) * 2 ** ((exposureStops + shadowStops) / 2)) /
    (whitePoint - blackPoint[1]);
  return Math.min(1 - 1 / slope, MAXIMUM_NOISE_REDUCTION);
}

/** Fades the glow in an image with large bright areas, so lamps glow and skies do not. */
function getGlowColor(
  { strength, tint }: Glow,
  { lumaQuantiles }: ImageStatistics,
): number[] {
  "worklet";
  const upperLuma =
    lumaQuantiles[Math.floor(GLOW_FADE_QUANTILE * lumaQuantiles.length)];
  const opacity =
    strength *
    (1 -
      MAXIMUM_GLOW_FADE * computeSmoothstep(GLOW_FADE_LUMA_RANGE, upperLuma));
  return tint.map((channel) => channel * opacity);
}

export function getStyleUniforms(
  style: Style,
  statistics: ImageStatistics,
  { width, height }: Size,
  grainSeed: number,
): Uniforms {
  "worklet";
  const vignetteStops = style.vignette * MAXIMUM_VIGNETTE_STOPS;
  const grainSize = Math.min(width, height) / GRAINS_PER_SHORT_EDGE;
  const resolvedFraction = Math.min(1, grainSize / MINIMUM_RESOLVED_GRAIN_SIZE);
  const correction = getCorrection(statistics, style);
  return {
    ...getCorrectionUniforms(correction),
    detailGain: style.clarity * DETAIL_GAIN_PER_CLARITY,
    noiseReduction: getNoiseReduction(correction, style.contrast),
    contrast: style.contrast,
    glowColor: style.glow ? getGlowColor(style.glow, statistics) : [0, 0, 0],
    pixelSize: [1 / width, 1 / height],
    cornerLoss: SRGB_SEGMENT_GAMMAS.map(
      (gamma) => 1 - 2 ** (-vignetteStops / gamma),
    ),
    grainDeviation: style.grain * MAXIMUM_GRAIN_DEVIATION * resolvedFraction,
    grainsPerPixel: 1 / grainSize,
    grainSeed,
  };
}
