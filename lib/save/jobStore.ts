import { createStore, type StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import type { KeyValueStore } from "../storage/keyValueStore";
import { compareJobs, queueCaptureJobs, type ExportJob } from "./exportJob";
import { JOB_KEY_PREFIX, jobRecord } from "./jobRecord";

/**
 * Each change updates `state` synchronously and resolves to whether it was also
 * stored. None rejects, since `recoverJobs` needs only a job's source file.
 */
interface JobStore {
  /** Oldest first. */
  state: StoreApi<ExportJob[]>;
  getCaptureJobs(captureId: string): ExportJob[];
  setCaptureJobs(captureId: string, jobs: ExportJob[]): Promise<boolean>;
  updateJob(job: ExportJob, changes: Partial<ExportJob>): Promise<boolean>;
  /** Changes only `state`, since the next launch also queues a stored "capturing" job. */
  queueJobs(captureId: string): void;
}

export function createJobStore(keyValueStore: KeyValueStore): JobStore {
  const state = createStore<ExportJob[]>(() => []);

  function getCaptureJobs(captureId: string): ExportJob[] {
    return state.getState().filter((job) => job.captureId === captureId);
  }

  function publishJobs(captureId: string, jobs: ExportJob[]): void {
    const otherJobs = state
      .getState()
      .filter((job) => job.captureId !== captureId);
    state.setState([...otherJobs, ...jobs].sort(compareJobs), true);
  }

  async function setCaptureJobs(
    captureId: string,
    jobs: ExportJob[],
  ): Promise<boolean> {
    publishJobs(captureId, jobs);
    const key = JOB_KEY_PREFIX + captureId;
    try {
      if (jobs.length === 0) await keyValueStore.multiRemove([key]);
      else await keyValueStore.setItem(key, jobRecord.serializeValue(jobs));
      return true;
    } catch (error) {
      logger.info("Failed to store export jobs", { captureId, error });
      return false;
    }
  }

  function updateJob(
    { id, captureId }: ExportJob,
    changes: Partial<ExportJob>,
  ): Promise<boolean> {
    return setCaptureJobs(
      captureId,
      getCaptureJobs(captureId).map((job) =>
        job.id === id ? { ...job, ...changes } : job,
      ),
    );
  }

  function queueJobs(captureId: string): void {
    publishJobs(captureId, queueCaptureJobs(getCaptureJobs(captureId)));
  }

  return { state, getCaptureJobs, setCaptureJobs, updateJob, queueJobs };
}
