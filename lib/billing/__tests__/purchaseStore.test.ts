import {
  SLOW_RESPONSE_MS,
  type FakeBillingMode,
} from "../../../dev/billing.fake";
import { getNoticeKinds } from "../../../test/captureDriver";
import { phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";

let core: AppCore;

async function launchCore(mode: FakeBillingMode) {
  phone.billing.mode = mode;
  core = await phone.launchCore();
  await core.settingsStore.updateSettings({ analyticsEnabled: true });
}

function getStatus() {
  return core.purchaseStore.state.getState().status;
}

function getEventNames() {
  return phone.analytics.events.map(({ name }) => name);
}

describe("a slow purchase", () => {
  beforeEach(async () => {
    await launchCore("slow");
    void core.purchaseStore.purchaseProduct("yearly");
  });

  it.each([
    ["running", 9_999],
    ["delayed", 10_000],
    ["idle", SLOW_RESPONSE_MS],
  ])("is %s after %d ms", async (expectedStatus, elapsedMs) => {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(getStatus()).toBe(expectedStatus);
  });

  it("allows no second purchase after the timeout", async () => {
    await jest.advanceTimersByTimeAsync(10_000);
    void core.purchaseStore.purchaseProduct("monthly");
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(phone.billing.ownedProductId).toBe("yearly");
  });

  it("is not replaced by a Restore", () => {
    void core.purchaseStore.restorePurchases();
    expect(core.purchaseStore.state.getState().activeRequest).toBe("purchase");
  });

  it("is not ended by clearFailure", () => {
    core.purchaseStore.clearFailure();
    expect(getStatus()).toBe("running");
  });

  it("sends one event if its success is delivered twice", async () => {
    phone.billing.grantProduct("yearly");
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(getEventNames()).toEqual(["purchase_completed"]);
  });
});

it.each([
  ["cancelled", "idle"],
  ["declined", "declined"],
  ["offline", "failed"],
] as const)(
  "ends a purchase in mode %s as %s",
  async (mode, expectedStatus) => {
    await launchCore(mode);
    await core.purchaseStore.purchaseProduct("yearly");
    expect(getStatus()).toBe(expectedStatus);
  },
);

it("allows another purchase after a declined one", async () => {
  await launchCore("declined");
  await core.purchaseStore.purchaseProduct("yearly");
  phone.billing.mode = "ok";
  await core.purchaseStore.purchaseProduct("monthly");
  expect(phone.billing.ownedProductId).toBe("monthly");
});

it("finds a payment that was made although the purchase rejected", async () => {
  await launchCore("ok");
  phone.billing.purchase = async (productId) => {
    phone.billing.ownedProductId = productId;
    throw new Error("The connection was lost");
  };
  await core.purchaseStore.purchaseProduct("yearly");
  expect(core.planStore.state.getState().status).toBe("pro");
});

it("is pending, not failed, if the store lists a rejected purchase as pending", async () => {
  await launchCore("ok");
  phone.billing.purchase = async (productId) => {
    phone.billing.pendingProductId = productId;
    throw new Error("The connection was lost");
  };
  await core.purchaseStore.purchaseProduct("yearly");
  expect(getStatus()).toBe("pending");
});

describe.each(["pending", "askToBuy"] as const)(
  "a purchase in mode %s",
  (mode) => {
    beforeEach(async () => {
      await launchCore(mode);
      await core.purchaseStore.purchaseProduct("yearly");
    });

    it("allows no second purchase", async () => {
      await core.purchaseStore.purchaseProduct("lifetime");
      expect(phone.billing.pendingProductId).toBe("yearly");
    });

    it("is still pending after a relaunch and a refresh", async () => {
      core = await phone.launchCore();
      await core.entitlementStore.refreshEntitlement();
      expect(getStatus()).toBe("pending");
    });

    it("is reported by Restore", async () => {
      await core.purchaseStore.restorePurchases();
      expect(getNoticeKinds(core)).toEqual(["purchasePending"]);
    });

    it("shows the notice when approved", () => {
      phone.billing.approvePayment();
      expect(getNoticeKinds(core)).toEqual(["proActivated"]);
    });

    it("sends the event when approved", () => {
      phone.billing.approvePayment();
      expect(getEventNames()).toEqual(["purchase_completed"]);
    });
  },
);

it("sells nothing beside an active plan", async () => {
  phone.seedProPlan();
  await launchCore("ok");
  await core.purchaseStore.purchaseProduct("monthly");
  expect(phone.billing.ownedProductId).toBe("yearly");
});

it("sells nothing beside a suspended subscription", async () => {
  phone.seedProPlan();
  await launchCore("suspended");
  await core.entitlementStore.refreshEntitlement();
  await core.purchaseStore.purchaseProduct("monthly");
  expect(phone.billing.ownedProductId).toBe("yearly");
});

describe("Restore", () => {
  it.each([
    ["proActivated", "ok"],
    ["subscriptionExpired", "expired"],
    ["subscriptionSuspended", "suspended"],
    ["storeUnavailable", "empty"],
  ] as const)("shows a subscriber %s in mode %s", async (expected, mode) => {
    phone.seedProPlan();
    await launchCore(mode);
    await core.purchaseStore.restorePurchases();
    expect(getNoticeKinds(core)).toEqual([expected]);
  });

  it.each([
    ["nothingToRestore", "ok"],
    ["storeUnavailable", "offline"],
    ["storeUnavailable", "empty"],
  ] as const)("shows a free user %s in mode %s", async (expected, mode) => {
    await launchCore(mode);
    await core.purchaseStore.restorePurchases();
    expect(getNoticeKinds(core)).toEqual([expected]);
  });

  it("reports an expiry that an earlier refresh found", async () => {
    phone.seedProPlan();
    await launchCore("expired");
    await core.entitlementStore.refreshEntitlement();
    await core.purchaseStore.restorePurchases();
    expect(getNoticeKinds(core)).toEqual(["subscriptionExpired"]);
  });

  it("keeps the status of a suspended subscription while it runs", async () => {
    phone.seedProPlan();
    await launchCore("suspended");
    await core.entitlementStore.refreshEntitlement();
    void core.purchaseStore.restorePurchases();
    expect(core.purchaseStore.state.getState()).toEqual({
      status: "suspended",
      activeRequest: "restore",
    });
  });

  it("is delayed, not failed, after 10 s", async () => {
    await launchCore("slow");
    void core.purchaseStore.restorePurchases();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getStatus()).toBe("delayed");
  });

  it("sends no purchase event", async () => {
    phone.billing.ownedProductId = "lifetime";
    await launchCore("ok");
    await core.purchaseStore.restorePurchases();
    expect(getEventNames()).toEqual([]);
  });
});
