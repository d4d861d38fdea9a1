import pLimit from "p-limit";

import type { Plan } from "../plan/planStore";
import type { FileUri } from "../storage/fileStore";
import type { Capture } from "./capture";
import { checkSaveEligibility } from "./checkSaveEligibility";
import { createExportJob } from "./exportJob";
import {
  createPendingCaptureStore,
  type CaptureSaverDependencies,
  type PendingCaptureStore,
} from "./pendingCaptures";

/** Receives the frames of one capture as they are taken. */
interface CaptureWriter {
  /** Takes ownership of the temporary file `frameUri`. */
  addFrame(frameUri: FileUri): Promise<void>;
  /** Starts the exports, or adds the capture to `pendingCaptures`. */
  finishCapture(): Promise<void>;
}

/** The one save path of the camera, imports and restyles. No method rejects. */
export interface CaptureSaver extends Omit<PendingCaptureStore, "holdCapture"> {
  startCapture(capture: Capture): CaptureWriter;
  /** Resolves once `frameUris` are queued or pending. */
  saveCapture(capture: Capture, frameUris: FileUri[]): Promise<void>;
}

export function createCaptureSaver(
  dependencies: CaptureSaverDependencies,
): CaptureSaver {
  const { exportQueue, planStore } = dependencies;
  // Each eligibility check must see the count of the capture before it.
  const runExclusively = pLimit(1);
  const { holdCapture, ...pendingCaptureStore } = createPendingCaptureStore(
    dependencies,
    runExclusively,
  );

  function startCapture(capture: Capture): CaptureWriter {
    const frameUris: FileUri[] = [];
    /** The plan before the first frame was counted, which applies to every frame. */
    let plan: Plan | undefined;

    async function addFrame(frameUri: FileUri): Promise<void> {
      plan ??= planStore.getPlanAt(capture.pressedAt);
      if (checkSaveEligibility(capture, plan) === "allowed")
        await exportQueue.addJob(
          createExportJob(capture, frameUris.length, plan),
          frameUri,
        );
      frameUris.push(frameUri);
    }

    async function finishCapture(): Promise<void> {
      if (plan === undefined) return;
      if (checkSaveEligibility(capture, plan) === "allowed")
        exportQueue.startJobs(capture.id);
      else await holdCapture({ ...capture, frameUris });
    }

    return {
      addFrame: (frameUri) => runExclusively(addFrame, frameUri),
      finishCapture: () => runExclusively(finishCapture),
    };
  }

  function saveCapture(capture: Capture, frameUris: FileUri[]): Promise<void> {
    const writer = startCapture(capture);
    for (const uri of frameUris) void writer.addFrame(uri);
    return writer.finishCapture();
  }

  return { ...pendingCaptureStore, startCapture, saveCapture };
}
