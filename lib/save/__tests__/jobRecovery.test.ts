import {
  createCapture,
  createFrame,
  discardFailedJobs,
  getFailedJobs,
  launchAndRecover,
  launchAndSaveCapture,
  saveCapture,
} from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { flushPromises, phone } from "../../../test/testPhone";
import { loadAppCore, type AppCore } from "../../appCore";
import { getPhotoPaths } from "../../photos/photo";

/** Launches an app whose exports stall after `exportCount` of them. */
async function launchWithExportLimit(exportCount: number) {
  const services = phone.createServices();
  const { runExport } = services.exportRunner;
  let remainingCount = exportCount;
  services.exportRunner.runExport = (request) =>
    remainingCount-- > 0 ? runExport(request) : new Promise(() => {});
  const core = await loadAppCore(services);
  await flushPromises();
  return core;
}

it("saves two frames in at most 28 disk mutations", async () => {
  await launchAndSaveCapture({ frameCount: 2 });
  expect(phone.disk.mutationCount).toBeLessThanOrEqual(28);
});

describe("a kill while the shutter is held", () => {
  beforeEach(async () => {
    const { captureSaver } = await launchAndRecover();
    const writer = captureSaver.startCapture(
      createCapture({ id: "burst", styleId: "sunny" }),
    );
    await writer.addFrame(createFrame());
    await writer.addFrame(createFrame());
    // The third frame is moved, and its job is not stored.
    phone.disk.isFullFor = () => true;
    await writer.addFrame(createFrame());
    phone.disk.isFullFor = null;
    await launchAndRecover();
  });

  it("gives the frames so far as one burst in the style of the press", () => {
    expect(phone.getStoredPhotos()).toMatchObject(
      Array(3).fill({ burstId: "burst", styleId: "sunny" }),
    );
  });

  it("counts them once", () => {
    expect(phone.getStoredUsage().captures).toBe(1);
  });
});

describe("sources whose jobs a full disk refused", () => {
  const PRESS_TIMES = ["2027-03-10T15:00:01.000Z", "2027-03-10T15:00:02.000Z"];

  beforeEach(async () => {
    const core = await launchAndRecover();
    phone.disk.isFullFor = () => true;
    for (const time of [...PRESS_TIMES].reverse())
      await saveCapture(core, { pressedAt: new Date(time) });
    await launchAndRecover();
    phone.disk.isFullFor = null;
    phone.predictedSceneId = "food";
    await launchAndRecover();
  });

  it("are saved in the free style of the detected scene", () => {
    expect(phone.getStoredPhotos()).toMatchObject(
      Array(2).fill({ styleId: "fresh" }),
    );
  });

  it("keep the time of the press", () => {
    expect(phone.getStoredPhotos().map(({ createdAt }) => createdAt)).toEqual(
      PRESS_TIMES,
    );
  });

  it("reach the library in the order taken", () => {
    expect(phone.deviceLibrary.getFileNames()).toEqual([
      "Scenetone-20270310-100001.jpg",
      "Scenetone-20270310-100002.jpg",
    ]);
  });
});

it("saves the source of a job that does not parse", async () => {
  expectLoggedError("Failed to parse a stored record");
  await saveCapture(await launchWithExportLimit(0));
  phone.disk.records.set(phone.getJobKeys()[0], "{");
  await launchAndRecover();
  expect(phone.getStoredPhotos()).toHaveLength(1);
});

it.each([
  "styledPath",
  "originalPath",
  "unstyledPreviewPath",
  "thumbPath",
] as const)(
  "repeats the export of a source whose photo lacks its %s",
  async (pathName) => {
    phone.seedProPlan();
    const core = await launchAndRecover();
    // Stalls the save between writing the record and deleting the source.
    core.services.fileStore.deleteFile = () => new Promise(() => {});
    const [photo] = await saveCapture(core);
    phone.disk.files.delete(phone.disk.documentsUri + photo[pathName]);
    await launchAndRecover();
    expect(phone.getMissingUris()).toEqual([]);
  },
);

it("recovers an import whose job was not stored as an import", async () => {
  phone.disk.isFullFor = () => true;
  await launchAndSaveCapture({ source: "import" });
  phone.disk.isFullFor = null;
  await launchAndRecover();
  expect(phone.getStoredPhotos()).toMatchObject([{ source: "import" }]);
});

it.each([
  ["waits for the write of its job", "capturing", 0],
  ["does not wait for the write of its status", "exporting", 1],
])(
  "a new capture's export %s",
  async (_title, stalledStatus, expectedCount) => {
    const core = await launchAndRecover();
    const { exportRunner, keyValueStore } = core.services;
    const runExport = jest.spyOn(exportRunner, "runExport");
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, value) =>
      value.includes(stalledStatus)
        ? new Promise(() => {})
        : setItem(key, value);
    await saveCapture(core);
    expect(runExport).toHaveBeenCalledTimes(expectedCount);
  },
);

it("repeats no export whose interruption it could not count", async () => {
  phone.disk.isFullFor = () => true;
  await saveCapture(await launchWithExportLimit(0));
  const core = await launchWithExportLimit(0);
  expect(getFailedJobs(core)).toMatchObject([{ failure: "diskFull" }]);
});

it("continues after four kills that each follow progress", async () => {
  const core = await launchWithExportLimit(1);
  for (let index = 0; index < 3; index++)
    await saveCapture(core, { frameCount: 3 });
  for (let index = 0; index < 3; index++) await launchWithExportLimit(1);
  await launchAndRecover();
  expect(phone.getStoredPhotos()).toHaveLength(9);
});

describe("a job whose export is interrupted three times", () => {
  let core: AppCore;

  beforeEach(async () => {
    core = await launchWithExportLimit(0);
    await saveCapture(core, { id: "fatal", source: "import" });
    await saveCapture(core, {
      id: "later",
      pressedAt: new Date(Date.now() + 1),
    });
    await launchWithExportLimit(0);
    await launchWithExportLimit(0);
    core = await launchAndRecover();
  });

  it("awaits the user", () => {
    expect(getFailedJobs(core)).toMatchObject([
      { id: "fatal", failure: "saveFailed" },
    ]);
  });

  it("lets the later capture save", () => {
    expect(phone.getStoredPhotos()).toMatchObject([{ id: "later" }]);
  });

  it("leaves no partial file after Discard", async () => {
    await core.services.fileStore.writeBytes(
      getPhotoPaths("fatal").styledPath,
      new Uint8Array(1),
    );
    await discardFailedJobs(core);
    expect(phone.getUnreferencedUris()).toEqual([]);
  });
});

it("makes the library copy after a kill during the permission prompt", async () => {
  phone.deviceLibrary.requestAddPermission.mockReturnValueOnce(
    new Promise(() => {}),
  );
  await launchAndSaveCapture();
  await launchAndRecover();
  expect(phone.deviceLibrary.photos).toHaveLength(1);
});

it("makes no second library copy for a job record that was not removed", async () => {
  const core = await launchAndRecover();
  jest
    .spyOn(core.services.keyValueStore, "multiRemove")
    .mockRejectedValue(new Error("ENOSPC"));
  await saveCapture(core);
  await launchAndRecover();
  expect(phone.deviceLibrary.photos).toHaveLength(1);
});

it("does not take a burst in progress during a slow recovery for an earlier job", async () => {
  const services = phone.createServices();
  const { listPaths } = services.fileStore;
  services.fileStore.listPaths = async (directory) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return listPaths(directory);
  };
  const { captureSaver, exportQueue } = await loadAppCore(services);
  await captureSaver.startCapture(createCapture()).addFrame(createFrame());
  await jest.advanceTimersByTimeAsync(100);
  expect(exportQueue.jobs.getState()).toMatchObject([{ status: "capturing" }]);
});
