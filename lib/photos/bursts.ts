import type { SceneId } from "../catalog/scenes";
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
  const groups: PhotoGroup[] = [];
  const burstsById = new Map<string, PhotoGroup>();
  for (const photo of photos) {
    const id = photo.burstId ?? photo.id;
    const burst = burstsById.get(id);
    if (burst) {
      burst.frames.unshift(photo);
      burst.cover = getCoverPhoto([photo, burst.cover]);
    } else {
      const group = { id, frames: [photo], cover: photo };
      groups.push(group);
      if (photo.burstId !== null) burstsById.set(id, group);
    }
  }
  return groups;
}

/** A null `sceneId` matches every group. */
export function filterGroups(
  groups: PhotoGroup[],
  sceneId: SceneId | null,
): PhotoGroup[] {
  return sceneId === null
    ? groups
    : groups.filter(({ cover }) => cover.sceneId === sceneId);
}
