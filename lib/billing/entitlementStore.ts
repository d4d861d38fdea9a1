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
import { isDowngrade, mergeEntitlement } from "./entitlementRules";

export const ENTITLEMENT_KEY = "scenetone/entitlement";

export const entitlementRecord = defineRecord({
  schema: entitlementSchema.nullable(),
  version: 2,
  migrations: {
    1: (entitlement: object | null) =>
      entitlement && { ...entitlement, inactiveReason: null },
  },
});

/** Each method rejects, leaving the cache unchanged, if the store is not reached. */
export interface EntitlementStore {
  /** The store's last response, or null before the first one. */
  state: StoreApi<Entitlement | null>;
  refreshEntitlement(): Promise<Entitlement>;
  restorePurchases(): Promise<Entitlement>;
  purchaseProduct(productId: ProductId): Promise<PurchaseResult["status"]>;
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
  let requestCount = 0;
  let cachedRequestIndex = 0;

  /** A slow response without Pro must not overwrite a later one, such as a purchase. */
  async function cacheEntitlement(
    entitlement: Entitlement,
    requestIndex = ++requestCount,
  ): Promise<void> {
    if (!entitlement.isPro && requestIndex < cachedRequestIndex) return;
    cachedRequestIndex = Math.max(cachedRequestIndex, requestIndex);
    await setValue(entitlement);
  }

  /** Unlike the list of purchases, the products are not served while offline. */
  async function assertStoreReachable(): Promise<void> {
    await billing.getProducts();
  }

  async function cacheResponse(
    request: Promise<Entitlement>,
  ): Promise<Entitlement> {
    const requestIndex = ++requestCount;
    const response = await request;
    const entitlement = mergeEntitlement(state.getState(), response);
    if (isDowngrade(state.getState(), entitlement))
      await assertStoreReachable();
    await cacheEntitlement(entitlement, requestIndex);
    return entitlement;
  }

  function refreshEntitlement(): Promise<Entitlement> {
    return cacheResponse(billing.getEntitlement());
  }

  async function restorePurchases(): Promise<Entitlement> {
    const entitlement = await cacheResponse(billing.restore());
    if (!entitlement.isPro) await assertStoreReachable();
    return entitlement;
  }

  async function purchaseProduct(
    productId: ProductId,
  ): Promise<PurchaseResult["status"]> {
    const result = await billing.purchase(productId);
    if ("entitlement" in result) await cacheEntitlement(result.entitlement);
    return result.status;
  }

  billing.addEntitlementListener((entitlement) => {
    // A notification without Pro may predate a purchase, so the entitlement is requested again.
    const update = entitlement.isPro
      ? cacheEntitlement(entitlement)
      : refreshEntitlement();
    update.catch((error: unknown) =>
      logger.info("Failed to confirm a lost entitlement", { error }),
    );
  });

  return { state, refreshEntitlement, restorePurchases, purchaseProduct };
}
