import type {
  Billing,
  Entitlement,
  Product,
  ProductId,
} from "../lib/billing/billing";

/**
 * - `slow`: every request takes longer than the Paywall's timeout.
 * - `offline`: every request rejects.
 * - `declined`: only a purchase rejects.
 * - `expired`: the owned product has lapsed until it is purchased again.
 * - `pending`: a purchase awaits approval, which `grantProduct` gives.
 */
export const BILLING_MODES = [
  "ok",
  "slow",
  "offline",
  "declined",
  "expired",
  "pending",
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export const SLOW_RESPONSE_MS = 12_000;

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = { monthly: 30, yearly: 365, lifetime: null };

const PRODUCTS: Product[] = [
  { id: "yearly", displayPrice: "$12.99", price: 12.99 },
  { id: "monthly", displayPrice: "$1.99", price: 1.99 },
  { id: "lifetime", displayPrice: "$24.99", price: 24.99 },
];

export interface FakeBilling extends Billing {
  mode: BillingMode;
  ownedProductId: ProductId | null;
  /** Null reports the time of each request. */
  lastVerifiedAt: Date | null;
  /** Completes a purchase outside the app and notifies the listeners. */
  grantProduct(productId: ProductId): void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  function createEntitlement(): Entitlement {
    const productId =
      billing.mode === "expired" ? null : billing.ownedProductId;
    const periodDays = productId && PERIOD_DAYS[productId];
    return {
      isPro: productId !== null,
      productId,
      expiresAt:
        periodDays === null
          ? null
          : new Date(Date.now() + periodDays * DAY_MS).toISOString(),
      lastVerifiedAt: (billing.lastVerifiedAt ?? new Date()).toISOString(),
    };
  }

  async function simulateNetwork(): Promise<void> {
    if (billing.mode === "offline")
      throw new Error('The fake store\'s mode is "offline"');
    if (billing.mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateNetwork();
    return createEntitlement();
  }

  const billing: FakeBilling = {
    mode: "ok",
    ownedProductId: null,
    lastVerifiedAt: null,
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await simulateNetwork();
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateNetwork();
      if (billing.mode === "declined")
        throw new Error(`The fake store declined productId "${productId}"`);
      if (billing.mode === "pending") return { status: "pending" };
      if (billing.mode === "expired") billing.mode = "ok";
      billing.ownedProductId = productId;
      return { status: "purchased", entitlement: createEntitlement() };
    },
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    grantProduct(productId) {
      billing.ownedProductId = productId;
      listeners.forEach((listener) => listener(createEntitlement()));
    },
  };
  return billing;
}
