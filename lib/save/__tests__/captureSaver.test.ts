import {
  createCapture,
  createFrame,
  launchAndSaveCapture,
  retryFailedJobs,
  saveCapture,
} from "../../../test/captureDriver";
import { flushPromises, phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";

describe("counting", () => {
  it("counts an import and a capture that finish together", async () => {
    const core = await phone.launchCore();
    await Promise.all([
      saveCapture(core),
      saveCapture(core, { source: "import" }),
    ]);
    expect(phone.getStoredUsage()).toMatchObject({ captures: 1, imports: 1 });
  });

  it("counts a capture saved after midnight on the date of the press", async () => {
    jest.setSystemTime(new Date(2027, 2, 11, 0, 0, 1));
    await launchAndSaveCapture({
      pressedAt: new Date(2027, 2, 10, 23, 59, 59),
    });
    expect(phone.getStoredValue("scenetone/usage")).toEqual([
      { date: "2027-03-10", captures: 1, imports: 0 },
    ]);
  });

  it("resumes the count of a date that the clock returns to", async () => {
    phone.seedUsage({ captures: 7 });
    const { planStore } = await launchAndSaveCapture({
      pressedAt: new Date(2027, 2, 11),
    });
    expect(planStore.state.getState().remainingCounts.camera).toBe(3);
  });

  it("uses no free quota for a paid capture", async () => {
    phone.seedProPlan();
    const { planStore } = await launchAndSaveCapture();
    expect(planStore.state.getState().remainingCounts.camera).toBe(10);
  });

  it("does not count a capture before its frame is in the documents directory", async () => {
    const core = await phone.launchCore();
    core.services.fileStore.moveFile = () => new Promise(() => {});
    await saveCapture(core);
    expect(core.planStore.state.getState().remainingCounts.camera).toBe(10);
  });

  it("saves only one of two simultaneous captures at a count of 9", async () => {
    phone.seedUsage({ captures: 9 });
    const core = await phone.launchCore();
    await Promise.all([saveCapture(core), saveCapture(core)]);
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("saves every frame of a burst that starts at a count of 9", async () => {
    phone.seedUsage({ captures: 9 });
    await launchAndSaveCapture({ frameCount: 3 });
    expect(phone.getStoredPhotos()).toHaveLength(3);
  });
});

describe("a pending capture", () => {
  let core: AppCore;

  beforeEach(async () => {
    phone.seedUsage({ captures: 8 });
    core = await launchAndSaveCapture({
      styleId: "forest",
      aspectRatio: "1:1",
    });
  });

  async function purchasePlan() {
    phone.billing.grantProduct("monthly");
    await flushPromises();
  }

  it("is not persisted", () => {
    expect(phone.disk.mutationCount).toBe(0);
  });

  it("is saved at paid quality by a purchase", async () => {
    await purchasePlan();
    expect(phone.getStoredPhotos()).toMatchObject([
      {
        styleId: "forest",
        watermarked: false,
        originalPath: expect.any(String),
      },
    ]);
  });

  it("is saved once if success is delivered twice", async () => {
    await Promise.all([purchasePlan(), purchasePlan()]);
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("is saved together with the shots taken after it", async () => {
    await saveCapture(core, { styleId: "wool" });
    await saveCapture(core, { styleId: "wool", frameCount: 2 });
    await purchasePlan();
    expect(phone.getStoredPhotos()).toHaveLength(4);
  });

  it("waits for Retry if the purchase succeeds and the save fails", async () => {
    phone.disk.isFullFor = () => true;
    await purchasePlan();
    phone.disk.isFullFor = null;
    await retryFailedJobs(core);
    expect(phone.getStoredPhotos()).toMatchObject([
      { styleId: "forest", watermarked: false },
    ]);
  });

  it("keeps its crop when saved in its scene's free style", async () => {
    await core.captureSaver.savePendingCapturesInFreeStyle();
    await flushPromises();
    expect(phone.getStoredPhotos()).toMatchObject([
      { styleId: "sunny", aspectRatio: "1:1", watermarked: true },
    ]);
  });

  it("stays pending if a free save would exceed the limit", async () => {
    await saveCapture(core, { styleId: "wool" });
    await saveCapture(core, { styleId: "wool", id: "third" });
    await core.captureSaver.savePendingCapturesInFreeStyle();
    expect(core.captureSaver.pendingCaptures.getState()).toMatchObject([
      { id: "third" },
    ]);
  });

  it("leaves no file when discarded", async () => {
    await core.captureSaver.discardPendingCaptures();
    expect(phone.disk.files.size).toBe(0);
  });
});

it("saves a restricted burst if the purchase completes before its last frame", async () => {
  const { captureSaver } = await phone.launchCore();
  const writer = captureSaver.startCapture(createCapture({ styleId: "ink" }));
  await writer.addFrame(createFrame());
  phone.billing.grantProduct("monthly");
  await writer.addFrame(createFrame());
  await writer.finishCapture();
  await flushPromises();
  expect(phone.getStoredPhotos()).toHaveLength(2);
});

describe("turning Keep originals off", () => {
  beforeEach(() => phone.seedProPlan());

  it("keeps no further original", async () => {
    const core = await phone.launchCore();
    await core.settingsStore.updateSettings({ keepOriginals: false });
    expect(await saveCapture(core)).toMatchObject([{ originalPath: null }]);
  });

  it("leaves earlier originals", async () => {
    const [{ originalPath }] = phone.seedPhotos(1);
    const { settingsStore } = await phone.launchCore();
    await settingsStore.updateSettings({ keepOriginals: false });
    expect(phone.disk.getFile(originalPath)).toBeDefined();
  });
});

it("decides from the cache before the store has answered", async () => {
  phone.seedProPlan({ verifiedDaysAgo: 1 });
  phone.billing.mode = "slow";
  const core = await phone.launchCore();
  void core.entitlementStore.refreshEntitlement();
  expect(await saveCapture(core, { styleId: "ink" })).toMatchObject([
    { watermarked: false },
  ]);
});

it("leaves no temporary file after 100 mixed saves and Paywall closes", async () => {
  const core = await phone.launchCore();
  for (let index = 0; index < 100; index++) {
    await saveCapture(core, {
      source: index % 2 ? "camera" : "import",
      styleId: index % 3 ? "clear" : "ink",
      frameCount: 1 + (index % 2),
    });
    await core.captureSaver.discardPendingCaptures();
  }
  expect(phone.getStoredPhotos()).toHaveLength(25);
  expect(phone.getUnreferencedUris()).toEqual([]);
});
