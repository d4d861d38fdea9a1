// Stands for the Skia package in the benchmark page, which has no React Native.
import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb";

export * from "@shopify/react-native-skia/lib/module/skia/types";

/** Undefined until `loadSkia` resolves. */
export let Skia: ReturnType<typeof JsiSkApi>;

export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => "/canvaskit.wasm" });
  Skia = JsiSkApi(CanvasKit);
}

/**
 * Returns the highest address that Skia has written to. WebAssembly memory
 * starts as zeros and is never returned, so this bounds its peak use.
 */
export function getPeakHeapByteCount(): number {
  const allocation = CanvasKit.Malloc(Uint8Array, 1);
  const heap = new Uint32Array(allocation.toTypedArray().buffer);
  CanvasKit.Free(allocation);
  return 4 * heap.findLastIndex((word) => word !== 0);
}
