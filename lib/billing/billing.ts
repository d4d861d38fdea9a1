import { z } from "zod";

/** From the shortest period to the longest. */
export const PRODUCT_IDS = ["monthly", "yearly", "lifetime"] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

/** After this time the app reports a request as slow. The request continues. */
export const STORE_TIMEOUT_MS = 10_000;

export interface Product {
  id: ProductId;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  /** The price in major currency units, for comparing products. */
  price: number;
}

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.enum(PRODUCT_IDS).nullable(),
  /**
   * Why `productId` does not grant Pro.
   * - `pending`: it awaits approval or a delayed payment.
   * - `suspended`: the user paused it, or its renewal was declined.
   */
  inactiveReason: z.enum(["pending", "suspended", "expired"]).nullable(),
  /**
   * The end of the paid period, or the deadline of a pending purchase that
   * `getEntitlement` will not report. Null for lifetime and on Google Play.
   */
  expiresAt: z.iso.datetime().nullable(),
  lastVerifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type InactiveReason = NonNullable<Entitlement["inactiveReason"]>;

export type PurchaseResult =
  | { status: "purchased" | "pending"; entitlement: Entitlement }
  | { status: "cancelled" | "declined" };

/**
 * A promise rejects if the store fails, and none times out. Offline, `restore`
 * and `getEntitlement` may instead resolve from an empty cache on the device.
 */
export interface Billing {
  /** Needs a connection. Resolves to at least one product, in `PRODUCT_IDS` order. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** May prompt for the store account, so call it only on the user's request. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports changes made outside `purchase`. Returns the unsubscribe function. */
  addEntitlementListener(
    listener: (entitlement: Entitlement) => void,
  ): () => void;
}

export function isSubscription(productId: ProductId | null): boolean {
  return productId === "monthly" || productId === "yearly";
}
