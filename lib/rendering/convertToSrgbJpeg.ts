import type { EncodedImage, ExportRunner, SourceRequest } from "./exportRunner";

/** Converts `sourceBytes` to an upright, opaque sRGB JPEG, exactly as an export would. */
export function convertToSrgbJpeg(
  exportRunner: ExportRunner,
  sourceBytes: Uint8Array,
  maximumLongEdge: number | null,
  settings: SourceRequest["settings"] = { aspectRatio: null },
): Promise<EncodedImage> {
  return exportRunner.runConversion({ sourceBytes, settings, maximumLongEdge });
}
