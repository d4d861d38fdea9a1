import { Skia, type SkCanvas, type SkImage } from "@shopify/react-native-skia";
import sharp, { type Sharp } from "sharp";

import { getStyle, type Style } from "../lib/catalog/styles";
import type { Size } from "../lib/imaging/size";
import {
  createCpuSurface,
  createOpaqueImage,
  OPAQUE_RGBA_FORMAT,
} from "../lib/imaging/skiaFactories";
import type { LoadedStyle } from "../lib/rendering/drawStyledImage";
import { openBitmap, readBitmap, type Bitmap } from "./bitmap";
import { NEUTRAL_UNIFORMS, NO_CORRECTION } from "./neutralStyle";

/** Channels from 0 to 255. */
export type Rgb = [number, number, number];

/** Top left, top right, bottom left and bottom right. */
export const QUADRANT_COLORS: Rgb[] = [
  [200, 40, 40],
  [40, 170, 70],
  [40, 70, 200],
  [190, 190, 190],
];

export function createBitmap(
  { width, height }: Size,
  getColor: (x: number, y: number) => Rgb,
): Bitmap {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      pixels.set(getColor(x, y), (y * width + x) * 4);
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

export function createQuadrantBitmap(
  size: Size = { width: 48, height: 64 },
): Bitmap {
  return createBitmap(
    size,
    (x, y) =>
      QUADRANT_COLORS[
        (x < size.width / 2 ? 0 : 1) + (y < size.height / 2 ? 0 : 2)
      ],
  );
}

/** Returns a file: by default a JPEG without metadata. */
export async function encodeBitmap(
  bitmap: Bitmap,
  configureOutput = (image: Sharp): Sharp => image.jpeg({ quality: 100 }),
): Promise<Uint8Array> {
  return new Uint8Array(await configureOutput(openBitmap(bitmap)).toBuffer());
}

/** Returns the stored values, ignoring any ICC profile and orientation. */
export function decodeBitmap(bytes: Uint8Array): Promise<Bitmap> {
  return readBitmap(sharp(bytes, { ignoreIcc: true }));
}

/** Returns what `drawContent` draws on a black surface of `size`. */
export function renderBitmap(
  size: Size,
  drawContent: (canvas: SkCanvas) => void,
): Bitmap {
  const surface = createCpuSurface(size);
  surface.getCanvas().clear(Skia.Color("black"));
  drawContent(surface.getCanvas());
  const pixels = surface
    .getCanvas()
    .readPixels(0, 0, { ...size, ...OPAQUE_RGBA_FORMAT });
  surface.dispose();
  return { ...size, pixels: new Uint8Array(pixels!) };
}

export function getPixel({ width, pixels }: Bitmap, x: number, y: number): Rgb {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
}

export function listPixels(bitmap: Bitmap): Rgb[] {
  return Array.from({ length: bitmap.width * bitmap.height }, (_, index) =>
    getPixel(bitmap, index % bitmap.width, index / bitmap.width),
  );
}

/** Returns the largest difference of any channel. */
export function getColorError(actual: Rgb, expected: Rgb): number {
  return Math.max(
    ...actual.map((value, index) => Math.abs(value - expected[index])),
  );
}

/** Returns the largest difference between a quadrant's center and its color. */
export function getQuadrantError(bitmap: Bitmap): number {
  const errors = QUADRANT_COLORS.map((expected, index) => {
    const x = bitmap.width * (index % 2 === 0 ? 0.25 : 0.75);
    const y = bitmap.height * (index < 2 ? 0.25 : 0.75);
    return getColorError(getPixel(bitmap, x, y), expected);
  });
  return Math.max(...errors);
}

export function createSkiaImage(bitmap: Bitmap): SkImage {
  return createOpaqueImage(bitmap.pixels, bitmap);
}

/** Returns the 1089×33 atlas of `mapColor`, by default the identity. */
export function createLutAtlas(mapColor = (color: Rgb): Rgb => color): Bitmap {
  return createBitmap({ width: 33 * 33, height: 33 }, (x, y) =>
    mapColor(
      [x % 33, y, Math.floor(x / 33)].map((node) => (node * 255) / 32) as Rgb,
    ),
  );
}

/** Returns a style that changes nothing but what the arguments specify. */
export function createTestStyle(
  overrides: Partial<Style> = {},
  mapColor?: (color: Rgb) => Rgb,
): LoadedStyle {
  return {
    ...getStyle("clear"),
    ...NEUTRAL_UNIFORMS,
    correction: NO_CORRECTION,
    ...overrides,
    lut: createSkiaImage(createLutAtlas(mapColor)),
  };
}
