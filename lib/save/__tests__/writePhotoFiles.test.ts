import sharp from "sharp";

import { saveCapture, type CaptureOptions } from "../../../test/captureDriver";
import {
  createBitmap,
  decodeBitmap,
  encodeBitmap,
  getPixel,
} from "../../../test/imageFixtures";
import { createGrayJpeg, getImageSize } from "../../../test/skiaFixtures";
import { phone } from "../../../test/testPhone";

const RED_BITMAP = createBitmap({ width: 8, height: 8 }, () => [200, 40, 40]);

beforeEach(() => phone.seedProPlan());

async function savePhoto(
  sourceBytes: Uint8Array,
  overrides: CaptureOptions = {},
) {
  phone.camera.photoBytes = sourceBytes;
  const [photo] = await saveCapture(await phone.launchCore(), overrides);
  return photo;
}

async function isMonochrome(path: string | null) {
  const [red, green] = getPixel(
    await decodeBitmap(phone.disk.getFile(path)!),
    4,
    4,
  );
  return Math.abs(red - green) < 10;
}

it.each([
  ["ink", true],
  ["clear", false],
] as const)(
  "renders a red source in %s with isMonochrome %s",
  async (styleId, expected) => {
    const { styledPath } = await savePhoto(await encodeBitmap(RED_BITMAP), {
      styleId,
    });
    expect(await isMonochrome(styledPath)).toBe(expected);
  },
);

it("leaves the original unstyled", async () => {
  const { originalPath } = await savePhoto(await encodeBitmap(RED_BITMAP), {
    styleId: "ink",
  });
  expect(await isMonochrome(originalPath)).toBe(false);
});

it("does not invert a CMYK source", async () => {
  const { styledPath } = await savePhoto(
    await encodeBitmap(RED_BITMAP, (image) =>
      image.toColorspace("cmyk").jpeg(),
    ),
  );
  const [red, green, blue] = getPixel(
    await decodeBitmap(phone.disk.getFile(styledPath)!),
    4,
    4,
  );
  expect(red - Math.max(green, blue)).toBeGreaterThan(100);
});

it("keeps no original of a downscaled source", async () => {
  expect(
    (await savePhoto(createGrayJpeg(), { isDownscaled: true })).originalPath,
  ).toBeNull();
});

it("limits the unstyled copy to 2048 px and the thumbnail to 512 px", async () => {
  const photo = await savePhoto(createGrayJpeg({ width: 4096, height: 8 }));
  const widths = [photo.unstyledPreviewPath, photo.thumbPath].map(
    (path) => getImageSize(phone.disk.getFile(path)).width,
  );
  expect(widths).toEqual([2048, 512]);
});

it("writes the original of a PNG source as a JPEG", async () => {
  const { originalPath } = await savePhoto(
    await encodeBitmap(RED_BITMAP, (image) => image.png()),
  );
  expect(
    (await sharp(phone.disk.getFile(originalPath)).metadata()).format,
  ).toBe("jpeg");
});

it.each(["jpeg", "png"] as const)(
  "writes no file with the location of a %s source",
  async (format) => {
    const hasLocation = (bytes: Uint8Array) =>
      Buffer.from(bytes).includes("LOCATION-MARKER");
    const sourceBytes = await encodeBitmap(RED_BITMAP, (image) =>
      image
        .withExif({ IFD3: { GPSMapDatum: "LOCATION-MARKER" } })
        .toFormat(format),
    );
    await savePhoto(sourceBytes);
    expect(
      [sourceBytes, ...phone.disk.files.values()].map(hasLocation),
    ).toEqual([true, false, false, false, false]);
  },
);
