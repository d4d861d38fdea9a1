import type { SkSurface } from "@shopify/react-native-skia";
import sharp, { type Sharp } from "sharp";

import {
  readClassifierPixels,
  removeAlphaChannel,
} from "../../../lib/detection/classifierInput";
import type { Size } from "../../../lib/imaging/size";
import { createOpaqueImage } from "../../../lib/imaging/skiaFactories";

export interface CameraFrame extends Size {
  rgbaPixels: Uint8Array;
}

const SENSOR_ASPECT_RATIO = 4 / 3;

export async function renderFrame(pipeline: Sharp): Promise<CameraFrame> {
  const { data, info } = await pipeline
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { rgbaPixels: data, width: info.width, height: info.height };
}

/** Scales and crops a photo to a 4:3 or 3:4 frame with the given short edge. */
export async function readCameraFrame(
  filePath: string,
  shortEdge: number,
): Promise<CameraFrame> {
  const photo = sharp(filePath).autoOrient();
  const { width, height } = (await photo.metadata()).autoOrient;
  const longEdge = Math.round(shortEdge * SENSOR_ASPECT_RATIO);
  return renderFrame(
    width > height
      ? photo.resize(longEdge, shortEdge)
      : photo.resize(shortEdge, longEdge),
  );
}

/** Converts `frame` to the model's input with the app's own code. */
export function preprocessFrame(
  surface: SkSurface,
  frame: CameraFrame,
): Uint8Array {
  const image = createOpaqueImage(frame.rgbaPixels, frame);
  try {
    return removeAlphaChannel(
      readClassifierPixels(surface, {
        image,
        orientation: "up",
        isMirrored: false,
      }),
    );
  } finally {
    image.dispose();
  }
}
