import type { SkImage, SkSurface } from "@shopify/react-native-skia";

/** A worklet that returns the content of `surface` as a `<Canvas>` can draw it. */
export type SnapshotSurface = (surface: SkSurface) => SkImage;
