import {
  discardFailedJobs,
  getNoticeKinds,
  launchAndRecover,
} from "../../../test/captureDriver";
import { createGrayJpeg, getImageSize } from "../../../test/skiaFixtures";
import { flushPromises, phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";
import type { StyleId } from "../../catalog/styles";

let core: AppCore;

beforeEach(async () => {
  core = await launchAndRecover();
});

function openImage(width = 6) {
  const pickedUri = phone.disk.createTemporaryFile(
    createGrayJpeg({ width, height: 8 }),
  );
  return core.importSession.openImport({ pickedUri });
}

async function saveImport(styleId: StyleId = "clear") {
  await core.importSession.saveImport(styleId);
  await flushPromises();
}

function getImportState() {
  return core.importSession.state.getState();
}

describe("an input that finishes loading after a later one", () => {
  beforeEach(async () => {
    const { fileStore } = core.services;
    const { readBytes } = fileStore;
    jest.spyOn(fileStore, "readBytes").mockImplementationOnce(async (uri) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return readBytes(uri);
    });
    void openImage(10);
    await openImage(20);
    await jest.advanceTimersByTimeAsync(100);
  });

  it("does not replace the later one", async () => {
    await saveImport();
    expect(phone.getStoredPhotos()).toMatchObject([{ width: 20 }]);
  });

  it("is deleted", () => {
    expect([...phone.disk.files.values()].map(getImageSize)).toMatchObject([
      { width: 20 },
    ]);
  });
});

describe("closeImport", () => {
  it("deletes the picked file", async () => {
    await openImage();
    core.importSession.closeImport();
    await flushPromises();
    expect(phone.disk.files.size).toBe(0);
  });

  it("deletes a file that is still loading", async () => {
    void openImage();
    core.importSession.closeImport();
    await flushPromises();
    expect(phone.disk.files.size).toBe(0);
  });

  it("keeps the files of a restyled photo", async () => {
    await core.importSession.openImport({ photo: phone.seedPhotos(1)[0] });
    core.importSession.closeImport();
    await flushPromises();
    expect(phone.getMissingUris()).toEqual([]);
  });

  it("lets a save that has started finish", async () => {
    await openImage();
    void saveImport();
    core.importSession.closeImport();
    await flushPromises();
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });
});

describe("saveImport", () => {
  beforeEach(() => openImage());

  it("ends in the saved photo's id", async () => {
    await saveImport();
    expect(getImportState()).toMatchObject({
      status: "saved",
      photoId: phone.getStoredPhotos()[0].id,
    });
  });

  it("saves once when called twice", async () => {
    await Promise.all([saveImport(), saveImport()]);
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("stays saving while its capture is pending", async () => {
    await saveImport("paper");
    expect(getImportState().status).toBe("saving");
  });

  it("can be repeated after its pending capture is discarded", async () => {
    await saveImport("paper");
    await core.captureSaver.discardPendingCaptures();
    await saveImport();
    expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "clear" }]);
  });

  it("returns to ready after its failed job is discarded", async () => {
    phone.disk.isFullFor = (target) => target.startsWith("photos/");
    await saveImport();
    await discardFailedJobs(core);
    expect(getImportState().status).toBe("ready");
  });

  it("reports a full disk", async () => {
    phone.disk.isFullFor = () => true;
    await saveImport();
    expect(getNoticeKinds(core)).toEqual(["diskFull"]);
  });

  it("keeps the crop of a restyled photo", async () => {
    const [photo] = phone.seedPhotos(1, { aspectRatio: "1:1" });
    await core.importSession.openImport({ photo });
    await saveImport();
    expect(phone.getStoredPhotos()[1].aspectRatio).toBe("1:1");
  });
});
