import type { SkImage, SkRect, SkSurface } from "@shopify/react-native-skia";

/** The snapshot stays on the GPU, since a `<Canvas>` draws on the same thread. */
export function snapshotSurface(surface: SkSurface, bounds: SkRect): SkImage {
  "worklet";
  return surface.makeImageSnapshot(bounds);
}
