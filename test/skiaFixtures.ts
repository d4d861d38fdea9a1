import { ImageFormat, Skia, type SkImage } from "@shopify/react-native-skia";

import type { Size } from "../lib/imaging/size";
import { getSkiaSize } from "../lib/imaging/skiaFactories";

// Skia is synchronous, so unlike sharp these work under Jest's fake timers.

export function decodeImage(bytes: Uint8Array) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))!;
}

export function getImageSize(bytes: Uint8Array | undefined): Size {
  return getSkiaSize(decodeImage(bytes!));
}

export function createGrayJpeg(
  { width, height }: Size = { width: 6, height: 8 },
) {
  const surface = Skia.Surface.Make(width, height)!;
  surface.getCanvas().drawColor(Skia.Color("#505050"));
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat.JPEG, 90);
  image.dispose();
  surface.dispose();
  return bytes;
}

/** Whether a styled `createGrayJpeg` has the watermark's bright pixels. */
export function hasWatermark(image: SkImage) {
  const pixels = image.readPixels() as Uint8Array;
  return pixels.some((value, index) => index % 4 === 0 && value > 140);
}
