import sharp from "sharp";

import { createInlineExportRunner } from "../../../dev/inlineExportRunner";
import {
  createBitmap,
  decodeBitmap,
  encodeBitmap,
  getColorError,
  getPixel,
  getQuadrantError,
  QUADRANT_COLORS,
  type Rgb,
} from "../../../test/imageFixtures";
import {
  CAMERA_EXIF,
  createFileWithExif,
  createImageFile,
  hasPrivateText,
  PRIVATE_TEXT,
  readExifTags,
} from "../../../test/metadataFixtures";
import { concatenateBytes } from "../../imaging/bytes";
import { convertToSrgbJpeg } from "../../rendering/convertToSrgbJpeg";
import { repairImage, repairUnterminatedJpeg } from "../repairImage";

const exportRunner = createInlineExportRunner();

async function decodeWithSkia(bytes: Uint8Array | null) {
  return decodeBitmap(
    (await convertToSrgbJpeg(exportRunner, bytes!, null)).bytes,
  );
}

function createRotatedFile(format: "png" | "webp") {
  return createImageFile((image) =>
    image
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .withExifMerge(CAMERA_EXIF)
      .toFormat(format, { lossless: true }),
  );
}

/** sharp starts a WebP's EXIF chunk with the identifier of a JPEG segment. */
async function createWebpWithoutExifIdentifier() {
  const bytes = await createRotatedFile("webp");
  const offset = Buffer.from(bytes).indexOf("Exif\0\0");
  return bytes.copyWithin(offset, offset + 6);
}

async function createUnterminatedJpeg(trailer = "") {
  const jpeg = await createFileWithExif(CAMERA_EXIF);
  return concatenateBytes([
    jpeg.subarray(0, -2),
    Buffer.from(trailer, "latin1"),
  ]);
}

describe("repairImage", () => {
  it.each([
    ["PNG", () => createRotatedFile("png")],
    ["WebP with an EXIF identifier", () => createRotatedFile("webp")],
    ["WebP without an EXIF identifier", createWebpWithoutExifIdentifier],
  ])("makes a rotated %s decode upright", async (_name, createBytes) => {
    const repaired = await repairImage(await createBytes(), exportRunner);

    expect(
      getQuadrantError(await decodeWithSkia(repaired)),
    ).toBeLessThanOrEqual(3);
  });

  it("keeps the capture date of a rotated file", async () => {
    const repaired = await repairImage(
      await createRotatedFile("png"),
      exportRunner,
    );

    expect(readExifTags(repaired).DateTimeOriginal).toBe("2019:07:14 18:30:05");
  });

  it.each<{ adobeRgb: Rgb; srgb: Rgb }>([
    { adobeRgb: [172, 44, 44], srgb: [200, 40, 40] },
    { adobeRgb: [101, 169, 78], srgb: [40, 170, 70] },
    { adobeRgb: [54, 72, 195], srgb: [40, 70, 200] },
  ])(
    "makes a camera's Adobe RGB $adobeRgb decode as sRGB $srgb",
    async ({ adobeRgb, srgb }) => {
      const exif = { ...CAMERA_EXIF, IFD4: { InteroperabilityIndex: "R03" } };
      const jpeg = await encodeBitmap(
        createBitmap({ width: 8, height: 8 }, () => adobeRgb),
        (image) => image.withExif(exif).jpeg({ quality: 100 }),
      );

      const output = await decodeWithSkia(
        await repairImage(jpeg, exportRunner),
      );

      expect(getColorError(getPixel(output, 4, 4), srgb)).toBeLessThanOrEqual(
        6,
      );
    },
  );
});

describe("repairUnterminatedJpeg", () => {
  const videoTrailer = `${PRIVATE_TEXT}\xff\xe1\0\x02 video \xff\xd9 index`;

  it.each([
    ["nothing", ""],
    ["zeros", "\0".repeat(500)],
    ["a video", videoTrailer],
  ])(
    "restores the last pixel of a complete scan that is followed by %s",
    async (_name, trailer) => {
      const repaired = await repairUnterminatedJpeg(
        await createUnterminatedJpeg(trailer),
        exportRunner,
      );

      const lastPixel = getPixel(await decodeWithSkia(repaired), 47, 63);
      expect(getColorError(lastPixel, QUADRANT_COLORS[3])).toBeLessThanOrEqual(
        3,
      );
    },
  );

  it("returns null for a download whose last 40% is zeros", async () => {
    const jpeg = new Uint8Array(
      await sharp("dev/sample-photos/food-2.jpg")
        .resize(96)
        .jpeg({ quality: 100 })
        .toBuffer(),
    );
    jpeg.fill(0, Math.floor(0.6 * jpeg.length));

    expect(await repairUnterminatedJpeg(jpeg, exportRunner)).toBeNull();
  });

  it("keeps no trailing data", async () => {
    const repaired = await repairUnterminatedJpeg(
      await createUnterminatedJpeg(videoTrailer),
      exportRunner,
    );

    expect(hasPrivateText(repaired!)).toBe(false);
  });

  it("keeps the capture date", async () => {
    const repaired = await repairUnterminatedJpeg(
      await createUnterminatedJpeg(),
      exportRunner,
    );

    expect(readExifTags(repaired).DateTimeOriginal).toBe("2019:07:14 18:30:05");
  });

  it.each([{ progressive: false }, { progressive: true }])(
    "returns null wherever the image data is cut, with progressive $progressive",
    async (options) => {
      const jpeg = await createImageFile((image) => image.jpeg(options));
      const scanOffset = Buffer.from(jpeg).indexOf(Buffer.of(0xff, 0xda));

      for (let length = scanOffset; length < jpeg.length - 3; length += 7) {
        expect(
          await repairUnterminatedJpeg(jpeg.slice(0, length), exportRunner),
        ).toBeNull();
      }
    },
  );
});
