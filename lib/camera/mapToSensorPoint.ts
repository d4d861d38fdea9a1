import type { ImageTransform } from "../imaging/orientation";
import type { NormalizedPoint } from "./camera";

/** Undoes `transform`, the rotation and mirroring that the viewfinder applies. */
export function mapToSensorPoint(
  viewfinderPoint: NormalizedPoint,
  transform: ImageTransform,
): NormalizedPoint {
  const x = transform.isMirrored ? 1 - viewfinderPoint.x : viewfinderPoint.x;
  const { y } = viewfinderPoint;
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
