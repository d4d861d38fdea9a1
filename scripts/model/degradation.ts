// Each function takes and returns the model's input: 224×224 RGB bytes.
import { CLASSIFIER_INPUT_SIDE } from "../../lib/detection/classifierInput";

// tsx reads an import through a getter, which is slow in a per-pixel loop.
const SIDE = CLASSIFIER_INPUT_SIDE;
const CHANNEL_COUNT = 3;
const DISPLAY_GAMMA = 2.2;

function clampCoordinate(coordinate: number): number {
  return Math.min(Math.max(coordinate, 0), SIDE - 1);
}

/** Averages `length` pixels along a line at `angle` radians. */
export function applyMotionBlur(
  rgbBytes: Uint8Array,
  length: number,
  angle: number,
): Uint8Array {
  const means = new Float32Array(rgbBytes.length);
  for (let step = 0; step < length; step++) {
    const distance = step - (length - 1) / 2;
    const offsetX = Math.round(distance * Math.cos(angle));
    const offsetY = Math.round(distance * Math.sin(angle));
    for (let y = 0; y < SIDE; y++) {
      const sourceRowStart = clampCoordinate(y + offsetY) * SIDE;
      for (let x = 0; x < SIDE; x++) {
        const source =
          (sourceRowStart + clampCoordinate(x + offsetX)) * CHANNEL_COUNT;
        const target = (y * SIDE + x) * CHANNEL_COUNT;
        for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
          means[target + channel] += rgbBytes[source + channel] / length;
        }
      }
    }
  }
  return new Uint8Array(new Uint8ClampedArray(means).buffer);
}

/** Multiplies the light by 2 to the power of `stops`. */
export function applyExposure(rgbBytes: Uint8Array, stops: number): Uint8Array {
  const gain = 2 ** (stops / DISPLAY_GAMMA);
  const output = new Uint8ClampedArray(rgbBytes.length);
  for (let index = 0; index < output.length; index++) {
    output[index] = rgbBytes[index] * gain;
  }
  return new Uint8Array(output.buffer);
}
