import { concatenateBytes } from "../imaging/bytes";
import { isJpeg, JPEG_MARKERS, readJpegHeader } from "../imaging/jpegSegments";
import {
  eraseExifChunks,
  readMetadata,
  UPRIGHT_ORIENTATION,
} from "../imaging/readMetadata";
import { writeMetadata } from "../imaging/writeMetadata";
import { convertToSrgbJpeg } from "../rendering/convertToSrgbJpeg";
import type { EncodedImage, ExportRunner } from "../rendering/exportRunner";

const END_OF_IMAGE = [0xff, JPEG_MARKERS.endOfImage];
/** More than the decoder reads ahead of the last block. */
const PADDING_BYTE_COUNT = 16;
const MAXIMUM_TRAILING_ZERO_COUNT = 16;
const COMPARISON_LONG_EDGE = 256;

/**
 * Returns a JPEG to replace a complete file that Skia would decode with wrong
 * colors or a wrong orientation, or null if the file needs no repair.
 */
export async function repairImage(
  bytes: Uint8Array,
  exportRunner: ExportRunner,
): Promise<Uint8Array | null> {
  const { metadata, encoding } = await readMetadata(bytes);
  if (encoding.needsAdobeRgbProfile)
    return writeMetadata(bytes, metadata, encoding);
  if (isJpeg(bytes) || encoding.orientation === UPRIGHT_ORIENTATION)
    return null;
  // Skia applies the orientation of every JPEG, but only of some other files.
  // Without its EXIF data, a file always decodes as it is stored.
  const stored = await convertToSrgbJpeg(
    exportRunner,
    await eraseExifChunks(bytes),
    null,
  );
  return writeMetadata(stored.bytes, metadata, encoding);
}

/** An interrupted download can end in zeros, which would decode as valid blocks. */
function trimTrailingZeros(bytes: Uint8Array): Uint8Array {
  let length = bytes.length;
  while (bytes[length - 1] === 0) length--;
  return bytes.subarray(0, length + MAXIMUM_TRAILING_ZERO_COUNT);
}

/**
 * The decoder fills the missing part of a baseline scan with gray if it meets an
 * end-of-image marker, and with black if the data just ends. The two results are
 * therefore equal only if no part is missing.
 */
async function hasCompleteScan(
  bytes: Uint8Array,
  exportRunner: ExportRunner,
): Promise<boolean> {
  const isBaseline = readJpegHeader(bytes)?.some(
    ({ marker }) => marker === JPEG_MARKERS.baselineFrame,
  );
  if (!isBaseline) return false;
  const renderWithSuffix = (suffix: ArrayLike<number>): Promise<EncodedImage> =>
    convertToSrgbJpeg(
      exportRunner,
      concatenateBytes([bytes, suffix]),
      COMPARISON_LONG_EDGE,
    );
  try {
    const terminated = await renderWithSuffix(END_OF_IMAGE);
    const padded = await renderWithSuffix(new Uint8Array(PADDING_BYTE_COUNT));
    return terminated.bytes.every(
      (byte, index) => byte === padded.bytes[index],
    );
  } catch {
    // The file ends inside the scan's own header.
    return false;
  }
}

/**
 * Some cameras write panoramas without an end-of-image marker. Returns such a
 * file re-encoded, since only the decoder knows where its trailing data starts.
 * Returns null if `bytes` is not a JPEG or lacks part of its image.
 */
export async function repairUnterminatedJpeg(
  bytes: Uint8Array,
  exportRunner: ExportRunner,
): Promise<Uint8Array | null> {
  if (!(await hasCompleteScan(trimTrailingZeros(bytes), exportRunner)))
    return null;
  const { metadata, encoding } = await readMetadata(bytes);
  const terminated = concatenateBytes([
    writeMetadata(bytes, metadata, encoding),
    END_OF_IMAGE,
  ]);
  const image = await convertToSrgbJpeg(exportRunner, terminated, null);
  return writeMetadata(image.bytes, metadata);
}
