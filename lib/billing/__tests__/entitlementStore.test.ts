import { phone } from "../../../test/testPhone";

it("ignores a slow free response that arrives after a purchase", async () => {
  const { entitlementStore } = await phone.launchCore();
  const freeEntitlement = await phone.billing.getEntitlement();
  jest
    .spyOn(phone.billing, "getEntitlement")
    .mockReturnValueOnce(
      new Promise((resolve) =>
        setTimeout(() => resolve(freeEntitlement), 1000),
      ),
    );
  void entitlementStore.refreshEntitlement();
  await entitlementStore.purchaseProduct("yearly");
  await jest.advanceTimersByTimeAsync(1000);
  expect(entitlementStore.state.getState()?.isPro).toBe(true);
});

it.each(["refreshEntitlement", "restorePurchases"] as const)(
  "leaves the cache unchanged if %s fails offline",
  async (method) => {
    phone.seedProPlan({ verifiedDaysAgo: 3 });
    phone.billing.mode = "offline";
    const expectedEntitlement = phone.getStoredValue("scenetone/entitlement");
    const { entitlementStore } = await phone.launchCore();
    await expect(entitlementStore[method]()).rejects.toThrow("offline");
    expect(entitlementStore.state.getState()).toEqual(expectedEntitlement);
    expect(phone.getStoredValue("scenetone/entitlement")).toEqual(
      expectedEntitlement,
    );
  },
);

it("reverts to free when the store reports an expired subscription", async () => {
  phone.seedProPlan();
  phone.billing.mode = "expired";
  const { entitlementStore } = await phone.launchCore();
  await entitlementStore.refreshEntitlement();
  expect(entitlementStore.state.getState()?.isPro).toBe(false);
});

it("makes one store call for two overlapping purchases", async () => {
  const purchase = jest.spyOn(phone.billing, "purchase");
  const { entitlementStore } = await phone.launchCore();
  await Promise.all([
    entitlementStore.purchaseProduct("yearly"),
    entitlementStore.purchaseProduct("yearly"),
  ]);
  expect(purchase).toHaveBeenCalledTimes(1);
});

it("finds the plan of a reinstalled app instead of charging again", async () => {
  phone.billing.ownedProductId = "lifetime";
  const purchase = jest.spyOn(phone.billing, "purchase");
  const { entitlementStore } = await phone.launchCore();
  await entitlementStore.purchaseProduct("monthly");
  expect(purchase).not.toHaveBeenCalled();
  expect(entitlementStore.state.getState()?.productId).toBe("lifetime");
});

it("keeps a purchase for the next launch", async () => {
  await (await phone.launchCore()).entitlementStore.purchaseProduct("monthly");
  expect(
    (await phone.launchCore()).entitlementStore.state.getState(),
  ).toMatchObject({ isPro: true, productId: "monthly" });
});
