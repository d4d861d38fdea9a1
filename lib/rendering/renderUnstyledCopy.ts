import type { EncodedImage, ExportRunner } from "./exportRunner";

/** Converts `sourceBytes` to an upright, opaque sRGB JPEG, exactly as an export would. */
export function renderUnstyledCopy(
  exportRunner: ExportRunner,
  sourceBytes: Uint8Array,
  maximumLongEdge: number | null,
): Promise<EncodedImage> {
  return exportRunner.runExport({
    sourceBytes,
    style: null,
    maximumLongEdge,
    hasWatermark: false,
    grainSeed: 0,
  });
}
