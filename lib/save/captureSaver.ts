import { createStore, type StoreApi } from "zustand/vanilla";

import type { EntitlementStore } from "../billing/entitlementStore";
import { getFreeStyle, getStyle } from "../catalog/styles";
import type { Photo } from "../photos/photo";
import { getPlanStatus, type PlanStatus } from "../plan/planStatus";
import type { UsageStore } from "../plan/usageStore";
import type { SettingsStore } from "../settings/settingsStore";
import { discardFiles } from "../storage/discardFiles";
import type { FileStore } from "../storage/fileStore";
import type { Capture } from "./capture";
import {
  checkSaveEligibility,
  type SaveRestriction,
} from "./checkSaveEligibility";
import type { ExportQueue } from "./exportQueue";

/** A capture that waits behind the Paywall. It is never persisted. */
export interface PendingCapture {
  capture: Capture;
  restriction: SaveRestriction;
  resolve: (photos: Photo[]) => void;
}

/** The one save path of the camera, bursts, imports and restyles. */
export interface CaptureSaver {
  pendingCapture: StoreApi<PendingCapture | null>;
  /**
   * Queues `capture`, or makes it the pending capture if the plan does not
   * allow it; becoming a paid user then saves it. Resolves to the saved photos,
   * or to none if the capture is discarded.
   */
  saveCapture(capture: Capture): Promise<Photo[]>;
  savePendingCaptureIfPro(): void;
  savePendingCaptureInFreeStyle(): void;
  discardPendingCapture(): void;
  /** Resolves once the pending capture, if any, is queued or discarded. */
  waitForPendingCapture(): Promise<void>;
}

interface CaptureSaverDependencies {
  entitlementStore: EntitlementStore;
  exportQueue: ExportQueue;
  fileStore: FileStore;
  settingsStore: SettingsStore;
  usageStore: UsageStore;
}

export function createCaptureSaver({
  entitlementStore,
  exportQueue,
  fileStore,
  settingsStore,
  usageStore,
}: CaptureSaverDependencies): CaptureSaver {
  const pendingCapture = createStore<PendingCapture | null>(() => null);

  function getCurrentPlanStatus(): PlanStatus {
    return getPlanStatus(entitlementStore.state.getState(), new Date());
  }

  async function discardCapture(capture: Capture): Promise<Photo[]> {
    await discardFiles(fileStore, capture.frameUris);
    return [];
  }

  function saveCapture(capture: Capture): Promise<Photo[]> {
    const planStatus = getCurrentPlanStatus();
    const isPro = planStatus === "pro";
    const eligibility = checkSaveEligibility(
      capture,
      isPro,
      usageStore.state.getState(),
    );
    if (eligibility === "allowed") {
      // With the original, an unverified user can restyle at full quality later.
      const keepsOriginal =
        planStatus !== "free" &&
        !capture.isReducedCopy &&
        settingsStore.state.getState().keepOriginals;
      return exportQueue.enqueueCapture(capture, { isPro, keepsOriginal });
    }
    // The Paywall already shows another photo, which a purchase must save.
    if (pendingCapture.getState() !== null) return discardCapture(capture);
    return new Promise((resolve) => {
      pendingCapture.setState(
        { capture, restriction: eligibility, resolve },
        true,
      );
    });
  }

  function saveInFreeStyle(capture: Capture): Promise<Photo[]> {
    const freeStyle = getFreeStyle(getStyle(capture.styleId).sceneId);
    return saveCapture({ ...capture, styleId: freeStyle.id });
  }

  function settlePendingCapture(
    handleCapture: (capture: Capture) => Promise<Photo[]>,
  ): void {
    const pending = pendingCapture.getState();
    if (pending === null) return;
    pendingCapture.setState(null, true);
    void handleCapture(pending.capture).then(pending.resolve);
  }

  function savePendingCaptureIfPro(): void {
    if (getCurrentPlanStatus() === "pro") settlePendingCapture(saveCapture);
  }

  function waitForPendingCapture(): Promise<void> {
    if (pendingCapture.getState() === null) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = pendingCapture.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  entitlementStore.state.subscribe(savePendingCaptureIfPro);

  return {
    pendingCapture,
    saveCapture,
    savePendingCaptureIfPro,
    waitForPendingCapture,
    savePendingCaptureInFreeStyle: () => settlePendingCapture(saveInFreeStyle),
    discardPendingCapture: () => settlePendingCapture(discardCapture),
  };
}
