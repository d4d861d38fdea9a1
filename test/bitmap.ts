import sharp, { type Sharp } from "sharp";

import type { Size } from "../lib/imaging/size";

export interface Bitmap extends Size {
  /** RGBA, row by row. */
  pixels: Uint8Array;
}

/** Runs the sharp pipeline `image` and returns its output as RGBA. */
export async function readBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    pixels: new Uint8Array(data),
  };
}

/** Starts a sharp pipeline. */
export function openBitmap({ width, height, pixels }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}
