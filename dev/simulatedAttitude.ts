import type { Gravity } from "../lib/camera/camera";
import { ORIENTATIONS, type Orientation } from "../lib/imaging/orientation";
import { getParameter } from "./previewParameters";

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The rotation of the simulated phone. */
export interface Attitude {
  orientation: Orientation;
  /** The clockwise rotation beyond `orientation`. */
  tiltDegrees: number;
  /** The angle of the back camera below the horizon. */
  pitchDegrees: number;
}

export function readAttitude(): Attitude {
  return {
    orientation:
      ORIENTATIONS.find((name) => name === getParameter("orientation")) ?? "up",
    tiltDegrees: Number(getParameter("tilt")),
    pitchDegrees: Number(getParameter("pitch")),
  };
}

/** Returns the phone's whole clockwise rotation from upright. */
export function getRollDegrees({ orientation, tiltDegrees }: Attitude): number {
  return 90 * ORIENTATIONS.indexOf(orientation) + tiltDegrees;
}

export function getGravity(attitude: Attitude): Gravity {
  const roll = getRollDegrees(attitude) * RADIANS_PER_DEGREE;
  const pitch = attitude.pitchDegrees * RADIANS_PER_DEGREE;
  return {
    x: Math.sin(roll) * Math.cos(pitch),
    y: -Math.cos(roll) * Math.cos(pitch),
    z: -Math.sin(pitch),
  };
}
