import type { SkSurface } from "@shopify/react-native-skia";
import sharp from "sharp";

import {
  readClassifierPixels,
  removeAlphaChannel,
} from "../../../lib/detection/classifierInput";
import { createOpaqueImage } from "../../../lib/imaging/skiaFactories";
import { readBitmap, type Bitmap } from "../../../test/bitmap";

const SENSOR_ASPECT_RATIO = 4 / 3;

/** Scales and crops a photo to a 4:3 or 3:4 frame with the given short edge. */
export async function readCameraFrame(
  filePath: string,
  shortEdge: number,
): Promise<Bitmap> {
  const photo = sharp(filePath).autoOrient();
  const { width, height } = (await photo.metadata()).autoOrient;
  const longEdge = Math.round(shortEdge * SENSOR_ASPECT_RATIO);
  return readBitmap(
    width > height
      ? photo.resize(longEdge, shortEdge)
      : photo.resize(shortEdge, longEdge),
  );
}

/** Converts `frame` to the model's input with the app's own code. */
export function preprocessFrame(surface: SkSurface, frame: Bitmap): Uint8Array {
  const image = createOpaqueImage(frame.pixels, frame);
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
