import sharp, { type Region, type Sharp } from "sharp";

import { CLASSIFIER_INPUT_SIDE as SIDE } from "../../../lib/detection/classifierInput";
import type { Size } from "../../../lib/imaging/size";
import { applyExposure, applyMotionBlur } from "../degradation";
import type { Random } from "../random";

const CROP_COUNT = 4;

/** Stretches the whole image to 224×224 RGB bytes, as the app does. */
function renderView(pipeline: Sharp): Promise<Uint8Array> {
  return pipeline
    .resize(SIDE, SIDE, { fit: "fill", kernel: "linear" })
    .raw()
    .toBuffer();
}

/** Zooms in, and shortens the long edge further to vary the aspect ratio. */
function sampleCrop(size: Size, { sampleUniform }: Random): Region {
  const shortFraction = sampleUniform(0.7, 1);
  const longFraction = shortFraction * sampleUniform(0.7, 1);
  const [widthFraction, heightFraction] =
    size.width > size.height
      ? [longFraction, shortFraction]
      : [shortFraction, longFraction];
  const width = Math.round(size.width * widthFraction);
  const height = Math.round(size.height * heightFraction);
  const left = Math.floor(sampleUniform(0, size.width - width));
  const top = Math.floor(sampleUniform(0, size.height - height));
  return { left, top, width, height };
}

function degradeView(
  rgbBytes: Uint8Array,
  { sampleUniform, sampleBoolean }: Random,
): Uint8Array {
  const blurLength = Math.round(sampleUniform(1, 13));
  // A pan blurs horizontally, and hand shake in any direction.
  const blurAngle = sampleBoolean(0.5) ? 0 : sampleUniform(0, Math.PI);
  const blurredBytes = applyMotionBlur(rgbBytes, blurLength, blurAngle);
  return applyExposure(blurredBytes, sampleUniform(-1.25, 0.5));
}

export function readOriginalView(filePath: string): Promise<Uint8Array> {
  return renderView(sharp(filePath).autoOrient());
}

/** Returns the mirror image, and random crops with blur and exposure changes. */
export async function readAugmentedViews(
  filePath: string,
  random: Random,
): Promise<Uint8Array[]> {
  const { data, info } = await sharp(filePath)
    .autoOrient()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const views = [await renderView(sharp(data, { raw: info }).flop())];
  for (let index = 0; index < CROP_COUNT; index++) {
    const crop = sharp(data, { raw: info })
      .extract(sampleCrop(info, random))
      .flop(random.sampleBoolean(0.5));
    views.push(degradeView(await renderView(crop), random));
  }
  return views;
}
