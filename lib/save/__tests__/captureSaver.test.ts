import {
  createCapture,
  createFrame,
  launchAndSaveCapture,
  saveCapture,
} from "../../../test/captureDriver";
import { flushPromises, phone } from "../../../test/testPhone";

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

  it("still keeps the original while the plan is unverified", async () => {
    phone.seedProPlan({ verifiedDaysAgo: 8 });
    const core = await phone.launchCore();
    await core.settingsStore.updateSettings({ keepOriginals: false });
    expect(await saveCapture(core)).toMatchObject([
      { watermarked: true, originalPath: expect.any(String) },
    ]);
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
