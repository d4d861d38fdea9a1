import { flushPromises, phone } from "../../../test/testPhone";
import { ENTITLEMENT_KEY } from "../entitlementStore";

it("ignores a slow free response that arrives after a purchase", async () => {
  const { entitlementStore } = await phone.launchCore();
  const freeEntitlement = await phone.billing.getEntitlement();
  phone.billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(() => resolve(freeEntitlement), 1000));
  void entitlementStore.refreshEntitlement();
  await entitlementStore.purchaseProduct("yearly");
  await jest.advanceTimersByTimeAsync(1000);
  expect(entitlementStore.state.getState()?.isPro).toBe(true);
});

describe.each(["refreshEntitlement", "restorePurchases"] as const)(
  "%s",
  (method) => {
    beforeEach(() => phone.seedProPlan({ verifiedDaysAgo: 3 }));

    it.each(["offline", "empty"] as const)(
      "leaves a paid cache unchanged in mode %s",
      async (mode) => {
        phone.billing.mode = mode;
        const expectedEntitlement = phone.getStoredValue(ENTITLEMENT_KEY);
        const { entitlementStore } = await phone.launchCore();
        await expect(entitlementStore[method]()).rejects.toThrow("offline");
        expect(entitlementStore.state.getState()).toEqual(expectedEntitlement);
      },
    );

    it.each(["expired", "suspended"] as const)(
      "ends Pro when a reachable store's subscription is %s",
      async (mode) => {
        phone.billing.mode = mode;
        const { entitlementStore } = await phone.launchCore();
        await entitlementStore[method]();
        expect(entitlementStore.state.getState()).toMatchObject({
          isPro: false,
          inactiveReason: mode,
        });
      },
    );
  },
);

it("ignores a notification without Pro that the store does not confirm", async () => {
  const freeEntitlement = await phone.billing.getEntitlement();
  const addListener = jest.spyOn(phone.billing, "addEntitlementListener");
  phone.seedProPlan();
  const { entitlementStore } = await phone.launchCore();
  const [listener] = addListener.mock.calls[0];
  listener(freeEntitlement);
  await flushPromises();
  expect(entitlementStore.state.getState()?.isPro).toBe(true);
});

it("keeps a pending purchase if an offline store lists nothing", async () => {
  phone.billing.mode = "pending";
  const { entitlementStore } = await phone.launchCore();
  await entitlementStore.purchaseProduct("yearly");
  phone.billing.mode = "empty";
  await expect(entitlementStore.refreshEntitlement()).rejects.toThrow(
    "offline",
  );
  expect(entitlementStore.state.getState()?.inactiveReason).toBe("pending");
});

it("keeps a purchase for the next launch", async () => {
  await (await phone.launchCore()).entitlementStore.purchaseProduct("monthly");
  expect(
    (await phone.launchCore()).entitlementStore.state.getState(),
  ).toMatchObject({ isPro: true, productId: "monthly" });
});
