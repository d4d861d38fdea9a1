import {
  getNoticeKinds,
  launchAndSaveCapture,
  saveCapture,
} from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { phone } from "../../../test/testPhone";

describe("Auto-save", () => {
  it("adds the styled file under the date of the press", async () => {
    await launchAndSaveCapture({ pressedAt: new Date(2027, 0, 2, 14, 2, 33) });
    const [{ styledPath }] = phone.getStoredPhotos();
    expect(phone.deviceLibrary.photos).toEqual([
      {
        fileName: "Scenetone-20270102-140233.jpg",
        bytes: phone.disk.getFile(styledPath),
      },
    ]);
  });

  it("marks the photo as in the library", async () => {
    await launchAndSaveCapture();
    expect(phone.getStoredPhotos()).toMatchObject([{ isInLibrary: true }]);
  });

  it("adds one frame of a burst", async () => {
    await launchAndSaveCapture({ frameCount: 3 });
    expect(phone.deviceLibrary.photos).toHaveLength(1);
  });

  it("adds nothing while it is off", async () => {
    const core = await phone.launchCore();
    await core.librarySaver.setAutoSave(false);
    await saveCapture(core);
    expect(phone.deviceLibrary.photos).toEqual([]);
  });
});

describe("saving an original", () => {
  beforeEach(async () => {
    const [photo] = phone.seedPhotos(1);
    phone.disk.files.set(
      phone.disk.documentsUri + photo.originalPath,
      new Uint8Array([7]),
    );
    await (
      await phone.launchCore()
    ).librarySaver.saveToLibrary(photo, "original");
  });

  it("adds the original file under its own name", () => {
    expect(phone.deviceLibrary.photos).toEqual([
      {
        fileName: "Scenetone-20270310-115959-original.jpg",
        bytes: new Uint8Array([7]),
      },
    ]);
  });

  it("does not mark the styled photo as in the library", () => {
    expect(phone.getStoredPhotos()).toMatchObject([{ isInLibrary: false }]);
  });
});

describe("a library that rejects the photo", () => {
  beforeEach(() => {
    expectLoggedError("Failed to add a photo to the device library");
    phone.deviceLibrary.addPhoto.mockRejectedValue(
      new Error("Library unavailable"),
    );
  });

  it("leaves the photo in the gallery only", async () => {
    await launchAndSaveCapture();
    expect(phone.getStoredPhotos()).toMatchObject([{ isInLibrary: false }]);
  });

  it("is reported", async () => {
    expect(getNoticeKinds(await launchAndSaveCapture())).toEqual([
      "addToLibraryFailed",
    ]);
  });
});

describe("refused library access", () => {
  beforeEach(
    () =>
      void phone.deviceLibrary.requestAddPermission.mockResolvedValue(false),
  );

  it("is explained", async () => {
    expect(getNoticeKinds(await launchAndSaveCapture())).toEqual([
      "autoSaveDenied",
    ]);
  });

  it("is not requested again by the next save", async () => {
    await saveCapture(await launchAndSaveCapture());
    expect(phone.deviceLibrary.requestAddPermission).toHaveBeenCalledTimes(1);
  });

  it("does not let Auto-save be turned on", async () => {
    const { librarySaver, settingsStore } = await launchAndSaveCapture();
    await librarySaver.setAutoSave(true);
    expect(settingsStore.state.getState().autoSaveToLibrary).toBe(false);
  });
});
