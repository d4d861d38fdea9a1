import sharp from "sharp";

import type { Style } from "../../lib/catalog/styles";
import { runWithDisposal } from "../../lib/imaging/disposal";
import { IDENTITY_MATRIX } from "../../lib/imaging/shaders";
import type { Size } from "../../lib/imaging/size";
import {
  createCpuSurface,
  createOpaqueImage,
  OPAQUE_RGBA_FORMAT,
} from "../../lib/imaging/skiaFactories";
import { drawStyledImage } from "../../lib/rendering/drawStyledImage";
import { compileStyleEffect } from "../../lib/rendering/styleShader";
import { getLutPath } from "./lutFile";

/** Opaque sRGB pixels, four bytes each. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

/** Decodes `filePath`, scaled and cropped to cover `size` if that is given. */
export async function readBitmap(
  filePath: string,
  size?: Size,
): Promise<Bitmap> {
  const { data, info } = await sharp(filePath)
    .autoOrient()
    .resize(size)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** Styles `source` with the app's shader and the bundled LUT. Call `loadSkia` first. */
export async function renderStyle(
  source: Bitmap,
  style: Style,
): Promise<Bitmap> {
  const size = { width: source.width, height: source.height };
  const lutBitmap = await readBitmap(getLutPath(style.id));
  return runWithDisposal((deferDisposal) => {
    const canvas = deferDisposal(createCpuSurface(size)).getCanvas();
    drawStyledImage(canvas, {
      effect: deferDisposal(compileStyleEffect()),
      image: deferDisposal(createOpaqueImage(source.pixels, source)),
      imageMatrix: IDENTITY_MATRIX,
      outputSize: size,
      style: {
        ...style,
        lut: deferDisposal(createOpaqueImage(lutBitmap.pixels, lutBitmap)),
      },
      grainSeed: 0,
    });
    const pixels = canvas.readPixels(0, 0, { ...size, ...OPAQUE_RGBA_FORMAT });
    if (pixels === null) {
      throw new Error(`readPixels returned null for style "${style.id}"`);
    }
    return { ...size, pixels: new Uint8Array(pixels) };
  });
}
