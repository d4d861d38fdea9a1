import path from "node:path";
import sharp from "sharp";

import type { StyleId } from "../../lib/catalog/styles";
import { LUT_SIZE, type Lut } from "./lut";

const LUT_DIRECTORY = path.resolve(__dirname, "../../assets/luts");

export function getLutPath(styleId: StyleId): string {
  return path.join(LUT_DIRECTORY, `${styleId}.png`);
}

export async function readLut(styleId: StyleId): Promise<Lut> {
  return sharp(getLutPath(styleId)).raw().toBuffer();
}

/**
 * Writes a PNG without a color profile, so that no decoder converts its codes.
 * Returns the file's size in bytes.
 */
export async function writeLut(styleId: StyleId, lut: Lut): Promise<number> {
  const { size } = await sharp(lut, {
    raw: { width: LUT_SIZE ** 2, height: LUT_SIZE, channels: 3 },
  })
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(getLutPath(styleId));
  return size;
}
