import { hasTextAt } from "./bytes";

/** The byte that follows 0xFF at the start of a segment. */
export const JPEG_MARKERS = {
  baselineFrame: 0xc0,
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

/** Bounds the work on a malformed file. 100 MB of metadata needs 1,600. */
const MAXIMUM_SEGMENT_COUNT = 4096;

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
 * Returns the segments before the first `stopMarker` and that marker's offset,
 * or null if `bytes` is not a JPEG or its segments do not reach the marker.
 */
export function readJpegSegments(
  bytes: Uint8Array,
  stopMarker: number,
): { segments: JpegSegment[]; stopOffset: number } | null {
  "worklet";
  if (!isJpeg(bytes)) return null;
  const segments: JpegSegment[] = [];
  let offset = findMarker(bytes, 2);
  let isInHeader = true;
  while (offset < bytes.length && segments.length < MAXIMUM_SEGMENT_COUNT) {
    const marker = bytes[offset + 1];
    if (marker === stopMarker) return { segments, stopOffset: offset };
    let endOffset = offset + 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
    if (marker === JPEG_MARKERS.startOfScan) {
      endOffset = findMarker(bytes, endOffset);
      isInHeader = false;
    }
    // Decoders skip stray bytes in the header. After a scan they are trailing data.
    if (!isInHeader && bytes[endOffset] !== 0xff) return null;
    segments.push({ marker, bytes: bytes.subarray(offset, endOffset) });
    offset = findMarker(bytes, endOffset);
  }
  return null;
}

/** Returns the segments before the first scan, without searching image data. */
export function readJpegHeader(bytes: Uint8Array): JpegSegment[] | undefined {
  "worklet";
  return readJpegSegments(bytes, JPEG_MARKERS.startOfScan)?.segments;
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

/** Skia decodes such a file as sRGB. */
export function isJpegWithoutIccProfile(bytes: Uint8Array): boolean {
  "worklet";
  const header = readJpegHeader(bytes);
  return header !== undefined && !header.some(isIccProfileSegment);
}
