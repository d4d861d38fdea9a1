import { createAdobeRgbProfile } from "./adobeRgbProfile";
import { concatenateBytes, encodeInt16, encodeUtf8 } from "./bytes";
import { encodeExif } from "./encodeExif";
import { createDateFields } from "./exifDate";
import {
  isIccProfileSegment,
  JPEG_MARKERS,
  matchesSegment,
  PAYLOAD_OFFSET,
  readJpegSegments,
  type JpegSegment,
} from "./jpegSegments";
import {
  UPRIGHT_ORIENTATION,
  type PhotoMetadata,
  type PixelEncoding,
} from "./readMetadata";

const ORIENTATION_ID = 0x112;
/** In a JFIF payload, the thumbnail's width, height and pixels start here. */
const JFIF_THUMBNAIL_OFFSET = 12;

/** The encoding of a JPEG from `ExportRunner` or `ImageConverter`. */
const RENDERED_ENCODING: PixelEncoding = {
  orientation: UPRIGHT_ORIENTATION,
  needsAdobeRgbProfile: false,
};

function createSegment(marker: number, payload: number[]): number[] {
  return [0xff, marker, ...encodeInt16(payload.length + 2), ...payload];
}

/** Returns the JFIF segment among `segments`, if any, without its thumbnail. */
function copyJfifSegment(segments: JpegSegment[]): number[] {
  const payload = segments
    .find((segment) => matchesSegment(segment, JPEG_MARKERS.app0, "JFIF"))
    ?.bytes.subarray(PAYLOAD_OFFSET, PAYLOAD_OFFSET + JFIF_THUMBNAIL_OFFSET);
  return payload ? createSegment(JPEG_MARKERS.app0, [...payload, 0, 0]) : [];
}

function createExifSegment(
  { capturedAt, fields }: PhotoMetadata,
  orientation: number,
): number[] {
  const payload = encodeExif([
    { id: ORIENTATION_ID, type: "short", integers: [orientation] },
    ...(capturedAt === null ? [] : createDateFields(capturedAt)),
    ...fields,
  ]);
  return createSegment(JPEG_MARKERS.app1, payload);
}

function createAdobeRgbSegment(): number[] {
  // The two bytes after the identifier mean chunk 1 of 1.
  const prefix = encodeUtf8("ICC_PROFILE\0\x01\x01");
  return createSegment(JPEG_MARKERS.app2, [
    ...prefix,
    ...createAdobeRgbProfile(),
  ]);
}

function isNeededForDecoding(segment: JpegSegment): boolean {
  const isTableOrImageData = segment.marker < JPEG_MARKERS.app0;
  return (
    isTableOrImageData ||
    isIccProfileSegment(segment) ||
    // It declares whether the channels are YCbCr, RGB or CMYK.
    matchesSegment(segment, JPEG_MARKERS.app14, "Adobe")
  );
}

function assembleJpeg(
  segments: JpegSegment[],
  ending: ArrayLike<number>,
  metadata: PhotoMetadata,
  encoding: PixelEncoding,
): Uint8Array {
  return concatenateBytes([
    [0xff, JPEG_MARKERS.startOfImage],
    copyJfifSegment(segments),
    createExifSegment(metadata, encoding.orientation),
    encoding.needsAdobeRgbProfile ? createAdobeRgbSegment() : [],
    ...segments.filter(isNeededForDecoding).map(({ bytes }) => bytes),
    ending,
  ]);
}

/**
 * Returns a copy of `jpeg` whose header holds `metadata` and no other metadata.
 * It does not search the image data, so anything after the image remains.
 */
export function writeMetadata(
  jpeg: Uint8Array,
  metadata: PhotoMetadata,
  encoding = RENDERED_ENCODING,
): Uint8Array {
  const header = readJpegSegments(jpeg, JPEG_MARKERS.startOfScan);
  if (header === null)
    throw new Error(`jpeg of length ${jpeg.length} has no JPEG header`);
  const ending = jpeg.subarray(header.stopOffset);
  return assembleJpeg(header.segments, ending, metadata, encoding);
}

/**
 * Like `writeMetadata`, and also removes metadata between scans and all data
 * after the image. Returns null if `bytes` is not a complete JPEG.
 */
export function sanitizeJpeg(
  bytes: Uint8Array,
  metadata: PhotoMetadata,
  encoding = RENDERED_ENCODING,
): Uint8Array | null {
  const image = readJpegSegments(bytes, JPEG_MARKERS.endOfImage);
  if (image === null) return null;
  const ending = [0xff, JPEG_MARKERS.endOfImage];
  return assembleJpeg(image.segments, ending, metadata, encoding);
}
