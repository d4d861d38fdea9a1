import { z } from "zod";

import { createId } from "../createId";
import { getPhotoKey, photoSchema, type PhotoIdentity } from "../photos/photo";
import type { Services } from "../services";
import { discardFiles } from "../storage/discardFiles";
import { listKeys, readRecords } from "../storage/storedRecord";
import { formatLocalDate } from "../usage/dailyLimits";
import type { Capture } from "./capture";

const JOB_KEY_PREFIX = "scenetone/export-job/";
const SOURCE_DIRECTORY = "sources";

const exportJobSchema = photoSchema
  .pick({ id: true, source: true, styleId: true, burstId: true })
  .extend({
    /** Each frame's identity becomes its photo's, so repeating a job is harmless. */
    frames: photoSchema.pick({ id: true, createdAt: true }).array(),
    isPro: z.boolean(),
    keepsOriginal: z.boolean(),
    /** The local date whose quota a free user's job uses. */
    usageDate: z.iso.date(),
  });

export type ExportJob = z.infer<typeof exportJobSchema>;

export type ExportQuality = Pick<ExportJob, "isPro" | "keepsOriginal">;

export interface UnfinishedJob {
  job: ExportJob;
  unsavedFrames: PhotoIdentity[];
}

export function getJobKey(job: ExportJob): string {
  return `${JOB_KEY_PREFIX}${job.id}`;
}

/** A file at this path that no stored job needs is deleted at the next launch. */
export function getSourcePath(frameId: string): string {
  return `${SOURCE_DIRECTORY}/${frameId}.jpg`;
}

export function createExportJob(
  capture: Capture,
  quality: ExportQuality,
): ExportJob {
  const id = createId();
  return {
    ...quality,
    id,
    source: capture.source,
    styleId: capture.styleId,
    burstId: capture.isBurst ? id : null,
    usageDate: formatLocalDate(capture.pressedAt),
    // The 1 ms offsets keep the frames of a burst in order.
    frames: capture.frameUris.map((_uri, index) => ({
      id: createId(),
      createdAt: new Date(capture.pressedAt.getTime() + index).toISOString(),
    })),
  };
}

/** Returns the jobs of earlier launches and deletes the sources that none needs. */
export async function recoverStoredJobs({
  fileStore,
  keyValueStore,
}: Pick<Services, "fileStore" | "keyValueStore">): Promise<UnfinishedJob[]> {
  const unneededPaths = new Set(await fileStore.listPaths(SOURCE_DIRECTORY));
  const keys = await listKeys(keyValueStore, JOB_KEY_PREFIX);
  const unfinishedJobs: UnfinishedJob[] = [];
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
    unfinishedJobs.push({ job, unsavedFrames });
  }
  // A job that does not parse may own any of the remaining files.
  if (unfinishedJobs.length === keys.length) {
    await discardFiles(
      fileStore,
      [...unneededPaths].map((path) => fileStore.resolveUri(path)),
    );
  }
  return unfinishedJobs;
}
