import type { EncodedImage, ExportRequest, ExportRunner } from "./exportRunner";

/** Converts `sourceBytes` to an upright, opaque sRGB JPEG, exactly as an export would. */
export function renderUnstyledCopy(
  exportRunner: ExportRunner,
  sourceBytes: Uint8Array,
  maximumLongEdge: number | null,
  settings: ExportRequest["settings"] = { aspectRatio: null },
): Promise<EncodedImage> {
  return exportRunner.runExport({
    sourceBytes,
    settings,
    style: null,
    maximumLongEdge,
    hasWatermark: false,
    grainSeed: 0,
  });
}
