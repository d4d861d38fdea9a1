import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { phone } from "../../test/testPhone";

function getTiles() {
  return screen.getAllByRole("button", { name: /^Photo/ });
}

function getImageSources(): string[] {
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source);
}

async function openNewestPhoto() {
  await launchApp();
  await pressControl("Latest photo");
}

describe("Photo Detail", () => {
  it("compares with the original where one was kept", async () => {
    const [{ originalPath }] = phone.seedPhotos(1);
    await openNewestPhoto();
    expect(getImageSources()).toContain(phone.disk.documentsUri + originalPath);
  });

  it("shows the styled image alone on request", async () => {
    phone.seedPhotos(1);
    await openNewestPhoto();
    await pressControl("Styled photo only", "radio");
    expect(screen.queryByRole("adjustable")).toBeNull();
  });

  it("lets a screen reader move the divider", async () => {
    phone.seedPhotos(1);
    await openNewestPhoto();
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
      now: 60,
    });
  });

  it("lets a screen reader move to the older photo", async () => {
    phone.seedPhotos(1);
    await launchApp();
    await pressControl("Shutter");
    await pressControl("Latest photo");
    fireEvent(screen.getByText("General · Clear"), "accessibilityAction", {
      nativeEvent: { actionName: "older" },
    });
    expect(screen.getByText("Food · Fresh")).toBeOnTheScreen();
  });

  it("saves a photo without an original to the library in one tap", async () => {
    phone.seedPhotos(1, { originalPath: null });
    await openNewestPhoto();
    await pressControl("Save to device library");
    expect(phone.deviceLibrary.getFileNames()).toEqual([
      "Scenetone-20270310-115959.jpg",
    ]);
  });

  it("offers the original for the library where one was kept", async () => {
    phone.seedPhotos(1);
    await openNewestPhoto();
    await pressControl("Save to device library");
    await waitForDoubleTapTimeout();
    await pressControl("Save original");
    expect(phone.deviceLibrary.getFileNames()).toEqual([
      "Scenetone-20270310-115959-original.jpg",
    ]);
  });

  it("links to the system settings if library access is refused", async () => {
    phone.seedPhotos(1, { originalPath: null });
    phone.deviceLibrary.requestAddPermission.mockResolvedValue(false);
    await openNewestPhoto();
    await pressControl("Save to device library");
    expect(getButton("Open Settings")).toBeOnTheScreen();
  });

  it("keeps the photo if Delete is cancelled", async () => {
    phone.seedPhotos(1);
    await openNewestPhoto();
    await pressControl("Delete");
    await waitForDoubleTapTimeout();
    await pressControl("Cancel");
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("deletes only one photo for a double tap on the confirmation", async () => {
    phone.seedPhotos(3);
    await openNewestPhoto();
    await pressControl("Delete");
    await waitForDoubleTapTimeout();
    await pressControl("Delete photo");
    await pressControl("Delete photo");
    await advanceTime(300);
    expect(phone.getStoredPhotos()).toMatchObject([
      { id: "seeded-2" },
      { id: "seeded-1" },
    ]);
  });
});

describe("after an update moves the documents directory", () => {
  beforeEach(async () => {
    phone.seedPhotos(1);
    phone.disk.moveDocumentsDirectory("file:///moved/");
    await openNewestPhoto();
  });

  it("shows the thumbnail, the backdrop and both sides", () => {
    expect(
      getImageSources().map((source) => phone.disk.files.has(source)),
    ).toEqual([true, true, true, true]);
  });

  it("shares the styled file", async () => {
    await pressControl("Share");
    expect(phone.shareSheet.sharePhotos).toHaveBeenCalledWith([
      "file:///moved/photos/Scenetone-seeded-0.jpg",
    ]);
  });

  it("deletes every file", async () => {
    await pressControl("Delete");
    await waitForDoubleTapTimeout();
    await pressControl("Delete photo");
    expect(phone.disk.files.size).toBe(0);
  });
});
