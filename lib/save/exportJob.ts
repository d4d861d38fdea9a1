import { z } from "zod";

import { createId } from "../createId";
import { photoSchema, type Photo, type PhotoIdentity } from "../photos/photo";
import { formatLocalDate } from "../plan/dailyLimits";
import type { FileUri } from "../storage/fileStore";
import type { Capture } from "./capture";

export const exportJobSchema = photoSchema
  .pick({ id: true, source: true, styleId: true, burstId: true })
  .extend({
    /** Each frame's identity becomes its photo's, so repeating a job is harmless. */
    frames: photoSchema.pick({ id: true, createdAt: true }).array(),
    isPro: z.boolean(),
    keepsOriginal: z.boolean(),
    /** The local date whose quota a free user's job uses. */
    usageDate: z.iso.date(),
    /** The number of later launches that have found the job unfinished. */
    resumeCount: z.int(),
  });

export type ExportJob = z.infer<typeof exportJobSchema>;

export type ExportQuality = Pick<ExportJob, "isPro" | "keepsOriginal">;

/** The mutable state of a job in this launch. */
export interface JobProgress {
  job: ExportJob;
  /** Where the frames were captured to. Empty for a job of an earlier launch. */
  temporaryUris: FileUri[];
  unsavedFrames: Set<PhotoIdentity>;
  savedPhotos: Photo[];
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
    resumeCount: 0,
    // The 1 ms offsets keep the frames of a burst in order.
    frames: capture.frameUris.map((_uri, index) => ({
      id: createId(),
      createdAt: new Date(capture.pressedAt.getTime() + index).toISOString(),
    })),
  };
}

export function createJobProgress(
  job: ExportJob,
  unsavedFrames: PhotoIdentity[],
  temporaryUris: FileUri[],
): JobProgress {
  return {
    job,
    temporaryUris,
    unsavedFrames: new Set(unsavedFrames),
    savedPhotos: [],
  };
}
