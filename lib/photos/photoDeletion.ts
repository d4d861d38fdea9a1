import { logger } from "../logger";
import { discardPaths } from "../storage/discardFiles";
import type { DocumentPath, FileStore } from "../storage/fileStore";
import { listKeys } from "../storage/keyValueStore";
import type { PersistentStorage } from "../storage/persistentStorage";
import {
  getPhotoKey,
  getPhotoPaths,
  PHOTO_KEY_PREFIX,
  type Photo,
} from "./photo";
import type { TaskControl } from "./taskControl";

/**
 * Holds one marker file for each unfinished batch. Its name lists the photo ids,
 * since a full disk usually still accepts an empty file.
 */
const MARKER_DIRECTORY = "deletions";
const ID_SEPARATOR = ".";
/** Ten ids of 21 characters fit in a file name, whose limit is 255 bytes. */
const BATCH_SIZE = 10;

function getMarkerPath(batch: Photo[]): DocumentPath {
  return `${MARKER_DIRECTORY}/${batch.map(({ id }) => id).join(ID_SEPARATOR)}`;
}

function getLastSegment(keyOrPath: string): string {
  return keyOrPath.slice(keyOrPath.lastIndexOf("/") + 1);
}

/** Resolves to whether the marker was written, which a full disk can prevent. */
function writeMarker(fileStore: FileStore, batch: Photo[]): Promise<boolean> {
  const path = getMarkerPath(batch);
  return fileStore.writeBytes(path, new Uint8Array()).then(
    () => true,
    (error: unknown) => {
      logger.info("Failed to write a deletion marker", { path, error });
      return false;
    },
  );
}

/** Resolves to false if the styled file cannot be deleted, and then keeps every file. */
async function deletePhotoFiles(
  fileStore: FileStore,
  photoId: string,
): Promise<boolean> {
  const { styledPath, ...otherPaths } = getPhotoPaths(photoId);
  try {
    await fileStore.deleteFile(fileStore.resolveUri(styledPath));
  } catch (error) {
    logger.error("Failed to delete the files of a photo", { photoId, error });
    return false;
  }
  await discardPaths(fileStore, Object.values(otherPaths));
  return true;
}

/** Writes the marker of `batch`, and resolves to the photos whose files were deleted. */
async function deleteBatchFiles(
  fileStore: FileStore,
  batch: Photo[],
): Promise<Photo[]> {
  const hasMarker = await writeMarker(fileStore, batch);
  const results = await Promise.all(
    batch.map(({ id }) => deletePhotoFiles(fileStore, id)),
  );
  if (!hasMarker) await writeMarker(fileStore, batch);
  return batch.filter((_, index) => results[index]);
}

/**
 * Resolves to the photos that were deleted. Files are deleted before records,
 * since removing a record needs free space.
 */
export async function deleteStoredPhotos(
  { fileStore, keyValueStore }: PersistentStorage,
  photos: Photo[],
  { signal, onProgress }: TaskControl,
): Promise<Photo[]> {
  const deletedPhotos: Photo[] = [];
  const markerPaths: DocumentPath[] = [];
  for (let start = 0; start < photos.length; start += BATCH_SIZE) {
    // The phone's file calls are synchronous, so only a timer lets React render.
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) break;
    const batch = photos.slice(start, start + BATCH_SIZE);
    markerPaths.push(getMarkerPath(batch));
    deletedPhotos.push(...(await deleteBatchFiles(fileStore, batch)));
    onProgress?.(start + batch.length);
  }
  try {
    await keyValueStore.multiRemove(deletedPhotos.map(getPhotoKey));
    await discardPaths(fileStore, markerPaths);
  } catch (error) {
    logger.info("Left photo records for finishInterruptedDeletions", { error });
  }
  return deletedPhotos;
}

/** Deletes the files and the record of each photo that a marker names. */
export async function finishInterruptedDeletions({
  fileStore,
  keyValueStore,
}: PersistentStorage): Promise<void> {
  const markerPaths = await fileStore.listPaths(MARKER_DIRECTORY);
  if (markerPaths.length === 0) return;
  const photoIds = new Set(
    markerPaths.flatMap((path) => getLastSegment(path).split(ID_SEPARATOR)),
  );
  await discardPaths(
    fileStore,
    [...photoIds].flatMap((id) => Object.values(getPhotoPaths(id))),
  );
  const photoKeys = await listKeys(keyValueStore, PHOTO_KEY_PREFIX);
  const markedKeys = photoKeys.filter((key) =>
    photoIds.has(getLastSegment(key)),
  );
  await keyValueStore.multiRemove(markedKeys);
  await discardPaths(fileStore, markerPaths);
}
