import type { SkImage } from "@shopify/react-native-skia";

import { getSkiaSize, readOpaquePixels } from "./skiaFactories";

/** Returns a sine window, which discounts the edges that differ between hand-held frames. */
function createWindow(length: number): number[] {
  "worklet";
  return Array.from({ length }, (_, index) =>
    Math.sin((Math.PI * (index + 0.5)) / length),
  );
}

/**
 * Returns the amplitude of the finest detail in the opaque `image`, relative to
 * its brightness. It compares only images of one subject at one size.
 */
export function measureSharpness(image: SkImage): number {
  "worklet";
  const { width, height } = getSkiaSize(image);
  const pixels = readOpaquePixels(image, { width, height });
  const rowLength = 4 * width;
  const [columnWeights, rowWeights] = [
    createWindow(width),
    createWindow(height),
  ];
  let horizontalEnergy = 0;
  let verticalEnergy = 0;
  // Starting at 1 avoids a division by 0 for a black image.
  let totalEnergy = 1;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const offset = y * rowLength + 4 * x + 1;
      const green = pixels[offset];
      const horizontal = pixels[offset - 4] + pixels[offset + 4] - 2 * green;
      const vertical =
        pixels[offset - rowLength] + pixels[offset + rowLength] - 2 * green;
      const weight = columnWeights[x] * rowWeights[y];
      horizontalEnergy += weight * horizontal * horizontal;
      verticalEnergy += weight * vertical * vertical;
      totalEnergy += weight * green * green;
    }
  }
  // The geometric mean lets motion blur along the weaker axis count equally.
  return Math.sqrt(Math.sqrt(horizontalEnergy * verticalEnergy) / totalEnergy);
}
