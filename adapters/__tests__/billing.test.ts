import { StoreBilling } from "../../modules/store-billing";
import { billing } from "../billing";

jest.mock("../../modules/store-billing", () => ({
  StoreBilling: {
    getPurchases: jest.fn(),
    restorePurchases: jest.fn(),
    addListener: jest.fn(),
  },
}));

const store = jest.mocked(StoreBilling);

it("ignores the purchase of an unknown product", async () => {
  store.getPurchases.mockResolvedValue([
    { productId: "tip", state: "active", expiresAtMs: null },
  ]);

  expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
});

it("restores a purchase that the store lists only after a sync", async () => {
  store.getPurchases.mockResolvedValue([]);
  store.restorePurchases.mockResolvedValue([
    { productId: "scenetone_pro_lifetime", state: "active", expiresAtMs: null },
  ]);

  expect(await billing.restore()).toMatchObject({
    isPro: true,
    productId: "lifetime",
  });
});

it("notifies no listener if the query after onPurchasesChange fails", async () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  billing.addEntitlementListener(listener);
  store.getPurchases.mockRejectedValue(new Error("responseCode 2"));

  const [, emitPurchasesChange] = store.addListener.mock.calls[0];
  emitPurchasesChange();
  await jest.runAllTimersAsync();

  expect(listener).not.toHaveBeenCalled();
});
