import {
  SLOW_RESPONSE_MS,
  type FakeBillingMode,
} from "../../../dev/billing.fake";
import {
  getNoticeKinds,
  launchAndSaveCapture,
  saveCapture,
} from "../../../test/captureDriver";
import { flushPromises, phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";
import { getActiveStyle } from "../../camera/sceneSelector";
import { getStyle } from "../../catalog/styles";

const PAID_PHOTO = { styleId: "cinema", watermarked: false };

let core: AppCore;

async function openPaywall() {
  core.paywallSession.openPaywall();
  await flushPromises();
}

async function closePaywall() {
  core.paywallSession.closePaywall();
  await flushPromises();
}

async function startPurchase(mode: FakeBillingMode) {
  phone.billing.mode = mode;
  void core.purchaseStore.purchaseProduct("yearly");
  await flushPromises();
}

async function approvePayment() {
  phone.billing.approvePayment();
  await flushPromises();
}

async function saveForFree() {
  await core.paywallSession.saveForFree();
  await flushPromises();
}

function getState() {
  return core.paywallSession.state.getState();
}

beforeEach(async () => {
  phone.seedUsage({ captures: 9 });
  core = await launchAndSaveCapture({ styleId: "cinema" });
  await openPaywall();
});

it("dismisses a notice of the previous screen", async () => {
  core.noticeStore.showNotice("autoSaveDenied");
  await openPaywall();
  expect(getNoticeKinds(core)).toEqual([]);
});

it("keeps the notice of a burst that ended early", async () => {
  core.noticeStore.showNotice("burstFailed");
  await openPaywall();
  expect(getNoticeKinds(core)).toEqual(["burstFailed"]);
});

it("discards the capture on Close", async () => {
  await closePaywall();
  expect(phone.disk.files.size).toBe(0);
});

it("is complete after a purchase", async () => {
  await startPurchase("ok");
  expect(getState().isComplete).toBe(true);
});

it("does not ask to be closed again while it closes", async () => {
  await startPurchase("ok");
  await closePaywall();
  expect(getState().isComplete).toBe(false);
});

describe("after 10 s of a purchase", () => {
  beforeEach(async () => {
    await startPurchase("slow");
    await jest.advanceTimersByTimeAsync(10_000);
  });

  it("offers neither the products nor the free save", () => {
    expect(getState()).toMatchObject({
      status: "delayed",
      summary: { freeSave: { isEnabled: false } },
    });
  });

  it("saves the capture if the purchase succeeds after Close", async () => {
    await closePaywall();
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });

  it("ignores a free save", async () => {
    await saveForFree();
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });
});

it("saves the capture if a Restore succeeds after Close", async () => {
  phone.billing.mode = "slow";
  phone.billing.ownedProductId = "lifetime";
  void core.purchaseStore.restorePurchases();
  await closePaywall();
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
});

describe.each(["cancelled", "declined", "offline"] as const)(
  "a purchase in mode %s",
  (mode) => {
    async function closeDuringPurchase() {
      await Promise.all([startPurchase(mode), closePaywall()]);
    }

    it("leaves the capture to be discarded by Close", async () => {
      await startPurchase(mode);
      expect(getState().summary?.closeEffect).toBe("discard");
    });

    it("shows no notice while the Paywall is open", async () => {
      await startPurchase(mode);
      expect(getNoticeKinds(core)).toEqual([]);
    });

    it("shows a notice if it ends after Close", async () => {
      await closeDuringPurchase();
      expect(getNoticeKinds(core)).toEqual(["purchaseIncomplete"]);
    });

    it("leaves the capture for a free save if it ends after Close", async () => {
      await closeDuringPurchase();
      await openPaywall();
      await saveForFree();
      expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "clear" }]);
    });
  },
);

it("saves the capture if a rejected purchase proves to be paid after Close", async () => {
  phone.billing.purchase = async (productId) => {
    phone.billing.ownedProductId = productId;
    throw new Error("The connection was lost");
  };
  await startPurchase("slow");
  await closePaywall();
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
});

it("forgets a declined payment on Close", async () => {
  await startPurchase("declined");
  await closePaywall();
  expect(core.purchaseStore.state.getState().status).toBe("idle");
});

describe("after Close while approval is awaited", () => {
  beforeEach(async () => {
    await startPurchase("pending");
    await closePaywall();
  });

  it("leaves no pending capture to block an import", () => {
    expect(core.captureSaver.pendingCaptures.getState()).toEqual([]);
  });

  it("still saves a shot that the free plan allows", async () => {
    expect(await saveCapture(core)).toMatchObject([{ styleId: "clear" }]);
  });

  it("counts the kept capture with a new one and sells nothing", async () => {
    await saveCapture(core, { styleId: "cinema" });
    await openPaywall();
    expect(getState()).toMatchObject({
      status: "pending",
      summary: { photoCount: 2 },
    });
  });

  it("saves the captures of two visits on approval", async () => {
    await saveCapture(core, { styleId: "cinema" });
    await openPaywall();
    await closePaywall();
    await approvePayment();
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO, PAID_PHOTO]);
  });

  it("announces both Pro and the save on approval", async () => {
    await approvePayment();
    expect(getNoticeKinds(core)).toEqual(["proActivated", "saved"]);
  });

  it("points to the kept capture on refusal", async () => {
    phone.billing.refusePayment();
    await core.entitlementStore.refreshEntitlement();
    expect(getNoticeKinds(core)).toEqual(["purchaseIncomplete"]);
  });
});

describe("the free save", () => {
  it("completes the session", async () => {
    await saveForFree();
    expect(getState().isComplete).toBe(true);
  });

  it("does not complete the next session", async () => {
    await saveForFree();
    await closePaywall();
    await openPaywall();
    expect(getState().isComplete).toBe(false);
  });

  it("selects the free style in the camera", async () => {
    core.sceneSelector.chooseStyle(getStyle("cinema"));
    await saveForFree();
    expect(getActiveStyle(core.sceneSelector.state.getState()).id).toBe(
      "clear",
    );
  });

  it("stays on the captures that exceed the daily limit", async () => {
    await saveCapture(core, { styleId: "cinema", frameCount: 2 });
    await saveForFree();
    expect(getState()).toMatchObject({
      isComplete: false,
      summary: { eligibility: "captureLimit", photoCount: 2, freeSave: null },
    });
  });
});
