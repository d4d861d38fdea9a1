import type { CorrectionTargets, StyleUniforms } from "../lib/catalog/styles";

/** Spread over a style, these leave only its correction and its LUT. */
export const NEUTRAL_UNIFORMS: StyleUniforms = {
  contrast: 0,
  clarity: 0,
  grain: 0,
  vignette: 0,
  glow: undefined,
};

/** As a style's `correction`, this leaves every image uncorrected. */
export const NO_CORRECTION: CorrectionTargets = {
  minimumLuma: 0,
  maximumStops: 0,
  headroomStops: 0,
  castRemoval: 0,
  hazeRemoval: 0,
  maximumShadowStops: 0,
};
