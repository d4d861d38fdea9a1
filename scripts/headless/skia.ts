// React Native Skia's headless build. scripts/tsconfig.json resolves the
// package name to this file, so Node scripts run the app's own drawing code.
import { getSkiaExports } from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";

export * from "@shopify/react-native-skia/lib/commonjs/headless";

/** Undefined until `loadSkia` resolves. */
export let Skia: ReturnType<typeof getSkiaExports>["Skia"];

export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb();
  Skia = getSkiaExports().Skia;
}
