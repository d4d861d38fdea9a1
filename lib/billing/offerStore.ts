import { createStore, type StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import { STORE_TIMEOUT_MS, type Billing, type Product } from "./billing";
import type { EntitlementStore } from "./entitlementStore";

export interface Offer {
  status: "loading" | "unavailable" | "ready";
  /** Empty unless `status` is "ready". */
  products: Product[];
}

export interface OfferStore {
  state: StoreApi<Offer>;
  /** Never rejects. A response after the timeout still makes the offer "ready". */
  loadOffer(): Promise<void>;
}

export function createOfferStore(
  billing: Billing,
  entitlementStore: EntitlementStore,
): OfferStore {
  const state = createStore<Offer>(() => ({ status: "loading", products: [] }));

  async function loadOffer(): Promise<void> {
    const loadingOffer: Offer = { status: "loading", products: [] };
    function reportUnavailable(): void {
      if (state.getState() === loadingOffer)
        state.setState({ status: "unavailable" });
    }

    state.setState(loadingOffer, true);
    const timer = setTimeout(reportUnavailable, STORE_TIMEOUT_MS);
    try {
      // After a reinstall the account may own a plan, which must not be sold again.
      const [products] = await Promise.all([
        billing.getProducts(),
        entitlementStore.refreshEntitlement(),
      ]);
      state.setState({ status: "ready", products });
    } catch (error) {
      logger.info("Failed to load the products", { error });
      reportUnavailable();
    } finally {
      clearTimeout(timer);
    }
  }

  return { state, loadOffer };
}
