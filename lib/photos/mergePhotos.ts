import type { Photo } from "./photo";

/** Merges two lists that are each sorted newest first, in linear time. */
export function mergePhotos(photos: Photo[], additions: Photo[]): Photo[] {
  const mergedPhotos: Photo[] = [];
  let index = 0;
  for (const addition of additions) {
    while (
      index < photos.length &&
      photos[index].createdAt > addition.createdAt
    )
      mergedPhotos.push(photos[index++]);
    mergedPhotos.push(addition);
  }
  return mergedPhotos.concat(photos.slice(index));
}
