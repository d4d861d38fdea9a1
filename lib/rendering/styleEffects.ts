import type { SkRuntimeEffect } from "@shopify/react-native-skia";

import { compileEffect } from "../imaging/shaders";
import { BLUR_SHADER_SOURCE, REDUCE_SHADER_SOURCE } from "./lightMap";
import { STYLE_SHADER_SOURCE } from "./styleShader";

/** The style shader and the two passes of its light map. Any thread can use them. */
export type StyleEffects = Record<"style" | "reduce" | "blur", SkRuntimeEffect>;

export function compileStyleEffects(): StyleEffects {
  "worklet";
  return {
    style: compileEffect(STYLE_SHADER_SOURCE),
    reduce: compileEffect(REDUCE_SHADER_SOURCE),
    blur: compileEffect(BLUR_SHADER_SOURCE),
  };
}

export function disposeStyleEffects(effects: StyleEffects): void {
  "worklet";
  Object.values(effects).forEach((effect) => effect.dispose());
}
