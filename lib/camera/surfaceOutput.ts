import type { SkImage, SkSurface } from "@shopify/react-native-skia";

import type { Size } from "../imaging/size";
import { createGpuSurface } from "../imaging/skiaFactories";
import type { SnapshotSurface } from "../imaging/snapshotSurface";

/** A React render on the JS thread can still read the two previous snapshots. */
const RETAINED_SNAPSHOT_COUNT = 3;

/** An offscreen surface and its live snapshots, oldest first. */
export interface SurfaceOutput {
  surface: SkSurface;
  size: Size;
  snapshots: SkImage[];
}

export function createSurfaceOutput(size: Size): SurfaceOutput {
  "worklet";
  return { surface: createGpuSurface(size), size, snapshots: [] };
}

/** Returns what has been drawn to `output`, which keeps ownership of the image. */
export function takeSnapshot(
  output: SurfaceOutput,
  snapshotSurface: SnapshotSurface,
): SkImage {
  "worklet";
  const snapshot = snapshotSurface(output.surface);
  output.snapshots.push(snapshot);
  if (output.snapshots.length > RETAINED_SNAPSHOT_COUNT)
    output.snapshots.shift()?.dispose();
  return snapshot;
}

export function disposeSurfaceOutput({
  snapshots,
  surface,
}: SurfaceOutput): void {
  "worklet";
  snapshots.splice(0).forEach((snapshot) => snapshot.dispose());
  surface.dispose();
}
