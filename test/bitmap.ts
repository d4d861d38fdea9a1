import type { Sharp } from "sharp";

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
