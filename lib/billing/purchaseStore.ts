import { createStore, type StoreApi } from "zustand/vanilla";

import type { EventTracker } from "../analytics/eventTracker";
import { logger } from "../logger";
import type { NoticeKind, NoticeStore } from "../notices";
import {
  STORE_TIMEOUT_MS,
  type Entitlement,
  type InactiveReason,
  type ProductId,
} from "./billing";
import type { EntitlementStore } from "./entitlementStore";
import type { OfferStore } from "./offerStore";
import {
  canStartPurchase,
  getPurchaseState,
  type PurchaseAttempt,
  type PurchaseState,
} from "./purchaseState";

const INACTIVE_NOTICES: Record<InactiveReason, NoticeKind> = {
  pending: "purchasePending",
  suspended: "subscriptionSuspended",
  expired: "subscriptionExpired",
};

/** Runs one Purchase or Restore at a time, independently of any screen. No method rejects. */
export interface PurchaseStore {
  state: StoreApi<PurchaseState>;
  /** Does nothing if the user has Pro, or unless `canStartPurchase`. */
  purchaseProduct(productId: ProductId): Promise<void>;
  /** Reports its outcome as a notice. */
  restorePurchases(): Promise<void>;
  /** Ends the "declined" or "failed" status. */
  clearFailure(): void;
}

interface PurchaseDependencies {
  entitlementStore: EntitlementStore;
  eventTracker: EventTracker;
  noticeStore: NoticeStore;
  offerStore: OfferStore;
}

function getRestoreNotice({ isPro, inactiveReason }: Entitlement): NoticeKind {
  if (isPro) return "proActivated";
  return inactiveReason ? INACTIVE_NOTICES[inactiveReason] : "nothingToRestore";
}

export function createPurchaseStore({
  entitlementStore,
  eventTracker,
  noticeStore,
  offerStore,
}: PurchaseDependencies): PurchaseStore {
  let attempt: PurchaseAttempt | null = null;
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  const state = createStore(computeState);

  function computeState(): PurchaseState {
    return getPurchaseState(attempt, entitlementStore.state.getState());
  }

  function setAttempt(nextAttempt: PurchaseAttempt | null): void {
    clearTimeout(delayTimer);
    attempt = nextAttempt;
    state.setState(computeState());
  }

  function startAttempt(kind: PurchaseAttempt["kind"]): void {
    setAttempt({ kind, status: "running" });
    delayTimer = setTimeout(
      () => setAttempt({ kind, status: "delayed" }),
      STORE_TIMEOUT_MS,
    );
  }

  async function purchaseProduct(productId: ProductId): Promise<void> {
    const isPro = entitlementStore.state.getState()?.isPro;
    if (isPro || !canStartPurchase(state.getState())) return;
    startAttempt("purchase");
    try {
      const status = await entitlementStore.purchaseProduct(productId);
      setAttempt(status === "declined" ? { kind: "purchase", status } : null);
    } catch (error) {
      logger.info("A purchase gave no result", { productId, error });
      // The payment may have been made, so the attempt runs until the entitlement is refreshed.
      await offerStore.loadOffer();
      setAttempt({ kind: "purchase", status: "failed" });
    }
  }

  async function restorePurchases(): Promise<void> {
    if (state.getState().activeRequest !== null) return;
    startAttempt("restore");
    try {
      const entitlement = await entitlementStore.restorePurchases();
      noticeStore.showNotice(getRestoreNotice(entitlement));
    } catch (error) {
      logger.info("Failed to restore purchases", { error });
      noticeStore.showNotice("storeUnavailable");
    } finally {
      setAttempt(null);
    }
  }

  function clearFailure(): void {
    if (state.getState().activeRequest === null) setAttempt(null);
  }

  entitlementStore.state.subscribe((entitlement, previous) => {
    state.setState(computeState());
    if (!entitlement?.isPro || previous?.isPro) return;
    noticeStore.showNotice("proActivated");
    if (attempt?.kind === "purchase" || previous?.inactiveReason === "pending")
      eventTracker.trackEvent("purchase_completed", null);
  });

  return { state, purchaseProduct, restorePurchases, clearFailure };
}
