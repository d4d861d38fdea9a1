import { randomBates, randomInt, randomUniform } from "d3-random";
import sharp, { type Region } from "sharp";

import type { Size } from "../../../lib/imaging/size";
import { readBitmap, type Bitmap } from "../../../test/bitmap";
import { getFrameAspectRatio, UPRIGHT_ASPECT_RATIO } from "./cameraFrame";
import {
  applyLighting,
  applyMotionBlur,
  mirrorView,
  type Lighting,
} from "./degradation";
import { resampleRegion } from "./resampleRegion";

interface Augmentation {
  /** Crops a landscape photo to 3:4 too, as a phone held upright does. */
  isUpright: boolean;
  isMirrored: boolean;
  /** In model input pixels. 1 is no blur. */
  maximumBlurLength: number;
}

const AUGMENTATIONS: Augmentation[] = [
  { isUpright: false, isMirrored: true, maximumBlurLength: 1 },
  { isUpright: false, isMirrored: false, maximumBlurLength: 6 },
  { isUpright: false, isMirrored: true, maximumBlurLength: 13 },
  { isUpright: true, isMirrored: false, maximumBlurLength: 2 },
  { isUpright: true, isMirrored: true, maximumBlurLength: 9 },
];

/** The smallest crop, as a fraction of the largest that fits the photo. */
const MINIMUM_CROP_FRACTION = 0.75;

/** Enlarging with Lanczos first keeps a bilinear crop as sharp as the photo. */
const PHOTO_SHORT_EDGE = 448;
const HAZE_PROBABILITY = 0.25;
const PAN_PROBABILITY = 0.25;

function readEnlargedPhoto(filePath: string): Promise<Bitmap> {
  return readBitmap(
    sharp(filePath).resize(PHOTO_SHORT_EDGE, PHOTO_SHORT_EDGE, {
      fit: "outside",
    }),
  );
}

function renderWholePhoto(photo: Bitmap): Uint8Array {
  const { width, height } = photo;
  return resampleRegion(photo, { left: 0, top: 0, width, height });
}

/** Returns a region of `size` whose width over height is `aspectRatio`. */
export function sampleCrop(
  size: Size,
  aspectRatio: number,
  randomSource: () => number,
): Region {
  const fraction = randomUniform.source(randomSource)(
    MINIMUM_CROP_FRACTION,
    1,
  )();
  const maximumWidth = Math.min(size.width, size.height * aspectRatio);
  const width = Math.floor(maximumWidth * fraction);
  const height = Math.floor(width / aspectRatio);
  // A triangular distribution favors the center, where most subjects are.
  const sampleOffset = randomBates.source(randomSource)(2);
  const left = Math.floor(sampleOffset() * (size.width - width));
  const top = Math.floor(sampleOffset() * (size.height - height));
  return { left, top, width, height };
}

function sampleLighting(randomSource: () => number): Lighting {
  const createUniform = randomUniform.source(randomSource);
  return {
    exposureStops: createUniform(-1.25, 0.5)(),
    warmthStops: createUniform(-0.2, 0.35)(),
    haze: randomSource() < HAZE_PROBABILITY ? createUniform(0, 0.04)() : 0,
  };
}

function applyRandomBlur(
  rgbBytes: Uint8Array,
  maximumLength: number,
  randomSource: () => number,
): Uint8Array {
  const length = randomInt.source(randomSource)(1, maximumLength + 1)();
  // A pan blurs horizontally, and hand shake in any direction.
  const angle = randomSource() < PAN_PROBABILITY ? 0 : Math.PI * randomSource();
  return applyMotionBlur(rgbBytes, length, angle);
}

export async function readOriginalView(filePath: string): Promise<Uint8Array> {
  return renderWholePhoto(await readEnlargedPhoto(filePath));
}

/** Yields the whole photo, then one random view per entry of `AUGMENTATIONS`. */
export async function* generateTrainingViews(
  filePath: string,
  randomSource: () => number,
): AsyncGenerator<Uint8Array> {
  const photo = await readEnlargedPhoto(filePath);
  yield renderWholePhoto(photo);
  for (const { isUpright, isMirrored, maximumBlurLength } of AUGMENTATIONS) {
    const aspectRatio = isUpright
      ? UPRIGHT_ASPECT_RATIO
      : getFrameAspectRatio(photo);
    const crop = resampleRegion(
      photo,
      sampleCrop(photo, aspectRatio, randomSource),
    );
    const view = isMirrored ? mirrorView(crop) : crop;
    yield applyLighting(
      applyRandomBlur(view, maximumBlurLength, randomSource),
      sampleLighting(randomSource),
    );
  }
}
