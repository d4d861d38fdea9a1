import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import type { Photo } from "../photos/photo";
import type { UsageStore } from "../plan/usageStore";
import { attemptJob, type AttemptDependencies } from "./attemptJob";
import type { Capture } from "./capture";
import type { SaveFailure } from "./classifySaveFailure";
import {
  createExportJob,
  createJobProgress,
  type ExportQuality,
  type JobProgress,
} from "./exportJob";
import { recoverStoredJobs, removeJob } from "./jobStorage";

/** A job that outlasts more launches may be what kills the app, so the user decides. */
const MAXIMUM_RESUME_COUNT = 2;

export type FailureResolution = "retry" | "discard";

interface FailedJob {
  failure: SaveFailure;
  unsavedFrameCount: number;
  resolve: (resolution: FailureResolution) => void;
}

export interface ExportQueue {
  /** The number of jobs that are saving or queued to save. */
  activeJobCount: StoreApi<number>;
  /** The jobs that wait for `resolveFailedJobs`. */
  failedJobs: StoreApi<FailedJob[]>;
  /**
   * Counts a free user's `capture` synchronously. Resolves to its photos once
   * every frame is saved or the user has discarded the rest.
   */
  enqueueCapture(capture: Capture, quality: ExportQuality): Promise<Photo[]>;
  resolveFailedJobs(resolution: FailureResolution): void;
}

interface ExportQueueDependencies extends Omit<
  AttemptDependencies,
  "runExclusively"
> {
  usageStore: UsageStore;
}

/** Also resumes the jobs that earlier launches stored. */
export function createExportQueue({
  usageStore,
  ...attemptDependencies
}: ExportQueueDependencies): ExportQueue {
  const dependencies = { ...attemptDependencies, runExclusively: pLimit(1) };
  const { services } = dependencies;
  const activeJobCount = createStore(() => 0);
  const failedJobs = createStore<FailedJob[]>(() => []);
  const recovery = recoverStoredJobs(services).catch((error: unknown) => {
    logger.error("Failed to read the stored export jobs", { error });
    return [];
  });

  function waitForResolution(
    failure: SaveFailure,
    unsavedFrameCount: number,
  ): Promise<FailureResolution> {
    return new Promise((resolve) => {
      failedJobs.setState(
        (jobs) => [...jobs, { failure, unsavedFrameCount, resolve }],
        true,
      );
    });
  }

  async function runAttempt(
    progress: JobProgress,
  ): Promise<SaveFailure | null> {
    activeJobCount.setState((count) => count + 1);
    const failure = await attemptJob(progress, dependencies);
    activeJobCount.setState((count) => count - 1);
    return failure;
  }

  async function runJob(progress: JobProgress): Promise<Photo[]> {
    const { job, unsavedFrames } = progress;
    // Recovery would take the files of a half-stored job for orphans.
    await recovery;
    let failure =
      job.resumeCount > MAXIMUM_RESUME_COUNT
        ? "saveFailed"
        : await runAttempt(progress);
    while (
      failure !== null &&
      unsavedFrames.size > 0 &&
      (await waitForResolution(failure, unsavedFrames.size)) === "retry"
    ) {
      usageStore.rewriteCounts();
      failure = await runAttempt(progress);
    }
    await removeJob(progress, services);
    const hasSavedNothing = unsavedFrames.size === job.frames.length;
    if (hasSavedNothing && !job.isPro)
      usageStore.changeCount(job.source, job.usageDate, -1);
    return progress.savedPhotos;
  }

  function enqueueCapture(
    capture: Capture,
    quality: ExportQuality,
  ): Promise<Photo[]> {
    const job = createExportJob(capture, quality);
    if (!job.isPro) usageStore.changeCount(job.source, job.usageDate, 1);
    return runJob(createJobProgress(job, job.frames, capture.frameUris));
  }

  function resolveFailedJobs(resolution: FailureResolution): void {
    const jobs = failedJobs.getState();
    failedJobs.setState([], true);
    jobs.forEach(({ resolve }) => resolve(resolution));
  }

  void recovery.then((jobs) => jobs.forEach(runJob));

  return { activeJobCount, failedJobs, enqueueCapture, resolveFailedJobs };
}
