import { z } from "zod";

export const PRODUCT_IDS = ["yearly", "monthly", "lifetime"] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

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
  /** Null for lifetime, and on Android, whose store reports no expiry. */
  expiresAt: z.iso.datetime().nullable(),
  lastVerifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  /** Awaits approval or payment; the outcome reaches the entitlement listeners. */
  | { status: "pending" }
  | { status: "cancelled" };

/** Every promise rejects if the store is unreachable or refuses. None times out. */
export interface Billing {
  /** Resolves to at least one product, in the order of `PRODUCT_IDS`. */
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
