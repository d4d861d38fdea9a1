import type { Gravity } from "./camera";

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Each state begins below `enter` and lasts until `exit`, so that it does not flicker. */
const LEVEL_DEGREES = { enter: 1, exit: 2 };
const OVERHEAD_DEGREES = { enter: 20, exit: 25 };

interface HorizonReading {
  kind: "horizon";
  /** The phone's clockwise rotation from upright. */
  rollDegrees: number;
  /** The multiple of 90 that is nearest to `rollDegrees`. */
  targetDegrees: number;
  isLevel: boolean;
}

/** The camera points almost straight down or up. */
interface OverheadReading {
  kind: "overhead";
  /** From the center of the frame to the vertical: to the right, and downward. */
  offsetDegrees: { x: number; y: number };
  isLevel: boolean;
}

export type LevelReading = HorizonReading | OverheadReading;

export function getLevelReading(
  { x, y, z }: Gravity,
  previous: LevelReading | null,
): LevelReading {
  "worklet";
  const levelLimit = LEVEL_DEGREES[previous?.isLevel ? "exit" : "enter"];
  const overheadLimit =
    OVERHEAD_DEGREES[previous?.kind === "overhead" ? "exit" : "enter"];
  const degreesFromVertical =
    Math.atan2(Math.hypot(x, y), Math.abs(z)) * DEGREES_PER_RADIAN;

  if (degreesFromVertical < overheadLimit) {
    return {
      kind: "overhead",
      offsetDegrees: {
        x: Math.atan(-x / z) * DEGREES_PER_RADIAN,
        y: Math.atan(y / z) * DEGREES_PER_RADIAN,
      },
      isLevel: degreesFromVertical < levelLimit,
    };
  }
  const rollDegrees = Math.atan2(x, -y) * DEGREES_PER_RADIAN;
  const targetDegrees = 90 * Math.round(rollDegrees / 90);
  return {
    kind: "horizon",
    rollDegrees,
    targetDegrees,
    isLevel: Math.abs(rollDegrees - targetDegrees) < levelLimit,
  };
}
