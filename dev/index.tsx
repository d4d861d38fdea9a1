import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";
import { Asset } from "expo-asset";

import { cancelClicksAfterDrags } from "./cancelClicksAfterDrags";
import { loadFonts } from "./loadFonts";

// Skia's browser canvas draws sRGB values but declares them Display P3, which
// would show the viewfinder more saturated than the saved photo.
Object.defineProperty(
  WebGL2RenderingContext.prototype,
  "drawingBufferColorSpace",
  { get: () => "srgb", set() {} },
);

async function main(): Promise<void> {
  cancelClicksAfterDrags();
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
    loadFonts(),
  ]);
  // Skia reads the global CanvasKit when it is imported, so the app loads after it.
  const { createPreview } = await import("./createPreview");
  const Preview = await createPreview();
  // The benchmark reads this and the stand-ins' other marks.
  performance.mark("mount");
  registerRootComponent(Preview);
}

main().catch((error: unknown) => {
  document.getElementById("root")!.dataset.status = String(error);
  console.error(error);
});
