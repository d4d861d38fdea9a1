import {
  isSubscription,
  PRODUCT_IDS,
  type Entitlement,
  type ProductId,
} from "./billing";

/** In ascending precedence. */
const PURCHASE_STATES = ["expired", "pending", "suspended", "active"] as const;

export interface Purchase {
  productId: ProductId;
  state: (typeof PURCHASE_STATES)[number];
  expiresAt: string | null;
}

function comparePrecedence(first: Purchase, second: Purchase): number {
  return (
    PURCHASE_STATES.indexOf(first.state) -
      PURCHASE_STATES.indexOf(second.state) ||
    PRODUCT_IDS.indexOf(first.productId) - PRODUCT_IDS.indexOf(second.productId)
  );
}

/** Uses the purchase whose state has the highest precedence, and among those the longest period. */
export function createEntitlement(
  purchases: Purchase[],
  verifiedAt: Date,
): Entitlement {
  const purchase = [...purchases].sort(comparePrecedence).at(-1);
  const state = purchase?.state ?? null;
  return {
    isPro: state === "active",
    productId: purchase?.productId ?? null,
    inactiveReason: state === "active" ? null : state,
    expiresAt: purchase?.expiresAt ?? null,
    lastVerifiedAt: verifiedAt.toISOString(),
  };
}

/**
 * Adds to `response` what its store omits: the App Store lists no pending
 * purchase, and Google Play no expired subscription.
 */
export function mergeEntitlement(
  cached: Entitlement | null,
  response: Entitlement,
): Entitlement {
  if (cached === null || response.isPro) return response;
  if (cached.inactiveReason === "pending") {
    const isBeforeDeadline =
      cached.expiresAt !== null &&
      Date.parse(response.lastVerifiedAt) < Date.parse(cached.expiresAt);
    return isBeforeDeadline ? cached : response;
  }
  return response.productId === null && isSubscription(cached.productId)
    ? { ...response, productId: cached.productId, inactiveReason: "expired" }
    : response;
}

/** Whether `next` revokes the `isPro` of `cached`, or changes its `inactiveReason` without granting Pro. */
export function isDowngrade(
  cached: Entitlement | null,
  next: Entitlement,
): boolean {
  if (!cached?.productId || next.isPro) return false;
  return cached.isPro || cached.inactiveReason !== next.inactiveReason;
}
