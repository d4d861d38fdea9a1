import type { Orientation } from "../imaging/orientation";

/** The clockwise rotation that keeps content upright in each device orientation. */
export const UPRIGHT_ROTATION_DEGREES: Record<Orientation, number> = {
  up: 0,
  left: -90,
  down: 180,
  right: 90,
};
