import type { FileStore, FileUri } from "../storage/fileStore";
import { getUnstyledPath, type Photo } from "./photo";

export type PhotoVariant = "styled" | "original";

/**
 * Returns a name such as `Scenetone-20270102-140233`, from the local time in
 * `capturedAt`. A burst frame's ends in its milliseconds, which order the frames.
 */
export function getPhotoBaseName({ burstId, capturedAt }: Photo): string {
  const [date, time, milliseconds] = capturedAt
    .slice(0, 23)
    .replace(/[-:]/g, "")
    .split(/[T.]/);
  return `Scenetone-${date}-${time.slice(0, 6)}${burstId === null ? "" : `-${milliseconds}`}`;
}

/** Returns a temporary copy with the name that other apps should see. */
export function createNamedCopy(
  fileStore: FileStore,
  photo: Photo,
  variant: PhotoVariant,
): Promise<FileUri> {
  const [path, suffix] =
    variant === "styled"
      ? [photo.styledPath, ""]
      : [getUnstyledPath(photo), "-original"];
  return fileStore.copyToTemporaryFile(
    fileStore.resolveUri(path),
    `${getPhotoBaseName(photo)}${suffix}.jpg`,
  );
}
