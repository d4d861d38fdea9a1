import { concatenateBytes } from "./bytes";
import {
  isIccProfileSegment,
  JPEG_MARKERS,
  matchesSegment,
  PAYLOAD_OFFSET,
  readJpegSegments,
  type JpegSegment,
} from "./jpegSegments";
import { readTiffTag, TIFF_TAGS } from "./tiffTags";

const EXIF_IDENTIFIER = "Exif\0\0";

/**
 * Returns a copy with the same image data, orientation and color, and nothing
 * that can hold a location: no other EXIF tag, XMP, IPTC, comment, or data after
 * the image. Returns null if `bytes` is not a complete JPEG.
 */
export function removeJpegMetadata(bytes: Uint8Array): Uint8Array | null {
  const segments = readJpegSegments(bytes, JPEG_MARKERS.endOfImage);
  if (segments === null) return null;
  return concatenateBytes([
    [0xff, JPEG_MARKERS.startOfImage],
    ...segments.map(sanitizeSegment),
    [0xff, JPEG_MARKERS.endOfImage],
  ]);
}

function sanitizeSegment(segment: JpegSegment): ArrayLike<number> {
  if (isNeededForDecoding(segment)) return segment.bytes;
  if (!matchesSegment(segment, JPEG_MARKERS.app1, EXIF_IDENTIFIER)) return [];
  const tiffBytes = segment.bytes.subarray(
    PAYLOAD_OFFSET + EXIF_IDENTIFIER.length,
  );
  const orientations = readTiffTag(tiffBytes, TIFF_TAGS.orientation);
  return orientations.length === 1 ? createExifSegment(orientations[0]) : [];
}

function isNeededForDecoding(segment: JpegSegment): boolean {
  const isTableOrImageData = segment.marker < JPEG_MARKERS.app0;
  return (
    isTableOrImageData ||
    isIccProfileSegment(segment) ||
    // These two tell a decoder whether the channels are YCbCr, RGB or CMYK.
    matchesSegment(segment, JPEG_MARKERS.app0, "JFIF") ||
    matchesSegment(segment, JPEG_MARKERS.app14, "Adobe")
  );
}

function createExifSegment(orientation: number): number[] {
  return [
    [0xff, JPEG_MARKERS.app1, 0, 34], // Marker and length.
    [...EXIF_IDENTIFIER].map((character) => character.charCodeAt(0)),
    [0x4d, 0x4d, 0, 42, 0, 0, 0, 8], // Big-endian TIFF, directory at offset 8.
    [0, 1], // Entry count.
    [0x01, 0x12, 0, 3, 0, 0, 0, 1], // The orientation tag has one 16-bit value.
    [0, orientation, 0, 0],
    [0, 0, 0, 0], // No next directory.
  ].flat();
}
