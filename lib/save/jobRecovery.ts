import { DEFAULT_SCENE_ID } from "../catalog/scenes";
import { getFreeStyle } from "../catalog/styles";
import type { PhotoStore } from "../photos/photoStore";
import type { ExportPolicy } from "../plan/planRules";
import type { PlanStore } from "../plan/planStore";
import { discardPaths } from "../storage/discardFiles";
import type { DocumentPath } from "../storage/fileStore";
import { listKeys } from "../storage/keyValueStore";
import type { PersistentStorage } from "../storage/persistentStorage";
import { readRecords } from "../storage/readRecords";
import { compareJobs, type ExportJob } from "./exportJob";
import { JOB_KEY_PREFIX, jobRecord } from "./jobRecord";
import { parseSourcePath, SOURCE_DIRECTORY } from "./sourcePath";

/** At this `interruptionCount` a job fails, since its export may be the cause. */
const MAXIMUM_INTERRUPTION_COUNT = 3;

export interface RecoveryDependencies extends PersistentStorage {
  photoStore: PhotoStore;
  planStore: PlanStore;
}

/** Uses the settings of another frame of the capture, or else scene detection. */
function createJobForSource(
  sourcePath: DocumentPath,
  storedJobs: ExportJob[],
  policy: ExportPolicy,
): ExportJob {
  const identity = parseSourcePath(sourcePath, new Date());
  return {
    burstId: null,
    renderSettings: {
      styleId: getFreeStyle(DEFAULT_SCENE_ID).id,
      aspectRatio: null,
    },
    needsDetection: true,
    policy,
    usageDate: null,
    ...storedJobs.find(({ captureId }) => captureId === identity.captureId),
    ...identity,
    sourcePath,
    status: "capturing",
    failure: null,
    interruptionCount: 0,
  };
}

/** Checks the files too, since iOS can persist a record whose `setItem` rejected. */
async function isPhotoComplete(
  job: ExportJob,
  { fileStore, photoStore }: RecoveryDependencies,
): Promise<boolean> {
  const photo = (await photoStore.readPhotos([job])).at(0);
  if (photo === undefined) return false;
  return [
    photo.styledPath,
    photo.originalPath,
    photo.unstyledPreviewPath,
    photo.thumbPath,
  ].every(
    (path) =>
      path === null ||
      fileStore.getByteCount(fileStore.resolveUri(path)) !== null,
  );
}

/** Returns the state in which an unsaved `job` starts a new launch. */
function resumeJob(job: ExportJob): ExportJob {
  if (job.status === "capturing" || job.failure === "saveFailed") return job;
  const interruptionCount =
    job.interruptionCount + (job.status === "exporting" ? 1 : 0);
  return interruptionCount < MAXIMUM_INTERRUPTION_COUNT
    ? { ...job, interruptionCount, status: "queued", failure: null }
    : { ...job, interruptionCount, status: "failed", failure: "saveFailed" };
}

/**
 * Returns a job for every stored job and every source file, except those of this
 * launch's captures. It deletes a source only if its photo is complete.
 */
export async function recoverJobs(
  isNewCapture: (captureId: string) => boolean,
  dependencies: RecoveryDependencies,
): Promise<ExportJob[]> {
  const { fileStore, keyValueStore, planStore } = dependencies;
  const sourcePaths = await fileStore.listPaths(SOURCE_DIRECTORY);
  const keys = await listKeys(keyValueStore, JOB_KEY_PREFIX);
  const storedJobs = (
    await readRecords(keyValueStore, keys, jobRecord)
  ).values.flat();
  const { exportPolicy } = planStore.state.getState();
  const unstoredJobs = sourcePaths
    .filter((path) => !storedJobs.some((job) => job.sourcePath === path))
    .map((path) => createJobForSource(path, storedJobs, exportPolicy));

  async function recoverJob(job: ExportJob): Promise<ExportJob> {
    if (
      sourcePaths.includes(job.sourcePath) &&
      !(await isPhotoComplete(job, dependencies))
    )
      return resumeJob(job);
    await discardPaths(fileStore, [job.sourcePath]);
    return { ...job, status: "saved", failure: null };
  }

  return Promise.all(
    [...storedJobs, ...unstoredJobs]
      .filter(({ captureId }) => !isNewCapture(captureId))
      .sort(compareJobs)
      .map(recoverJob),
  );
}
