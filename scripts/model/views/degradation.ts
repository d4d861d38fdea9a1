// Each function takes and returns the model's input: 224×224 RGB bytes.
import { clampValue } from "../../../lib/correction/interpolation";
import { CLASSIFIER_INPUT_SIDE } from "../../../lib/detection/classifierInput";

export interface Lighting {
  /** Multiplies linear light by 2 to this power. */
  exposureStops: number;
  /** Added to the exposure of red and subtracted from that of blue. */
  warmthStops?: number;
  /** The fraction of linear light that uniform white replaces. */
  haze?: number;
}

// tsx reads an import through a getter, which is slow in a per-pixel loop.
const SIDE = CLASSIFIER_INPUT_SIDE;
const CHANNEL_COUNT = 3;
const DISPLAY_GAMMA = 2.2;

/** Returns the source coordinate of each row or column, shifted by `offset`. */
function shiftCoordinates(offset: number): Int32Array {
  return new Int32Array(SIDE).map((_, coordinate) =>
    clampValue(coordinate + Math.round(offset), 0, SIDE - 1),
  );
}

/** Averages `length` pixels along a line at `angle` radians. */
export function applyMotionBlur(
  rgbBytes: Uint8Array,
  length: number,
  angle: number,
): Uint8Array {
  const sums = new Uint16Array(rgbBytes.length);
  for (let step = 0; step < length; step++) {
    const distance = step - (length - 1) / 2;
    const columns = shiftCoordinates(distance * Math.cos(angle));
    const rows = shiftCoordinates(distance * Math.sin(angle));
    for (let y = 0; y < SIDE; y++) {
      for (let x = 0; x < SIDE; x++) {
        const source = (rows[y] * SIDE + columns[x]) * CHANNEL_COUNT;
        const target = (y * SIDE + x) * CHANNEL_COUNT;
        sums[target] += rgbBytes[source];
        sums[target + 1] += rgbBytes[source + 1];
        sums[target + 2] += rgbBytes[source + 2];
      }
    }
  }
  const means = new Uint8ClampedArray(sums.length);
  for (let index = 0; index < means.length; index++) {
    means[index] = sums[index] / length;
  }
  return new Uint8Array(means.buffer);
}

/** Swaps left and right. */
export function mirrorView(rgbBytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(rgbBytes.length);
  for (let index = 0; index < output.length; index++) {
    const x = Math.floor(index / CHANNEL_COUNT) % SIDE;
    output[index] = rgbBytes[index + (SIDE - 1 - 2 * x) * CHANNEL_COUNT];
  }
  return output;
}

export function applyLighting(
  rgbBytes: Uint8Array,
  { exposureStops, warmthStops = 0, haze = 0 }: Lighting,
): Uint8Array {
  const lookupTables = [warmthStops, 0, -warmthStops].map((channelStops) =>
    new Uint8ClampedArray(256).map((_, level) => {
      const light = (level / 255) ** DISPLAY_GAMMA * (1 - haze) + haze;
      const gain = 2 ** (exposureStops + channelStops);
      return 255 * (light * gain) ** (1 / DISPLAY_GAMMA);
    }),
  );
  const output = new Uint8Array(rgbBytes.length);
  for (let index = 0; index < output.length; index++) {
    output[index] = lookupTables[index % CHANNEL_COUNT][rgbBytes[index]];
  }
  return output;
}
