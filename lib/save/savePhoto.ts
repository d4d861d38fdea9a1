import { logger } from "../logger";
import { getPhotoKey, getPhotoPaths, type Photo } from "../photos/photo";
import type { PhotoStore } from "../photos/photoStore";
import type { StyleLoader } from "../rendering/styleLoader";
import { discardPaths } from "../storage/discardFiles";
import type { PersistentStorage } from "../storage/persistentStorage";
import type { ExportJob } from "./exportJob";
import { writePhotoFiles, type PhotoFileServices } from "./writePhotoFiles";

export interface SaveDependencies extends PersistentStorage, PhotoFileServices {
  photoStore: PhotoStore;
  styleLoader: StyleLoader;
}

/** Deletes whatever an unfinished export of `job` wrote. Its source remains. */
export async function discardPartialPhoto(
  job: ExportJob,
  { fileStore, keyValueStore }: PersistentStorage,
): Promise<void> {
  await discardPaths(fileStore, Object.values(getPhotoPaths(job.id)));
  // On iOS a rejected `setItem` stays in the in-memory manifest. `multiRemove`
  // deletes that entry even if its own write is rejected.
  await keyValueStore
    .multiRemove([getPhotoKey(job)])
    .catch((error: unknown) =>
      logger.info("Failed to remove a photo key", { photoId: job.id, error }),
    );
}

/** Writes the files of `job`, then its record, and only then deletes its source. */
export async function savePhoto(
  job: ExportJob,
  dependencies: SaveDependencies,
): Promise<Photo> {
  const { fileStore, photoStore, styleLoader } = dependencies;
  try {
    const style = await styleLoader.loadStyle(job.renderSettings.styleId);
    const photo = await writePhotoFiles(job, style, dependencies);
    await photoStore.addPhoto(photo);
    void discardPaths(fileStore, [job.sourcePath]);
    return photo;
  } catch (error) {
    await discardPartialPhoto(job, dependencies);
    throw error;
  }
}
