import {
  launchAndRecover,
  launchAndSaveCapture,
  saveCapture,
} from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { flushPromises, phone } from "../../../test/testPhone";
import { loadAppCore, type AppCore } from "../../appCore";
import { createId } from "../../createId";
import { getPhotoKey } from "../photo";

async function launchAndLoadPhotos() {
  const core = await launchAndRecover();
  await core.photoStore.loadAllPhotos();
  return core;
}

function getPhotos({ photoStore }: AppCore) {
  return photoStore.state.getState().photos;
}

/** Makes each read of several records take 10 ms. */
function delayBatchReads({ services: { keyValueStore } }: AppCore) {
  const { multiGet } = keyValueStore;
  keyValueStore.multiGet = async (keys) => {
    const entries = await multiGet(keys);
    if (keys.length > 1)
      await new Promise((resolve) => setTimeout(resolve, 10));
    return entries;
  };
}

describe("loading", () => {
  it("lists photos newest first", async () => {
    const photos = phone.seedPhotos(1200);
    expect(getPhotos(await launchAndLoadPhotos())).toEqual(photos);
  });

  it.each([
    ["corrupt", '{"formatVersion":1,"val', "Failed to parse a stored record"],
    [
      "too large to read",
      " ".repeat(2_000_001),
      "Failed to read a stored record",
    ],
  ])(
    "skips a record that is %s without deleting anything",
    async (_description, json, expectedMessage) => {
      expectLoggedError(expectedMessage);
      const [damagedPhoto, intactPhoto] = phone.seedPhotos(2);
      phone.disk.records.set(getPhotoKey(damagedPhoto), json);
      const { photoStore } = await launchAndLoadPhotos();
      expect(photoStore.state.getState()).toMatchObject({
        photos: [intactPhoto],
        status: "loaded",
      });
      expect(phone.disk.mutationCount).toBe(0);
    },
  );

  it("reports failed reads as a failure, not as an empty gallery", async () => {
    expectLoggedError("Failed to read a stored record");
    expectLoggedError("Failed to load the photo records");
    phone.seedPhotos(2);
    const { photoStore, services } = await launchAndRecover();
    jest
      .spyOn(services.keyValueStore, "multiGet")
      .mockRejectedValue(new Error("I/O error"));
    await photoStore.loadAllPhotos();
    expect(photoStore.state.getState().status).toBe("failed");
  });

  it("does not list twice a photo saved before the gallery loads", async () => {
    phone.seedPhotos(1);
    const core = await launchAndSaveCapture();
    await core.photoStore.loadAllPhotos();
    expect(getPhotos(core)).toHaveLength(2);
  });

  it("shares the key listing of the job recovery at launch", async () => {
    const services = phone.createServices();
    const getAllKeys = jest
      .spyOn(services.keyValueStore, "getAllKeys")
      .mockReturnValue(new Promise(() => {}));
    void (await loadAppCore(services)).photoStore.loadNewestPhotos();
    await flushPromises();
    expect(getAllKeys).toHaveBeenCalledTimes(1);
  });

  it("does not restore a photo deleted while its batch is read", async () => {
    const [deletedPhoto, keptPhoto] = phone.seedPhotos(2);
    const core = await launchAndRecover();
    await core.photoStore.loadNewestPhotos();
    delayBatchReads(core);
    void core.photoStore.loadAllPhotos();
    await flushPromises();
    await core.photoStore.deletePhotos([deletedPhoto]);
    await jest.advanceTimersByTimeAsync(10);
    expect(getPhotos(core)).toEqual([keptPhoto]);
  });
});

describe("10,000 photos", () => {
  let core: AppCore;

  beforeEach(async () => {
    phone.seedPhotos(10_000);
    core = await launchAndRecover();
  });

  it("all load where rows over 2 MB are refused", async () => {
    await core.photoStore.loadAllPhotos();
    expect(getPhotos(core)).toHaveLength(10_000);
  });

  it("reach subscribers in updates of linear total size", async () => {
    let totalLength = 0;
    core.photoStore.state.subscribe(
      ({ photos }) => (totalLength += photos.length),
    );
    await core.photoStore.loadAllPhotos();
    expect(totalLength).toBeLessThan(50_000);
  });
});

describe("photos of several batches", () => {
  let core: AppCore;

  beforeEach(async () => {
    phone.seedPhotos(600);
    core = await launchAndRecover();
  });

  it("show their first batch before the rest is read", async () => {
    delayBatchReads(core);
    void core.photoStore.loadAllPhotos();
    await jest.advanceTimersByTimeAsync(10);
    expect(getPhotos(core)).toHaveLength(250);
  });

  it("do not delay a save while they load", async () => {
    delayBatchReads(core);
    void core.photoStore.loadAllPhotos();
    expect(await saveCapture(core)).toHaveLength(1);
  });

  it("are not rewritten by a save", async () => {
    const setItem = jest.spyOn(core.services.keyValueStore, "setItem");
    await saveCapture(core);
    expect(JSON.stringify(setItem.mock.calls)).not.toContain("seeded");
  });
});

describe("updatePhoto", () => {
  it("changes the record and the listed photo alike", async () => {
    const [newerPhoto, photo] = phone.seedPhotos(2);
    const core = await launchAndLoadPhotos();
    await core.photoStore.updatePhoto(photo, { isInLibrary: true });
    const expected = [newerPhoto, { ...photo, isInLibrary: true }];
    expect(getPhotos(core)).toEqual(expected);
    expect(phone.getStoredPhotos().reverse()).toEqual(expected);
  });

  it("does not restore a deleted photo", async () => {
    const [photo] = phone.seedPhotos(1);
    const { photoStore } = await launchAndLoadPhotos();
    void photoStore.deletePhotos([photo]);
    await photoStore.updatePhoto(photo, { isInLibrary: true });
    expect(phone.getStoredPhotos()).toEqual([]);
  });
});

describe("deletion", () => {
  it("reports progress after each batch of 10 photos", async () => {
    const photos = phone.seedPhotos(25);
    const { photoStore } = await launchAndLoadPhotos();
    const onProgress = jest.fn();
    void photoStore.deletePhotos(photos, { onProgress });
    await jest.advanceTimersByTimeAsync(10);
    expect(onProgress.mock.calls).toEqual([[10], [20], [25]]);
  });

  it("keeps each marker's name within the 255 bytes of a file name", async () => {
    const photos = phone
      .seedPhotos(25)
      .map((photo) => ({ ...photo, id: createId() }));
    const { photoStore, services } = await launchAndRecover();
    const writeBytes = jest.spyOn(services.fileStore, "writeBytes");
    void photoStore.deletePhotos(photos);
    await flushPromises();
    const [, markerName] = writeBytes.mock.calls[0][0].split("/");
    expect(markerName.length).toBeLessThanOrEqual(255);
  });

  it("is finished from a marker of version 1.1.0, which names one photo", async () => {
    const [deletedPhoto, keptPhoto] = phone.seedPhotos(2);
    phone.disk.files.set(
      `${phone.disk.documentsUri}deletions/${deletedPhoto.id}`,
      new Uint8Array(),
    );
    expect(getPhotos(await launchAndLoadPhotos())).toEqual([keptPhoto]);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
    "is finished at the next launch after a kill at step %i",
    async (stepCount) => {
      const [keptPhoto, ...deletedPhotos] = phone.seedPhotos(3);
      const { photoStore } = await launchAndLoadPhotos();
      phone.disk.remainingMutationCount = stepCount;
      void photoStore.deletePhotos(deletedPhotos);
      await flushPromises();
      expect(getPhotos(await launchAndLoadPhotos())).toEqual([keptPhoto]);
      expect([
        ...phone.getUnreferencedUris(),
        ...phone.getMissingUris(),
      ]).toEqual([]);
    },
  );

  it("reports only the photo with an undeletable file, which stays listed", async () => {
    expectLoggedError("Failed to delete the files of a photo");
    const photos = phone.seedPhotos(2);
    const core = await launchAndLoadPhotos();
    jest
      .spyOn(core.services.fileStore, "deleteFile")
      .mockRejectedValueOnce(new Error("EACCES"));
    expect(await core.photoStore.deletePhotos(photos)).toEqual([photos[0]]);
    expect(getPhotos(core)).toEqual([photos[0]]);
    expect(getPhotos(await launchAndLoadPhotos())).toEqual([photos[0]]);
  });

  it("is finished after a kill if the disk refused the first marker", async () => {
    const photos = phone.seedPhotos(1);
    phone.disk.isFullFor = () => phone.disk.files.size > 0;
    const { photoStore, services } = await launchAndLoadPhotos();
    services.keyValueStore.multiRemove = () => new Promise(() => {});
    void photoStore.deletePhotos(photos);
    await flushPromises();
    expect(getPhotos(await launchAndLoadPhotos())).toEqual([]);
  });

  it("works on a full disk", async () => {
    const photos = phone.seedPhotos(2);
    phone.disk.isFullFor = () => true;
    await (await launchAndLoadPhotos()).photoStore.deletePhotos(photos);
    expect(phone.disk.files.size).toBe(0);
  });

  it("does not change the usage count", async () => {
    const core = await launchAndSaveCapture();
    await core.photoStore.deletePhotos(getPhotos(core));
    expect(phone.getStoredUsage().captures).toBe(1);
  });
});
