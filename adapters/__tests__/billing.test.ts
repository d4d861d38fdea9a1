import { logger } from "../../lib/logger";
import { StoreBilling } from "../../modules/store-billing";
import { billing } from "../billing";

jest.mock("../../modules/store-billing", () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getActivePurchases: jest.fn(),
    restorePurchases: jest.fn(),
    addListener: jest.fn(),
  },
}));
jest.mock("../../lib/logger");

const NOW = "2027-03-01T12:00:00.000Z";
const EXPIRES_AT = "2027-04-01T12:00:00.000Z";
const MONTHLY_PURCHASE = {
  productId: "scenetone_pro_monthly",
  expiresAtMs: Date.parse(EXPIRES_AT),
};
const LIFETIME_PURCHASE = {
  productId: "scenetone_pro_lifetime",
  expiresAtMs: null,
};

const FREE_ENTITLEMENT = {
  isPro: false,
  productId: null,
  expiresAt: null,
  lastVerifiedAt: NOW,
};
const MONTHLY_ENTITLEMENT = {
  isPro: true,
  productId: "monthly",
  expiresAt: EXPIRES_AT,
  lastVerifiedAt: NOW,
};
const LIFETIME_ENTITLEMENT = {
  isPro: true,
  productId: "lifetime",
  expiresAt: null,
  lastVerifiedAt: NOW,
};

const store = jest.mocked(StoreBilling);
const removeSubscription = jest.fn();

async function emitPurchasesChange() {
  const [, nativeListener] = store.addListener.mock.calls[0];
  nativeListener();
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date(NOW) });
  store.getActivePurchases.mockResolvedValue([]);
  store.addListener.mockReturnValue({ remove: removeSubscription });
});

describe("getProducts", () => {
  it("maps the store's products to the app's ids and order", async () => {
    store.getProducts.mockResolvedValue([
      { productId: "scenetone_pro_lifetime", displayPrice: "€50", price: 50 },
      { productId: "scenetone_pro_monthly", displayPrice: "€4", price: 4 },
      { productId: "scenetone_pro_yearly", displayPrice: "€20", price: 20 },
    ]);

    expect(await billing.getProducts()).toEqual([
      { id: "yearly", displayPrice: "€20", price: 20 },
      { id: "monthly", displayPrice: "€4", price: 4 },
      { id: "lifetime", displayPrice: "€50", price: 50 },
    ]);
  });

  it("rejects when the store offers no product", async () => {
    store.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow("offers none of");
  });
});

describe("getEntitlement", () => {
  it("is free without a purchase", async () => {
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it("reports a subscription with its expiry", async () => {
    store.getActivePurchases.mockResolvedValue([MONTHLY_PURCHASE]);

    expect(await billing.getEntitlement()).toEqual(MONTHLY_ENTITLEMENT);
  });

  it("prefers lifetime to a subscription", async () => {
    store.getActivePurchases.mockResolvedValue([
      MONTHLY_PURCHASE,
      LIFETIME_PURCHASE,
    ]);

    expect(await billing.getEntitlement()).toEqual(LIFETIME_ENTITLEMENT);
  });

  it("ignores an unknown product", async () => {
    store.getActivePurchases.mockResolvedValue([
      { productId: "tip", expiresAtMs: null },
    ]);

    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it("rejects when the store fails", async () => {
    store.getActivePurchases.mockRejectedValue(new Error("responseCode 2"));

    await expect(billing.getEntitlement()).rejects.toThrow("responseCode 2");
  });
});

describe("purchase", () => {
  it("returns the entitlement of the purchased product", async () => {
    store.purchaseProduct.mockImplementation(async (productId) => ({
      status: "purchased",
      purchase: { productId, expiresAtMs: Date.parse(EXPIRES_AT) },
    }));

    expect(await billing.purchase("monthly")).toEqual({
      status: "purchased",
      entitlement: MONTHLY_ENTITLEMENT,
    });
  });

  it.each(["pending", "cancelled"] as const)(
    "returns the %s status",
    async (status) => {
      store.purchaseProduct.mockResolvedValue({ status });

      expect(await billing.purchase("yearly")).toEqual({ status });
    },
  );

  it("rejects when the store declines", async () => {
    store.purchaseProduct.mockRejectedValue(new Error("responseCode 3"));

    await expect(billing.purchase("yearly")).rejects.toThrow("responseCode 3");
  });
});

it("restore returns the entitlement of the restored purchases", async () => {
  store.restorePurchases.mockResolvedValue([LIFETIME_PURCHASE]);

  expect(await billing.restore()).toEqual(LIFETIME_ENTITLEMENT);
});

describe("addEntitlementListener", () => {
  it("reports the entitlement after onPurchasesChange", async () => {
    const listener = jest.fn();
    billing.addEntitlementListener(listener);
    store.getActivePurchases.mockResolvedValue([MONTHLY_PURCHASE]);

    await emitPurchasesChange();

    expect(listener.mock.calls).toEqual([[MONTHLY_ENTITLEMENT]]);
  });

  it("logs a failed query instead of reporting it", async () => {
    const listener = jest.fn();
    billing.addEntitlementListener(listener);
    store.getActivePurchases.mockRejectedValue(new Error("responseCode 2"));

    await emitPurchasesChange();

    expect(listener).not.toHaveBeenCalled();
    expect(logger.info).toHaveBeenCalledTimes(1);
  });

  it("returns a function that removes the native subscription", () => {
    const unsubscribe = billing.addEntitlementListener(jest.fn());

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
