import type { Bitmap } from "../../../test/bitmap";
import { readdir } from "node:fs/promises";
import path from "node:path";

import type { Style } from "../../../lib/catalog/styles";
import { getOklab, MAXIMUM_CODE } from "../color";
import { readBitmap, renderStyle, } from "../styleRenderer";

/** The OKLab L, a and b of every pixel of a set of photos. */
export type OklabPixels = Float32Array;

const MEASUREMENT_SIZE = { width: 72, height: 96 };

/** Reads every JPEG under `directory`, cropped and reduced for measurement. */
export async function readPhotos(directory: string): Promise<Bitmap[]> {
  const fileNames = await readdir(directory, { recursive: true });
  const photoNames = fileNames.filter((name) => /\.jpe?g$/i.test(name));
  if (photoNames.length === 0) {
    throw new Error(`directory "${directory}" contains no JPEG file`);
  }
  return Promise.all(
    photoNames.map((name) =>
      readBitmap(path.join(directory, name), MEASUREMENT_SIZE),
    ),
  );
}

export function getOklabPixels(photos: Bitmap[]): OklabPixels {
  const components: number[] = [];
  for (const { pixels } of photos) {
    for (let offset = 0; offset < pixels.length; offset += 4) {
      const { l, a, b } = getOklab([
        pixels[offset] / MAXIMUM_CODE,
        pixels[offset + 1] / MAXIMUM_CODE,
        pixels[offset + 2] / MAXIMUM_CODE,
      ]);
      components.push(l, a, b);
    }
  }
  return Float32Array.from(components);
}

/** Renders without grain, which would count as distance. */
export async function renderOklabPixels(
  photos: Bitmap[],
  style: Style,
): Promise<OklabPixels> {
  const styledPhotos: Bitmap[] = [];
  for (const photo of photos) {
    styledPhotos.push(await renderStyle(photo, { ...style, grain: 0 }));
  }
  return getOklabPixels(styledPhotos);
}

/** Returns the mean OKLab distance between corresponding pixels. */
export function measureMeanDistance(
  first: OklabPixels,
  second: OklabPixels,
): number {
  let sum = 0;
  for (let offset = 0; offset < first.length; offset += 3) {
    sum += Math.hypot(
      first[offset] - second[offset],
      first[offset + 1] - second[offset + 1],
      first[offset + 2] - second[offset + 2],
    );
  }
  return sum / (first.length / 3);
}
