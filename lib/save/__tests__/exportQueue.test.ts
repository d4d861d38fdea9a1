import {
  createCapture,
  createFrame,
  discardFailedJobs,
  getFailedJobs,
  getNoticeKinds,
  launchAndRecover,
  launchAndSaveCapture,
  retryFailedJobs,
  saveCapture,
} from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { createGrayJpeg } from "../../../test/skiaFixtures";
import { flushPromises, phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";

let core: AppCore;

beforeEach(async () => {
  core = await launchAndRecover();
});

function stallExports() {
  core.services.exportRunner.runExport = () => new Promise(() => {});
}

describe("a disk that fills on frame 4 of 10", () => {
  beforeEach(async () => {
    let styledFileCount = 0;
    phone.disk.isFullFor = (target) =>
      target.startsWith("photos/") && ++styledFileCount >= 4;
    await saveCapture(core, { id: "burst", frameCount: 10 });
  });

  it("keeps 3 photos", () => {
    expect(phone.getStoredPhotos()).toHaveLength(3);
  });

  it("fails the other 7 as diskFull", () => {
    expect(getFailedJobs(core)).toMatchObject(
      Array(7).fill({ failure: "diskFull" }),
    );
  });

  it("saves the rest under the same burstId on Retry", async () => {
    phone.disk.isFullFor = null;
    await retryFailedJobs(core);
    expect(phone.getStoredPhotos()).toMatchObject(
      Array(10).fill({ burstId: "burst" }),
    );
  });

  it("does not count the burst again on Retry", async () => {
    phone.disk.isFullFor = null;
    await retryFailedJobs(core);
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("saves the rest at the next launch", async () => {
    phone.disk.isFullFor = null;
    await launchAndRecover();
    expect(phone.getStoredPhotos()).toHaveLength(10);
  });

  it("still reports diskFull after four launches", async () => {
    for (let index = 0; index < 4; index++) core = await launchAndRecover();
    expect(getFailedJobs(core)).toMatchObject(
      Array(7).fill({ failure: "diskFull" }),
    );
  });

  it("stays counted on Discard", async () => {
    await discardFailedJobs(core);
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("stays counted on Discard at the next launch", async () => {
    await discardFailedJobs(await launchAndRecover());
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("makes the library copy after Discard", async () => {
    await discardFailedJobs(core);
    expect(phone.deviceLibrary.photos).toHaveLength(1);
  });
});

describe("a disk too full to store the job", () => {
  beforeEach(async () => {
    phone.disk.isFullFor = () => true;
    await saveCapture(core, { frameCount: 2 });
    phone.disk.isFullFor = null;
  });

  it("keeps the capture for Retry", async () => {
    await retryFailedJobs(core);
    expect(phone.getStoredPhotos()).toHaveLength(2);
  });

  it("stores on Retry a count that did not fit either", async () => {
    await retryFailedJobs(core);
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("refunds the count once on Discard", async () => {
    await saveCapture(core);
    await discardFailedJobs(core);
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("deletes the sources on Discard", async () => {
    await discardFailedJobs(core);
    expect(phone.getUnreferencedUris()).toEqual([]);
  });
});

describe("a frame that cannot be moved", () => {
  beforeEach(async () => {
    phone.disk.isFullFor = (target) => target.startsWith("sources/");
    const moveFile = jest
      .spyOn(core.services.fileStore, "moveFile")
      .mockRejectedValue(new Error("ENOSPC"));
    await saveCapture(core);
    moveFile.mockRestore();
  });

  it("is not counted", () => {
    expect(phone.getStoredUsage().captures).toBe(0);
  });

  it("is counted when Retry saves it", async () => {
    await retryFailedJobs(core);
    expect(phone.getStoredPhotos()).toHaveLength(1);
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("refunds nothing on Discard", async () => {
    await saveCapture(core);
    await discardFailedJobs(core);
    expect(phone.getStoredUsage().captures).toBe(1);
  });

  it("is deleted on Discard", async () => {
    await discardFailedJobs(core);
    expect(phone.disk.files.size).toBe(0);
  });
});

describe("a source that cannot be decoded", () => {
  beforeEach(async () => {
    expectLoggedError("Failed to save a photo");
    await core.captureSaver.saveCapture(createCapture({ id: "broken" }), [
      phone.disk.createTemporaryFile(new Uint8Array([1])),
      createFrame(),
    ]);
    await saveCapture(core);
  });

  it("is the only job that fails", () => {
    expect(getFailedJobs(core)).toMatchObject([
      { id: "broken", failure: "saveFailed" },
    ]);
  });

  it("does not delay the next frame or the next capture", () => {
    expect(phone.getStoredPhotos()).toHaveLength(2);
  });

  it("keeps its cause at a launch on a full disk", async () => {
    phone.disk.isFullFor = () => true;
    expect(getFailedJobs(await launchAndRecover())).toMatchObject([
      { failure: "saveFailed" },
    ]);
  });
});

it("refunds no free quota for a paid user's Discard", async () => {
  phone.seedProPlan();
  phone.seedUsage({ captures: 4 });
  phone.disk.isFullFor = (target) => target.startsWith("photos/");
  await discardFailedJobs(await launchAndSaveCapture());
  expect(phone.getStoredUsage().captures).toBe(4);
});

describe.each(["previews/", "thumbnails/", "originals/", "scenetone/photo/"])(
  "a disk that refuses only %s",
  (prefix) => {
    beforeEach(async () => {
      phone.seedProPlan();
      phone.disk.persistsRejectedWrites = true;
      phone.disk.isFullFor = (target) => target.startsWith(prefix);
      core = await launchAndSaveCapture();
    });

    it("shows no Saved notice", () => {
      expect(getNoticeKinds(core)).toEqual([]);
    });

    it("keeps only the source", () => {
      expect(phone.getStoredPhotos()).toEqual([]);
      expect(phone.getUnreferencedUris()).toEqual([
        expect.stringContaining("sources/"),
      ]);
    });
  },
);

it("stores the next capture without waiting for a running export", async () => {
  stallExports();
  await saveCapture(core);
  await saveCapture(core);
  expect(phone.getJobKeys()).toHaveLength(2);
});

it("reads one source at a time", async () => {
  stallExports();
  const readBytes = jest.spyOn(core.services.fileStore, "readBytes");
  await saveCapture(core, { frameCount: 10 });
  await saveCapture(core);
  expect(readBytes).toHaveBeenCalledTimes(1);
});

it("does not discard a job that has not failed", async () => {
  stallExports();
  await saveCapture(core, { id: "running" });
  await core.exportQueue.discardJob("running");
  expect(core.exportQueue.jobs.getState()).toMatchObject([
    { status: "exporting" },
  ]);
});

it("saves a capture of one frame without a burstId", async () => {
  expect(await saveCapture(core)).toMatchObject([{ burstId: null }]);
});

it("orders the photos of a burst as they were captured", async () => {
  const frameUris = [4, 5, 6].map((width) =>
    phone.disk.createTemporaryFile(createGrayJpeg({ width, height: 4 })),
  );
  await core.captureSaver.saveCapture(createCapture(), frameUris);
  await flushPromises();
  expect(phone.getStoredPhotos().map(({ width }) => width)).toEqual([4, 5, 6]);
});

it("shows Saved beside another photo's failure notice", async () => {
  core.noticeStore.showNotice("captureFailed");
  await saveCapture(core, { frameCount: 2 });
  expect(getNoticeKinds(core)).toEqual(["captureFailed", "saved"]);
});

it("gives every frame the style detected in the first", async () => {
  phone.predictedSceneId = "pet";
  core.photoStore.state.subscribe(() => (phone.predictedSceneId = "food"));
  expect(
    await saveCapture(core, { frameCount: 2, needsDetection: true }),
  ).toMatchObject(Array(2).fill({ styleId: "sunny" }));
});
