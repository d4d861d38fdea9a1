import { createReader } from "exifreader/core";
import { png, tiff } from "exifreader/formats";
import { StripByteCounts, StripOffsets } from "exifreader/tags/exif";
import { imageSize } from "image-size";

import { createDataView, hasTextAt } from "../imaging/bytes";
import {
  isJpeg,
  JPEG_MARKERS,
  PAYLOAD_OFFSET,
  readJpegHeader,
  readJpegSegments,
} from "../imaging/jpegSegments";
import type { Size } from "../imaging/size";

interface ImageHeader extends Size {
  /** The format as `imageSize` names it from the content, such as "png". */
  type?: string;
}

const SKIA_TYPES = ["jpg", "png", "webp", "gif", "bmp"];
/** Sequential and progressive frames, with Huffman or arithmetic coding. */
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];
const GIF_BLOCK_TYPES = { extension: 0x21, image: 0x2c, trailer: 0x3b };
const GIF_HEADER = { byteCount: 13, flagsOffset: 10 };
/** `byteCount` includes the LZW code size, which follows the palette. */
const GIF_IMAGE_HEADER = { byteCount: 11, flagsOffset: 9 };
const GIF_EXTENSION_HEADER_BYTE_COUNT = 2;
const GIF_PALETTE_FLAG = 0x80;
const GIF_PALETTE_SIZE_MASK = 0x07;
/** A 32-bit size and a type. */
const HEIF_BOX_HEADER_BYTE_COUNT = 8;
const HEIF_LARGE_BOX_HEADER_BYTE_COUNT = 16;

const reader = createReader({
  formats: [png, tiff],
  tags: [StripByteCounts, StripOffsets],
});

export function isCompleteJpeg(bytes: Uint8Array): boolean {
  // The first test avoids a search of the image data for most files.
  return (
    hasTextAt(bytes, bytes.length - 2, "\xff\xd9") ||
    readJpegSegments(bytes, JPEG_MARKERS.endOfImage) !== null
  );
}

async function isCompletePng(bytes: Uint8Array): Promise<boolean> {
  const { metadataRange } = await reader.load(bytes, { includeOffsets: true });
  return metadataRange?.complete === true;
}

async function isCompleteTiff(bytes: Uint8Array): Promise<boolean> {
  const { exif } = await reader.load(bytes);
  // Both are missing if the image is tiled, or in a SubIFD as in a RAW file.
  const lastOffset = [exif?.StripOffsets?.value].flat().pop() ?? 0;
  const lastByteCount = [exif?.StripByteCounts?.value].flat().pop() ?? 0;
  return lastOffset + lastByteCount <= bytes.length;
}

function isCompleteGif(bytes: Uint8Array): boolean {
  const getPaletteByteCount = (flags: number): number =>
    flags & GIF_PALETTE_FLAG
      ? 3 * 2 ** ((flags & GIF_PALETTE_SIZE_MASK) + 1)
      : 0;
  let offset =
    GIF_HEADER.byteCount + getPaletteByteCount(bytes[GIF_HEADER.flagsOffset]);
  while (bytes[offset] !== GIF_BLOCK_TYPES.trailer) {
    const isImage = bytes[offset] === GIF_BLOCK_TYPES.image;
    if (isImage)
      offset +=
        GIF_IMAGE_HEADER.byteCount +
        getPaletteByteCount(bytes[offset + GIF_IMAGE_HEADER.flagsOffset]);
    else if (bytes[offset] === GIF_BLOCK_TYPES.extension)
      offset += GIF_EXTENSION_HEADER_BYTE_COUNT;
    else return false;
    // Length-prefixed sub-blocks follow, up to one of length 0.
    while (bytes[offset] > 0) offset += 1 + bytes[offset];
    offset += 1;
    // Some encoders omit the trailer.
    if (isImage && offset === bytes.length) return true;
  }
  return true;
}

function isCompleteHeif(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  let offset = 0;
  while (offset + HEIF_LARGE_BOX_HEADER_BYTE_COUNT <= bytes.length) {
    // 0 means up to the end of the file, and 1 that a 64-bit size follows the type.
    const shortSize = view.getUint32(offset);
    if (shortSize === 0) return true;
    const size = shortSize === 1 ? view.getUint32(offset + 12) : shortSize;
    if (hasTextAt(bytes, offset + 4, "mdat"))
      return offset + size <= bytes.length;
    offset += Math.max(size, HEIF_BOX_HEADER_BYTE_COUNT);
  }
  return false;
}

/**
 * Whether `bytes` reaches the end that its container declares. The decoders of
 * these formats return a partial image otherwise, without an error.
 */
export async function isCompleteImage(
  bytes: Uint8Array,
  { type }: ImageHeader,
): Promise<boolean> {
  switch (type) {
    case "jpg":
      return isCompleteJpeg(bytes);
    case "png":
      return isCompletePng(bytes);
    case "webp":
      // The RIFF size field excludes the first 8 bytes.
      return 8 + createDataView(bytes).getUint32(4, true) <= bytes.length;
    case "gif":
      return isCompleteGif(bytes);
    case "bmp":
      // The file size follows the 2-byte signature.
      return createDataView(bytes).getUint32(2, true) <= bytes.length;
    case "tiff":
      return isCompleteTiff(bytes);
    case "avif":
    case "heic":
    case "heix":
    case "mif1":
      return isCompleteHeif(bytes);
    default:
      return true;
  }
}

export function isSkiaFormat({ type = "" }: ImageHeader): boolean {
  return SKIA_TYPES.includes(type);
}

/** Returns null if the format is unknown or the header is malformed. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  try {
    // imageSize throws on a JPEG's malformed EXIF data and has no segment limit.
    if (!isJpeg(bytes)) return imageSize(bytes);
    const frame = readJpegHeader(bytes)?.find(({ marker }) =>
      JPEG_FRAME_MARKERS.includes(marker),
    );
    if (frame === undefined) return null;
    const view = createDataView(frame.bytes.subarray(PAYLOAD_OFFSET));
    return { type: "jpg", width: view.getUint16(3), height: view.getUint16(1) };
  } catch {
    return null;
  }
}
