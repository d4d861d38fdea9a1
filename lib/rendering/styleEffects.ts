import type { SkRuntimeEffect } from "@shopify/react-native-skia";

import { compileEffect } from "../imaging/shaders";
import { BLUR_SHADER_SOURCE, REDUCE_SHADER_SOURCE } from "./lightMap";
import { STYLE_SHADER_SOURCE } from "./styleShader";

/** Any thread can use these. */
export interface StyleEffects {
  /** The style shader without the code for a vignette and grain, which most photos do not use. */
  style: SkRuntimeEffect;
  /** The style shader with both. */
  filmStyle: SkRuntimeEffect;
  /** The two passes of `createLightMap`. */
  reduce: SkRuntimeEffect;
  blur: SkRuntimeEffect;
}

export function compileStyleEffects(): StyleEffects {
  "worklet";
  const compileVariant = (hasFilmEffects: boolean): SkRuntimeEffect =>
    compileEffect(
      `const bool HAS_FILM_EFFECTS = ${hasFilmEffects};${STYLE_SHADER_SOURCE}`,
    );
  return {
    style: compileVariant(false),
    filmStyle: compileVariant(true),
    reduce: compileEffect(REDUCE_SHADER_SOURCE),
    blur: compileEffect(BLUR_SHADER_SOURCE),
  };
}

export function disposeStyleEffects(effects: StyleEffects): void {
  "worklet";
  Object.values(effects).forEach((effect) => effect.dispose());
}
