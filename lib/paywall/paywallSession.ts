import { createStore, type StoreApi } from "zustand/vanilla";

import type { EventTracker } from "../analytics/eventTracker";
import type { OfferStore } from "../billing/offerStore";
import { isPurchaseUnresolved } from "../billing/purchaseState";
import type { PurchaseStore } from "../billing/purchaseStore";
import type { SceneSelector } from "../camera/sceneSelector";
import type { NoticeStore } from "../notices";
import type { PlanStore } from "../plan/planStore";
import type { CaptureSaver } from "../save/captureSaver";
import { getPaywallStatus, type PaywallStatus } from "./getPaywallStatus";
import { summarizeCaptures, type CaptureSummary } from "./summarizeCaptures";

export interface PaywallState {
  status: PaywallStatus;
  /** Null if no capture is held. */
  summary: CaptureSummary | null;
  /** Whether the open Paywall should close: Pro is active, or its captures are saved. */
  isComplete: boolean;
}

/** Decides what the Paywall shows and what becomes of the held captures. */
export interface PaywallSession {
  state: StoreApi<PaywallState>;
  openPaywall(): void;
  /** Has the effect that `summary.closeEffect` announces. */
  closePaywall(): void;
  /** Saves what `summary.freeSave` offers, and selects its styles in the camera. */
  saveForFree(): Promise<void>;
}

interface PaywallDependencies {
  captureSaver: CaptureSaver;
  eventTracker: EventTracker;
  noticeStore: NoticeStore;
  offerStore: OfferStore;
  planStore: PlanStore;
  purchaseStore: PurchaseStore;
  sceneSelector: SceneSelector;
}

export function createPaywallSession({
  captureSaver,
  eventTracker,
  noticeStore,
  offerStore,
  planStore,
  purchaseStore,
  sceneSelector,
}: PaywallDependencies): PaywallSession {
  /** Null while the Paywall is closed. */
  let visit: { hasCaptures: boolean } | null = null;
  const state = createStore(computeState);

  function computeState(): PaywallState {
    const captures = captureSaver.heldCaptures.getState();
    const offer = offerStore.state.getState();
    const plan = planStore.state.getState();
    const purchase = purchaseStore.state.getState();
    return {
      status: getPaywallStatus(offer.status, purchase.status, plan.status),
      summary: summarizeCaptures(captures, plan, purchase),
      isComplete:
        visit !== null &&
        (plan.status === "pro" || (visit.hasCaptures && captures.length === 0)),
    };
  }

  function openPaywall(): void {
    const capture = state.getState().summary?.newestCapture;
    visit = { hasCaptures: capture !== undefined };
    state.setState(computeState());
    eventTracker.trackEvent(
      "paywall_opened",
      capture?.renderSettings.styleId ?? null,
    );
    void offerStore.loadOffer();
  }

  function closePaywall(): void {
    visit = null;
    if (state.getState().summary?.closeEffect === "keep")
      captureSaver.deferPendingCaptures();
    else void captureSaver.discardPendingCaptures();
    purchaseStore.clearFailure();
  }

  async function saveForFree(): Promise<void> {
    const freeSave = state.getState().summary?.freeSave;
    if (!freeSave) return;
    for (const style of freeSave.styles) sceneSelector.chooseStyle(style);
    await captureSaver.savePendingCapturesInFreeStyle();
  }

  /** Deferred captures outlast a failed purchase, so that the user decides on them. */
  function reportDeferredCaptures(): void {
    const isPro = planStore.getPlanAt(new Date()).status === "pro";
    if (visit === null && !isPro && state.getState().summary !== null)
      noticeStore.showNotice("purchaseIncomplete");
  }

  for (const input of [
    captureSaver.heldCaptures,
    offerStore.state,
    planStore.state,
    purchaseStore.state,
  ])
    input.subscribe(() => state.setState(computeState()));

  purchaseStore.state.subscribe((purchase, previous) => {
    if (isPurchaseUnresolved(previous) && !isPurchaseUnresolved(purchase))
      reportDeferredCaptures();
  });

  return { state, openPaywall, closePaywall, saveForFree };
}
