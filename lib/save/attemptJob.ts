import type { LimitFunction } from "p-limit";

import { getPhotoPaths, type Photo, type PhotoIdentity } from "../photos/photo";
import type { PhotoStore } from "../photos/photoStore";
import type { StyleLoader } from "../rendering/styleLoader";
import { discardPaths } from "../storage/discardFiles";
import type { PersistentStorage } from "../storage/persistentStorage";
import { classifySaveFailure, type SaveFailure } from "./classifySaveFailure";
import type { ExportJob, JobProgress } from "./exportJob";
import { getSourcePath, storeJob } from "./jobStorage";
import { writePhotoFiles, type PhotoFileServices } from "./writePhotoFiles";

export interface AttemptDependencies {
  services: PersistentStorage & PhotoFileServices;
  photoStore: PhotoStore;
  styleLoader: StyleLoader;
  /** Runs one frame at a time, so that a burst needs the memory of one photo. */
  runExclusively: LimitFunction;
  onPhotoSaved: (photo: Photo) => void;
}

async function saveFrame(
  job: ExportJob,
  frame: PhotoIdentity,
  { photoStore, services, styleLoader }: AttemptDependencies,
): Promise<Photo> {
  try {
    const style = await styleLoader.loadStyle(job.styleId);
    const photo = await writePhotoFiles(job, frame, style, services);
    await photoStore.addPhoto(photo);
    await discardPaths(services.fileStore, [getSourcePath(frame.id)]);
    return photo;
  } catch (error) {
    await discardPaths(
      services.fileStore,
      Object.values(getPhotoPaths(frame.id)),
    );
    throw error;
  }
}

/**
 * Stores the job and saves its unsaved frames, updating `progress`. Resolves to
 * the last failure, or null. Only a full disk skips the frames after a failure.
 */
export async function attemptJob(
  progress: JobProgress,
  dependencies: AttemptDependencies,
): Promise<SaveFailure | null> {
  const { runExclusively, services, onPhotoSaved } = dependencies;
  try {
    await storeJob(progress, services);
  } catch (error) {
    return classifySaveFailure(error, services.fileStore);
  }

  let failure: SaveFailure | null = null;
  for (const frame of progress.unsavedFrames) {
    try {
      const photo = await runExclusively(
        saveFrame,
        progress.job,
        frame,
        dependencies,
      );
      progress.unsavedFrames.delete(frame);
      progress.savedPhotos.push(photo);
      onPhotoSaved(photo);
    } catch (error) {
      failure = classifySaveFailure(error, services.fileStore);
      if (failure === "diskFull") break;
    }
  }
  return failure;
}
