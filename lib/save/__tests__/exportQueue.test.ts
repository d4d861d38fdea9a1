import { flushPromises, phone } from "../../../test/testPhone";

/** Fills the disk when the styled file of frame number `frameNumber` is written. */
function fillDiskAtFrame(frameNumber: number) {
  let styledFileCount = 0;
  phone.disk.isFullFor = (target) =>
    target.startsWith("photos/") && ++styledFileCount >= frameNumber;
}

describe("a disk that fills on frame 4 of 10", () => {
  async function saveBurst() {
    fillDiskAtFrame(4);
    return (
      await phone.launchAndSaveCapture(phone.createCapture({ frameCount: 10 }))
    ).exportQueue;
  }

  it("keeps 3 photos, counts once and reports the other 7", async () => {
    const exportQueue = await saveBurst();
    expect(phone.getStoredPhotos()).toHaveLength(3);
    expect(phone.getStoredUsage().captures).toBe(1);
    expect(exportQueue.failedJobs.getState()).toMatchObject([
      { failure: "diskFull", unsavedFrameCount: 7 },
    ]);
  });

  it("saves the rest under the same burstId on Retry", async () => {
    const exportQueue = await saveBurst();
    phone.disk.isFullFor = null;
    exportQueue.resolveFailedJobs("retry");
    await flushPromises();
    const burstIds = phone.getStoredPhotos().map((photo) => photo.burstId);
    expect(burstIds).toEqual(Array(10).fill(burstIds[0]));
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("saves the rest at the next launch", async () => {
    await saveBurst();
    phone.disk.isFullFor = null;
    await phone.launchCore();
    await flushPromises();
    expect(phone.getStoredPhotos()).toHaveLength(10);
  });

  it("stays counted on Discard at the next launch", async () => {
    await saveBurst();
    const { exportQueue } = await phone.launchCore();
    await flushPromises();
    exportQueue.resolveFailedJobs("discard");
    await flushPromises();
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("stays counted on Discard", async () => {
    (await saveBurst()).resolveFailedJobs("discard");
    await flushPromises();
    expect(phone.getStoredUsage().captures).toBe(1);
  });
});

describe("a disk too full to store the job", () => {
  beforeEach(() => {
    phone.disk.isFullFor = (target) => target !== "scenetone/usage";
  });

  it("keeps the capture for Retry", async () => {
    const { exportQueue } = await phone.launchAndSaveCapture();
    phone.disk.isFullFor = null;
    exportQueue.resolveFailedJobs("retry");
    await flushPromises();
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("stores on Retry a count that did not fit either", async () => {
    phone.disk.isFullFor = () => true;
    const { exportQueue } = await phone.launchAndSaveCapture();
    phone.disk.isFullFor = null;
    exportQueue.resolveFailedJobs("retry");
    await flushPromises();
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("refunds no free quota for a paid user's Discard", async () => {
    phone.seedProPlan();
    phone.seedUsage({ captures: 4 });
    (await phone.launchAndSaveCapture()).exportQueue.resolveFailedJobs(
      "discard",
    );
    await flushPromises();
    expect(phone.getStoredUsage().captures).toBe(4);
  });

  it("refunds the count and deletes the capture on Discard", async () => {
    (await phone.launchAndSaveCapture()).exportQueue.resolveFailedJobs(
      "discard",
    );
    await flushPromises();
    expect(phone.getStoredUsage().captures).toBe(0);
    expect(phone.getUnreferencedUris()).toEqual([]);
  });
});

it.each(["originals/", "previews/", "thumbnails/", "scenetone/photo/"])(
  "reports no photo if the styled file fits but %s does not",
  async (prefix) => {
    phone.seedProPlan();
    phone.disk.isFullFor = (target) => target.startsWith(prefix);
    const { noticeStore } = await phone.launchAndSaveCapture();
    expect(noticeStore.state.getState()).toBeNull();
    expect(phone.getStoredPhotos()).toEqual([]);
    expect(phone.getUnreferencedUris()).toEqual([
      expect.stringContaining("sources/"),
    ]);
  },
);

it("classifies a decode error as saveFailed", async () => {
  phone.camera.photoBytes = new Uint8Array([1, 2, 3]);
  const { exportQueue } = await phone.launchAndSaveCapture();
  expect(exportQueue.failedJobs.getState()).toMatchObject([
    { failure: "saveFailed" },
  ]);
});

it("saves later captures while a failed one waits", async () => {
  const { captureSaver } = await phone.launchAndSaveCapture(
    phone.createCapture({
      frameUris: [phone.disk.createTemporaryFile(new Uint8Array([1]))],
    }),
  );
  expect(await captureSaver.saveCapture(phone.createCapture())).toHaveLength(1);
});

it("stores the next capture without waiting for a running export", async () => {
  const { captureSaver, services } = await phone.launchCore();
  services.exportRunner.runExport = () => new Promise(() => {});
  void captureSaver.saveCapture(phone.createCapture());
  void captureSaver.saveCapture(phone.createCapture());
  await flushPromises();
  expect(phone.getJobKeys()).toHaveLength(2);
});

it("reads one source at a time, so a burst needs the memory of one photo", async () => {
  const { captureSaver, services } = await phone.launchCore();
  services.exportRunner.runExport = () => new Promise(() => {});
  const readBytes = jest.spyOn(services.fileStore, "readBytes");
  void captureSaver.saveCapture(phone.createCapture({ frameCount: 10 }));
  void captureSaver.saveCapture(phone.createCapture());
  await flushPromises();
  expect(readBytes).toHaveBeenCalledTimes(1);
});

it("saves the frames after one that fails to decode", async () => {
  const capture = phone.createCapture({ frameCount: 4 });
  phone.disk.files.set(capture.frameUris[1], new Uint8Array([1]));
  const { exportQueue } = await phone.launchAndSaveCapture(capture);
  expect(phone.getStoredPhotos()).toHaveLength(3);
  expect(exportQueue.failedJobs.getState()).toMatchObject([
    { unsavedFrameCount: 1 },
  ]);
});

it("orders the photos of a burst as they were captured", async () => {
  const { captureSaver } = await phone.launchCore();
  const photos = await captureSaver.saveCapture(
    phone.createCapture({ frameCount: 3 }),
  );
  expect(phone.getStoredPhotos()).toEqual(photos);
});
