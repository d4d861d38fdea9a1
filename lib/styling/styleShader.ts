import { Skia, type SkRuntimeEffect } from "@shopify/react-native-skia";

const STYLE_SHADER_SOURCE = `
uniform shader image;
uniform shader lut;
uniform float2 outputSize;
uniform float contrast;
uniform float vignette;

half4 main(float2 position) {
  float3 color = saturate(image.eval(position).rgb);
  color = mix(color, color * color * (3 - 2 * color), contrast);
  float3 node = color * 32;
  float slice = min(floor(node.b), 31);
  float2 texel = float2(slice * 33 + node.r, node.g) + 0.5;
  color = mix(lut.eval(texel).rgb, lut.eval(texel + float2(33, 0)).rgb, node.b - slice);
  float radius = length(position / outputSize - 0.5) * sqrt(2);
  color *= exp2(-0.7 * vignette * smoothstep(0.4, 1, radius) / 2.2);
  return half4(color, 1);
}`;

export function compileStyleEffect(): SkRuntimeEffect {
  "worklet";
  const effect = Skia.RuntimeEffect.Make(STYLE_SHADER_SOURCE);
  if (effect === null) {
    throw new Error("Skia.RuntimeEffect.Make rejected STYLE_SHADER_SOURCE");
  }
  return effect;
}
