import { logger } from "../logger";
import { getPhotoKey, type PhotoIdentity } from "../photos/photo";
import { discardFiles, discardPaths } from "../storage/discardFiles";
import type { DocumentPath } from "../storage/fileStore";
import type { PersistentStorage } from "../storage/persistentStorage";
import { listKeys, readRecords, writeRecord } from "../storage/storedRecord";
import {
  createJobProgress,
  exportJobSchema,
  type JobProgress,
} from "./exportJob";

const JOB_KEY_PREFIX = "scenetone/export-job/";
const SOURCE_DIRECTORY = "sources";

/** A file at this path that no stored job needs is deleted at the next launch. */
export function getSourcePath(frameId: string): DocumentPath {
  return `${SOURCE_DIRECTORY}/${frameId}.jpg`;
}

/** Moves the frames to their source paths, then stores the job. Safe to repeat. */
export async function storeJob(
  { job, temporaryUris }: JobProgress,
  { fileStore, keyValueStore }: PersistentStorage,
): Promise<void> {
  for (const [index, uri] of temporaryUris.entries()) {
    const isMoved = fileStore.getByteCount(uri) === null;
    if (!isMoved)
      await fileStore.moveFile(uri, getSourcePath(job.frames[index].id));
  }
  await writeRecord(keyValueStore, `${JOB_KEY_PREFIX}${job.id}`, job);
}

/** Never rejects: the next launch removes a job that has no sources left. */
export async function removeJob(
  { job, temporaryUris }: JobProgress,
  { fileStore, keyValueStore }: PersistentStorage,
): Promise<void> {
  await discardFiles(fileStore, temporaryUris);
  await discardPaths(
    fileStore,
    job.frames.map(({ id }) => getSourcePath(id)),
  );
  try {
    await keyValueStore.removeItem(`${JOB_KEY_PREFIX}${job.id}`);
  } catch (error) {
    logger.info("Failed to remove an export job", { jobId: job.id, error });
  }
}

/** Returns the jobs of earlier launches and deletes the sources that none needs. */
export async function recoverStoredJobs({
  fileStore,
  keyValueStore,
}: PersistentStorage): Promise<JobProgress[]> {
  const unneededPaths = new Set(await fileStore.listPaths(SOURCE_DIRECTORY));
  const keys = await listKeys(keyValueStore, JOB_KEY_PREFIX);
  const recoveredJobs: JobProgress[] = [];
  for (const job of await readRecords(keyValueStore, keys, exportJobSchema)) {
    const unsavedFrames: PhotoIdentity[] = [];
    for (const frame of job.frames) {
      const sourcePath = getSourcePath(frame.id);
      const isSaved =
        (await keyValueStore.getItem(getPhotoKey(frame))) !== null;
      if (isSaved || !unneededPaths.has(sourcePath)) continue;
      unneededPaths.delete(sourcePath);
      unsavedFrames.push(frame);
    }
    const resumedJob = { ...job, resumeCount: job.resumeCount + 1 };
    recoveredJobs.push(createJobProgress(resumedJob, unsavedFrames, []));
  }
  // A job that does not parse may own any of the remaining files.
  if (recoveredJobs.length === keys.length)
    await discardPaths(fileStore, [...unneededPaths]);
  return recoveredJobs;
}
