import sharp from "sharp";

import {
  createCapture,
  saveCapture,
  type CaptureOptions,
} from "../../../test/captureDriver";
import {
  createBitmap,
  decodeBitmap,
  encodeBitmap,
  getPixel,
} from "../../../test/imageFixtures";
import {
  CAMERA_EXIF,
  CAPTURED_AT,
  createFileWithExif,
  hasPrivateText,
  readExifTags,
} from "../../../test/metadataFixtures";
import { createGrayJpeg, getImageSize } from "../../../test/skiaFixtures";
import { flushPromises, phone } from "../../../test/testPhone";
import type { Photo } from "../../photos/photo";

const RED_BITMAP = createBitmap({ width: 8, height: 8 }, () => [200, 40, 40]);
const PATH_KEYS_WITH_METADATA = [
  "styledPath",
  "originalPath",
  "unstyledPreviewPath",
] as const;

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

it.each([
  ["thumbPath", true],
  ["unstyledPreviewPath", false],
  ["originalPath", false],
] as const)("applies the style to %s: %s", async (pathKey, expected) => {
  const photo = await savePhoto(await encodeBitmap(RED_BITMAP), {
    styleId: "ink",
  });
  expect(await isMonochrome(photo[pathKey])).toBe(expected);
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

it("crops every file but the original", async () => {
  const photo = await savePhoto(createGrayJpeg({ width: 6, height: 8 }), {
    aspectRatio: "1:1",
  });
  const paths = [
    photo.styledPath,
    photo.unstyledPreviewPath,
    photo.thumbPath,
    photo.originalPath,
  ];
  const heights = paths.map(
    (path) => getImageSize(phone.disk.getFile(path)).height,
  );
  expect(heights).toEqual([6, 6, 6, 8]);
});

it("measures no sharpness for a single photo", async () => {
  expect((await savePhoto(createGrayJpeg())).sharpness).toBeNull();
});

it("lets Auto-save copy only the sharpest frame of a burst", async () => {
  const frames = await Promise.all(
    [1.2, 0.4, 0.8].map((sigma) =>
      sharp("dev/sample-photos/pet-1.jpg").resize(48).blur(sigma).toBuffer(),
    ),
  );
  const { captureSaver } = await phone.launchCore();
  await captureSaver.saveCapture(
    createCapture(),
    frames.map((bytes) =>
      phone.disk.createTemporaryFile(new Uint8Array(bytes)),
    ),
  );
  await flushPromises();
  expect(phone.getStoredPhotos().map(({ isInLibrary }) => isInLibrary)).toEqual(
    [false, true, false],
  );
});

it("writes the original of a PNG source as a JPEG", async () => {
  const { originalPath } = await savePhoto(
    await encodeBitmap(RED_BITMAP, (image) => image.png()),
  );
  expect(
    (await sharp(phone.disk.getFile(originalPath)).metadata()).format,
  ).toBe("jpeg");
});

describe.each(["jpeg", "png"] as const)(
  "the import of a %s file with metadata",
  (format) => {
    let sourceBytes: Uint8Array;
    let photo: Photo;

    beforeEach(async () => {
      sourceBytes = await createFileWithExif(CAMERA_EXIF, format);
      photo = await savePhoto(sourceBytes, { source: "import" });
    });

    it("records the source's capture date", () => {
      expect(photo.capturedAt).toBe(CAPTURED_AT);
    });

    it.each(PATH_KEYS_WITH_METADATA)(
      "writes the date and the camera to %s",
      (pathKey) => {
        expect(readExifTags(phone.disk.getFile(photo[pathKey]))).toMatchObject({
          DateTimeOriginal: "2019:07:14 18:30:05",
          OffsetTimeOriginal: "+05:30",
          Model: "Camera 1",
        });
      },
    );

    it("writes no file with the location, maker note or serial number", () => {
      expect(
        [sourceBytes, ...phone.disk.files.values()].map(hasPrivateText),
      ).toEqual([true, false, false, false, false]);
    });
  },
);

it.each(PATH_KEYS_WITH_METADATA)(
  "writes the time of the press to %s if the source has no date",
  async (pathKey) => {
    const photo = await savePhoto(createGrayJpeg(), { source: "import" });
    expect(readExifTags(phone.disk.getFile(photo[pathKey]))).toMatchObject({
      DateTimeOriginal: "2027:03:10 12:00:00",
      OffsetTimeOriginal: "-05:00",
    });
  },
);

it("prefers the time of the press to the date that the camera wrote", async () => {
  const photo = await savePhoto(await createFileWithExif(CAMERA_EXIF), {
    source: "camera",
  });
  expect(photo.capturedAt).toBe("2027-03-10T12:00:00.000-05:00");
});

it("keeps the source's orientation tag only in the original", async () => {
  const photo = await savePhoto(
    await encodeBitmap(RED_BITMAP, (image) =>
      image.withMetadata({ orientation: 6 }).jpeg(),
    ),
  );
  const orientations = PATH_KEYS_WITH_METADATA.map(
    (pathKey) => readExifTags(phone.disk.getFile(photo[pathKey])).Orientation,
  );
  expect(orientations).toEqual([1, 6, 1]);
});

it("passes the capture date from the unstyled copy on to a restyle", async () => {
  const photo = await savePhoto(await createFileWithExif(CAMERA_EXIF), {
    source: "import",
    isDownscaled: true,
  });
  const { importSession } = await phone.launchCore();
  await importSession.openImport({ photo });
  await importSession.saveImport("ink");
  await flushPromises();
  expect(phone.getStoredPhotos().map(({ capturedAt }) => capturedAt)).toEqual([
    CAPTURED_AT,
    CAPTURED_AT,
  ]);
});
