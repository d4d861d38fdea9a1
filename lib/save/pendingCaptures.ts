import type { LimitFunction } from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { getFreeStyle, getStyle, type Style } from "../catalog/styles";
import type { PlanStore } from "../plan/planStore";
import { discardFiles } from "../storage/discardFiles";
import type { FileStore, FileUri } from "../storage/fileStore";
import type { Capture } from "./capture";
import { checkSaveEligibility } from "./checkSaveEligibility";
import { createExportJob } from "./exportJob";
import type { ExportQueue } from "./exportQueue";
import type { DetectPhotoScene } from "./photoSceneDetector";

/** A capture that the plan does not allow. It is never persisted. */
export interface PendingCapture extends Capture {
  /** Temporary files, one for each frame. */
  frameUris: FileUri[];
}

/** A method affects only the captures that are held when it is called. */
export interface PendingCaptureStore {
  /** Oldest first. All are saved when the plan becomes "pro". */
  heldCaptures: StoreApi<PendingCapture[]>;
  /** The held captures that are not deferred. A new one opens the Paywall. */
  pendingCaptures: StoreApi<PendingCapture[]>;
  /** Replaces a held Save of the same import. Call it inside `runExclusively`. */
  holdCapture(capture: PendingCapture): Promise<void>;
  /** The captures that exceed the daily limit stay held. */
  savePendingCapturesInFreeStyle(): Promise<void>;
  /** Empties `pendingCaptures`, and keeps its captures in `heldCaptures`. */
  deferPendingCaptures(): void;
  discardPendingCaptures(): Promise<void>;
}

export interface CaptureSaverDependencies {
  detectPhotoScene: DetectPhotoScene;
  exportQueue: ExportQueue;
  fileStore: FileStore;
  planStore: PlanStore;
}

export function getCaptureFreeStyle({ renderSettings }: Capture): Style {
  return getFreeStyle(getStyle(renderSettings.styleId).sceneId);
}

export function countPhotos(captures: PendingCapture[]): number {
  return captures.flatMap(({ frameUris }) => frameUris).length;
}

function applyStyle(capture: PendingCapture, style: Style): PendingCapture {
  return {
    ...capture,
    renderSettings: { ...capture.renderSettings, styleId: style.id },
    needsDetection: false,
  };
}

function applyFreeStyle(capture: PendingCapture): PendingCapture {
  return applyStyle(capture, getCaptureFreeStyle(capture));
}

function isSameImport(first: Capture, second: Capture): boolean {
  return (
    first.importedUri !== undefined &&
    first.importedUri === second.importedUri &&
    first.renderSettings.styleId === second.renderSettings.styleId
  );
}

/** `runExclusively` must be the one that serializes every other save. */
export function createPendingCaptureStore(
  {
    detectPhotoScene,
    exportQueue,
    fileStore,
    planStore,
  }: CaptureSaverDependencies,
  runExclusively: LimitFunction,
): PendingCaptureStore {
  const heldCaptures = createStore<PendingCapture[]>(() => []);
  const pendingCaptures = createStore<PendingCapture[]>(() => []);

  function updateLists(
    update: (captures: PendingCapture[]) => PendingCapture[],
  ): void {
    heldCaptures.setState(update, true);
    pendingCaptures.setState(update, true);
  }

  function releaseCaptures(captures: PendingCapture[]): void {
    const ids = captures.map(({ id }) => id);
    updateLists((others) => others.filter(({ id }) => !ids.includes(id)));
  }

  async function queueAllowedCaptures(
    captures: PendingCapture[],
  ): Promise<void> {
    const queuedCaptures: PendingCapture[] = [];
    for (const capture of captures) {
      const plan = planStore.getPlanAt(new Date());
      if (checkSaveEligibility(capture, plan) !== "allowed") continue;
      for (const [index, uri] of capture.frameUris.entries())
        await exportQueue.addJob(createExportJob(capture, index, plan), uri);
      exportQueue.startJobs(capture.id);
      queuedCaptures.push(capture);
    }
    releaseCaptures(queuedCaptures);
  }

  async function queueHeldCapturesIfPro(): Promise<void> {
    if (planStore.state.getState().status === "pro")
      await queueAllowedCaptures(heldCaptures.getState());
  }

  function discardCaptures(captures: PendingCapture[]): Promise<void> {
    releaseCaptures(captures);
    return discardFiles(
      fileStore,
      captures.flatMap(({ frameUris }) => frameUris),
    );
  }

  /** Passes `task` the captures that are held both now and when it starts. */
  function runWithHeldCaptures(
    task: (captures: PendingCapture[]) => Promise<void>,
  ): Promise<void> {
    const captures = heldCaptures.getState();
    return runExclusively(() =>
      task(heldCaptures.getState().filter((held) => captures.includes(held))),
    );
  }

  /** The Paywall shows the scene's styles, so detection cannot wait for the export. */
  async function resolveStyle(
    capture: PendingCapture,
  ): Promise<PendingCapture> {
    if (!capture.needsDetection) return capture;
    const sceneId = await detectPhotoScene(capture.frameUris[0]);
    return applyStyle(capture, getFreeStyle(sceneId));
  }

  async function holdCapture(capture: PendingCapture): Promise<void> {
    const resolvedCapture = await resolveStyle(capture);
    await discardCaptures(
      heldCaptures.getState().filter((held) => isSameImport(held, capture)),
    );
    // An outdated "pro" status would close the Paywall, discarding `capture`.
    planStore.updatePlan();
    updateLists((others) => [...others, resolvedCapture]);
    await queueHeldCapturesIfPro();
  }

  planStore.state.subscribe(() => runExclusively(queueHeldCapturesIfPro));

  return {
    heldCaptures,
    pendingCaptures,
    holdCapture,
    savePendingCapturesInFreeStyle: () =>
      runWithHeldCaptures((captures) =>
        queueAllowedCaptures(captures.map(applyFreeStyle)),
      ),
    deferPendingCaptures: () => pendingCaptures.setState([], true),
    discardPendingCaptures: () => runWithHeldCaptures(discardCaptures),
  };
}
