import type { Photo } from "./photo";

/** A single photo or a burst: one tile of the Gallery. */
export interface PhotoGroup {
  /** The `burstId`, or the id of the single photo. */
  id: string;
  /** Oldest first. */
  frames: Photo[];
  cover: Photo;
}

export function isBurst({ frames }: PhotoGroup): boolean {
  return frames.length > 1;
}

/** Returns the sharpest of `frames`, or the earliest if none is sharper. */
export function getCoverPhoto(frames: Photo[]): Photo {
  return frames.reduce((cover, frame) => {
    const difference = (frame.sharpness ?? 0) - (cover.sharpness ?? 0);
    const isBetter =
      difference === 0 ? frame.createdAt < cover.createdAt : difference > 0;
    return isBetter ? frame : cover;
  });
}

/** Groups `photos`, which are newest first, by burst, in the same order. */
export function groupPhotos(photos: Photo[]): PhotoGroup[] {
  const framesById = new Map<string, Photo[]>();
  for (const photo of photos) {
    const id = photo.burstId ?? photo.id;
    framesById.set(id, [photo, ...(framesById.get(id) ?? [])]);
  }
  return Array.from(framesById, ([id, frames]) => ({
    id,
    frames,
    cover: getCoverPhoto(frames),
  }));
}
