import sharp, { type Sharp } from "sharp";

import { decodeBitmap } from "../../../test/imageFixtures";
import {
  CAMERA_EXIF,
  createFileWithExif,
  createImageFile,
  insertSegment,
  PRIVATE_TEXT,
  readExifTags,
} from "../../../test/metadataFixtures";
import { concatenateBytes } from "../bytes";
import { createTextField } from "../encodeExif";
import { readMetadata } from "../readMetadata";
import { sanitizeJpeg, writeMetadata } from "../writeMetadata";

const ARTIST_ID = 0x13b;

async function sanitizeFile(bytes: Uint8Array) {
  const { metadata, encoding } = await readMetadata(bytes);
  return sanitizeJpeg(bytes, metadata, encoding)!;
}

async function createFileWithArtist(artist: string) {
  return writeMetadata(await createImageFile(), {
    capturedAt: null,
    fields: [createTextField(ARTIST_ID, artist)],
  });
}

describe("writeMetadata", () => {
  it("replaces the tags of a file with the given ones", async () => {
    const jpeg = writeMetadata(await createFileWithExif(CAMERA_EXIF), {
      capturedAt: "2027-01-02T14:02:33.045-08:00",
      fields: [],
    });

    expect(readExifTags(jpeg)).toEqual({
      "Exif IFD Pointer": expect.any(Number),
      ExifVersion: [...Buffer.from("0232")],
      Orientation: 1,
      DateTimeOriginal: "2027:01:02 14:02:33",
      SubSecTimeOriginal: "045",
      OffsetTimeOriginal: "-08:00",
    });
  });
});

describe("sanitizeJpeg", () => {
  it.each([
    ["IFD0", "Make", "Example", "Example"],
    ["IFD0", "Model", "X1", "X1"],
    ["IFD0", "Artist", "A. Example", "A. Example"],
    ["IFD0", "Copyright", "CC0 1.0", "CC0 1.0"],
    ["IFD2", "LensMake", "Optics", "Optics"],
    ["IFD2", "LensModel", "35mm F1.8", "35mm F1.8"],
    ["IFD2", "FocalLength", "35/1", 35],
    ["IFD2", "FocalLengthIn35mmFilm", "52", 52],
    ["IFD2", "ExposureTime", "1/250", 0.004],
    ["IFD2", "FNumber", "18/10", 1.8],
    ["IFD2", "ISOSpeedRatings", "51200", 51200],
    ["IFD2", "ExposureBiasValue", "-3/2", -1.5],
    ["IFD2", "ExposureProgram", "3", 3],
    ["IFD2", "MeteringMode", "5", 5],
    ["IFD2", "Flash", "0", 0],
  ])("keeps the %s tag %s", async (directory, name, value, expected) => {
    const jpeg = await createFileWithExif({ [directory]: { [name]: value } });

    expect(readExifTags(await sanitizeFile(jpeg))[name]).toBe(expected);
  });

  it("removes the location, the maker note and the serial number", async () => {
    const jpeg = await createFileWithExif(CAMERA_EXIF);
    const listPrivateTags = (bytes: Uint8Array) =>
      Object.keys(readExifTags(bytes)).filter((name) =>
        /GPSMap|MakerNote|Serial/.test(name),
      );
    expect(listPrivateTags(jpeg)).toHaveLength(3);

    expect(listPrivateTags(await sanitizeFile(jpeg))).toEqual([]);
  });

  it("keeps non-ASCII text", async () => {
    const jpeg = await sanitizeFile(await createFileWithArtist("Zoë 山田"));

    expect(readExifTags(jpeg).Artist).toBe("Zoë 山田");
  });

  it("limits a text to 2,000 characters", async () => {
    const jpeg = await sanitizeFile(
      await createFileWithArtist("a".repeat(2001)),
    );

    expect(readExifTags(jpeg).Artist).toBe("a".repeat(2000));
  });

  it.each([
    ["XMP", 0xe1, "http://ns.adobe.com/xap/1.0/\0"],
    ["IPTC", 0xed, "Photoshop 3.0\0"],
    ["the index of secondary images", 0xe2, "MPF\0"],
    ["a JFXX thumbnail", 0xe0, "JFXX\0"],
    ["malformed EXIF", 0xe1, "Exif\0\0MM\0*"],
    ["a comment", 0xfe, ""],
  ])("removes %s", async (_name, marker, identifier) => {
    const jpeg = await createImageFile();

    expect(
      await sanitizeFile(
        insertSegment(jpeg, marker, identifier + PRIVATE_TEXT),
      ),
    ).toEqual(await sanitizeFile(jpeg));
  });

  it("removes the thumbnail of a JFIF segment", async () => {
    const jpeg = await createImageFile();
    const jfifHeader = "JFIF\0\x01\x01\0\0\x01\0\x01";

    expect(
      await sanitizeFile(insertSegment(jpeg, 0xe0, `${jfifHeader}\x01\x01RGB`)),
    ).toEqual(
      insertSegment(await sanitizeFile(jpeg), 0xe0, `${jfifHeader}\0\0`),
    );
  });

  it("removes a comment after the scan", async () => {
    const jpeg = await createImageFile();

    expect(
      await sanitizeFile(
        insertSegment(jpeg, 0xfe, PRIVATE_TEXT, jpeg.length - 2),
      ),
    ).toEqual(await sanitizeFile(jpeg));
  });

  it("removes a secondary image and a video after the image", async () => {
    const jpeg = await createImageFile();

    expect(
      await sanitizeFile(
        concatenateBytes([jpeg, jpeg, Buffer.from(PRIVATE_TEXT)]),
      ),
    ).toEqual(await sanitizeFile(jpeg));
  });

  it.each([
    ["baseline", (image: Sharp) => image.jpeg()],
    ["progressive", (image: Sharp) => image.jpeg({ progressive: true })],
  ])("keeps every pixel of a %s file", async (_name, configureOutput) => {
    const jpeg = await createImageFile(configureOutput);

    expect(await decodeBitmap(await sanitizeFile(jpeg))).toEqual(
      await decodeBitmap(jpeg),
    );
  });

  it("keeps the Adobe segment of a CMYK file", async () => {
    const jpeg = await createImageFile((image) =>
      image.toColorspace("cmyk").jpeg(),
    );

    expect(Buffer.from(await sanitizeFile(jpeg)).includes("Adobe")).toBe(true);
  });

  it("keeps the ICC profile", async () => {
    const jpeg = await createImageFile((image) =>
      image.withIccProfile("p3").jpeg(),
    );

    const { icc } = await sharp(await sanitizeFile(jpeg)).metadata();

    expect(icc).toEqual((await sharp(jpeg).metadata()).icc);
  });

  it("keeps the orientation", async () => {
    const jpeg = await createImageFile((image) =>
      image.withMetadata({ orientation: 6 }).jpeg(),
    );

    const { orientation } = await sharp(await sanitizeFile(jpeg)).metadata();

    expect(orientation).toBe(6);
  });

  it("does not take a marker in the trailing data for the end of the image", async () => {
    const trailer = `${PRIVATE_TEXT}\xff\xe1\0\x02 video \xff\xd9`;
    const jpeg = concatenateBytes([
      (await createImageFile()).subarray(0, -2),
      Buffer.from(trailer, "latin1"),
    ]);

    expect(await sanitizeFile(jpeg)).toBeNull();
  });

  it("returns null for another format", async () => {
    expect(
      await sanitizeFile(await createImageFile((image) => image.png())),
    ).toBeNull();
  });
});
