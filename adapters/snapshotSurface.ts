import type { SkImage, SkSurface } from "@shopify/react-native-skia";

/** The snapshot stays on the GPU, since a `<Canvas>` draws on the same thread. */
export function snapshotSurface(surface: SkSurface): SkImage {
  "worklet";
  const snapshot = surface.makeImageSnapshot();
  // The camera reuses a frame's buffer, so the GPU must finish reading it now.
  surface.flush(true);
  return snapshot;
}
