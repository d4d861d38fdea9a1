import { randomUniform } from "d3-random";

import { CLASSIFIER_INPUT_SIDE as SIDE } from "../../../lib/detection/classifierInput";

/** Returns the RGB bytes of a noisy gradient, like a covered lens or a wall. */
export function createBlankFrame(randomSource: () => number): Uint8Array {
  const createUniform = randomUniform.source(randomSource);
  // Squaring makes dark frames the most frequent.
  const brightness = 255 * createUniform(0, 1)() ** 2;
  const color = [0, 1, 2].map(() => brightness * createUniform(0.75, 1.15)());
  const slopeX = createUniform(-0.4, 0.4)();
  const slopeY = createUniform(-0.4, 0.4)();
  const noiseAmplitude = createUniform(0, 8)();
  const sampleNoise = createUniform(-noiseAmplitude, noiseAmplitude);
  const bytes = new Uint8ClampedArray(SIDE * SIDE * 3).map((_, index) => {
    const pixelIndex = Math.floor(index / 3);
    const x = (pixelIndex % SIDE) / SIDE - 0.5;
    const y = Math.floor(pixelIndex / SIDE) / SIDE - 0.5;
    return color[index % 3] * (1 + slopeX * x + slopeY * y) + sampleNoise();
  });
  return new Uint8Array(bytes.buffer);
}
