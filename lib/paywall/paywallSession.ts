import { createStore, type StoreApi } from "zustand/vanilla";

import type { EventTracker } from "../analytics/eventTracker";
import type { OfferStore } from "../billing/offerStore";
import type { PurchaseStore } from "../billing/purchaseStore";
import type { SceneSelector } from "../camera/sceneSelector";
import type { NoticeKind, NoticeStore } from "../notices";
import type { PlanStore } from "../plan/planStore";
import type { CaptureSaver } from "../save/captureSaver";
import { getPaywallStatus, type PaywallStatus } from "./getPaywallStatus";
import { summarizeCaptures, type CaptureSummary } from "./summarizeCaptures";

/** The shutter can report these just before a held capture opens the Paywall. */
const CAPTURE_FAILURE_KINDS: NoticeKind[] = [
  "burstFailed",
  "captureDiskFull",
  "captureFailed",
];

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
  /** Dismisses every notice but a capture failure, since a toast can cover the headline. */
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
  let openSession: { hasCaptures: boolean } | null = null;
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
        openSession !== null &&
        (plan.status === "pro" ||
          (openSession.hasCaptures && captures.length === 0)),
    };
  }

  function openPaywall(): void {
    noticeStore.state
      .getState()
      .filter(({ kind }) => !CAPTURE_FAILURE_KINDS.includes(kind))
      .forEach(noticeStore.dismissNotice);
    const capture = state.getState().summary?.newestCapture;
    openSession = { hasCaptures: capture !== undefined };
    state.setState(computeState());
    eventTracker.trackEvent(
      "paywall_opened",
      capture?.renderSettings.styleId ?? null,
    );
    void offerStore.loadOffer();
  }

  function closePaywall(): void {
    openSession = null;
    if (state.getState().summary?.closeEffect === "keep")
      captureSaver.deferPendingCaptures();
    else void captureSaver.discardPendingCaptures();
    purchaseStore.clearFailure();
  }

  async function saveForFree(): Promise<void> {
    const freeSave = state.getState().summary?.freeSave;
    if (!freeSave?.isEnabled) return;
    for (const style of freeSave.styles) sceneSelector.chooseStyle(style);
    await captureSaver.savePendingCapturesInFreeStyle();
  }

  /** Deferred captures stay held if Pro does not start, until the user saves or discards them. */
  function reportDeferredCaptures(
    { summary }: PaywallState,
    previous: PaywallState,
  ): void {
    const hasDeferralEnded =
      previous.summary?.closeEffect === "keep" &&
      summary !== null &&
      summary.closeEffect !== "keep";
    const isPro = planStore.getPlanAt(new Date()).status === "pro";
    if (hasDeferralEnded && openSession === null && !isPro)
      noticeStore.showNotice("purchaseIncomplete");
  }

  for (const input of [
    captureSaver.heldCaptures,
    offerStore.state,
    planStore.state,
    purchaseStore.state,
  ])
    input.subscribe(() => state.setState(computeState()));
  state.subscribe(reportDeferredCaptures);

  return { state, openPaywall, closePaywall, saveForFree };
}
