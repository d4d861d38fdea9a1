import { z } from "zod";

import { renderSettingsSchema } from "../catalog/renderSettings";
import { createId } from "../createId";
import { photoSchema } from "../photos/photo";
import { exportPolicySchema } from "../plan/planRules";
import type { Plan } from "../plan/planStore";
import { documentPathSchema } from "../storage/fileStore";
import type { Capture } from "./capture";
import { SAVE_FAILURES } from "./saveFailure";
import { getSourcePath } from "./sourcePath";

/** `id` and `createdAt` become the photo's, so repeating a job is idempotent. */
export const exportJobSchema = photoSchema
  .pick({ id: true, createdAt: true, source: true, burstId: true })
  .extend({
    captureId: z.string(),
    sourcePath: documentPathSchema,
    renderSettings: renderSettingsSchema,
    /** Replaces the style with the free style of the scene detected in the source. */
    needsDetection: z.boolean(),
    policy: exportPolicySchema,
    /** The local date on which the capture counts, if it does. */
    usageDate: z.iso.date().nullable(),
    /**
     * - `capturing`: more frames of the capture may follow.
     * - `saved`: the photo exists, and the capture awaits its library copy.
     * - `failed`: awaits `retryJob` or `discardJob`.
     */
    status: z.enum(["capturing", "queued", "exporting", "saved", "failed"]),
    /** Set while `status` is "failed". */
    failure: z.enum(SAVE_FAILURES).nullable(),
    /** The number of times that the process ended while `status` was "exporting". */
    interruptionCount: z.int(),
  });

/** The export of one frame. */
export type ExportJob = z.infer<typeof exportJobSchema>;

export function createExportJob(
  capture: Capture,
  frameIndex: number,
  { exportPolicy, usageDate }: Pick<Plan, "exportPolicy" | "usageDate">,
): ExportJob {
  const identity = {
    id: frameIndex === 0 ? capture.id : createId(),
    captureId: capture.id,
    source: capture.source,
    // The 1 ms offsets keep the frames of a burst adjacent and in order.
    createdAt: new Date(capture.pressedAt.getTime() + frameIndex).toISOString(),
  };
  return {
    ...identity,
    burstId: null,
    sourcePath: getSourcePath(identity),
    renderSettings: capture.renderSettings,
    needsDetection: capture.needsDetection ?? false,
    policy: {
      ...exportPolicy,
      keepsOriginal: exportPolicy.keepsOriginal && !capture.isDownscaled,
    },
    usageDate,
    status: "capturing",
    failure: null,
    interruptionCount: 0,
  };
}

/** Whether `job` will proceed without user input. */
export function isJobActive({ status }: ExportJob): boolean {
  return status !== "saved" && status !== "failed";
}

/** Queues all `jobs` of one capture once its last frame exists. */
export function queueCaptureJobs(jobs: ExportJob[]): ExportJob[] {
  return jobs.map((job) =>
    job.status === "capturing"
      ? {
          ...job,
          status: "queued",
          burstId: jobs.length > 1 ? job.captureId : null,
        }
      : job,
  );
}

/** Orders jobs as their frames were taken. */
export function compareJobs(first: ExportJob, second: ExportJob): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}
