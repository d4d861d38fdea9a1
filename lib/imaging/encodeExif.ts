import { encodeInt16, encodeInt32, encodeUtf8 } from "./bytes";

/** Precedes the TIFF structure in a JPEG's APP1 segment. */
export const EXIF_IDENTIFIER = "Exif\0\0";

/** `byteCount` is the size of one TIFF value. A rational is two integers. */
const FIELD_TYPES = {
  text: { code: 2, byteCount: 1, encode: (byte: number) => [byte] },
  short: { code: 3, byteCount: 2, encode: encodeInt16 },
  long: { code: 4, byteCount: 4, encode: encodeInt32 },
  rational: { code: 5, byteCount: 8, encode: encodeInt32 },
  bytes: { code: 7, byteCount: 1, encode: (byte: number) => [byte] },
  signedRational: { code: 10, byteCount: 8, encode: encodeInt32 },
};

export interface ExifField {
  id: number;
  type: keyof typeof FIELD_TYPES;
  integers: number[];
}

/** Big-endian, with the first directory directly after these 8 bytes. */
const TIFF_HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
const ENTRY_BYTE_COUNT = 12;
const INLINE_BYTE_COUNT = 4;

const EXIF_DIRECTORY_POINTER_ID = 0x8769;
const EXIF_VERSION_ID = 0x9000;
/** ExposureTime. Fields with a lower id belong in the first directory. */
const FIRST_EXIF_DIRECTORY_ID = 0x829a;

export function createTextField(id: number, text: string): ExifField {
  return { id, type: "text", integers: encodeUtf8(`${text}\0`) };
}

/** Returns the entries of a directory at `offset`, then their longer values. */
function encodeDirectory(fields: ExifField[], offset: number): number[] {
  const valuesOffset = offset + 2 + fields.length * ENTRY_BYTE_COUNT + 4;
  const entries: number[] = [];
  const values: number[] = [];
  for (const field of [...fields].sort(
    (first, second) => first.id - second.id,
  )) {
    const type = FIELD_TYPES[field.type];
    const value = field.integers.flatMap(type.encode);
    entries.push(
      ...encodeInt16(field.id),
      ...encodeInt16(type.code),
      ...encodeInt32(value.length / type.byteCount),
    );
    if (value.length <= INLINE_BYTE_COUNT) {
      entries.push(...[...value, 0, 0, 0].slice(0, INLINE_BYTE_COUNT));
    } else {
      entries.push(...encodeInt32(valuesOffset + values.length));
      values.push(...value);
      // TIFF requires even offsets.
      if (values.length % 2 === 1) values.push(0);
    }
  }
  const nextDirectoryOffset = encodeInt32(0);
  return [
    encodeInt16(fields.length),
    entries,
    nextDirectoryOffset,
    values,
  ].flat();
}

/** Returns the payload of an APP1 segment with `fields` and the EXIF version. */
export function encodeExif(fields: ExifField[]): number[] {
  const encodeFirstDirectory = (exifOffset: number): number[] =>
    encodeDirectory(
      [
        ...fields.filter(({ id }) => id < FIRST_EXIF_DIRECTORY_ID),
        { id: EXIF_DIRECTORY_POINTER_ID, type: "long", integers: [exifOffset] },
      ],
      TIFF_HEADER.length,
    );
  const exifOffset = TIFF_HEADER.length + encodeFirstDirectory(0).length;
  const exifFields: ExifField[] = [
    ...fields.filter(({ id }) => id >= FIRST_EXIF_DIRECTORY_ID),
    { id: EXIF_VERSION_ID, type: "bytes", integers: encodeUtf8("0232") },
  ];
  return [
    encodeUtf8(EXIF_IDENTIFIER),
    TIFF_HEADER,
    encodeFirstDirectory(exifOffset),
    encodeDirectory(exifFields, exifOffset),
  ].flat();
}
