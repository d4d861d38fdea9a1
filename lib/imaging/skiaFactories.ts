import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPoint,
  type SkSurface,
} from "@shopify/react-native-skia";

import type { Size } from "./size";

export const OPAQUE_RGBA_FORMAT = {
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Opaque,
};

/** Skia reports a failed allocation, readback or encode by returning null. */
export function requireResult<Result>(
  result: Result | null,
  functionName: string,
  size: Size,
): Result {
  "worklet";
  if (result === null) {
    throw new Error(
      `${functionName} returned null for size ${size.width}×${size.height}`,
    );
  }
  return result;
}

export function createCpuSurface(size: Size): SkSurface {
  "worklet";
  const surface = Skia.Surface.Make(size.width, size.height);
  return requireResult(surface, "Surface.Make", size);
}

export function createGpuSurface(size: Size): SkSurface {
  "worklet";
  const surface = Skia.Surface.MakeOffscreen(size.width, size.height);
  return requireResult(surface, "Surface.MakeOffscreen", size);
}

/** Returns an image in CPU memory, which the caller disposes. */
export function createOpaqueImage(
  rgbaPixels: Uint8Array,
  { width, height }: Size,
): SkImage {
  "worklet";
  const imageInfo = { width, height, ...OPAQUE_RGBA_FORMAT };
  const data = Skia.Data.fromBytes(rgbaPixels);
  const image = Skia.Image.MakeImage(imageInfo, data, width * 4);
  data.dispose();
  return requireResult(image, "MakeImage", imageInfo);
}

export function getSkiaSize(bitmap: SkImage | SkSurface): Size {
  "worklet";
  return { width: bitmap.width(), height: bitmap.height() };
}

/** Returns a rectangle of `source` as RGBA bytes, by default the top left one. */
export function readOpaquePixels(
  source: SkCanvas | SkImage,
  { x = 0, y = 0, width, height }: Size & Partial<SkPoint>,
): Uint8Array {
  "worklet";
  const imageInfo = { width, height, ...OPAQUE_RGBA_FORMAT };
  // readPixels returns a Float32Array only for a floating-point colorType.
  const pixels = source.readPixels(x, y, imageInfo) as Uint8Array | null;
  return requireResult(pixels, "readPixels", imageInfo);
}
