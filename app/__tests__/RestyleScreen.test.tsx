import { screen } from "@testing-library/react-native";

import { RestylePhoto } from "../../components/restyle/RestylePhoto";
import { LibraryAccessError } from "../../lib/import/imagePicker";
import {
  getButton,
  getButtonIcons,
  importImage,
  launchApp,
  METRICS,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { createGrayJpeg } from "../../test/skiaFixtures";
import { startTouch } from "../../test/startTouch";
import { phone } from "../../test/testPhone";

describe("an import", () => {
  // The Camera then offers Import without mounting the viewfinder and its controls.
  beforeEach(() => phone.camera.state.setState({ isGranted: false }));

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

  it("keeps its style when the selected scene is pressed", async () => {
    phone.predictedSceneId = "food";
    await launchApp();
    await importImage();
    await pressControl(/^Linen/, "radio");
    await pressControl(/^Food/, "radio");
    expect(screen.getByRole("radio", { name: /^Linen/ })).toBeChecked();
  });

  it("blocks a double tap from reaching the next scene, which scrolls under it", async () => {
    await launchApp();
    await importImage();
    startTouch(screen.getByLabelText("Scene"));
    await pressControl("Night", "radio");
    expect(screen.getByTestId("tap-blocker")).toBeOnTheScreen();
  });

  it("ends the comparison from the title bar on a short phone", async () => {
    const screenHeight = jest.replaceProperty(METRICS.frame, "height", 667);
    await launchApp();
    await importImage();
    await pressControl("Compare", "switch");
    screenHeight.restore();
    expect(screen.UNSAFE_getByType(RestylePhoto).props.isComparing).toBe(false);
  });

  it("opens in the style picked for the previous import of its scene", async () => {
    await launchApp();
    await importImage();
    await pressControl(/^Paper/, "radio");
    await pressControl("Close");
    await waitForDoubleTapTimeout();
    await importImage();
    expect(screen.getByText("Restyle")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Paper/ })).toBeChecked();
  });

  it("ignores a press on a style while it is saved", async () => {
    const services = phone.createServices();
    services.exportRunner.runExport = () => new Promise(() => {});
    await launchApp(services);
    await importImage();
    await pressControl("Save");
    await pressControl(/^Paper/, "radio");
    expect(screen.getByRole("radio", { name: "Clear" })).toBeChecked();
  });

  it("is counted on Save, not on the pick", async () => {
    await launchApp();
    await importImage();
    expect(screen.getByText("5 imports left today")).toBeOnTheScreen();
    await pressControl("Save");
    expect(phone.getStoredUsage().imports).toBe(1);
  });

  it.each([
    [4, []],
    [5, ["lock-closed"]],
  ])(
    "after %d others has the icons %j on Save",
    async (imports, expectedIcons) => {
      phone.seedUsage({ imports });
      await launchApp();
      await importImage();
      expect(getButtonIcons("Save")).toEqual(expectedIcons);
    },
  );

  it("opens in Photo Detail after a purchase at the limit", async () => {
    phone.seedUsage({ imports: 5 });
    await launchApp();
    await importImage();
    await pressControl("Save");
    await pressControl("Purchase");
    expect(getButton("Import another")).toBeOnTheScreen();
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
  it("names its cause", async () => {
    await launchApp();
    await importImage(
      createGrayJpeg({ width: 256, height: 256 }).slice(0, -100),
    );
    expect(screen.getByText(/^Part of the file is missing/)).toBeOnTheScreen();
  });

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

  it("stays on the Camera if the picker is canceled", async () => {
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
  await waitForDoubleTapTimeout();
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
