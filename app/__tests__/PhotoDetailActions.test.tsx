import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  getButton,
  importImage,
  launchApp,
  pressControl,
  runAction,
} from "../../test/appDriver";
import { getNoticeKinds } from "../../test/captureDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { phone } from "../../test/testPhone";
import {
  getSharedFileNames,
  openSeededPhoto,
  pressSheetButton,
  showOlderPhoto,
} from "./PhotoDetailDriver";

const FILE_NAME = "Scenetone-20270310-115959";

describe("Save", () => {
  it("adds one copy for a double tap", async () => {
    phone.seedPhotos(1, { originalPath: null });
    await openSeededPhoto();
    await pressControl(/^Save/);
    await advanceTime(300);
    await pressControl(/^Save/);
    expect(phone.deviceLibrary.getFileNames()).toEqual([`${FILE_NAME}.jpg`]);
  });

  it("only opens its sheet for a double tap if an original is kept", async () => {
    phone.seedPhotos(1);
    await openSeededPhoto();
    await pressControl("Save to device library");
    await advanceTime(300);
    await pressControl("Save original");
    expect(phone.deviceLibrary.getFileNames()).toEqual([]);
  });

  it("links to the system settings if library access is refused", async () => {
    phone.seedPhotos(1, { originalPath: null });
    phone.deviceLibrary.requestAddPermission.mockResolvedValue(false);
    await openSeededPhoto();
    await pressControl("Save to device library");
    expect(getButton("Open Settings")).toBeOnTheScreen();
  });

  it("reads In library once a copy exists", async () => {
    phone.seedPhotos(1, { originalPath: null });
    await openSeededPhoto();
    await pressControl("Save to device library");
    expect(screen.getByText("In library")).toBeOnTheScreen();
  });

  it.each([
    ["Save another copy", `${FILE_NAME}.jpg`],
    ["Save original", `${FILE_NAME}-original.jpg`],
  ])("still offers %s for a photo in the library", async (label, expected) => {
    phone.seedPhotos(1, { isInLibrary: true });
    await openSeededPhoto();
    await pressSheetButton(/In library$/, label);
    expect(phone.deviceLibrary.getFileNames()).toEqual([expected]);
  });
});

describe("Delete", () => {
  async function failDeletion() {
    phone.seedPhotos(2);
    const core = await openSeededPhoto();
    jest
      .spyOn(core.services.fileStore, "deleteFile")
      .mockRejectedValueOnce(new Error("EPERM"));
    expectLoggedError("Failed to delete the files of a photo");
    await pressSheetButton("Delete", "Delete photo");
    return core;
  }

  it("keeps the photo if the question is canceled", async () => {
    phone.seedPhotos(1);
    await openSeededPhoto();
    await pressSheetButton("Delete", "Cancel");
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("deletes one photo for a double tap on the confirmation", async () => {
    phone.seedPhotos(2);
    await openSeededPhoto();
    await pressSheetButton("Delete", "Delete photo");
    await pressControl("Delete photo");
    expect(phone.getStoredPhotos()).toMatchObject([{ id: "seeded-1" }]);
  });

  it("reports a failure over the photo that it concerns", async () => {
    const core = await failDeletion();
    expect(getNoticeKinds(core)).toEqual(["deleteFailed"]);
    expect(core.viewedGroupId.getState()).toBe("seeded-0");
  });

  it("dismisses the failure when another photo is shown", async () => {
    const core = await failDeletion();
    showOlderPhoto();
    expect(getNoticeKinds(core)).toEqual([]);
  });
});

describe("Keep only this one", () => {
  it("deletes the burst's other frames", async () => {
    const [, keptPhoto] = phone.seedPhotos(2, { burstId: "burst" });
    await openSeededPhoto({ photoId: keptPhoto.id });
    await pressSheetButton("Keep only this one", "Delete 1 photo");
    expect(phone.getStoredPhotos()).toEqual([keptPhoto]);
  });

  it("leaves the closing sheet over the actions once it is confirmed", async () => {
    phone.seedPhotos(2, { burstId: "burst" });
    await openSeededPhoto();
    await pressSheetButton("Keep only this one", "Delete 1 photo");
    expect(screen.getByText("Keep only this photo?")).toBeOnTheScreen();
  });

  it("waits until the whole burst is saved", async () => {
    phone.seedPhotos(2, { burstId: "burst" });
    const core = await openSeededPhoto();
    await runAction(() => core.shotStore.addShot("burst"));
    expect(getButton("Keep only this one")).toBeDisabled();
  });
});

describe("Import another", () => {
  it("leads to the next import's photo, which offers it again", async () => {
    await launchApp();
    await importImage();
    await pressControl("Save");
    phone.predictedSceneId = "pet";
    phone.setNextPickedImage();
    await pressControl("Import another");
    await pressControl("Save");
    expect(screen.getByRole("heading", { name: /^Pet/ })).toBeOnTheScreen();
    expect(getButton("Import another")).toBeEnabled();
  });

  it("is not offered for a photo that was not just imported", async () => {
    phone.seedPhotos(1, { source: "import" });
    await openSeededPhoto();
    expect(screen.queryByText("Import another")).toBeNull();
  });
});

describe("the before and after card", () => {
  it("is shared without counting an import, also at the daily limit", async () => {
    phone.seedPhotos(1);
    phone.seedUsage({ imports: 5 });
    await openSeededPhoto();
    await pressSheetButton("Before and after card", "Share card");
    expect(getSharedFileNames()).toEqual([`${FILE_NAME}-before-after.jpg`]);
    expect(phone.getStoredUsage().imports).toBe(5);
  });

  it("can be rendered again after a failure", async () => {
    phone.seedPhotos(1);
    const { services } = await openSeededPhoto();
    jest
      .spyOn(services.fileStore, "readBytes")
      .mockRejectedValueOnce(new Error("EIO"));
    expectLoggedError("Failed to render a card");
    await pressSheetButton("Before and after card", "Try again");
    expect(getButton("Share card")).toBeEnabled();
  });
});
