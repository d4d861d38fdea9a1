import type { SkImage } from "@shopify/react-native-skia";

import type { Rect } from "../imaging/aspectRatio";
import type { Orientation } from "../imaging/orientation";
import type { Size } from "../imaging/size";
import { getWatermarkCornerSide } from "../rendering/watermark";
import type { SurfaceOutput } from "./surfaceOutput";
import { UPRIGHT_ROTATION_DEGREES } from "./uprightRotation";

/**
 * Returns the square of the watermark and its margin, in the corner of
 * `frameSize` that will be the saved photo's bottom right.
 */
export function getWatermarkCorner(
  frameSize: Size,
  deviceOrientation: Orientation,
): Rect {
  "worklet";
  const side = getWatermarkCornerSide(frameSize);
  const isRight = deviceOrientation === "up" || deviceOrientation === "left";
  const isBottom = deviceOrientation === "up" || deviceOrientation === "right";
  return {
    x: isRight ? frameSize.width - side : 0,
    y: isBottom ? frameSize.height - side : 0,
    width: side,
    height: side,
  };
}

export function drawWatermarkImage(
  { surface, size }: SurfaceOutput,
  watermark: SkImage,
  deviceOrientation: Orientation,
): void {
  "worklet";
  const { x, y, width, height } = getWatermarkCorner(size, deviceOrientation);
  const degrees = UPRIGHT_ROTATION_DEGREES[deviceOrientation];
  const canvas = surface.getCanvas();
  canvas.save();
  try {
    canvas.rotate(degrees, x + width / 2, y + height / 2);
    canvas.drawImage(watermark, x, y);
  } finally {
    canvas.restore();
  }
}
