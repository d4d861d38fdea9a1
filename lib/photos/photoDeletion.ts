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

function getMarkerPath(photoId: string): DocumentPath {
  return `${MARKER_DIRECTORY}/${photoId}`;
}

function getLastSegment(keyOrPath: string): string {
  return keyOrPath.slice(keyOrPath.lastIndexOf("/") + 1);
}

async function deletePhotoFiles(
  fileStore: FileStore,
  photoId: string,
): Promise<void> {
  // A full disk can refuse even an empty marker, and deleting must work there.
  await fileStore
    .writeBytes(getMarkerPath(photoId), new Uint8Array())
    .catch((error: unknown) =>
      logger.info("Deleting without a marker", { photoId, error }),
    );
  for (const path of Object.values(getPhotoPaths(photoId)))
    await fileStore.deleteFile(fileStore.resolveUri(path));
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
  for (const [index, photo] of photos.entries()) {
    try {
      await deletePhotoFiles(fileStore, photo.id);
      deletedPhotos.push(photo);
    } catch (error) {
      logger.error("Failed to delete the files of a photo", {
        photoId: photo.id,
        error,
      });
      await discardPaths(fileStore, [getMarkerPath(photo.id)]);
    }
    onProgress?.(index + 1);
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
