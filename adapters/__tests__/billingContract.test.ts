import {
  FakeBilling,
  SLOW_RESPONSE_MS,
  type FakeBillingMode,
} from "../../dev/billing.fake";
import { STORE_TIMEOUT_MS, type Billing } from "../../lib/billing/billing";
import { billing as billingAdapter } from "../billing";
import { approveNativePayment, scriptNativeReplies } from "./billingReplies";

jest.mock("../../modules/store-billing", () => ({ StoreBilling: {} }));

const NOW = "2027-03-01T12:00:00.000Z";

const NO_PURCHASE = {
  isPro: false,
  productId: null,
  inactiveReason: null,
  expiresAt: null,
  lastVerifiedAt: NOW,
};
const INACTIVE = { ...NO_PURCHASE, productId: "monthly" };
const PENDING = { ...INACTIVE, inactiveReason: "pending" };
const ACTIVE = {
  ...INACTIVE,
  isPro: true,
  expiresAt: "2027-03-31T12:00:00.000Z",
};

interface Subject {
  billing: Billing;
  approvePayment(): void;
}

/** With `isSubscribed`, the account has bought the monthly subscription before. */
type CreateSubject = (
  mode: FakeBillingMode,
  account?: { isSubscribed: boolean },
) => Subject;

const createFake: CreateSubject = (mode, account) => {
  const billing = new FakeBilling();
  billing.mode = mode;
  billing.ownedProductId = account?.isSubscribed ? "monthly" : null;
  return { billing, approvePayment: () => billing.approvePayment() };
};

const createAdapter: CreateSubject = (mode, account) => {
  scriptNativeReplies(mode, account?.isSubscribed ?? false);
  return { billing: billingAdapter, approvePayment: approveNativePayment };
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

describe.each([
  ["FakeBilling", createFake],
  ["the store adapter", createAdapter],
])("%s", (_name, createSubject) => {
  it("lists the products from the shortest period to the longest", async () => {
    const { billing } = createSubject("ok");
    expect(await billing.getProducts()).toEqual([
      { id: "monthly", displayPrice: "$1.99", price: 1.99 },
      { id: "yearly", displayPrice: "$12.99", price: 12.99 },
      { id: "lifetime", displayPrice: "$24.99", price: 24.99 },
    ]);
  });

  it("returns the entitlement of a completed purchase", async () => {
    const { billing } = createSubject("ok");
    expect(await billing.purchase("monthly")).toEqual({
      status: "purchased",
      entitlement: ACTIVE,
    });
  });

  it.each(["declined", "cancelled"] as const)(
    "resolves a %s purchase without an entitlement",
    async (status) => {
      const { billing } = createSubject(status);
      expect(await billing.purchase("monthly")).toEqual({ status });
    },
  );

  describe.each(["getEntitlement", "restore"] as const)("%s", (method) => {
    it("reports an account without a purchase", async () => {
      const { billing } = createSubject("ok");
      expect(await billing[method]()).toEqual(NO_PURCHASE);
    });

    it.each([
      ["ok", ACTIVE],
      ["suspended", { ...INACTIVE, inactiveReason: "suspended" }],
      ["expired", NO_PURCHASE],
      ["empty", NO_PURCHASE],
    ] as const)("reports a subscriber in mode %s", async (mode, expected) => {
      const { billing } = createSubject(mode, { isSubscribed: true });
      expect(await billing[method]()).toEqual(expected);
    });

    it("rejects in mode offline", async () => {
      const { billing } = createSubject("offline");
      await expect(billing[method]()).rejects.toThrow();
    });
  });

  describe.each(["offline", "empty"] as const)("in mode %s", (mode) => {
    it("rejects getProducts", async () => {
      const { billing } = createSubject(mode);
      await expect(billing.getProducts()).rejects.toThrow();
    });

    it("rejects a purchase", async () => {
      const { billing } = createSubject(mode);
      await expect(billing.purchase("monthly")).rejects.toThrow();
    });
  });

  describe.each([
    { mode: "pending", expiresAt: null, listed: PENDING },
    {
      mode: "askToBuy",
      expiresAt: "2027-03-02T12:00:00.000Z",
      listed: NO_PURCHASE,
    },
  ] as const)("in mode $mode", ({ mode, expiresAt, listed }) => {
    it(`returns a pending purchase with expiresAt ${expiresAt}`, async () => {
      const { billing } = createSubject(mode);
      expect(await billing.purchase("monthly")).toEqual({
        status: "pending",
        entitlement: { ...PENDING, expiresAt },
      });
    });

    it(`then lists inactiveReason ${listed.inactiveReason}`, async () => {
      const { billing } = createSubject(mode);
      await billing.purchase("monthly");
      expect(await billing.getEntitlement()).toEqual(listed);
    });
  });

  describe("on an approval", () => {
    async function addListener() {
      const { billing, approvePayment } = createSubject("pending");
      const listener = jest.fn();
      const unsubscribe = billing.addEntitlementListener(listener);
      await billing.purchase("monthly");
      return { approvePayment, listener, unsubscribe };
    }

    it("passes the entitlement to a listener", async () => {
      const { approvePayment, listener } = await addListener();
      approvePayment();
      await jest.runAllTimersAsync();
      expect(listener.mock.calls).toEqual([[ACTIVE]]);
    });

    it("skips a listener that has unsubscribed", async () => {
      const { approvePayment, listener, unsubscribe } = await addListener();
      unsubscribe();
      approvePayment();
      await jest.runAllTimersAsync();
      expect(listener).not.toHaveBeenCalled();
    });
  });

  it.each([
    ["unsettled", STORE_TIMEOUT_MS],
    ["purchased", SLOW_RESPONSE_MS],
  ])("leaves a slow purchase %s after %d ms", async (expected, elapsedMs) => {
    const { billing } = createSubject("slow");
    let status = "unsettled";
    void billing.purchase("monthly").then((result) => (status = result.status));
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(status).toBe(expected);
  });
});
