// Decoders return a partial image for a truncated file without an error, so
// each function follows its container's structure to the end of the image data.
// Data after that end, such as a motion photo's video, is ignored.
import { createDataView, hasTextAt } from "./bytes";
import { JPEG_MARKERS, readJpegSegments } from "./jpegSegments";
import { readTiffTag, TIFF_TAGS } from "./tiffTags";

const GIF_BLOCK_TYPES = { extension: 0x21, image: 0x2c, trailer: 0x3b };

export function isCompleteJpeg(bytes: Uint8Array): boolean {
  return readJpegSegments(bytes, JPEG_MARKERS.endOfImage) !== null;
}

export function isCompletePng(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  // A chunk is a length, a type, its data and a checksum; 12 bytes when empty.
  for (
    let offset = 8;
    offset + 12 <= bytes.length;
    offset += 12 + view.getUint32(offset)
  ) {
    if (hasTextAt(bytes, offset + 4, "IEND")) return true;
  }
  return false;
}

export function isCompleteWebp(bytes: Uint8Array): boolean {
  const payloadByteCount = createDataView(bytes).getUint32(4, true);
  return 8 + payloadByteCount <= bytes.length;
}

export function isCompleteBmp(bytes: Uint8Array): boolean {
  const fileByteCount = createDataView(bytes).getUint32(2, true);
  return fileByteCount <= bytes.length;
}

function getGifPaletteByteCount(flags: number): number {
  const hasPalette = (flags & 0x80) !== 0;
  return hasPalette ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

/** Returns the offset after the length-prefixed sub-blocks at `startOffset`. */
function skipGifSubBlocks(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  while (bytes[offset] > 0) offset += 1 + bytes[offset];
  return offset + 1;
}

export function isCompleteGif(bytes: Uint8Array): boolean {
  let offset = 13 + getGifPaletteByteCount(bytes[10]);
  while (bytes[offset] !== GIF_BLOCK_TYPES.trailer) {
    if (bytes[offset] === GIF_BLOCK_TYPES.extension) {
      offset = skipGifSubBlocks(bytes, offset + 2);
    } else if (bytes[offset] === GIF_BLOCK_TYPES.image) {
      const paletteByteCount = getGifPaletteByteCount(bytes[offset + 9]);
      offset = skipGifSubBlocks(bytes, offset + 11 + paletteByteCount);
    } else {
      return false;
    }
  }
  return true;
}

/** A size of 0 extends to the end of the file, and 1 announces a 64-bit size. */
function readHeifBoxSize(view: DataView, offset: number): number {
  const size = view.getUint32(offset);
  if (size === 0) return view.byteLength - offset;
  if (size !== 1) return size;
  if (offset + 16 > view.byteLength) return Infinity;
  return view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12);
}

export function isCompleteHeif(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  const boxTypes: string[] = [];
  let offset = 0;
  while (offset + 8 <= bytes.length) {
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    offset += Math.max(8, readHeifBoxSize(view, offset));
    if (offset <= bytes.length) boxTypes.push(type);
    else if (type === "mdat") return false;
  }
  return boxTypes.includes("meta") && boxTypes.includes("mdat");
}

export function isCompleteTiff(bytes: Uint8Array): boolean {
  return [
    [TIFF_TAGS.stripOffsets, TIFF_TAGS.stripByteCounts],
    [TIFF_TAGS.tileOffsets, TIFF_TAGS.tileByteCounts],
  ].some(([offsetsTag, byteCountsTag]) => {
    const offsets = readTiffTag(bytes, offsetsTag);
    const byteCounts = readTiffTag(bytes, byteCountsTag);
    return (
      offsets.length > 0 &&
      offsets.length === byteCounts.length &&
      offsets.every(
        (offset, index) => offset + byteCounts[index] <= bytes.length,
      )
    );
  });
}
