import { createDataView, hasTextAt } from "./bytes";

export const TIFF_TAGS = {
  stripOffsets: 0x111,
  orientation: 0x112,
  stripByteCounts: 0x117,
  tileOffsets: 0x144,
  tileByteCounts: 0x145,
};

const HEADER_BYTE_COUNT = 8;
const ENTRY_BYTE_COUNT = 12;
const SHORT_TYPE = 3;

export function isTiff(bytes: Uint8Array): boolean {
  return hasTextAt(bytes, 0, "II*\0") || hasTextAt(bytes, 0, "MM\0*");
}

/**
 * Returns the 16-bit or 32-bit values of `tag` in the first directory of a TIFF
 * file or an EXIF payload; none if the tag is missing or lies outside `bytes`.
 */
export function readTiffTag(bytes: Uint8Array, tag: number): number[] {
  if (!isTiff(bytes) || bytes.length < HEADER_BYTE_COUNT) return [];
  const view = createDataView(bytes);
  const isLittleEndian = hasTextAt(bytes, 0, "II");
  const readShort = (offset: number): number =>
    view.getUint16(offset, isLittleEndian);
  const readLong = (offset: number): number =>
    view.getUint32(offset, isLittleEndian);

  const directoryOffset = readLong(4);
  if (directoryOffset + 2 > bytes.length) return [];
  const entryOffset = Array.from(
    { length: readShort(directoryOffset) },
    (_, index) => directoryOffset + 2 + index * ENTRY_BYTE_COUNT,
  ).find(
    (offset) =>
      offset + ENTRY_BYTE_COUNT <= bytes.length && readShort(offset) === tag,
  );
  if (entryOffset === undefined) return [];

  const isShort = readShort(entryOffset + 2) === SHORT_TYPE;
  const readValue = isShort ? readShort : readLong;
  const valueSize = isShort ? 2 : 4;
  const valueCount = readLong(entryOffset + 4);
  // An entry stores up to four bytes inline, and otherwise their offset.
  const valuesOffset =
    valueCount * valueSize <= 4 ? entryOffset + 8 : readLong(entryOffset + 8);
  if (valuesOffset + valueCount * valueSize > bytes.length) return [];
  return Array.from({ length: valueCount }, (_, index) =>
    readValue(valuesOffset + index * valueSize),
  );
}
