import type { RenderSettings } from "../catalog/renderSettings";
import type { Size } from "../imaging/size";
import type { LoadedStyle } from "./drawStyledImage";

export interface ExportRequest {
  /** An encoded image in a format that Skia decodes. */
  sourceBytes: Uint8Array;
  /** The crop is centered, and precedes `maximumLongEdge` and the correction. */
  settings: Pick<RenderSettings, "aspectRatio">;
  /** The style of `settings` with its LUT. Null renders an unstyled copy. */
  style: LoadedStyle | null;
  /** Null keeps the source's size. The output is never upscaled. */
  maximumLongEdge: number | null;
  hasWatermark: boolean;
  /** From 0 to 1. */
  grainSeed: number;
}

/** An upright, opaque sRGB JPEG without metadata. */
export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** Runs `renderExport`, one request at a time; on a phone, off the JS thread. */
export interface ExportRunner {
  runExport(request: ExportRequest): Promise<EncodedImage>;
}
