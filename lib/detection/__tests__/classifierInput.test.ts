import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from "@shopify/react-native-skia";

import { isolateWorklet } from "../../../test/isolateWorklet";
import type { ImageTransform } from "../../imaging/orientation";
import type { Size } from "../../imaging/size";
import { createCpuSurface } from "../../imaging/skiaFactories";
import {
  CLASSIFIER_INPUT_SIDE,
  CLASSIFIER_INPUT_SIZE,
  readClassifierPixels,
  removeAlphaChannel,
} from "../classifierInput";

const UPRIGHT: ImageTransform = { orientation: "up", isMirrored: false };

function createGrayImage(
  size: Size,
  getLevel: (x: number, y: number) => number,
) {
  const levels = new Uint8Array(size.width * size.height).map((_, index) =>
    getLevel(index % size.width, Math.floor(index / size.width)),
  );
  return Skia.Image.MakeImage(
    { ...size, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque },
    Skia.Data.fromBytes(levels),
    size.width,
  )!;
}

function getRedLevels(rgbaPixels: Uint8Array) {
  return rgbaPixels.filter((_, index) => index % 4 === 0);
}

function readInputPixels(image: SkImage, transform = UPRIGHT) {
  const surface = createCpuSurface(CLASSIFIER_INPUT_SIZE);
  return readClassifierPixels(surface, { ...transform, image });
}

it.each([
  { width: 640, height: 480 },
  { width: 1280, height: 40 },
  { width: 1, height: 1 },
])("fills every pixel from a $width×$height image", (size) => {
  const image = createGrayImage(size, () => 255);
  const pixels = readInputPixels(image);
  expect(pixels).toHaveLength(224 * 224 * 4);
  expect(new Set(pixels)).toEqual(new Set([255]));
});

it.each([
  { orientation: "up", isMirrored: false, x: 50, y: 50 },
  { orientation: "left", isMirrored: false, x: 170, y: 50 },
  { orientation: "down", isMirrored: false, x: 170, y: 170 },
  { orientation: "right", isMirrored: false, x: 50, y: 170 },
  { orientation: "right", isMirrored: true, x: 170, y: 170 },
] as const)(
  "moves the top left quadrant to ($x, $y) for orientation $orientation and isMirrored $isMirrored",
  ({ x, y, ...transform }) => {
    const image = createGrayImage({ width: 320, height: 240 }, (column, row) =>
      column < 160 && row < 120 ? 255 : 0,
    );
    const pixels = readInputPixels(image, transform);
    expect(getRedLevels(pixels)[y * CLASSIFIER_INPUT_SIDE + x]).toBe(255);
  },
);

it.each(["up", "left"] as const)(
  "keeps the ends of a 4:3 frame with orientation %s",
  (orientation) => {
    const image = createGrayImage({ width: 320, height: 240 }, (x) =>
      x < 8 ? 255 : 0,
    );
    const pixels = readInputPixels(image, { orientation, isMirrored: false });
    expect(getRedLevels(pixels)).toContain(255);
  },
);

it("crops a panorama to its center", () => {
  const image = createGrayImage({ width: 1200, height: 200 }, (x) =>
    Math.abs(x - 600) > 160 ? 255 : 0,
  );
  const pixels = readInputPixels(image);
  expect(new Set(getRedLevels(pixels))).toEqual(new Set([0]));
});

it("runs in an isolated worklet runtime", () => {
  const image = createGrayImage({ width: 640, height: 480 }, () => 255);
  const surface = createCpuSurface(CLASSIFIER_INPUT_SIZE);
  const pixels = isolateWorklet(readClassifierPixels)(surface, {
    ...UPRIGHT,
    image,
  });
  expect(new Set(pixels)).toEqual(new Set([255]));
});

it("averages one-pixel lines in a full camera frame without aliasing", () => {
  const image = createGrayImage({ width: 1440, height: 1920 }, (x) =>
    x % 3 === 0 ? 255 : 0,
  );
  const pixels = readInputPixels(image);
  const errors = [...new Set(getRedLevels(pixels))].map((level) =>
    Math.abs(level - 255 / 3),
  );
  expect(Math.max(...errors)).toBeLessThan(40);
});

it("leaves nothing of the previous frame on a reused surface", () => {
  const surface = createCpuSurface(CLASSIFIER_INPUT_SIZE);
  const size = { width: 640, height: 480 };
  readClassifierPixels(surface, {
    ...UPRIGHT,
    image: createGrayImage(size, () => 255),
  });
  const pixels = readClassifierPixels(surface, {
    ...UPRIGHT,
    image: createGrayImage(size, () => 0),
  });
  expect(new Set(getRedLevels(pixels))).toEqual(new Set([0]));
});

it("removeAlphaChannel keeps red, green and blue in order", () => {
  const rgbBytes = removeAlphaChannel(
    Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 255),
  );
  expect([...rgbBytes]).toEqual([1, 2, 3, 4, 5, 6]);
});
