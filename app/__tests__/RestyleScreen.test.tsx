import { fireEvent, screen } from "@testing-library/react-native";

import { LibraryAccessError } from "../../lib/import/imagePicker";
import {
  getButton,
  importImage,
  launchApp,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { createGrayJpeg } from "../../test/skiaFixtures";
import { phone } from "../../test/testPhone";

describe("an import", () => {
  it("opens in the detected scene's first style", async () => {
    phone.predictedSceneId = "travel";
    await launchApp();
    await importImage();
    expect(
      screen.getByRole("radio", { name: "Travel, suggested" }),
    ).toBeChecked();
    expect(screen.getByRole("radio", { name: "Horizon" })).toBeChecked();
  });

  it("is saved in the scene that the user chose and opens in Photo Detail", async () => {
    await launchApp();
    await importImage();
    await pressControl("Night", "radio");
    await pressControl("Save");
    expect(screen.getByText("Night · Evening")).toBeOnTheScreen();
  });

  it("is counted on Save, not on the pick", async () => {
    await launchApp();
    await importImage();
    expect(screen.getByText("5 imports left today")).toBeOnTheScreen();
    await pressControl("Save");
    expect(phone.getStoredUsage().imports).toBe(1);
  });

  it("is saved once for a double tap on Save", async () => {
    await launchApp();
    await importImage();
    fireEvent.press(getButton("Save"));
    await pressControl("Save");
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("opens in Photo Detail after a purchase at the limit", async () => {
    phone.seedUsage({ imports: 5 });
    await launchApp();
    await importImage();
    await pressControl("Save");
    await pressControl("Purchase");
    expect(screen.getByText(/Original kept/)).toBeOnTheScreen();
  });

  it("can still be saved after its Paywall is closed", async () => {
    await launchApp();
    await importImage();
    await pressControl(/^Paper/, "radio");
    await pressControl("Save");
    await pressControl("Close");
    await pressControl("Clear", "radio");
    await waitForDoubleTapTimeout();
    await pressControl("Save");
    expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "clear" }]);
  });

  it("can still be saved after a full disk", async () => {
    await launchApp();
    await importImage();
    phone.disk.isFullFor = () => true;
    await pressControl("Save");
    expect(screen.getByText("Not enough space to save")).toBeOnTheScreen();
    phone.disk.isFullFor = null;
    await waitForDoubleTapTimeout();
    await pressControl("Save");
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("resumes after Android destroyed the activity behind the picker", async () => {
    phone.imagePicker.recoverPickedImage.mockResolvedValueOnce(
      phone.disk.createTemporaryFile(createGrayJpeg()),
    );
    await launchApp();
    await pressControl("Save");
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });
});

describe("a rejected import", () => {
  it.each([
    ["empty", () => new Uint8Array(), "The file is empty."],
    [
      "text",
      () => new Uint8Array(Buffer.from("Not an image, only some text.")),
      /^The file isn’t a photo/,
    ],
    [
      "truncated",
      () => createGrayJpeg({ width: 256, height: 256 }).slice(0, -100),
      /^Part of the file is missing/,
    ],
  ])(
    "names the cause for a file that is %s, and keeps nothing",
    async (_description, createBytes, expectedText) => {
      await launchApp();
      await importImage(createBytes());
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(phone.disk.files.size).toBe(0);
    },
  );

  it("lets the user choose another photo", async () => {
    await launchApp();
    await importImage(new Uint8Array());
    phone.setNextPickedImage();
    await pressControl("Choose another photo");
    expect(getButton("Save")).toBeEnabled();
  });

  it("links to the system settings if the picker is refused", async () => {
    phone.imagePicker.pickImage.mockRejectedValue(new LibraryAccessError());
    await launchApp();
    await pressControl("Import a photo");
    await pressControl("Open Settings");
    expect(phone.systemLinks.openAppSettings).toHaveBeenCalled();
  });

  it("stays on the Camera if the picker is cancelled", async () => {
    await launchApp();
    await pressControl("Import a photo");
    expect(screen.queryByText("Restyle")).not.toBeOnTheScreen();
    expect(getButton("Import a photo")).toBeEnabled();
  });

  it("names a full disk as the cause if the picker cannot copy the file", async () => {
    phone.disk.isFullFor = () => true;
    phone.imagePicker.pickImage.mockRejectedValue(new Error("ENOSPC"));
    await launchApp();
    await pressControl("Import a photo");
    expect(screen.getByText("Not enough space to save")).toBeOnTheScreen();
  });
});

describe("restyling a saved photo", () => {
  it.each([
    ["original", {}, "originals/Scenetone-seeded-0-original.jpg"],
    ["unstyled copy", { originalPath: null }, "previews/seeded-0.jpg"],
  ])(
    "starts from the %s and adds a new photo as an import",
    async (_description, overrides, sourcePath) => {
      phone.seedPhotos(1, overrides);
      phone.disk.files.set(
        phone.disk.documentsUri + sourcePath,
        createGrayJpeg({ width: 20, height: 10 }),
      );
      await launchApp();
      await pressControl("Latest photo");
      await pressControl("Restyle");
      await pressControl("Save");
      expect(phone.getStoredPhotos()).toMatchObject([
        { id: "seeded-0" },
        { source: "import", width: 20 },
      ]);
      expect(phone.getMissingUris()).toEqual([]);
    },
  );

  it("tells a paid user when no original was kept", async () => {
    phone.seedProPlan();
    phone.seedPhotos(1, { originalPath: null, height: 2048 });
    await launchApp();
    await pressControl("Latest photo");
    await pressControl("Restyle");
    expect(screen.getByText(/^No original was kept/)).toBeOnTheScreen();
  });
});

it("leaves no temporary file after saves, Paywall closes and abandoned imports", async () => {
  await launchApp();
  await pressControl("Shutter");
  await importImage();
  await pressControl("Close");
  await importImage();
  await pressControl(/^Paper/, "radio");
  await pressControl("Save");
  await pressControl("Close");
  await waitForDoubleTapTimeout();
  await pressControl("Save");
  await pressControl("Save with Clear for free");
  expect(phone.getStoredPhotos()).toHaveLength(2);
  expect(phone.getUnreferencedUris()).toEqual([]);
});
