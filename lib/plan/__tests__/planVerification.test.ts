import { SLOW_RESPONSE_MS } from "../../../dev/billing.fake";
import { flushPromises, phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";
import { DAY_MS } from "../../localTime";
import { startPlanVerification } from "../planVerification";

let core: AppCore;

async function launchAndVerify() {
  core = await phone.launchCore();
  const stopVerification = startPlanVerification(
    core.clock,
    core.entitlementStore,
  );
  await flushPromises();
  return stopVerification;
}

function getPlanStatus() {
  return core.planStore.getPlanAt(new Date()).status;
}

it("finds a purchase made while the app was not running", async () => {
  phone.billing.ownedProductId = "monthly";
  await launchAndVerify();
  expect(getPlanStatus()).toBe("pro");
});

it.each([
  ["pro", 7],
  ["unverified", 8],
])(
  "is %s after %d days if an offline store lists nothing",
  async (expectedStatus, verifiedDaysAgo) => {
    phone.seedProPlan({ verifiedDaysAgo });
    phone.billing.mode = "empty";
    await launchAndVerify();
    expect(getPlanStatus()).toBe(expectedStatus);
  },
);

describe("as the renewal date passes online", () => {
  const REMAINING_MS = 200_000;

  beforeEach(async () => {
    phone.billing.ownedProductId = "monthly";
    const entitlement = await phone.billing.getEntitlement();
    jest.spyOn(phone.billing, "getEntitlement").mockResolvedValueOnce({
      ...entitlement,
      expiresAt: new Date(Date.now() + REMAINING_MS).toISOString(),
    });
    await launchAndVerify();
  });

  it(`stays pro if the store takes ${SLOW_RESPONSE_MS} ms to answer`, async () => {
    phone.billing.mode = "slow";
    await jest.advanceTimersByTimeAsync(REMAINING_MS);
    expect(getPlanStatus()).toBe("pro");
  });

  it("stays pro if the store lists the renewal only from that date", async () => {
    const getEntitlement = jest
      .spyOn(phone.billing, "getEntitlement")
      .mockResolvedValue(core.entitlementStore.state.getState()!);
    await jest.advanceTimersByTimeAsync(REMAINING_MS - 1);
    getEntitlement.mockRestore();
    await jest.advanceTimersByTimeAsync(1);
    expect(getPlanStatus()).toBe("pro");
  });
});

describe("a lapsed cache", () => {
  let stopVerification: () => void;

  beforeEach(async () => {
    phone.seedProPlan({ verifiedDaysAgo: 8 });
    phone.billing.mode = "offline";
    stopVerification = await launchAndVerify();
    phone.billing.mode = "ok";
  });

  it("is confirmed within 15 s of reconnecting", async () => {
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getPlanStatus()).toBe("pro");
  });

  it("is not checked in the background", async () => {
    stopVerification();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getPlanStatus()).toBe("unverified");
  });
});

it.each([
  ["pending", 0],
  ["askToBuy", DAY_MS],
] as const)(
  "notices a refusal in mode %s within 15 s of %d ms",
  async (mode, deadlineMs) => {
    phone.billing.mode = mode;
    await launchAndVerify();
    await core.purchaseStore.purchaseProduct("yearly");
    phone.billing.refusePayment();
    jest.setSystemTime(Date.now() + deadlineMs);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(core.purchaseStore.state.getState().status).toBe("idle");
  },
);

it("resets the daily limit offline if midnight passed in the background", async () => {
  phone.seedUsage({ captures: 10 });
  phone.billing.mode = "offline";
  core = await phone.launchCore();
  jest.setSystemTime(Date.now() + DAY_MS);
  startPlanVerification(core.clock, core.entitlementStore);
  expect(core.planStore.state.getState().remainingCounts.camera).toBe(10);
});

it("does not poll the store while the cache is valid", async () => {
  phone.seedProPlan();
  await launchAndVerify();
  const getEntitlement = jest.spyOn(phone.billing, "getEntitlement");
  await jest.advanceTimersByTimeAsync(600_000);
  expect(getEntitlement).not.toHaveBeenCalled();
});
