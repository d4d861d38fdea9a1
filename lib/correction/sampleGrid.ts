import type { Size } from "../imaging/size";

const SAMPLES_PER_AXIS = 72;

/** A grid of an image's pixels, row by row, in 8-bit sRGB codes. */
export interface SampleGrid {
  reds: Uint8Array;
  greens: Uint8Array;
  blues: Uint8Array;
  lumas: Uint8Array;
  /** The mean difference in luma from the previous sample and the one above. */
  gradients: Uint8Array;
}

function listPositions(length: number, regionLength: number): number[] {
  "worklet";
  const count = Math.min(SAMPLES_PER_AXIS, length);
  const start = (length - regionLength) / 2;
  return Array.from({ length: count }, (_, index) =>
    Math.floor(start + ((index + 0.5) * regionLength) / count),
  );
}

/** Picks single pixels: averaging would hide the blacks and whites that reveal haze and dimness. */
export function readSampleGrid(
  rgbaPixels: Uint8Array,
  size: Size,
  regionSize: Size,
): SampleGrid {
  "worklet";
  const columns = listPositions(size.width, regionSize.width);
  const rows = listPositions(size.height, regionSize.height);
  const [reds, greens, blues, lumas, gradients] = Array.from(
    { length: 5 },
    () => new Uint8Array(columns.length * rows.length),
  );
  let index = 0;
  for (const y of rows) {
    for (const x of columns) {
      const offset = (y * size.width + x) * 4;
      const red = rgbaPixels[offset];
      const green = rgbaPixels[offset + 1];
      const blue = rgbaPixels[offset + 2];
      reds[index] = red;
      greens[index] = green;
      blues[index] = blue;
      // Rec. 709 weights, in 256ths.
      lumas[index++] = (54 * red + 183 * green + 19 * blue) >> 8;
    }
  }
  // The first row has no samples above it, so it never counts as smooth.
  gradients.fill(255);
  for (let sampleIndex = columns.length; sampleIndex < index; sampleIndex++) {
    const luma = lumas[sampleIndex];
    gradients[sampleIndex] =
      (Math.abs(luma - lumas[sampleIndex - 1]) +
        Math.abs(luma - lumas[sampleIndex - columns.length])) >>
      1;
  }
  return { reds, greens, blues, lumas, gradients };
}
