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

/** Holds one empty marker file, named by photo id, for each unfinished deletion. */
const MARKER_DIRECTORY = "deletions";

/** The number of photos that are deleted concurrently, between two renders. */
const BATCH_SIZE = 20;

function getMarkerPath(photoId: string): DocumentPath {
  return `${MARKER_DIRECTORY}/${photoId}`;
}

function getLastSegment(keyOrPath: string): string {
  return keyOrPath.slice(keyOrPath.lastIndexOf("/") + 1);
}

/** Resolves to whether the marker was written, which a full disk can prevent. */
function writeMarker(fileStore: FileStore, photoId: string): Promise<boolean> {
  return fileStore.writeBytes(getMarkerPath(photoId), new Uint8Array()).then(
    () => true,
    (error: unknown) => {
      logger.info("Failed to write a deletion marker", { photoId, error });
      return false;
    },
  );
}

/** Resolves to false if the styled file cannot be deleted, and then keeps every file. */
async function deletePhotoFiles(
  fileStore: FileStore,
  photoId: string,
): Promise<boolean> {
  const hasMarker = await writeMarker(fileStore, photoId);
  const { styledPath, ...otherPaths } = getPhotoPaths(photoId);
  try {
    await fileStore.deleteFile(fileStore.resolveUri(styledPath));
  } catch (error) {
    logger.error("Failed to delete the files of a photo", { photoId, error });
    await discardPaths(fileStore, [getMarkerPath(photoId)]);
    return false;
  }
  await discardPaths(fileStore, Object.values(otherPaths));
  if (!hasMarker) await writeMarker(fileStore, photoId);
  return true;
}

/**
 * Resolves to the photos that were deleted. Files are deleted before records,
 * since removing a record needs free space.
 */
export async function deleteStoredPhotos(
  { fileStore, keyValueStore }: PersistentStorage,
  photos: Photo[],
  onProgress?: (completedCount: number) => void,
): Promise<Photo[]> {
  const deletedPhotos: Photo[] = [];
  for (let start = 0; start < photos.length; start += BATCH_SIZE) {
    // The phone's file calls are synchronous, so only a timer lets React render.
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    const batch = photos.slice(start, start + BATCH_SIZE);
    const results = await Promise.all(
      batch.map(({ id }) => deletePhotoFiles(fileStore, id)),
    );
    deletedPhotos.push(...batch.filter((_, index) => results[index]));
    onProgress?.(start + batch.length);
  }
  try {
    await keyValueStore.multiRemove(deletedPhotos.map(getPhotoKey));
    await discardPaths(
      fileStore,
      deletedPhotos.map(({ id }) => getMarkerPath(id)),
    );
  } catch (error) {
    logger.info("Left photo records for finishInterruptedDeletions", { error });
  }
  return deletedPhotos;
}

/** Deletes the files and the record of each photo that has a marker. */
export async function finishInterruptedDeletions({
  fileStore,
  keyValueStore,
}: PersistentStorage): Promise<void> {
  const markerPaths = await fileStore.listPaths(MARKER_DIRECTORY);
  if (markerPaths.length === 0) return;
  const photoIds = new Set(markerPaths.map(getLastSegment));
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
