import type { Size } from "../imaging/size";

const SAMPLES_PER_AXIS = 64;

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
  const columnCount = columns.length;
  const [reds, greens, blues, lumas, gradients] = Array.from(
    { length: 5 },
    () => new Uint8Array(columnCount * rows.length),
  );
  let index = 0;
  for (const y of rows) {
    const rowStart = y * size.width;
    // Beyond the left and top edges lies black, so samples there are not smooth.
    let leftLuma = 0;
    for (let column = 0; column < columnCount; column++, index++) {
      const offset = (rowStart + columns[column]) * 4;
      const red = rgbaPixels[offset];
      const green = rgbaPixels[offset + 1];
      const blue = rgbaPixels[offset + 2];
      // Rec. 709 weights, in 256ths.
      const luma = (54 * red + 183 * green + 19 * blue) >> 8;
      const upperLuma = index < columnCount ? 0 : lumas[index - columnCount];
      reds[index] = red;
      greens[index] = green;
      blues[index] = blue;
      lumas[index] = luma;
      gradients[index] =
        (Math.abs(luma - leftLuma) + Math.abs(luma - upperLuma)) >> 1;
      leftLuma = luma;
    }
  }
  return { reds, greens, blues, lumas, gradients };
}
