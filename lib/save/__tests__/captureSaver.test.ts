import { flushPromises, phone } from "../../../test/testPhone";
import { getRemainingCount } from "../../plan/dailyLimits";

describe("counting", () => {
  it("counts an import and a capture that finish together", async () => {
    const { captureSaver } = await phone.launchCore();
    await Promise.all([
      captureSaver.saveCapture(phone.createCapture()),
      captureSaver.saveCapture(phone.createCapture({ source: "import" })),
    ]);
    expect(phone.getStoredUsage()).toMatchObject({ captures: 1, imports: 1 });
  });

  it("counts a capture saved after midnight on the date of the press", async () => {
    const { captureSaver } = await phone.launchCore();
    jest.setSystemTime(new Date(2027, 2, 11, 0, 0, 1));
    await captureSaver.saveCapture(
      phone.createCapture({ pressedAt: new Date(2027, 2, 10, 23, 59, 59) }),
    );
    expect(phone.getStoredValue("scenetone/usage")).toEqual([
      { date: "2027-03-10", captures: 1, imports: 0 },
    ]);
  });

  it("resumes the count of a date that the clock returns to", async () => {
    phone.seedUsage({ captures: 7 });
    const { captureSaver, usageStore } = await phone.launchCore();
    await captureSaver.saveCapture(
      phone.createCapture({ pressedAt: new Date(2027, 2, 11) }),
    );
    expect(
      getRemainingCount(
        usageStore.state.getState(),
        "camera",
        new Date(2027, 2, 10),
      ),
    ).toBe(3);
  });

  it("leaves the free quota whole after 40 paid captures", async () => {
    phone.seedProPlan();
    const { captureSaver, usageStore } = await phone.launchCore();
    for (let index = 0; index < 40; index++)
      await captureSaver.saveCapture(phone.createCapture());
    expect(
      getRemainingCount(usageStore.state.getState(), "camera", new Date()),
    ).toBe(10);
  });
});

describe("a pending capture", () => {
  async function launchWithPendingCapture() {
    const core = await phone.launchCore();
    void core.captureSaver.saveCapture(
      phone.createCapture({ styleId: "forest" }),
    );
    await flushPromises();
    return core;
  }

  it("is not persisted", async () => {
    await launchWithPendingCapture();
    expect(phone.disk.mutationCount).toBe(0);
  });

  it("is saved at paid quality by a purchase", async () => {
    await (
      await launchWithPendingCapture()
    ).entitlementStore.purchaseProduct("monthly");
    await flushPromises();
    expect(phone.getStoredPhotos()).toMatchObject([
      {
        styleId: "forest",
        watermarked: false,
        originalPath: expect.any(String),
      },
    ]);
  });

  it("is saved once if success is delivered twice", async () => {
    await (
      await launchWithPendingCapture()
    ).entitlementStore.purchaseProduct("monthly");
    phone.billing.grantProduct("monthly");
    await flushPromises();
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("waits for Retry if the purchase succeeds and the save fails", async () => {
    const { entitlementStore, exportQueue } = await launchWithPendingCapture();
    phone.disk.isFullFor = () => true;
    await entitlementStore.purchaseProduct("monthly");
    await flushPromises();
    phone.disk.isFullFor = null;
    exportQueue.resolveFailedJobs("retry");
    await flushPromises();
    expect(phone.getStoredPhotos()).toMatchObject([
      { styleId: "forest", watermarked: false },
    ]);
  });

  it("can be saved in its scene's free style", async () => {
    (
      await launchWithPendingCapture()
    ).captureSaver.savePendingCaptureInFreeStyle();
    await flushPromises();
    expect(phone.getStoredPhotos()).toMatchObject([
      { sceneId: "pet", styleId: "sunny", watermarked: true },
    ]);
  });

  it("is not replaced by the second capture of a double tap", async () => {
    const { captureSaver } = await launchWithPendingCapture();
    await captureSaver.saveCapture(phone.createCapture({ styleId: "wool" }));
    expect(captureSaver.pendingCapture.getState()?.capture.frameUris).toEqual(
      phone.getUnreferencedUris(),
    );
    expect(captureSaver.pendingCapture.getState()?.capture.styleId).toBe(
      "forest",
    );
  });
});

describe("turning Keep originals off", () => {
  beforeEach(() => phone.seedProPlan());

  it("keeps no further original", async () => {
    const { captureSaver, settingsStore } = await phone.launchCore();
    await settingsStore.updateSettings({ keepOriginals: false });
    expect(await captureSaver.saveCapture(phone.createCapture())).toMatchObject(
      [{ originalPath: null }],
    );
  });

  it("leaves earlier originals", async () => {
    const [{ originalPath }] = phone.seedPhotos(1);
    const { settingsStore } = await phone.launchCore();
    await settingsStore.updateSettings({ keepOriginals: false });
    expect(phone.disk.getFile(originalPath)).toBeDefined();
  });
});

it("keeps the original of a free-quality photo while the plan is unverified", async () => {
  phone.seedProPlan({ verifiedDaysAgo: 8 });
  const { captureSaver } = await phone.launchCore();
  expect(await captureSaver.saveCapture(phone.createCapture())).toMatchObject([
    { watermarked: true, originalPath: expect.any(String) },
  ]);
});

it("decides from the cache before the store has answered", async () => {
  phone.seedProPlan({ verifiedDaysAgo: 1 });
  phone.billing.mode = "slow";
  const { captureSaver, entitlementStore } = await phone.launchCore();
  void entitlementStore.refreshEntitlement();
  expect(
    await captureSaver.saveCapture(phone.createCapture({ styleId: "ink" })),
  ).toMatchObject([{ watermarked: false }]);
});

it("leaves no temporary file after 100 mixed saves and Paywall closes", async () => {
  const { captureSaver } = await phone.launchCore();
  for (let index = 0; index < 100; index++) {
    const capture = phone.createCapture({
      source: index % 2 ? "camera" : "import",
      styleId: index % 3 ? "clear" : "ink",
      frameCount: 1 + (index % 2),
    });
    void captureSaver.saveCapture(capture);
    captureSaver.discardPendingCapture();
  }
  await flushPromises();
  expect(phone.getStoredPhotos()).toHaveLength(25);
  expect(phone.getUnreferencedUris()).toEqual([]);
});
