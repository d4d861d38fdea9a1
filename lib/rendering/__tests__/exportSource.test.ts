import { Skia } from "@shopify/react-native-skia";
import sharp, { type Sharp } from "sharp";

import { createInlineExportRunner } from "../../../dev/inlineExportRunner";
import {
  createQuadrantBitmap,
  decodeBitmap,
  encodeBitmap,
  getColorError,
  getPixel,
  getQuadrantError,
} from "../../../test/imageFixtures";
import { convertToSrgbJpeg } from "../convertToSrgbJpeg";

const runner = createInlineExportRunner();

async function exportBytes(sourceBytes: Uint8Array) {
  return (await convertToSrgbJpeg(runner, sourceBytes, null)).bytes;
}

async function exportQuadrants(configureSource: (image: Sharp) => Sharp) {
  return decodeBitmap(
    await exportBytes(
      await encodeBitmap(createQuadrantBitmap(), configureSource),
    ),
  );
}

afterEach(() => jest.restoreAllMocks());

describe("the source of an export", () => {
  it.each(["jpeg", "png", "webp", "gif"] as const)(
    "can be a %s file",
    async (format) => {
      const output = await exportQuadrants((image) => image.toFormat(format));

      expect(getQuadrantError(output)).toBeLessThanOrEqual(6);
    },
  );

  it.each([
    { orientation: 2, isMirrored: true, angle: 0 },
    { orientation: 3, isMirrored: false, angle: 180 },
    { orientation: 4, isMirrored: true, angle: 180 },
    { orientation: 5, isMirrored: true, angle: 270 },
    { orientation: 6, isMirrored: false, angle: 270 },
    { orientation: 7, isMirrored: true, angle: 90 },
    { orientation: 8, isMirrored: false, angle: 90 },
  ])(
    "is turned upright from EXIF orientation $orientation",
    async ({ orientation, isMirrored, angle }) => {
      const output = await exportQuadrants((image) =>
        image
          .flop(isMirrored)
          .rotate(angle)
          .withMetadata({ orientation })
          .jpeg({ quality: 100 }),
      );

      expect(getQuadrantError(output)).toBeLessThanOrEqual(3);
    },
  );

  it.each(["jpeg", "png"] as const)(
    "is converted to sRGB from a Display P3 %s file",
    async (format) => {
      const output = await exportQuadrants((image) =>
        image.withIccProfile("p3").toFormat(format, { quality: 100 }),
      );

      expect(getQuadrantError(output)).toBeLessThanOrEqual(3);
    },
  );

  // CanvasKit's surfaces are always sRGB, so the pixels cannot show this.
  it("is converted through a picture, which a phone's untagged surfaces require", async () => {
    const createRecorder = jest.spyOn(Skia, "PictureRecorder");

    await exportQuadrants((image) => image.withIccProfile("p3").jpeg());

    expect(createRecorder).toHaveBeenCalled();
  });

  it("can have a single channel", async () => {
    const output = await exportQuadrants((image) =>
      image.toColorspace("b-w").jpeg({ quality: 100 }),
    );

    expect(getPixel(output, 36, 48)).toEqual([190, 190, 190]);
  });

  it("is composited on white", async () => {
    const output = await exportQuadrants(() =>
      sharp({
        create: { width: 8, height: 8, channels: 4, background: "#ff00ff40" },
      }).png(),
    );

    expect(
      getColorError(getPixel(output, 4, 4), [255, 191, 255]),
    ).toBeLessThanOrEqual(2);
  });

  it("passes on no EXIF data", async () => {
    const sourceBytes = await encodeBitmap(createQuadrantBitmap(), (image) =>
      image.withExif({ IFD3: { GPSLatitudeRef: "N" } }).jpeg(),
    );

    const { exif } = await sharp(await exportBytes(sourceBytes)).metadata();

    expect(exif).toBeUndefined();
  });

  it("reaches Skia as a whole buffer, since the native API ignores a view's bounds", async () => {
    const fileBytes = await encodeBitmap(createQuadrantBitmap());
    const fromBytes = jest.spyOn(Skia.Data, "fromBytes");

    await exportBytes(Uint8Array.of(0, ...fileBytes).subarray(1));

    expect(new Uint8Array(fromBytes.mock.calls[0][0].buffer)).toEqual(
      fileBytes,
    );
  });
});
