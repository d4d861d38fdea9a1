import { SLOW_RESPONSE_MS } from "../../../dev/billing.fake";
import { phone } from "../../../test/testPhone";

it.each([
  ["loading", 9_999],
  ["unavailable", 10_000],
  ["ready", SLOW_RESPONSE_MS],
])("is %s after %d ms on a slow store", async (expectedStatus, elapsedMs) => {
  phone.billing.mode = "slow";
  const { offerStore } = await phone.launchCore();
  void offerStore.loadOffer();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(offerStore.state.getState().status).toBe(expectedStatus);
});

it("is not timed out by an earlier request", async () => {
  phone.billing.mode = "slow";
  const { offerStore } = await phone.launchCore();
  void offerStore.loadOffer();
  await jest.advanceTimersByTimeAsync(5000);
  void offerStore.loadOffer();
  await jest.advanceTimersByTimeAsync(5000);
  expect(offerStore.state.getState().status).toBe("loading");
});

it("finds the plan of a reinstalled app", async () => {
  phone.billing.ownedProductId = "lifetime";
  const { offerStore, planStore } = await phone.launchCore();
  await offerStore.loadOffer();
  expect(planStore.state.getState().status).toBe("pro");
});

it("offers no product while the account's purchases are unknown", async () => {
  phone.billing.getEntitlement = () => Promise.reject(new Error("Failed"));
  const { offerStore } = await phone.launchCore();
  await offerStore.loadOffer();
  expect(offerStore.state.getState()).toEqual({
    status: "unavailable",
    products: [],
  });
});
