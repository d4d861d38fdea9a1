import type { StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import { defineRecord } from "../storage/defineRecord";
import type { KeyValueStore } from "../storage/keyValueStore";
import { loadPersistedState } from "../storage/persistedState";
import {
  entitlementSchema,
  type Billing,
  type Entitlement,
  type ProductId,
  type PurchaseResult,
} from "./billing";

export const ENTITLEMENT_KEY = "scenetone/entitlement";

export const entitlementRecord = defineRecord({
  schema: entitlementSchema.nullable(),
  version: 1,
});

type PurchaseStatus = PurchaseResult["status"] | "alreadyOwned";

/** Each method rejects, leaving the cache unchanged, if the store fails. */
export interface EntitlementStore {
  /** The store's last answer, or null before the first one. */
  state: StoreApi<Entitlement | null>;
  refreshEntitlement(): Promise<Entitlement>;
  restorePurchases(): Promise<Entitlement>;
  /**
   * `signal` cancels only until the payment sheet opens. While that sheet is open,
   * a second call gets its result.
   */
  purchaseProduct(
    productId: ProductId,
    signal?: AbortSignal,
  ): Promise<PurchaseStatus>;
}

export async function loadEntitlementStore(
  keyValueStore: KeyValueStore,
  billing: Billing,
): Promise<EntitlementStore> {
  const { state, setValue } = await loadPersistedState(
    keyValueStore,
    ENTITLEMENT_KEY,
    entitlementRecord,
    null,
  );
  let activePurchase: Promise<PurchaseStatus> | null = null;

  async function cacheResponse(
    request: Promise<Entitlement>,
  ): Promise<Entitlement> {
    const entitlementAtRequest = state.getState();
    const entitlement = await request;
    // A slow "free" response must not undo a purchase that completed meanwhile.
    const isOutdated =
      !entitlement.isPro && state.getState() !== entitlementAtRequest;
    if (!isOutdated) await setValue(entitlement);
    return entitlement;
  }

  function refreshEntitlement(): Promise<Entitlement> {
    return cacheResponse(billing.getEntitlement());
  }

  async function runPurchase(productId: ProductId): Promise<PurchaseStatus> {
    const result = await billing.purchase(productId);
    if (result.status === "purchased") await setValue(result.entitlement);
    return result.status;
  }

  async function purchaseProduct(
    productId: ProductId,
    signal?: AbortSignal,
  ): Promise<PurchaseStatus> {
    // After a reinstall the account may already own a plan that is not cached.
    if ((await refreshEntitlement()).isPro) return "alreadyOwned";
    if (signal?.aborted) return "cancelled";
    activePurchase ??= runPurchase(productId).finally(() => {
      activePurchase = null;
    });
    return activePurchase;
  }

  billing.addEntitlementListener((entitlement) => {
    // A "free" notification may predate a purchase, so the store is asked again.
    const update = entitlement.isPro
      ? setValue(entitlement)
      : refreshEntitlement();
    update.catch((error: unknown) =>
      logger.info("Failed to confirm a lost entitlement", { error }),
    );
  });

  return {
    state,
    refreshEntitlement,
    restorePurchases: () => cacheResponse(billing.restore()),
    purchaseProduct,
  };
}
