import type { Kernel } from "sharp";

import { createRange } from "./statistics";

const DISPLAY_GAMMA = 2.2;

/** Returns the factor on gamma-encoded values for an exposure change in stops. */
export function getExposureGain(stops: number): number {
  return 2 ** (stops / DISPLAY_GAMMA);
}

/** Returns a kernel that averages `length` pixels on a line at `angle` radians. */
export function createMotionBlurKernel(length: number, angle: number): Kernel {
  const radius = Math.max(1, Math.floor(length / 2));
  const side = 2 * radius + 1;
  const kernel = new Array<number>(side * side).fill(0);
  for (const index of createRange(length)) {
    const distance = index - (length - 1) / 2;
    const column = radius + Math.round(distance * Math.cos(angle));
    const row = radius + Math.round(distance * Math.sin(angle));
    kernel[row * side + column] += 1;
  }
  return { width: side, height: side, kernel };
}
