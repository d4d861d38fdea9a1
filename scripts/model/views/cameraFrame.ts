import sharp from "sharp";

import {
  CLASSIFIER_INPUT_SIZE,
  readClassifierPixels,
  removeAlphaChannel,
} from "../../../lib/detection/classifierInput";
import { runWithDisposal } from "../../../lib/imaging/disposal";
import type { Size } from "../../../lib/imaging/size";
import {
  createCpuSurface,
  createOpaqueImage,
} from "../../../lib/imaging/skiaFactories";
import { readBitmap, type Bitmap } from "../../../test/bitmap";

/** A frame's width over its height, on a phone held upright. */
export const UPRIGHT_ASPECT_RATIO = 3 / 4;

/** Returns 4:3 for a landscape photo and 3:4 for any other. */
export function getFrameAspectRatio({ width, height }: Size): number {
  return width > height ? 1 / UPRIGHT_ASPECT_RATIO : UPRIGHT_ASPECT_RATIO;
}

/**
 * Scales and crops a photo to a frame with the given short edge. Without
 * `aspectRatio`, the frame has the photo's orientation.
 */
export async function readCameraFrame(
  filePath: string,
  shortEdge: number,
  aspectRatio?: number,
): Promise<Bitmap> {
  const photo = sharp(filePath);
  const ratio = aspectRatio ?? getFrameAspectRatio(await photo.metadata());
  const width = Math.round(shortEdge * Math.max(ratio, 1));
  return readBitmap(photo.resize(width, Math.round(width / ratio)));
}

/** Converts `frame` to the model's input with the app's own code. */
export function preprocessFrame(frame: Bitmap): Uint8Array {
  return runWithDisposal((deferDisposal) =>
    removeAlphaChannel(
      readClassifierPixels(
        deferDisposal(createCpuSurface(CLASSIFIER_INPUT_SIZE)),
        {
          image: deferDisposal(createOpaqueImage(frame.pixels, frame)),
          orientation: "up",
          isMirrored: false,
        },
      ),
    ),
  );
}
