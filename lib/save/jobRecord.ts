import { defineRecord } from "../storage/defineRecord";
import { exportJobSchema } from "./exportJob";

export const JOB_KEY_PREFIX = "scenetone/export-job/";

interface Version1Job {
  id: string;
  source: string;
  styleId: string;
  burstId: string | null;
  frames: { id: string; createdAt: string }[];
  isPro: boolean;
  keepsOriginal: boolean;
  usageDate: string;
}

function splitVersion1Job(job: Version1Job): unknown[] {
  return job.frames.map((frame) => ({
    ...frame,
    captureId: job.id,
    source: job.source,
    burstId: job.burstId,
    sourcePath: `sources/${frame.id}.jpg`,
    renderSettings: { styleId: job.styleId, aspectRatio: null },
    needsDetection: false,
    policy: {
      maximumLongEdge: job.isPro ? null : 2048,
      hasWatermark: !job.isPro,
      keepsOriginal: job.keepsOriginal,
    },
    usageDate: job.isPro ? null : job.usageDate,
    status: "queued",
    failure: null,
    interruptionCount: 0,
  }));
}

/** The jobs of one capture, stored at `JOB_KEY_PREFIX` + `captureId`. */
export const jobRecord = defineRecord({
  schema: exportJobSchema.array(),
  version: 2,
  migrations: { 1: splitVersion1Job },
});
