import {
  createCapture,
  createFrame,
  launchAndSaveCapture,
  retryFailedJobs,
  saveCapture,
} from "../../../test/captureDriver";
import { flushPromises, phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";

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

  it("is not discarded by a Close that preceded it", async () => {
    const { captureSaver } = core;
    const capture = createCapture({ styleId: "wool", id: "late" });
    void captureSaver.saveCapture(capture, [createFrame()]);
    await captureSaver.discardPendingCaptures();
    expect(captureSaver.pendingCaptures.getState()).toMatchObject([
      { id: "late" },
    ]);
  });

  it("counts on the date of a free save after midnight", async () => {
    jest.setSystemTime(new Date(2027, 2, 11, 0, 1));
    await core.captureSaver.savePendingCapturesInFreeStyle();
    await flushPromises();
    expect(phone.getStoredUsage("2027-03-11").captures).toBe(1);
  });

  it("leaves no file when discarded", async () => {
    await core.captureSaver.discardPendingCaptures();
    expect(phone.disk.files.size).toBe(0);
  });
});

it.each([
  [1, "the same style", "paper"],
  [2, "another style", "cinema"],
] as const)(
  "holds %d of a deferred import's files after a second Save in %s",
  async (expectedCount, _description, styleId) => {
    const [photo] = phone.seedPhotos(1);
    const { captureSaver, importSession } = await phone.launchCore();
    await importSession.openImport({ photo });
    await importSession.saveImport("paper");
    captureSaver.deferPendingCaptures();
    await importSession.saveImport(styleId);
    expect(phone.getUnreferencedUris()).toHaveLength(expectedCount);
  },
);
