import type { FileStore, FileUri } from "../storage/fileStore";
import { getUnstyledPath, type Photo } from "./photo";

export type PhotoVariant = "styled" | "original";

/**
 * Returns a name such as `Scenetone-20270102-140233`, from the local time in
 * `capturedAt`. For a burst frame it appends the milliseconds, which order the frames.
 */
export function getPhotoBaseName({ burstId, capturedAt }: Photo): string {
  const [date, time, milliseconds] = capturedAt
    .slice(0, "YYYY-MM-DDTHH:mm:ss.sss".length)
    .replace(/[-:]/g, "")
    .split(/[T.]/);
  return `Scenetone-${date}-${time.slice(0, 6)}${burstId === null ? "" : `-${milliseconds}`}`;
}

/** Returns a temporary copy of a file of `photo`, named for other apps. */
export function createNamedCopy(
  fileStore: FileStore,
  photo: Photo,
  variant: PhotoVariant,
  baseName = getPhotoBaseName(photo),
): Promise<FileUri> {
  const [path, suffix] =
    variant === "styled"
      ? [photo.styledPath, ""]
      : [getUnstyledPath(photo), "-original"];
  return fileStore.copyToTemporaryFile(
    fileStore.resolveUri(path),
    `${baseName}${suffix}.jpg`,
  );
}

/** Appends `_2`, `_3`, … to duplicate names, which photos of the same second have. */
export function getDistinctBaseNames(photos: Photo[]): string[] {
  const countsByName = new Map<string, number>();
  return photos.map(getPhotoBaseName).map((name) => {
    const count = (countsByName.get(name) ?? 0) + 1;
    countsByName.set(name, count);
    return count === 1 ? name : `${name}_${count}`;
  });
}
