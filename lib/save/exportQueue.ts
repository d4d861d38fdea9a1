import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";

import { getFreeStyle } from "../catalog/styles";
import { logger } from "../logger";
import { getCoverPhoto } from "../photos/bursts";
import type { LibrarySaver } from "../photos/librarySaver";
import type { Photo } from "../photos/photo";
import type { UsageStore } from "../plan/usageStore";
import { discardFiles } from "../storage/discardFiles";
import type { FileUri } from "../storage/fileStore";
import { queueCaptureJobs, type ExportJob } from "./exportJob";
import { recoverJobs, type RecoveryDependencies } from "./jobRecovery";
import { createJobStore } from "./jobStore";
import type { DetectPhotoScene } from "./photoSceneDetector";
import { getSaveFailure } from "./saveFailure";
import {
  discardPartialPhoto,
  savePhoto,
  type SaveDependencies,
} from "./savePhoto";

/** Exports one frame at a time, oldest first. No method rejects or waits for an export. */
export interface ExportQueue {
  /** Oldest first. */
  jobs: StoreApi<ExportJob[]>;
  /** Takes ownership of the temporary file `frameUri` and moves it to `job.sourcePath`. */
  addJob(job: ExportJob, frameUri: FileUri): Promise<void>;
  /** Starts the jobs of `captureId`. Call it after the last `addJob`. */
  startJobs(captureId: string): void;
  /** Does nothing unless the job has failed. */
  retryJob(jobId: string): Promise<void>;
  /** Does nothing unless the job has failed. Refunds a capture that saved no frame. */
  discardJob(jobId: string): Promise<void>;
}

interface ExportQueueDependencies
  extends SaveDependencies, RecoveryDependencies {
  detectPhotoScene: DetectPhotoScene;
  librarySaver: LibrarySaver;
  usageStore: UsageStore;
  onPhotoSaved: (photo: Photo) => void;
}

/** Also resumes the jobs of earlier launches. */
export function startExportQueue(
  dependencies: ExportQueueDependencies,
): ExportQueue {
  const { fileStore, librarySaver, photoStore, usageStore } = dependencies;
  const {
    state: jobs,
    getCaptureJobs,
    setCaptureJobs,
    updateJob,
    queueJobs,
  } = createJobStore(dependencies.keyValueStore);
  /** The frames that are not yet in the documents directory, by job id. */
  const temporaryUris = new Map<string, FileUri>();
  /** Whether `addJob` stored each capture of this launch, by capture id. */
  const addedCaptureWrites = new Map<string, Promise<boolean>>();
  const runExclusively = pLimit(1);

  function hasMovedFrame({ captureId }: ExportJob): boolean {
    return getCaptureJobs(captureId).some(({ id }) => !temporaryUris.has(id));
  }

  function changeCount({ source, usageDate }: ExportJob, delta: 1 | -1): void {
    if (usageDate !== null) usageStore.changeCount(source, usageDate, delta);
  }

  /** A capture counts when its first frame reaches the documents directory. */
  async function moveFrame(job: ExportJob): Promise<void> {
    const temporaryUri = temporaryUris.get(job.id);
    if (temporaryUri === undefined) return;
    await fileStore.moveFile(temporaryUri, job.sourcePath);
    if (!hasMovedFrame(job)) changeCount(job, 1);
    temporaryUris.delete(job.id);
  }

  /** Detects once for each capture, so that its frames share one style. */
  async function resolveStyle(job: ExportJob): Promise<ExportJob> {
    if (!job.needsDetection) return job;
    const sceneId = await dependencies.detectPhotoScene(
      fileStore.resolveUri(job.sourcePath),
    );
    const changes = {
      needsDetection: false,
      renderSettings: {
        ...job.renderSettings,
        styleId: getFreeStyle(sceneId).id,
      },
    };
    await setCaptureJobs(
      job.captureId,
      getCaptureJobs(job.captureId).map((other) => ({ ...other, ...changes })),
    );
    return { ...job, ...changes };
  }

  /** Removes the jobs after `autoSaveToLibrary`, so that the next launch can repeat it. */
  async function finishCaptureIfSaved(captureId: string): Promise<void> {
    const captureJobs = getCaptureJobs(captureId);
    if (captureJobs.some(({ status }) => status !== "saved")) return;
    const photos = await photoStore.readPhotos(captureJobs);
    if (photos.length > 0)
      await librarySaver.autoSaveToLibrary(getCoverPhoto(photos));
    await setCaptureJobs(captureId, []);
  }

  async function runJob(job: ExportJob): Promise<void> {
    const statusWrite = updateJob(job, { status: "exporting" });
    // A recovered job needs its status stored, or a fatal export would repeat at every launch.
    const isStored =
      (await addedCaptureWrites.get(job.captureId)) || (await statusWrite);
    try {
      await moveFrame(job);
      if (!isStored) throw new Error(`Failed to store job ${job.id}`);
      const photo = await savePhoto(await resolveStyle(job), dependencies);
      void updateJob(job, { status: "saved" });
      dependencies.onPhotoSaved(photo);
      void finishCaptureIfSaved(job.captureId);
    } catch (error) {
      const failure = getSaveFailure(fileStore);
      const logLevel = failure === "diskFull" ? "info" : "error";
      logger[logLevel]("Failed to save a photo", { jobId: job.id, error });
      await updateJob(job, { status: "failed", failure });
    }
  }

  async function runNextJob(): Promise<void> {
    const job = jobs.getState().find(({ status }) => status === "queued");
    if (job === undefined) return;
    await runJob(job);
    void runExclusively(runNextJob);
  }

  async function addJob(job: ExportJob, frameUri: FileUri): Promise<void> {
    const { captureId } = job;
    temporaryUris.set(job.id, frameUri);
    addedCaptureWrites.set(
      captureId,
      setCaptureJobs(captureId, [...getCaptureJobs(captureId), job]),
    );
    await moveFrame(job).catch((error: unknown) =>
      logger.info("moveFrame failed, and runJob repeats it", {
        jobId: job.id,
        error,
      }),
    );
  }

  function startJobs(captureId: string): void {
    queueJobs(captureId);
    void runExclusively(runNextJob);
  }

  function findFailedJob(jobId: string): ExportJob | undefined {
    return jobs
      .getState()
      .find(({ id, status }) => id === jobId && status === "failed");
  }

  async function retryJob(jobId: string): Promise<void> {
    const job = findFailedJob(jobId);
    if (job === undefined) return;
    usageStore.rewriteCounts();
    await updateJob(job, {
      status: "queued",
      failure: null,
      interruptionCount: 0,
    });
    void runExclusively(runNextJob);
  }

  async function discardJob(jobId: string): Promise<void> {
    const job = findFailedJob(jobId);
    if (job === undefined) return;
    const wasCounted = hasMovedFrame(job);
    void setCaptureJobs(
      job.captureId,
      getCaptureJobs(job.captureId).filter(({ id }) => id !== jobId),
    );
    if (wasCounted && !hasMovedFrame(job)) changeCount(job, -1);
    void finishCaptureIfSaved(job.captureId);
    await discardPartialPhoto(job, dependencies);
    await discardFiles(fileStore, [
      temporaryUris.get(jobId) ?? fileStore.resolveUri(job.sourcePath),
    ]);
  }

  async function resumeEarlierJobs(): Promise<void> {
    const earlierJobs = await recoverJobs(
      (captureId) => addedCaptureWrites.has(captureId),
      dependencies,
    );
    for (const captureId of new Set(earlierJobs.map((job) => job.captureId))) {
      const captureJobs = earlierJobs.filter(
        (job) => job.captureId === captureId,
      );
      void setCaptureJobs(captureId, queueCaptureJobs(captureJobs));
      void finishCaptureIfSaved(captureId);
    }
    await runNextJob();
  }

  runExclusively(resumeEarlierJobs).catch((error: unknown) =>
    logger.error("Failed to recover the export jobs", { error }),
  );

  return { jobs, addJob, startJobs, retryJob, discardJob };
}
