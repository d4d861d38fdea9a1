import type {
  Billing,
  Entitlement,
  Product,
  ProductId,
  PurchaseResult,
} from "../lib/billing/billing";
import {
  createEntitlement,
  type Purchase,
} from "../lib/billing/entitlementRules";
import { DAY_MS } from "../lib/localTime";

/**
 * - `slow`: every request takes longer than `STORE_TIMEOUT_MS`.
 * - `offline`: every request rejects.
 * - `empty`: offline too, but the list of purchases resolves from an empty cache.
 * - `declined`, `cancelled`: the result of every purchase.
 * - `expired`: the owned product is not listed until it is purchased again.
 * - `suspended`: the subscription is on hold until `approvePayment`.
 * - `pending`: a purchase is listed as pending, as on Google Play.
 * - `askToBuy`: a purchase is pending but not listed, as on the App Store.
 */
export const BILLING_MODES = [
  "ok",
  "slow",
  "offline",
  "empty",
  "declined",
  "cancelled",
  "expired",
  "suspended",
  "pending",
  "askToBuy",
] as const;

export type FakeBillingMode = (typeof BILLING_MODES)[number];

export const SLOW_RESPONSE_MS = 12_000;

const PERIOD_DAYS = { monthly: 30, yearly: 365, lifetime: null };
const ASK_TO_BUY_TIMEOUT_DAYS = 1;

export const PRODUCTS_BY_CURRENCY: Record<"USD" | "IDR", Product[]> = {
  USD: [
    { id: "monthly", displayPrice: "$1.99", price: 1.99 },
    { id: "yearly", displayPrice: "$12.99", price: 12.99 },
    { id: "lifetime", displayPrice: "$24.99", price: 24.99 },
  ],
  IDR: [
    { id: "monthly", displayPrice: "Rp\u00a029.000,00", price: 29_000 },
    { id: "yearly", displayPrice: "Rp\u00a0199.000,00", price: 199_000 },
    { id: "lifetime", displayPrice: "Rp\u00a0399.000,00", price: 399_000 },
  ],
};

type EntitlementListener = (entitlement: Entitlement) => void;

function createPurchase(
  productId: ProductId,
  state: Purchase["state"],
  remainingDays: number | null = null,
): Purchase {
  const expiresAt =
    remainingDays === null
      ? null
      : new Date(Date.now() + remainingDays * DAY_MS).toISOString();
  return { productId, state, expiresAt };
}

export class FakeBilling implements Billing {
  mode: FakeBillingMode = "ok";
  products = PRODUCTS_BY_CURRENCY.USD;
  ownedProductId: ProductId | null = null;
  pendingProductId: ProductId | null = null;
  /** Null reports the time of each request. */
  lastVerifiedAt: Date | null = null;
  private listeners = new Set<EntitlementListener>();

  async getProducts(): Promise<Product[]> {
    await this.simulateNetwork();
    return this.products;
  }

  async getEntitlement(): Promise<Entitlement> {
    if (this.mode === "empty") return this.convertPurchases([]);
    await this.simulateNetwork();
    return this.convertPurchases(this.listPurchases());
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    await this.simulateNetwork();
    const { mode } = this;
    if (mode === "declined" || mode === "cancelled") return { status: mode };
    if (mode === "pending" || mode === "askToBuy") {
      this.pendingProductId = productId;
      const entitlement = this.convertPurchases([
        createPurchase(
          productId,
          "pending",
          mode === "askToBuy" ? ASK_TO_BUY_TIMEOUT_DAYS : null,
        ),
      ]);
      return { status: "pending", entitlement };
    }
    return {
      status: "purchased",
      entitlement: this.activateProduct(productId),
    };
  }

  addEntitlementListener(listener: EntitlementListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a purchase outside the app and notifies the listeners. */
  grantProduct(productId: ProductId): void {
    const entitlement = this.activateProduct(productId);
    this.listeners.forEach((listener) => listener(entitlement));
  }

  /** Grants the pending purchase or the suspended subscription. */
  approvePayment(): void {
    const productId = this.pendingProductId ?? this.ownedProductId;
    if (productId !== null) this.grantProduct(productId);
  }

  /** Drops the pending purchase. Like the stores, it notifies no listener. */
  refusePayment(): void {
    this.pendingProductId = null;
  }

  private activateProduct(productId: ProductId): Entitlement {
    if (this.mode === "expired" || this.mode === "suspended") this.mode = "ok";
    this.ownedProductId = productId;
    this.pendingProductId = null;
    return this.convertPurchases(this.listPurchases());
  }

  private listPurchases(): Purchase[] {
    const { mode, ownedProductId, pendingProductId } = this;
    if (pendingProductId !== null && mode !== "askToBuy")
      return [createPurchase(pendingProductId, "pending")];
    if (ownedProductId === null || mode === "expired") return [];
    return mode === "suspended"
      ? [createPurchase(ownedProductId, "suspended")]
      : [createPurchase(ownedProductId, "active", PERIOD_DAYS[ownedProductId])];
  }

  private convertPurchases(purchases: Purchase[]): Entitlement {
    return createEntitlement(purchases, this.lastVerifiedAt ?? new Date());
  }

  private async simulateNetwork(): Promise<void> {
    if (this.mode === "offline" || this.mode === "empty")
      throw new Error(`FakeBilling is offline in mode "${this.mode}"`);
    if (this.mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }
}
