import { getNoticeKinds, saveCapture } from "../../../test/captureDriver";
import { flushPromises, phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";

let core: AppCore;

async function closePaywall() {
  core.paywallSession.closePaywall();
  await flushPromises();
}

async function reconnectStore(mode: "ok" | "expired") {
  phone.billing.mode = mode;
  await core.entitlementStore.refreshEntitlement();
  await flushPromises();
}

describe.each([
  ["a day ago", 8],
  ["since the clock's last tick", 7],
])("if the cached plan lapsed %s", (_description, verifiedDaysAgo) => {
  beforeEach(async () => {
    phone.seedProPlan({ verifiedDaysAgo });
    phone.billing.mode = "offline";
    core = await phone.launchCore();
    await jest.advanceTimersByTimeAsync(1);
    await saveCapture(core, { styleId: "cinema" });
    core.paywallSession.openPaywall();
    await flushPromises();
  });

  it("the Paywall stays open on a locked shot", () => {
    expect(core.paywallSession.state.getState().isComplete).toBe(false);
  });

  it("a confirmation after Close saves the shot at paid quality", async () => {
    await closePaywall();
    await reconnectStore("ok");
    expect(phone.getStoredPhotos()).toMatchObject([
      { styleId: "cinema", watermarked: false },
    ]);
  });

  it("an expiry after Close points to the kept shot", async () => {
    await closePaywall();
    await reconnectStore("expired");
    expect(getNoticeKinds(core)).toEqual(["purchaseIncomplete"]);
  });
});
