import { CLASSIFIER_INPUT_SIDE as SIDE } from "../../lib/detection/classifierInput";
import type { Random } from "./random";

/** Returns the RGB bytes of a noisy gradient, like a covered lens or a wall. */
export function createBlankFrame({ sampleUniform }: Random): Uint8Array {
  // Squaring makes dark frames the most frequent.
  const brightness = 255 * sampleUniform(0, 1) ** 2;
  const color = [0, 1, 2].map(() => brightness * sampleUniform(0.75, 1.15));
  const slopeX = sampleUniform(-0.4, 0.4);
  const slopeY = sampleUniform(-0.4, 0.4);
  const noiseAmplitude = sampleUniform(0, 8);
  const bytes = new Uint8ClampedArray(SIDE * SIDE * 3).map((_, index) => {
    const pixelIndex = Math.floor(index / 3);
    const x = (pixelIndex % SIDE) / SIDE - 0.5;
    const y = Math.floor(pixelIndex / SIDE) / SIDE - 0.5;
    return (
      color[index % 3] * (1 + slopeX * x + slopeY * y) +
      sampleUniform(-noiseAmplitude, noiseAmplitude)
    );
  });
  return new Uint8Array(bytes.buffer);
}
