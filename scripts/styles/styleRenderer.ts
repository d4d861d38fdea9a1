import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia";
import sharp from "sharp";

import type { Size } from "../../lib/imaging/size";
import { runWithDisposal } from "../../lib/styling/disposal";
import { drawStyledImage } from "../../lib/styling/drawStyledImage";
import type { Style } from "../../lib/styling/styles";
import { compileStyleEffect } from "../../lib/styling/styleShader";
import { getLutPath } from "./lutFile";

/** Opaque sRGB pixels, four bytes each. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

const IDENTITY_MATRIX = [1, 0, 0, 0, 1, 0, 0, 0, 1];

const PIXEL_FORMAT = {
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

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
    const canvas = deferDisposal(createSurface(size)).getCanvas();
    drawStyledImage(canvas, {
      effect: deferDisposal(compileStyleEffect()),
      image: deferDisposal(createImage(source)),
      imageMatrix: IDENTITY_MATRIX,
      outputSize: size,
      style: { ...style, lut: deferDisposal(createImage(lutBitmap)) },
      grainSeed: 0,
    });
    const pixels = canvas.readPixels(0, 0, { ...size, ...PIXEL_FORMAT });
    if (pixels === null) {
      throw new Error(`readPixels returned null for style "${style.id}"`);
    }
    return { ...size, pixels: new Uint8Array(pixels) };
  });
}

function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Skia.Surface.Make failed for ${width}×${height}`);
  }
  return surface;
}

function createImage({ width, height, pixels }: Bitmap): SkImage {
  const image = Skia.Image.MakeImage(
    { width, height, ...PIXEL_FORMAT },
    Skia.Data.fromBytes(pixels),
    width * 4,
  );
  if (image === null) {
    throw new Error(`Skia.Image.MakeImage failed for ${width}×${height}`);
  }
  return image;
}
