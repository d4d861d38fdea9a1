import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import { getPhotoPaths, type Photo, type PhotoIdentity } from "../photos/photo";
import type { PhotoStore } from "../photos/photoStore";
import type { Services } from "../services";
import { discardFiles } from "../storage/discardFiles";
import { writeRecord } from "../storage/storedRecord";
import type { StyleLoader } from "../styling/styleLoader";
import type { UsageStore } from "../usage/usageStore";
import type { Capture } from "./capture";
import { classifySaveFailure, type SaveFailure } from "./classifySaveFailure";
import {
  createExportJob,
  getJobKey,
  getSourcePath,
  recoverStoredJobs,
  type ExportJob,
  type ExportQuality,
  type UnfinishedJob,
} from "./exportJob";
import { writePhotoFiles } from "./writePhotoFiles";

export type FailureResolution = "retry" | "discard";

interface FailedJob {
  failure: SaveFailure;
  unsavedFrameCount: number;
  resolve: (resolution: FailureResolution) => void;
}

export interface ExportQueue {
  /** The jobs that wait for `resolveFailedJobs`. */
  failedJobs: StoreApi<FailedJob[]>;
  /**
   * Counts a free user's `capture` synchronously. Resolves to its photos once
   * every frame is saved or the user has discarded the rest.
   */
  enqueueCapture(capture: Capture, quality: ExportQuality): Promise<Photo[]>;
  /** Resolves once the jobs that earlier launches stored are finished. */
  resumedJobs: Promise<unknown>;
  resolveFailedJobs(resolution: FailureResolution): void;
}

interface ExportQueueDependencies {
  services: Services;
  photoStore: PhotoStore;
  styleLoader: StyleLoader;
  usageStore: UsageStore;
  onPhotoSaved: (photo: Photo) => void;
}

export function createExportQueue({
  services,
  photoStore,
  styleLoader,
  usageStore,
  onPhotoSaved,
}: ExportQueueDependencies): ExportQueue {
  const { fileStore, keyValueStore } = services;
  const failedJobs = createStore<FailedJob[]>(() => []);
  // One frame at a time, so that a burst needs the memory of one photo.
  const runExclusively = pLimit(1);
  const recovery = recoverStoredJobs(services).catch((error: unknown) => {
    logger.error("Failed to read the stored export jobs", { error });
    return [];
  });

  function discardPaths(paths: string[]): Promise<void> {
    return discardFiles(
      fileStore,
      paths.map((path) => fileStore.resolveUri(path)),
    );
  }

  /** Safe to repeat after a failure. */
  async function storeJob(job: ExportJob, frameUris: string[]): Promise<void> {
    // Recovery would take the files of a half-stored job for orphans.
    await recovery;
    for (const [index, uri] of frameUris.entries()) {
      const isMoved = fileStore.getByteCount(uri) === null;
      if (!isMoved)
        await fileStore.moveFile(uri, getSourcePath(job.frames[index].id));
    }
    await writeRecord(keyValueStore, getJobKey(job), job);
  }

  async function removeJob(job: ExportJob): Promise<void> {
    await discardPaths(job.frames.map(({ id }) => getSourcePath(id)));
    // A job without sources has nothing to do, and the next launch removes it.
    await keyValueStore.removeItem(getJobKey(job)).catch((error: unknown) =>
      logger.info("Failed to remove a finished export job", {
        jobId: job.id,
        error,
      }),
    );
  }

  async function saveFrame(
    job: ExportJob,
    frame: PhotoIdentity,
  ): Promise<Photo> {
    try {
      const style = await styleLoader.loadStyle(job.styleId);
      const photo = await writePhotoFiles(job, frame, style, services);
      await photoStore.addPhoto(photo);
      return photo;
    } catch (error) {
      await discardPaths(Object.values(getPhotoPaths(frame.id)));
      throw error;
    }
  }

  function waitForResolution(
    error: unknown,
    unsavedFrameCount: number,
  ): Promise<FailureResolution> {
    const failure = classifySaveFailure(error, fileStore);
    return new Promise((resolve) => {
      failedJobs.setState(
        (jobs) => [...jobs, { failure, unsavedFrameCount, resolve }],
        true,
      );
    });
  }

  async function runJob(
    { job, unsavedFrames }: UnfinishedJob,
    frameUris: string[],
  ): Promise<Photo[]> {
    const photos: Photo[] = [];
    while (photos.length < unsavedFrames.length) {
      try {
        await storeJob(job, frameUris);
        for (const frame of unsavedFrames.slice(photos.length)) {
          const photo = await runExclusively(saveFrame, job, frame);
          photos.push(photo);
          await discardPaths([getSourcePath(frame.id)]);
          onPhotoSaved(photo);
        }
      } catch (error) {
        const unsavedFrameCount = unsavedFrames.length - photos.length;
        const resolution = await waitForResolution(error, unsavedFrameCount);
        if (resolution === "discard") break;
        usageStore.rewriteCounts();
      }
    }
    await discardFiles(fileStore, frameUris);
    await removeJob(job);
    const hasSavedNothing =
      photos.length === 0 && unsavedFrames.length === job.frames.length;
    if (hasSavedNothing && !job.isPro)
      usageStore.changeCount(job.source, job.usageDate, -1);
    return photos;
  }

  function enqueueCapture(
    capture: Capture,
    quality: ExportQuality,
  ): Promise<Photo[]> {
    const job = createExportJob(capture, quality);
    if (!job.isPro) usageStore.changeCount(job.source, job.usageDate, 1);
    return runJob({ job, unsavedFrames: job.frames }, capture.frameUris);
  }

  function resolveFailedJobs(resolution: FailureResolution): void {
    const jobs = failedJobs.getState();
    failedJobs.setState([], true);
    jobs.forEach(({ resolve }) => resolve(resolution));
  }

  const resumedJobs = recovery.then((jobs) =>
    Promise.all(jobs.map((job) => runJob(job, []))),
  );

  return { failedJobs, enqueueCapture, resumedJobs, resolveFailedJobs };
}
