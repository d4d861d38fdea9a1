// These entry points, unlike the default one, need no DOMParser or Node module.
import { createReader } from "exifreader/core";
import { avif, heic, jxl, png, tiff, webp } from "exifreader/formats";
import * as tags from "exifreader/tags/exif";
import { z } from "zod";

import { createTextField, EXIF_IDENTIFIER, type ExifField } from "./encodeExif";
import { parseExifDate } from "./exifDate";
import {
  isJpegWithoutIccProfile,
  JPEG_MARKERS,
  matchesSegment,
  PAYLOAD_OFFSET,
  readJpegHeader,
} from "./jpegSegments";
import { readXmpDate } from "./readXmpDate";

/** What passes from a source to the files that are made from it. */
export interface PhotoMetadata {
  /** `YYYY-MM-DDTHH:mm:ss.sss±HH:mm` */
  capturedAt: string | null;
  /** Those of `KEPT_TAGS` that the source has. */
  fields: ExifField[];
}

/** How to interpret the stored pixels of one file. */
export interface PixelEncoding {
  /** The EXIF value, from 1 to 8. */
  orientation: number;
  /** Cameras declare Adobe RGB in EXIF and embed no profile, which Skia requires. */
  needsAdobeRgbProfile: boolean;
}

export const UPRIGHT_ORIENTATION = 1;

/** With the capture date, the only tags that are copied from a source. */
const KEPT_TAGS = {
  Make: { descriptor: tags.Make, type: "text" },
  Model: { descriptor: tags.Model, type: "text" },
  LensMake: { descriptor: tags.LensMake, type: "text" },
  LensModel: { descriptor: tags.LensModel, type: "text" },
  FocalLength: { descriptor: tags.FocalLength, type: "rational" },
  FocalLengthIn35mmFilm: {
    descriptor: tags.FocalLengthIn35mmFilm,
    type: "short",
  },
  ExposureTime: { descriptor: tags.ExposureTime, type: "rational" },
  FNumber: { descriptor: tags.FNumber, type: "rational" },
  ISOSpeedRatings: { descriptor: tags.ISOSpeedRatings, type: "short" },
  ExposureBiasValue: {
    descriptor: tags.ExposureBiasValue,
    type: "signedRational",
  },
  ExposureProgram: { descriptor: tags.ExposureProgram, type: "short" },
  MeteringMode: { descriptor: tags.MeteringMode, type: "short" },
  Flash: { descriptor: tags.Flash, type: "short" },
  Artist: { descriptor: tags.Artist, type: "text" },
  Copyright: { descriptor: tags.Copyright, type: "text" },
} as const;

type KeptTagName = keyof typeof KEPT_TAGS;

/** Keeps all text fields together within a JPEG segment's 64 KB. */
const MAXIMUM_TEXT_LENGTH = 2000;
/** exifreader returns this for a value whose offset lies outside the file. */
const FAULTY_VALUE = "<faulty value>";
const SRGB_COLOR_SPACE = 1;
const ADOBE_RGB_INTEROPERABILITY_INDEX = "R03";
/** The type and the length of a PNG or WebP chunk. */
const CHUNK_HEADER_BYTE_COUNT = 8;

const INTEGER_SCHEMAS = {
  short: z.tuple([z.int().min(0).max(0xffff)]),
  rational: z.tuple([z.uint32(), z.uint32()]),
  signedRational: z.tuple([z.int32(), z.int32()]),
};
const orientationSchema = z.int().min(1).max(8).catch(UPRIGHT_ORIENTATION);

const reader = createReader({
  formats: [avif, heic, jxl, png, tiff, webp],
  tags: [
    ...Object.values(KEPT_TAGS).map(({ descriptor }) => descriptor),
    tags.DateTimeOriginal,
    tags.SubSecTimeOriginal,
    tags.OffsetTimeOriginal,
    tags.DateTimeDigitized,
    tags.SubSecTimeDigitized,
    tags.OffsetTimeDigitized,
    tags.DateTime,
    tags.SubSecTime,
    tags.OffsetTime,
    tags.Orientation,
    tags.ColorSpace,
    tags.InteroperabilityIndex,
  ],
});

/** Returns the TIFF structure of a JPEG's first EXIF segment, the one that Skia uses. */
function findJpegExif(bytes: Uint8Array): Uint8Array | undefined {
  return readJpegHeader(bytes)
    ?.find((segment) =>
      matchesSegment(segment, JPEG_MARKERS.app1, EXIF_IDENTIFIER),
    )
    ?.bytes.subarray(PAYLOAD_OFFSET + EXIF_IDENTIFIER.length);
}

/** Returns null if `value` is blank or not of `type`. */
function createField(
  { id, value }: { id: number; value: unknown },
  type: (typeof KEPT_TAGS)[KeptTagName]["type"],
): ExifField | null {
  const values = Array.isArray(value) ? value : [value];
  if (type !== "text") {
    const integers = INTEGER_SCHEMAS[type].safeParse(values).data;
    return integers === undefined ? null : { id, type, integers };
  }
  const hasText = values.some(
    (text) => typeof text === "string" && text.trim() && text !== FAULTY_VALUE,
  );
  // Copyright can hold two strings, the photographer's and the editor's.
  return hasText
    ? createTextField(id, values.join("\0").slice(0, MAXIMUM_TEXT_LENGTH))
    : null;
}

/** A file in an unknown format or with malformed EXIF data has no metadata. */
export async function readMetadata(
  bytes: Uint8Array,
): Promise<{ metadata: PhotoMetadata; encoding: PixelEncoding }> {
  const groups = await reader
    .load(findJpegExif(bytes) ?? bytes)
    .catch(() => null);
  const exif = groups?.exif ?? {};
  const [originalDate, digitizedDate, modifiedDate] = (
    ["Original", "Digitized", ""] as const
  ).map((suffix) =>
    parseExifDate(
      exif[`DateTime${suffix}`]?.description,
      exif[`SubSecTime${suffix}`]?.description,
      exif[`OffsetTime${suffix}`]?.description,
    ),
  );
  const fields = (Object.keys(KEPT_TAGS) as KeptTagName[]).flatMap((name) => {
    const tag = exif[name];
    return (tag && createField(tag, KEPT_TAGS[name].type)) ?? [];
  });
  const isAdobeRgb =
    exif.InteroperabilityIndex?.description ===
      ADOBE_RGB_INTEROPERABILITY_INDEX &&
    exif.ColorSpace?.value !== SRGB_COLOR_SPACE;
  return {
    metadata: {
      capturedAt:
        originalDate ??
        digitizedDate ??
        (await readXmpDate(bytes)) ??
        modifiedDate,
      fields,
    },
    encoding: {
      orientation: orientationSchema.parse(exif.Orientation?.value),
      needsAdobeRgbProfile: isAdobeRgb && isJpegWithoutIccProfile(bytes),
    },
  };
}

/** Returns a copy of a PNG or WebP file whose EXIF chunks hold only zeros. */
export async function eraseExifChunks(bytes: Uint8Array): Promise<Uint8Array> {
  const { metadataRange } = await reader.load(bytes, { includeOffsets: true });
  const copy = new Uint8Array(bytes);
  for (const { type, start, end } of metadataRange?.blocks ?? []) {
    if (type === "exif") copy.fill(0, start + CHUNK_HEADER_BYTE_COUNT, end);
  }
  return copy;
}
