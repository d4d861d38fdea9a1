import { hasTextAt } from "./bytes";

/** The byte that follows 0xFF at the start of a segment. */
export const JPEG_MARKERS = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app14: 0xee,
};

/** 0xFF, the marker and a 16-bit length precede a segment's payload. */
export const PAYLOAD_OFFSET = 4;

export interface JpegSegment {
  marker: number;
  /** A view of the whole segment. That of a scan includes its image data. */
  bytes: Uint8Array;
}

export function isJpeg(bytes: Uint8Array): boolean {
  "worklet";
  return hasTextAt(bytes, 0, "\xff\xd8\xff");
}

/** Returns the offset of the next marker, or `bytes.length` if there is none. */
function findMarker(bytes: Uint8Array, startOffset: number): number {
  "worklet";
  let offset = bytes.indexOf(0xff, startOffset);
  while (offset !== -1 && offset + 1 < bytes.length) {
    const code = bytes[offset + 1];
    const isEscapeOrPadding = code === 0x00 || code === 0xff;
    const isRestartMarker = code >= 0xd0 && code <= 0xd7;
    if (!isEscapeOrPadding && !isRestartMarker) return offset;
    offset = bytes.indexOf(0xff, offset + 1);
  }
  return bytes.length;
}

/**
 * Returns the segments between the start of the image and the first
 * `stopMarker`, or null if `bytes` is not a JPEG or ends before that marker.
 * Payloads are skipped by length, so an EXIF thumbnail's markers are not seen.
 */
export function readJpegSegments(
  bytes: Uint8Array,
  stopMarker: number,
): JpegSegment[] | null {
  "worklet";
  if (!isJpeg(bytes)) return null;
  const segments: JpegSegment[] = [];
  let offset = findMarker(bytes, 2);
  while (offset < bytes.length) {
    const marker = bytes[offset + 1];
    if (marker === stopMarker) return segments;
    const length = (bytes[offset + 2] << 8) | bytes[offset + 3];
    const nextOffset = findMarker(bytes, offset + 2 + length);
    segments.push({ marker, bytes: bytes.subarray(offset, nextOffset) });
    offset = nextOffset;
  }
  return null;
}

/** Whether `segment` has `marker` and a payload that starts with `identifier`. */
export function matchesSegment(
  segment: JpegSegment,
  marker: number,
  identifier: string,
): boolean {
  "worklet";
  return (
    segment.marker === marker &&
    hasTextAt(segment.bytes, PAYLOAD_OFFSET, identifier)
  );
}

export function isIccProfileSegment(segment: JpegSegment): boolean {
  "worklet";
  return matchesSegment(segment, JPEG_MARKERS.app2, "ICC_PROFILE");
}

/** Such a file is sRGB by convention. */
export function isJpegWithoutIccProfile(bytes: Uint8Array): boolean {
  "worklet";
  const header = readJpegSegments(bytes, JPEG_MARKERS.startOfScan);
  return header !== null && !header.some(isIccProfileSegment);
}
