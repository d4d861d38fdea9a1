import { getUnstyledPath, type Photo } from "../photos/photo";
import type { DocumentPath } from "../storage/fileStore";

/** A null path means that the side has no readable file. */
export interface ReadablePaths {
  beforePath: DocumentPath | null;
  afterPath: DocumentPath | null;
}

/** The before side is the original, or the unstyled copy if that is the only one. */
export function getReadablePaths(
  photo: Photo,
  unreadablePaths: DocumentPath[],
): ReadablePaths {
  const findReadablePath = (...paths: DocumentPath[]): DocumentPath | null =>
    paths.find((path) => !unreadablePaths.includes(path)) ?? null;
  return {
    beforePath: findReadablePath(
      getUnstyledPath(photo),
      photo.unstyledPreviewPath,
    ),
    afterPath: findReadablePath(photo.styledPath),
  };
}
