import { SLOW_RESPONSE_MS, type FakeBillingMode } from "../../dev/billing.fake";
import {
  StoreBilling,
  type StoreProduct,
  type StorePurchase,
  type StorePurchaseResult,
} from "../../modules/store-billing";

interface NativeReplies {
  products: StoreProduct[] | Error;
  purchaseResult: StorePurchaseResult | Error;
  /** What the store lists once the account has bought the monthly subscription. */
  purchases: StorePurchase[] | Error;
}

const ACTIVE: StorePurchase = {
  productId: "scenetone_pro_monthly",
  state: "active",
  expiresAtMs: Date.parse("2027-03-31T12:00:00.000Z"),
};
const PENDING: StorePurchase = {
  ...ACTIVE,
  state: "pending",
  expiresAtMs: null,
};
const ASK_TO_BUY_DEADLINE_MS = Date.parse("2027-03-02T12:00:00.000Z");
const NETWORK_ERROR = new Error("Google Play returned responseCode 12");

const DEFAULT_REPLIES: NativeReplies = {
  products: [
    {
      productId: "scenetone_pro_lifetime",
      displayPrice: "$24.99",
      price: 24.99,
    },
    { productId: "scenetone_pro_monthly", displayPrice: "$1.99", price: 1.99 },
    { productId: "scenetone_pro_yearly", displayPrice: "$12.99", price: 12.99 },
  ],
  purchaseResult: { status: "purchased", purchase: ACTIVE },
  purchases: [ACTIVE],
};

/** What the Swift and Kotlin return in the situation that each mode simulates. */
const REPLIES: Record<FakeBillingMode, Partial<NativeReplies>> = {
  ok: {},
  slow: {},
  offline: {
    products: NETWORK_ERROR,
    purchaseResult: NETWORK_ERROR,
    purchases: NETWORK_ERROR,
  },
  empty: { products: [], purchaseResult: NETWORK_ERROR, purchases: [] },
  declined: { purchaseResult: { status: "declined" }, purchases: [] },
  cancelled: { purchaseResult: { status: "cancelled" }, purchases: [] },
  expired: { purchases: [] },
  suspended: { purchases: [{ ...PENDING, state: "suspended" }] },
  pending: {
    purchaseResult: { status: "pending", purchase: PENDING },
    purchases: [PENDING],
  },
  askToBuy: {
    purchaseResult: {
      status: "pending",
      purchase: { ...PENDING, expiresAtMs: ASK_TO_BUY_DEADLINE_MS },
    },
    purchases: [],
  },
};

const listeners = new Set<() => void>();

/** Gives the mocked `StoreBilling` module the replies of `mode`. */
export function scriptNativeReplies(
  mode: FakeBillingMode,
  isSubscribed: boolean,
) {
  const { products, purchaseResult, purchases } = {
    ...DEFAULT_REPLIES,
    ...REPLIES[mode],
  };
  let hasPurchased = isSubscribed;

  async function sendReply<Reply>(reply: Reply | Error) {
    if (mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    if (reply instanceof Error) throw reply;
    return reply;
  }

  function getPurchases() {
    return sendReply(hasPurchased || mode === "offline" ? purchases : []);
  }

  listeners.clear();
  Object.assign(StoreBilling, {
    getProducts: () => sendReply(products),
    getPurchases,
    restorePurchases: getPurchases,
    purchaseProduct(productId: string) {
      expect(productId).toBe(ACTIVE.productId);
      hasPurchased = true;
      return sendReply(purchaseResult);
    },
    addListener(_eventName: string, listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
}

export function approveNativePayment() {
  StoreBilling.getPurchases = async () => [ACTIVE];
  listeners.forEach((listener) => listener());
}
