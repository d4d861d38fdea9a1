export const FOLD_COUNT = 5;

/**
 * Returns a cross-validation fold index for each photo's source. The four
 * largest sources are one fold each, and all others share the last.
 */
export function assignFolds(photoSources: string[]): number[] {
  function countPhotos(source: string): number {
    return photoSources.filter((item) => item === source).length;
  }
  const rankedSources = [...new Set(photoSources)].sort(
    (a, b) => countPhotos(b) - countPhotos(a),
  );
  if (rankedSources.length < FOLD_COUNT) {
    throw new Error(
      `photoSources must name at least ${FOLD_COUNT} sources, received ${rankedSources.length}`,
    );
  }
  return photoSources.map((source) =>
    Math.min(rankedSources.indexOf(source), FOLD_COUNT - 1),
  );
}
