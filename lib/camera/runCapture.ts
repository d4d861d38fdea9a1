import { logger } from "../logger";
import type { NoticeStore } from "../notices";
import type { PlanStore } from "../plan/planStore";
import type { Capture } from "../save/capture";
import type { CaptureSaver } from "../save/captureSaver";
import { checkSaveEligibility } from "../save/checkSaveEligibility";
import { isJobActive } from "../save/exportJob";
import type { ExportQueue } from "../save/exportQueue";
import type { FileStore } from "../storage/fileStore";
import { isDiskSpaceLow } from "../storage/isDiskSpaceLow";
import { waitForState } from "../waitForState";
import type { CameraSession, FlashMode } from "./camera";
import { captureBurst } from "./captureBurst";
import { captureWithTimeout } from "./captureWithTimeout";
import type { ShotStore } from "./shotStore";

export interface CaptureCamera extends Pick<CameraSession, "capturePhoto"> {
  /** Applies to the first frame only. */
  flashMode: FlashMode;
  /** Resolves to `Shot.thumbnailUri`. */
  readThumbnail(): Promise<string | null>;
}

export interface Burst {
  /** Ends the burst. */
  signal: AbortSignal;
  onFrameCaptured: (frameCount: number) => void;
}

export interface CaptureDependencies {
  captureSaver: CaptureSaver;
  exportQueue: ExportQueue;
  fileStore: FileStore;
  noticeStore: NoticeStore;
  planStore: PlanStore;
  shotStore: ShotStore;
}

async function endShotAfterExport(
  captureId: string,
  { exportQueue, shotStore }: CaptureDependencies,
): Promise<void> {
  await waitForState(
    exportQueue.jobs,
    (jobs) =>
      !jobs.some((job) => job.captureId === captureId && isJobActive(job)),
  );
  shotStore.updateShot(captureId, { status: "ended" });
}

/**
 * Takes one photo, or a `burst`, and passes each frame to `captureSaver` as it
 * arrives. Resolves once the frames are queued or pending, and never rejects.
 */
export async function runCapture(
  capture: Capture,
  camera: CaptureCamera,
  burst: Burst | null,
  dependencies: CaptureDependencies,
): Promise<void> {
  const { fileStore, noticeStore, planStore, shotStore } = dependencies;
  const writer = dependencies.captureSaver.startCapture(capture);
  const plan = planStore.getPlanAt(capture.pressedAt);
  const isAllowed = checkSaveEligibility(capture, plan) === "allowed";
  let frameCount = 0;

  async function captureFrame(): Promise<void> {
    const frameUri = await captureWithTimeout(
      camera.capturePhoto(frameCount === 0 ? camera.flashMode : "off"),
      fileStore,
    );
    frameCount += 1;
    if (isAllowed) shotStore.updateShot(capture.id, { status: "saving" });
    burst?.onFrameCaptured(frameCount);
    void writer.addFrame(frameUri);
  }

  shotStore.addShot(capture.id);
  camera.readThumbnail().then(
    (thumbnailUri) => shotStore.updateShot(capture.id, { thumbnailUri }),
    (error: unknown) => logger.error("readThumbnail failed", { error }),
  );
  try {
    await (burst ? captureBurst(captureFrame, burst.signal) : captureFrame());
  } catch (error) {
    logger.error("Failed to capture a photo", { frameCount, error });
    if (frameCount > 0) noticeStore.showNotice("burstFailed");
    else if (isDiskSpaceLow(fileStore))
      noticeStore.showNotice("captureDiskFull");
    else noticeStore.showNotice("captureFailed");
  }
  await writer.finishCapture();
  void endShotAfterExport(capture.id, dependencies);
}
