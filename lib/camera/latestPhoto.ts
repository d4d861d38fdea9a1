import type { Photo } from "../photos/photo";
import { isJobActive, type ExportJob } from "../save/exportJob";
import type { Shot } from "./shotStore";

/**
 * Returns the id of the newest photo, which may still be capturing or saving. A failed
 * capture ranks last, since the button shows the thumbnail of `newestSavedPhoto`.
 */
export function getLatestPhotoId(
  shots: Shot[],
  jobs: ExportJob[],
  newestSavedPhoto: Photo | undefined,
): string | undefined {
  return (
    shots.findLast(({ status }) => status !== "ended")?.captureId ??
    jobs.findLast(isJobActive)?.captureId ??
    newestSavedPhoto?.id ??
    jobs.findLast(({ status }) => status === "failed")?.captureId
  );
}
