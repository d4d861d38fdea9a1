import { randomUniform } from "d3-random";
import sharp, { type Region, type Sharp } from "sharp";

import {
  CLASSIFIER_INPUT_SIDE as SIDE,
  removeAlphaChannel,
} from "../../../lib/detection/classifierInput";
import type { Size } from "../../../lib/imaging/size";
import { readBitmap } from "../../../test/bitmap";
import { applyExposure, applyMotionBlur } from "../degradation";

const CROP_COUNT = 4;

/** Stretches the whole image to 224×224 RGB bytes, as the app does. */
async function renderView(pipeline: Sharp): Promise<Uint8Array> {
  const { pixels } = await readBitmap(
    pipeline.resize(SIDE, SIDE, { fit: "fill", kernel: "linear" }),
  );
  return removeAlphaChannel(pixels);
}

/** Zooms in, and shortens the long edge further to vary the aspect ratio. */
function sampleCrop(size: Size, randomSource: () => number): Region {
  const createUniform = randomUniform.source(randomSource);
  const shortFraction = createUniform(0.7, 1)();
  const longFraction = shortFraction * createUniform(0.7, 1)();
  const [widthFraction, heightFraction] =
    size.width > size.height
      ? [longFraction, shortFraction]
      : [shortFraction, longFraction];
  const width = Math.round(size.width * widthFraction);
  const height = Math.round(size.height * heightFraction);
  const left = Math.floor(createUniform(0, size.width - width)());
  const top = Math.floor(createUniform(0, size.height - height)());
  return { left, top, width, height };
}

function degradeView(
  rgbBytes: Uint8Array,
  randomSource: () => number,
): Uint8Array {
  const createUniform = randomUniform.source(randomSource);
  const blurLength = Math.round(createUniform(1, 13)());
  // A pan blurs horizontally, and hand shake in any direction.
  const blurAngle = randomSource() < 0.5 ? 0 : createUniform(0, Math.PI)();
  const blurredBytes = applyMotionBlur(rgbBytes, blurLength, blurAngle);
  return applyExposure(blurredBytes, createUniform(-1.25, 0.5)());
}

export function readOriginalView(filePath: string): Promise<Uint8Array> {
  return renderView(sharp(filePath).autoOrient());
}

/** Returns the mirror image, and random crops with blur and exposure changes. */
export async function readAugmentedViews(
  filePath: string,
  randomSource: () => number,
): Promise<Uint8Array[]> {
  const { pixels, ...size } = await readBitmap(sharp(filePath).autoOrient());
  const raw = { ...size, channels: 4 } as const;
  const views = [await renderView(sharp(pixels, { raw }).flop())];
  for (let index = 0; index < CROP_COUNT; index++) {
    const crop = sharp(pixels, { raw })
      .extract(sampleCrop(size, randomSource))
      .flop(randomSource() < 0.5);
    views.push(degradeView(await renderView(crop), randomSource));
  }
  return views;
}
