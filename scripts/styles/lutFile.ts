import path from "node:path";
import sharp from "sharp";

import type { StyleId } from "../../lib/catalog/styles";
import { openBitmap, readBitmap } from "../../test/bitmap";
import { LUT_SIZE, type Lut } from "./lut";

const LUT_DIRECTORY = path.resolve(__dirname, "../../assets/luts");

export function getLutPath(styleId: StyleId): string {
  return path.join(LUT_DIRECTORY, `${styleId}.png`);
}

export async function readLut(styleId: StyleId): Promise<Lut> {
  const { pixels } = await readBitmap(sharp(getLutPath(styleId)));
  return pixels;
}

/**
 * Writes a PNG without a color profile, so that no decoder converts its codes.
 * Returns the file's size in bytes.
 */
export async function writeLut(styleId: StyleId, lut: Lut): Promise<number> {
  const { size } = await openBitmap({
    width: LUT_SIZE ** 2,
    height: LUT_SIZE,
    pixels: lut,
  })
    .removeAlpha()
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(getLutPath(styleId));
  return size;
}
