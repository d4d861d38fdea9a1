import type { LabeledPhoto } from "../dataset/manifest";

export const FOLD_COUNT = 5;

export interface TrainingPhoto extends LabeledPhoto {
  foldIndex: number;
}

/**
 * Assigns each photo a cross-validation fold by its source. The four largest
 * sources are one fold each, and all others share the last.
 */
export function assignFolds(photos: LabeledPhoto[]): TrainingPhoto[] {
  function countPhotos(source: string): number {
    return photos.filter((photo) => photo.source === source).length;
  }
  const rankedSources = [...new Set(photos.map(({ source }) => source))].sort(
    (first, second) => countPhotos(second) - countPhotos(first),
  );
  if (rankedSources.length < FOLD_COUNT) {
    throw new Error(
      `photos must come from at least ${FOLD_COUNT} sources, received ${rankedSources.length}`,
    );
  }
  return photos.map((photo) => ({
    ...photo,
    foldIndex: Math.min(rankedSources.indexOf(photo.source), FOLD_COUNT - 1),
  }));
}
