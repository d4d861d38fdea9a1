import type { Photo } from "./photo";

/** Returns the sharpest of `frames`, or the earliest if none is sharper. */
export function getCoverPhoto(frames: Photo[]): Photo {
  return frames.reduce((cover, frame) => {
    const difference = (frame.sharpness ?? 0) - (cover.sharpness ?? 0);
    const isBetter =
      difference === 0 ? frame.createdAt < cover.createdAt : difference > 0;
    return isBetter ? frame : cover;
  });
}
