import { randomNormal } from "d3-random";
import type { Kernel } from "sharp";

import { openBitmap, readBitmap, type Bitmap } from "../../test/bitmap";

/** Every length in this file is in the pixels of a frame with this long edge. */
export const FRAME_LONG_EDGE = 1024;
/** Hand movement shifts a frame by up to this much on each axis. */
export const SHIFT_RANGE = 32;
const FRAME_COUNT = 5;
const EXPOSURE_RANGE = 0.04;
/** The highest standard deviation of a burst's noise, in 8-bit codes. */
const MAXIMUM_NOISE = 4;
const NOISE_TABLE_LENGTH = 4096;

/** A blur's size is the length of its streak or the diameter of its disk. */
const MAXIMUM_BEST_BLUR = 3;
const MINIMUM_EXTRA_BLUR = 1;
const MAXIMUM_EXTRA_BLUR = 6;
const KERNEL_POINT_COUNT = 400;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export const BLUR_KINDS = ["motion", "defocus"] as const;
type BlurKind = (typeof BLUR_KINDS)[number];

/** Spreads the points of a streak or a disk over a kernel, bilinearly. */
function createKernel(kind: BlurKind, size: number, angle: number): Kernel {
  const center = Math.floor(size / 2) + 1;
  const side = 2 * center + 1;
  const kernel: number[] = Array(side * side).fill(0);
  for (let index = 0; index < KERNEL_POINT_COUNT; index++) {
    const fraction = (index + 0.5) / KERNEL_POINT_COUNT;
    const [radius, direction] =
      kind === "motion"
        ? [size * (fraction - 0.5), angle]
        : [(size / 2) * Math.sqrt(fraction), index * GOLDEN_ANGLE];
    const x = center + radius * Math.cos(direction);
    const y = center + radius * Math.sin(direction);
    for (const row of [Math.floor(y), Math.floor(y) + 1]) {
      for (const column of [Math.floor(x), Math.floor(x) + 1])
        kernel[row * side + column] +=
          (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
    }
  }
  return { width: side, height: side, kernel };
}

function addNoise(
  frame: Bitmap,
  gain: number,
  noiseValues: number[],
  randomSource: () => number,
): Bitmap {
  const pixels = new Uint8ClampedArray(frame.pixels);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const noise = noiseValues[Math.floor(randomSource() * noiseValues.length)];
    for (let channel = 0; channel < 3; channel++)
      pixels[offset + channel] = gain * pixels[offset + channel] + noise;
  }
  return { ...frame, pixels: new Uint8Array(pixels.buffer) };
}

/** Returns the frames of a hand-held burst of `photo`. The first has the least blur. */
export async function simulateBurst(
  photo: Bitmap,
  kind: BlurKind,
  randomSource: () => number,
): Promise<Bitmap[]> {
  const { width, height } = photo;
  const bestBlur = randomSource() * MAXIMUM_BEST_BLUR;
  const noiseValues = Array.from(
    { length: NOISE_TABLE_LENGTH },
    randomNormal.source(randomSource)(0, randomSource() * MAXIMUM_NOISE),
  );
  const frames: Bitmap[] = [];
  while (frames.length < FRAME_COUNT) {
    const extraBlur =
      MINIMUM_EXTRA_BLUR +
      randomSource() * (MAXIMUM_EXTRA_BLUR - MINIMUM_EXTRA_BLUR);
    const blur = bestBlur + (frames.length === 0 ? 0 : extraBlur);
    const frame = await readBitmap(
      openBitmap(photo)
        .extract({
          left: Math.round(randomSource() * SHIFT_RANGE),
          top: Math.round(randomSource() * SHIFT_RANGE),
          width: width - SHIFT_RANGE,
          height: height - SHIFT_RANGE,
        })
        .flatten()
        .convolve(createKernel(kind, blur, randomSource() * Math.PI)),
    );
    const gain = 1 + (randomSource() - 0.5) * EXPOSURE_RANGE;
    frames.push(addNoise(frame, gain, noiseValues, randomSource));
  }
  return frames;
}
