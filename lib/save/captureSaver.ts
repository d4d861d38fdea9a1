import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { getFreeStyle, getStyle } from "../catalog/styles";
import type { Plan, PlanStore } from "../plan/planStore";
import { discardFiles } from "../storage/discardFiles";
import type { FileStore, FileUri } from "../storage/fileStore";
import type { Capture } from "./capture";
import { checkSaveEligibility } from "./checkSaveEligibility";
import { createExportJob } from "./exportJob";
import type { ExportQueue } from "./exportQueue";

/** A capture that the plan does not allow. It is never persisted. */
export interface PendingCapture extends Capture {
  /** Temporary files, one for each frame. */
  frameUris: FileUri[];
}

/** Receives the frames of one capture as they are taken. */
export interface CaptureWriter {
  /** Takes ownership of the temporary file `frameUri`. */
  addFrame(frameUri: FileUri): Promise<void>;
  /** Starts the exports, or adds the capture to `pendingCaptures`. */
  finishCapture(): Promise<void>;
}

/** The one save path of the camera, imports and restyles. No method rejects. */
export interface CaptureSaver {
  /** Oldest first. All are saved when the plan becomes "pro". */
  pendingCaptures: StoreApi<PendingCapture[]>;
  startCapture(capture: Capture): CaptureWriter;
  /** Resolves once `frameUris` are queued or pending. */
  saveCapture(capture: Capture, frameUris: FileUri[]): Promise<void>;
  /** The captures that exceed the daily limit stay pending. */
  savePendingCapturesInFreeStyle(): Promise<void>;
  discardPendingCaptures(): Promise<void>;
}

interface CaptureSaverDependencies {
  exportQueue: ExportQueue;
  fileStore: FileStore;
  planStore: PlanStore;
}

function applyFreeStyle(capture: PendingCapture): PendingCapture {
  const { sceneId } = getStyle(capture.renderSettings.styleId);
  const styleId = getFreeStyle(sceneId).id;
  return { ...capture, renderSettings: { ...capture.renderSettings, styleId } };
}

export function createCaptureSaver({
  exportQueue,
  fileStore,
  planStore,
}: CaptureSaverDependencies): CaptureSaver {
  const pendingCaptures = createStore<PendingCapture[]>(() => []);
  // Each eligibility check must see the count of the capture before it.
  const runExclusively = pLimit(1);

  async function queueAllowedCaptures(
    captures: PendingCapture[],
  ): Promise<void> {
    for (const capture of captures) {
      const plan = planStore.getPlanAt(new Date());
      if (checkSaveEligibility(capture, plan) !== "allowed") continue;
      for (const [index, uri] of capture.frameUris.entries())
        await exportQueue.addJob(createExportJob(capture, index, plan), uri);
      await exportQueue.startJobs(capture.id);
      pendingCaptures.setState(
        (others) => others.filter(({ id }) => id !== capture.id),
        true,
      );
    }
  }

  async function queuePendingCapturesIfPro(): Promise<void> {
    if (planStore.state.getState().status === "pro")
      await queueAllowedCaptures(pendingCaptures.getState());
  }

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
      if (checkSaveEligibility(capture, plan) === "allowed") {
        await exportQueue.startJobs(capture.id);
      } else {
        pendingCaptures.setState(
          (others) => [...others, { ...capture, frameUris }],
          true,
        );
        await queuePendingCapturesIfPro();
      }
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

  async function discardPendingCaptures(): Promise<void> {
    const frameUris = pendingCaptures
      .getState()
      .flatMap((capture) => capture.frameUris);
    pendingCaptures.setState([], true);
    await discardFiles(fileStore, frameUris);
  }

  planStore.state.subscribe(() => runExclusively(queuePendingCapturesIfPro));

  return {
    pendingCaptures,
    startCapture,
    saveCapture,
    savePendingCapturesInFreeStyle: () =>
      runExclusively(() =>
        queueAllowedCaptures(pendingCaptures.getState().map(applyFreeStyle)),
      ),
    discardPendingCaptures: () => runExclusively(discardPendingCaptures),
  };
}
