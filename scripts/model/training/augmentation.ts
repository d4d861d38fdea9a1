import sharp from "sharp";

import { CLASSIFIER_INPUT_SIDE as SIDE } from "../../../lib/detection/classifierInput";
import { createMotionBlurKernel, getExposureGain } from "../degradation";
import type { Random } from "../random";

/** Returns the photo as 224×224 RGB bytes, framed as the app frames it. */
export function readPlainView(filePath: string): Promise<Uint8Array> {
  return sharp(filePath).resize(SIDE, SIDE).raw().toBuffer();
}

/** Returns a random crop with random colour, exposure and motion blur. */
export async function readAugmentedView(
  filePath: string,
  random: Random,
): Promise<Uint8Array> {
  const { sampleUniform, sampleBoolean } = random;
  const { width, height } = await sharp(filePath).metadata();
  const cropSide = Math.round(Math.min(width, height) * sampleUniform(0.65, 1));
  return sharp(filePath)
    .extract({
      left: Math.floor(sampleUniform(0, width - cropSide)),
      top: Math.floor(sampleUniform(0, height - cropSide)),
      width: cropSide,
      height: cropSide,
    })
    .resize(SIDE, SIDE)
    .flop(sampleBoolean(0.5))
    .modulate({
      saturation: sampleUniform(0.7, 1.4),
      hue: Math.round(sampleUniform(-12, 12)),
    })
    .convolve(
      createMotionBlurKernel(
        Math.round(sampleUniform(1, 13)),
        sampleUniform(0, Math.PI),
      ),
    )
    .linear(getExposureGain(sampleUniform(-1.25, 0.5)))
    .raw()
    .toBuffer();
}

/** Returns a noisy gradient, as a covered lens or a blank wall produces. */
export function createBlankFrame({ sampleUniform }: Random): Uint8Array {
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
