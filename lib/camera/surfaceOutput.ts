import type { SkImage, SkSurface } from "@shopify/react-native-skia";

import { getBounds, type Size } from "../imaging/size";
import type { SnapshotSurface } from "../imaging/snapshotSurface";

/** A React render on the JS thread can still read the two previous snapshots. */
const RETAINED_SNAPSHOT_COUNT = 3;

/** The top left `size` of an offscreen surface, and its live snapshots, oldest first. */
export interface SurfaceOutput {
  surface: SkSurface;
  size: Size;
  snapshots: SkImage[];
}

/** Returns what has been drawn to `output`, which keeps ownership of the image. */
export function takeSnapshot(
  output: SurfaceOutput,
  snapshotSurface: SnapshotSurface,
): SkImage {
  "worklet";
  const snapshot = snapshotSurface(output.surface, getBounds(output.size));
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
