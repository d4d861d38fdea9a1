import { flushPromises, phone } from "../../../test/testPhone";
import { getPhotoKey } from "../photo";

async function launchAndLoadPhotos() {
  const { photoStore } = await phone.launchCore();
  await photoStore.loadAllPhotos();
  return photoStore;
}

describe("loading", () => {
  it("lists photos newest first", async () => {
    const photos = phone.seedPhotos(3);
    expect((await launchAndLoadPhotos()).state.getState().photos).toEqual(
      photos,
    );
  });

  it("skips a corrupt record and keeps its files", async () => {
    const [corruptPhoto, intactPhoto] = phone.seedPhotos(2);
    phone.disk.records.set(
      getPhotoKey(corruptPhoto),
      '{"formatVersion":1,"val',
    );
    expect((await launchAndLoadPhotos()).state.getState().photos).toEqual([
      intactPhoto,
    ]);
    expect(phone.disk.getFile(corruptPhoto.styledPath)).toBeDefined();
  });

  it("reports a failed read as a failure, not as an empty gallery", async () => {
    phone.seedPhotos(2);
    const { photoStore, services } = await phone.launchCore();
    await flushPromises();
    jest
      .spyOn(services.keyValueStore, "multiGet")
      .mockRejectedValueOnce(new Error("I/O error"));
    await photoStore.loadAllPhotos();
    expect(photoStore.state.getState().status).toBe("failed");
    expect(phone.disk.mutationCount).toBe(0);
  });

  it("does not list twice a photo saved before the gallery loads", async () => {
    phone.seedPhotos(1);
    const { captureSaver, photoStore } = await phone.launchCore();
    await captureSaver.saveCapture(phone.createCapture());
    await photoStore.loadAllPhotos();
    expect(photoStore.state.getState().photos).toHaveLength(2);
  });
});

describe("10,000 photos", () => {
  beforeEach(() => void phone.seedPhotos(10_000));

  it("all load where rows over 2 MB are refused", async () => {
    expect((await launchAndLoadPhotos()).state.getState().photos).toHaveLength(
      10_000,
    );
  });

  it("are not read to find the newest", async () => {
    const { photoStore, services } = await phone.launchCore();
    const multiGet = jest.spyOn(services.keyValueStore, "multiGet");
    await photoStore.loadNewestPhoto();
    expect(multiGet.mock.calls.flat(2)).toHaveLength(1);
    expect(photoStore.state.getState().photos).toMatchObject([
      { id: "seeded-0" },
    ]);
  });

  it("are not rewritten by a save", async () => {
    const { captureSaver, services } = await phone.launchCore();
    const setItem = jest.spyOn(services.keyValueStore, "setItem");
    await captureSaver.saveCapture(phone.createCapture());
    expect(
      setItem.mock.calls.filter(([key]) => key.startsWith("scenetone/photo/")),
    ).toHaveLength(1);
  });
});

describe("deletion", () => {
  it.each([1, 2, 3, 4, 5, 6])(
    "is finished at the next launch after a kill at step %i",
    async (stepCount) => {
      const [deletedPhoto, keptPhoto] = phone.seedPhotos(2);
      const photoStore = await launchAndLoadPhotos();
      phone.disk.remainingMutationCount = stepCount;
      void photoStore.deletePhoto(deletedPhoto);
      await flushPromises();
      expect((await launchAndLoadPhotos()).state.getState().photos).toEqual([
        keptPhoto,
      ]);
      expect([
        ...phone.getUnreferencedUris(),
        ...phone.getMissingUris(),
      ]).toEqual([]);
    },
  );

  it("of an undeletable file does not keep the other photos from loading", async () => {
    const [deletedPhoto, keptPhoto] = phone.seedPhotos(2);
    const { photoStore, services } = await phone.launchCore();
    jest
      .spyOn(services.fileStore, "deleteFile")
      .mockRejectedValue(new Error("EACCES"));
    await expect(photoStore.deletePhoto(deletedPhoto)).rejects.toThrow(
      "EACCES",
    );
    await photoStore.loadAllPhotos();
    expect(photoStore.state.getState()).toEqual({
      photos: [keptPhoto],
      status: "loaded",
    });
  });

  it("works on a full disk", async () => {
    const [photo] = phone.seedPhotos(1);
    phone.disk.isFullFor = () => true;
    await (await launchAndLoadPhotos()).deletePhoto(photo);
    expect(phone.disk.files.size).toBe(0);
  });

  it("does not change the usage count", async () => {
    const { captureSaver, photoStore } = await phone.launchCore();
    const [photo] = await captureSaver.saveCapture(phone.createCapture());
    await photoStore.deletePhoto(photo);
    expect(phone.getStoredUsage().captures).toBe(1);
  });
});
