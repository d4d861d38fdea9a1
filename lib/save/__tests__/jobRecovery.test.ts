import { flushPromises, phone } from "../../../test/testPhone";
import { loadAppCore } from "../../appCore";

describe("a kill between the shutter and Saved", () => {
  const STEP_COUNT = 12;

  async function saveUntilKilled(mutationCount: number) {
    const { captureSaver } = await phone.launchCore();
    phone.disk.remainingMutationCount = mutationCount;
    void captureSaver.saveCapture(phone.createCapture());
    await flushPromises();
    phone.disk.deleteTemporaryFiles();
    await phone.launchCore();
    await flushPromises();
  }

  it("is tested at every step of a save", async () => {
    await phone.launchAndSaveCapture();
    expect(phone.disk.mutationCount).toBeLessThanOrEqual(STEP_COUNT);
  });

  // The first three steps write the count, move the source and store the job.
  it.each(Array.from({ length: STEP_COUNT - 2 }, (_, index) => index + 3))(
    "after step %i gives one complete photo, counted once",
    async (stepCount) => {
      await saveUntilKilled(stepCount);
      expect(phone.getStoredPhotos()).toHaveLength(1);
      expect(phone.getStoredUsage().captures).toBe(1);
      expect([
        ...phone.getMissingUris(),
        ...phone.getUnreferencedUris(),
        ...phone.getJobKeys(),
      ]).toEqual([]);
    },
  );

  it("before the job is stored leaves no source file", async () => {
    await saveUntilKilled(2);
    expect([...phone.disk.files.keys()]).toEqual([]);
  });

  it("keeps the source of a job that no longer parses", async () => {
    phone.disk.isFullFor = (target) => target.startsWith("photos/");
    await phone.launchAndSaveCapture();
    phone.disk.records.set(phone.getJobKeys()[0], "{");
    await phone.launchCore();
    await flushPromises();
    expect(phone.getUnreferencedUris()).toEqual([
      expect.stringContaining("sources/"),
    ]);
  });
});

it("asks the user about a job that two launches could not finish", async () => {
  async function launchWithStalledExport() {
    const core = await phone.launchCore();
    core.services.exportRunner.runExport = () => new Promise(() => {});
    await flushPromises();
    return core;
  }
  void (await launchWithStalledExport()).captureSaver.saveCapture(
    phone.createCapture(),
  );
  await flushPromises();
  await launchWithStalledExport();
  await launchWithStalledExport();
  const { exportQueue } = await launchWithStalledExport();
  expect(exportQueue.failedJobs.getState()).toMatchObject([
    { failure: "saveFailed" },
  ]);
});

it("does not take a capture made during a slow recovery for an earlier job", async () => {
  const services = phone.createServices();
  const { listPaths } = services.fileStore;
  services.fileStore.listPaths = async (directoryPath) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return listPaths(directoryPath);
  };
  phone.disk.isFullFor = (target) => target.startsWith("photos/");
  const { captureSaver, exportQueue } = await loadAppCore(services);
  void captureSaver.saveCapture(phone.createCapture());
  await jest.advanceTimersByTimeAsync(100);
  expect(exportQueue.failedJobs.getState()).toHaveLength(1);
});

it("reports no failure on a full disk for a job whose frames are all saved", async () => {
  const { captureSaver, services } = await phone.launchCore();
  jest
    .spyOn(services.keyValueStore, "removeItem")
    .mockRejectedValue(new Error("ENOSPC"));
  await captureSaver.saveCapture(phone.createCapture());
  phone.disk.isFullFor = () => true;
  const { exportQueue } = await phone.launchCore();
  await flushPromises();
  expect(exportQueue.failedJobs.getState()).toEqual([]);
});
