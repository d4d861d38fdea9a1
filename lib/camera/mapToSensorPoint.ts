import { ASPECT_RATIO_VALUES, type AspectRatio } from "../imaging/aspectRatio";
import type { ImageTransform } from "../imaging/orientation";
import { SENSOR_ASPECT_RATIO, type NormalizedPoint } from "./camera";

/** Undoes the crop to `aspectRatio`, then the mirroring and rotation of `transform`. */
export function mapToSensorPoint(
  viewfinderPoint: NormalizedPoint,
  aspectRatio: AspectRatio,
  transform: ImageTransform,
): NormalizedPoint {
  const relativeRatio =
    ASPECT_RATIO_VALUES[aspectRatio] / ASPECT_RATIO_VALUES[SENSOR_ASPECT_RATIO];
  const scaleX = Math.min(1, relativeRatio) * (transform.isMirrored ? -1 : 1);
  const scaleY = Math.min(1, 1 / relativeRatio);
  const x = 0.5 + (viewfinderPoint.x - 0.5) * scaleX;
  const y = 0.5 + (viewfinderPoint.y - 0.5) * scaleY;
  switch (transform.orientation) {
    case "up":
      return { x, y };
    case "left":
      return { x: y, y: 1 - x };
    case "down":
      return { x: 1 - x, y: 1 - y };
    case "right":
      return { x: 1 - y, y: x };
  }
}
