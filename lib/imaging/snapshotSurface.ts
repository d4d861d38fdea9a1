import type { SkImage, SkRect, SkSurface } from "@shopify/react-native-skia";

/** A worklet that returns `bounds` of `surface` as a `<Canvas>` can draw it. */
export type SnapshotSurface = (surface: SkSurface, bounds: SkRect) => SkImage;
