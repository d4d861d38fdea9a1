import {
  CAMERA_EXIF,
  CAPTURED_AT,
  createFileWithExif,
  createImageFile,
  insertSegment,
} from "../../../test/metadataFixtures";
import { readMetadata } from "../readMetadata";

const ADOBE_RGB_EXIF = { IFD4: { InteroperabilityIndex: "R03" } };

async function readTiffInJpeg(tiff: string) {
  return readMetadata(
    insertSegment(await createImageFile(), 0xe1, `Exif\0\0${tiff}`),
  );
}

describe("readMetadata", () => {
  it.each(["jpeg", "png", "webp", "avif"] as const)(
    "reads the capture date of a %s file",
    async (format) => {
      const { metadata } = await readMetadata(
        await createFileWithExif(CAMERA_EXIF, format),
      );

      expect(metadata.capturedAt).toBe(CAPTURED_AT);
    },
  );

  it("prefers the capture date to the modification date", async () => {
    const { metadata } = await readMetadata(
      await createFileWithExif({
        ...CAMERA_EXIF,
        IFD0: { DateTime: "2024:01:01 09:00:00" },
      }),
    );

    expect(metadata.capturedAt).toBe(CAPTURED_AT);
  });

  it("uses the digitization date if the capture date is zeroed", async () => {
    const { metadata } = await readMetadata(
      await createFileWithExif({
        IFD2: {
          DateTimeOriginal: "0000:00:00 00:00:00",
          DateTimeDigitized: "2019:07:14 18:30:05",
          OffsetTimeDigitized: "+05:30",
        },
      }),
    );

    expect(metadata.capturedAt).toBe(CAPTURED_AT);
  });

  it.each([
    [
      "little-endian",
      "II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0",
    ],
    ["big-endian", "MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0"],
  ])("reads a %s orientation", async (_byteOrder, tiff) => {
    expect((await readTiffInJpeg(tiff)).encoding.orientation).toBe(6);
  });

  it("reads the invalid orientation 0 as upright", async () => {
    const { encoding } = await readTiffInJpeg(
      "MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\0\0\0",
    );

    expect(encoding.orientation).toBe(1);
  });

  it.each([
    ["a truncated TIFF header", "MM\0*"],
    ["an invalid byte order", "XX\0\0\0\0\0\x08"],
    [
      "a Make whose offset is outside the file",
      "MM\0*\0\0\0\x08\0\x01\x01\x0f\0\x02\0\0\0\x20\x7f\0\0\0",
    ],
    ["a blank Artist", "MM\0*\0\0\0\x08\0\x01\x01\x3b\0\x02\0\0\0\x04   \0"],
    [
      "a numeric Artist",
      "MM\0*\0\0\0\x08\0\x01\x01\x3b\0\x03\0\0\0\x01\0\x07\0\0",
    ],
  ])("finds no metadata in EXIF data with %s", async (_defect, tiff) => {
    expect((await readTiffInJpeg(tiff)).metadata).toEqual({
      capturedAt: null,
      fields: [],
    });
  });

  it("requires a profile for a JPEG that declares Adobe RGB only in EXIF", async () => {
    const { encoding } = await readMetadata(
      await createFileWithExif(ADOBE_RGB_EXIF),
    );

    expect(encoding.needsAdobeRgbProfile).toBe(true);
  });

  it("prefers an embedded profile to an Adobe RGB declaration", async () => {
    const jpeg = await createFileWithExif(ADOBE_RGB_EXIF);

    const { encoding } = await readMetadata(
      insertSegment(jpeg, 0xe2, "ICC_PROFILE\0\x01\x01"),
    );

    expect(encoding.needsAdobeRgbProfile).toBe(false);
  });

  it("prefers an sRGB ColorSpace to an Adobe RGB declaration", async () => {
    const { encoding } = await readMetadata(
      await createFileWithExif({
        ...ADOBE_RGB_EXIF,
        IFD2: { ColorSpace: "1" },
      }),
    );

    expect(encoding.needsAdobeRgbProfile).toBe(false);
  });
});
