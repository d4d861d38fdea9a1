import type { RenderSettings } from "../catalog/renderSettings";
import type { Size } from "../imaging/size";
import type { LoadedStyle } from "./drawStyledImage";

export const UNSTYLED_COPY_LONG_EDGE = 2048;

export interface SourceRequest {
  /** An encoded image in a format that Skia decodes. */
  sourceBytes: Uint8Array;
  /** The crop is centered, and precedes `maximumLongEdge` and the correction. */
  settings: Pick<RenderSettings, "aspectRatio">;
  /** Null keeps the source's size. The output is never upscaled. */
  maximumLongEdge: number | null;
}

export interface ExportRequest extends SourceRequest {
  /** The style of `settings` with its LUT. */
  style: LoadedStyle;
  hasWatermark: boolean;
  /** From 0 to 1. */
  grainSeed: number;
  measuresSharpness: boolean;
}

/** An upright, opaque sRGB JPEG without metadata. */
export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** All three images have the request's crop. */
export interface ExportResult {
  styled: EncodedImage;
  unstyledCopy: EncodedImage;
  thumbnail: EncodedImage;
  /** Null unless `measuresSharpness` is set. */
  sharpness: number | null;
}

/** Runs one request at a time; on a phone, off the JS thread. */
export interface ExportRunner {
  /** Runs `renderExport`. */
  runExport(request: ExportRequest): Promise<ExportResult>;
  /** Runs `renderConversion`. */
  runConversion(request: SourceRequest): Promise<EncodedImage>;
}
