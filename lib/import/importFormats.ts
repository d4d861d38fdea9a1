import { imageSize } from "image-size";

import { createDataView, hasTextAt } from "../imaging/bytes";
import {
  isCompleteBmp,
  isCompleteGif,
  isCompleteHeif,
  isCompleteJpeg,
  isCompletePng,
  isCompleteTiff,
  isCompleteWebp,
} from "../imaging/completeness";
import {
  isJpeg,
  JPEG_MARKERS,
  PAYLOAD_OFFSET,
  readJpegSegments,
} from "../imaging/jpegSegments";
import type { Size } from "../imaging/size";
import { isTiff } from "../imaging/tiffTags";

export interface ImportFormat {
  name: string;
  /** Whether only the system's codecs decode it, and Skia does not. */
  needsConversion: boolean;
  matchesSignature(bytes: Uint8Array): boolean;
  isComplete(bytes: Uint8Array): boolean;
}

const HEIF_BRANDS = ["heic", "heix", "hevc", "hevx", "mif1", "msf1", "avif"];

/** Start-of-frame markers: baseline, extended and progressive. */
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

const IMPORT_FORMATS: ImportFormat[] = [
  {
    name: "JPEG",
    needsConversion: false,
    matchesSignature: isJpeg,
    isComplete: isCompleteJpeg,
  },
  {
    name: "PNG",
    needsConversion: false,
    matchesSignature: (bytes) => hasTextAt(bytes, 0, "\x89PNG"),
    isComplete: isCompletePng,
  },
  {
    name: "WebP",
    needsConversion: false,
    matchesSignature: (bytes) =>
      hasTextAt(bytes, 0, "RIFF") && hasTextAt(bytes, 8, "WEBP"),
    isComplete: isCompleteWebp,
  },
  {
    name: "GIF",
    needsConversion: false,
    matchesSignature: (bytes) => hasTextAt(bytes, 0, "GIF8"),
    isComplete: isCompleteGif,
  },
  {
    name: "BMP",
    needsConversion: false,
    // The high bytes of the header size tell it from a text that starts with BM.
    matchesSignature: (bytes) =>
      hasTextAt(bytes, 0, "BM") && hasTextAt(bytes, 15, "\0\0\0"),
    isComplete: isCompleteBmp,
  },
  {
    name: "HEIC or AVIF",
    needsConversion: true,
    matchesSignature: (bytes) =>
      HEIF_BRANDS.some((brand) => hasTextAt(bytes, 4, `ftyp${brand}`)),
    isComplete: isCompleteHeif,
  },
  {
    name: "TIFF or DNG",
    needsConversion: true,
    matchesSignature: isTiff,
    isComplete: isCompleteTiff,
  },
];

/** Identifies the format by content, since a file's extension can be wrong. */
export function findImportFormat(bytes: Uint8Array): ImportFormat | undefined {
  return IMPORT_FORMATS.find((format) => format.matchesSignature(bytes));
}

/**
 * Returns the stored size, before orientation, without decoding. It recognizes
 * more formats than can be imported, and throws if `bytes` is none of them.
 */
export function readHeaderSize(bytes: Uint8Array): Size {
  // imageSize also parses a JPEG's EXIF data and throws if that is malformed.
  const frame = readJpegSegments(bytes, JPEG_MARKERS.startOfScan)?.find(
    ({ marker }) => JPEG_FRAME_MARKERS.includes(marker),
  );
  if (frame === undefined) return imageSize(bytes);
  const payload = createDataView(frame.bytes.subarray(PAYLOAD_OFFSET));
  return { width: payload.getUint16(3), height: payload.getUint16(1) };
}
