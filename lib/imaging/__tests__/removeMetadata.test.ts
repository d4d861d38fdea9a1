import sharp, { type Sharp } from "sharp";

import {
  createQuadrantBitmap,
  encodeBitmap,
} from "../../../test/imageFixtures";
import { concatenateBytes } from "../bytes";
import { removeJpegMetadata } from "../removeMetadata";

const LOCATION = "48.8584 N 2.2945 E";

function createFile(configureOutput?: (image: Sharp) => Sharp) {
  return encodeBitmap(createQuadrantBitmap(), configureOutput);
}

function insertSegment(jpeg: Uint8Array, marker: number, payload: string) {
  return concatenateBytes([
    [0xff, 0xd8, 0xff, marker, 0, payload.length + 2],
    Buffer.from(payload, "latin1"),
    jpeg.subarray(2),
  ]);
}

describe("removeJpegMetadata", () => {
  it("removes GPS tags", async () => {
    const jpeg = await createFile((image) =>
      image.withExif({ IFD3: { GPSMapDatum: LOCATION } }).jpeg(),
    );
    expect(Buffer.from(jpeg).includes(LOCATION)).toBe(true);

    expect(Buffer.from(removeJpegMetadata(jpeg)!).includes(LOCATION)).toBe(
      false,
    );
  });

  it.each([
    { name: "XMP", marker: 0xe1, identifier: "http://ns.adobe.com/xap/1.0/\0" },
    { name: "IPTC", marker: 0xed, identifier: "Photoshop 3.0\0" },
    {
      name: "the index of secondary images",
      marker: 0xe2,
      identifier: "MPF\0",
    },
    { name: "malformed EXIF", marker: 0xe1, identifier: "Exif\0\0MM\0*" },
    { name: "a comment", marker: 0xfe, identifier: "" },
  ])("removes $name", async ({ marker, identifier }) => {
    const jpeg = await createFile();

    expect(
      removeJpegMetadata(insertSegment(jpeg, marker, identifier + LOCATION)),
    ).toEqual(jpeg);
  });

  it("removes a secondary image and a video after the image", async () => {
    const jpeg = await createFile();

    expect(
      removeJpegMetadata(concatenateBytes([jpeg, jpeg, Buffer.from(LOCATION)])),
    ).toEqual(jpeg);
  });

  it("keeps every scan of a progressive file", async () => {
    const jpeg = await createFile((image) => image.jpeg({ progressive: true }));

    expect(removeJpegMetadata(jpeg)).toEqual(jpeg);
  });

  it("keeps the Adobe segment of a CMYK file", async () => {
    const jpeg = await createFile((image) => image.toColorspace("cmyk").jpeg());

    expect(Buffer.from(removeJpegMetadata(jpeg)!).includes("Adobe")).toBe(true);
  });

  it("keeps the ICC profile", async () => {
    const jpeg = await createFile((image) => image.withIccProfile("p3").jpeg());

    const { icc } = await sharp(removeJpegMetadata(jpeg)!).metadata();

    expect(icc).toEqual((await sharp(jpeg).metadata()).icc);
  });

  it.each([
    {
      byteOrder: "little-endian",
      tiff: "II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0",
    },
    {
      byteOrder: "big-endian",
      tiff: "MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0",
    },
  ])("keeps a $byteOrder orientation", async ({ tiff }) => {
    const jpeg = insertSegment(await createFile(), 0xe1, `Exif\0\0${tiff}`);

    const { orientation } = await sharp(removeJpegMetadata(jpeg)!).metadata();

    expect(orientation).toBe(6);
  });

  it("returns null for another format", async () => {
    expect(
      removeJpegMetadata(await createFile((image) => image.png())),
    ).toBeNull();
  });
});
