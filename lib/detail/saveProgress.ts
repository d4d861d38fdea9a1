import type { Shot } from "../camera/shotStore";
import { isJobActive, type ExportJob } from "../save/exportJob";

/** "none" means that no further photo of the capture will appear. */
export type SaveProgress = "saving" | "failed" | "none";

export function getSaveProgress(
  captureId: string,
  jobs: ExportJob[],
  shots: Shot[],
): SaveProgress {
  const captureJobs = jobs.filter((job) => job.captureId === captureId);
  const isShotRunning = shots.some(
    (shot) => shot.captureId === captureId && shot.status !== "ended",
  );
  if (isShotRunning || captureJobs.some(isJobActive)) return "saving";
  return captureJobs.some(({ status }) => status === "failed")
    ? "failed"
    : "none";
}
