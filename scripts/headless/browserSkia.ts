// Replaces the Skia package in the benchmark page, which has no React Native.
import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb";

export * from "@shopify/react-native-skia/lib/module/skia/types";

/** Undefined until `loadSkia` resolves. */
export let Skia: ReturnType<typeof JsiSkApi>;

export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => "/canvaskit.wasm" });
  Skia = JsiSkApi(CanvasKit);
}
