import type { Size } from "../imaging/size";

/** Exporting more than this risks running out of memory beside the live camera. */
const MAXIMUM_PIXEL_COUNT = 25_000_000;
const ASPECT_RATIO_TOLERANCE = 0.02;

function getPixelCount({ width, height }: Size): number {
  return width * height;
}

function isFourByThree({ width, height }: Size): boolean {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return Math.abs(aspectRatio - 4 / 3) <= ASPECT_RATIO_TOLERANCE;
}

/** Returns the largest 4:3 size of at most 25 MP, if there is one. */
export function selectPhotoSize(supportedSizes: Size[]): Size | undefined {
  return supportedSizes
    .filter(
      (size) =>
        isFourByThree(size) && getPixelCount(size) <= MAXIMUM_PIXEL_COUNT,
    )
    .sort((first, second) => getPixelCount(second) - getPixelCount(first))
    .at(0);
}
