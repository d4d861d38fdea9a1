import { phone } from "../../../test/testPhone";

it("adds each saved photo to the library by default", async () => {
  await phone.launchAndSaveCapture();
  const [{ styledPath }] = phone.getStoredPhotos();
  expect(phone.deviceLibrary.addPhoto.mock.calls).toEqual([
    [phone.disk.documentsUri + styledPath],
  ]);
});

it("keeps the photo and says so if adding it fails", async () => {
  phone.deviceLibrary.addPhoto.mockRejectedValue(
    new Error("Library unavailable"),
  );
  const { noticeStore } = await phone.launchAndSaveCapture();
  expect(phone.getStoredPhotos()).toHaveLength(1);
  expect(noticeStore.state.getState()?.kind).toBe("addToLibraryFailed");
});

describe("with library access refused", () => {
  beforeEach(
    () =>
      void phone.deviceLibrary.requestAddPermission.mockResolvedValue(false),
  );

  it("keeps every frame of a burst and leaves the explanation on screen", async () => {
    const { noticeStore } = await phone.launchAndSaveCapture(
      phone.createCapture({ frameCount: 3 }),
    );
    expect(phone.getStoredPhotos()).toHaveLength(3);
    expect(noticeStore.state.getState()?.kind).toBe("autoSaveDenied");
  });

  it("turns Auto-save off and does not ask again", async () => {
    const { settingsStore } = await phone.launchAndSaveCapture(
      phone.createCapture({ frameCount: 3 }),
    );
    expect(settingsStore.state.getState().autoSaveToLibrary).toBe(false);
    expect(phone.deviceLibrary.requestAddPermission).toHaveBeenCalledTimes(1);
  });

  it("does not let Auto-save be turned on", async () => {
    const { librarySaver, settingsStore } = await phone.launchAndSaveCapture();
    await librarySaver.setAutoSave(true);
    expect(settingsStore.state.getState().autoSaveToLibrary).toBe(false);
  });
});
