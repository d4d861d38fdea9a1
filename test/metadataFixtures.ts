import { load } from "exifreader";
import type { Exif, FormatEnum, Sharp } from "sharp";

import { concatenateBytes, encodeInt16 } from "../lib/imaging/bytes";
import { createQuadrantBitmap, encodeBitmap } from "./imageFixtures";

/** The value of each tag that no saved file may contain. */
export const PRIVATE_TEXT = "PRIVATE-TEXT";

/** sharp numbers the EXIF directory 2, GPS 3 and interoperability 4. */
export const CAMERA_EXIF = {
  IFD0: { Make: "Example", Model: "Camera 1" },
  IFD2: {
    DateTimeOriginal: "2019:07:14 18:30:05",
    OffsetTimeOriginal: "+05:30",
    BodySerialNumber: PRIVATE_TEXT,
    MakerNote: PRIVATE_TEXT,
  },
  IFD3: { GPSMapDatum: PRIVATE_TEXT },
};

/** The date in `CAMERA_EXIF`. */
export const CAPTURED_AT = "2019-07-14T18:30:05.000+05:30";

/** Returns a file of `createQuadrantBitmap`: by default a JPEG without metadata. */
export function createImageFile(configureOutput?: (image: Sharp) => Sharp) {
  return encodeBitmap(createQuadrantBitmap(), configureOutput);
}

export function createFileWithExif(
  exif: Exif & { IFD4?: Record<string, string> },
  format: keyof FormatEnum | "avif" = "jpeg",
) {
  return createImageFile((image) => image.withExif(exif).toFormat(format));
}

/** `payload` has one character for each byte. */
export function insertSegment(
  jpeg: Uint8Array,
  marker: number,
  payload: string,
  offset = 2,
) {
  return concatenateBytes([
    jpeg.subarray(0, offset),
    [0xff, marker, ...encodeInt16(payload.length + 2)],
    Buffer.from(payload, "latin1"),
    jpeg.subarray(offset),
  ]);
}

export function hasPrivateText(bytes: Uint8Array) {
  return Buffer.from(bytes).includes(PRIVATE_TEXT);
}

/** Returns the value of every EXIF tag in `bytes`, by name. */
export function readExifTags(bytes: Uint8Array | null | undefined) {
  const { exif = {} } = load(Buffer.from(bytes!), {
    expanded: true,
    computed: true,
    includeUnknown: true,
  });
  return Object.fromEntries(
    Object.entries(exif).map(([name, tag]) => [name, tag.computed]),
  );
}
