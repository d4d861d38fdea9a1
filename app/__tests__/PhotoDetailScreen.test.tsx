import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import {
  advanceTime,
  getButton,
  pressControl,
  runAction,
} from "../../test/appDriver";
import {
  discardFailedJobs,
  launchAndSaveCapture,
  saveCapture,
} from "../../test/captureDriver";
import { phone } from "../../test/testPhone";
import {
  getImages,
  openSeededPhoto,
  renderPhotoDetail,
  showOlderPhoto,
} from "./PhotoDetailDriver";

function failDecoding(path: string) {
  return runAction(() => getImages(path)[0].props.onError());
}

describe("Photo Detail", () => {
  it("opens in the mode that was last chosen", async () => {
    phone.seedPhotos(1);
    await openSeededPhoto();
    await pressControl("Photo", "radio");
    screen.unmount();
    await openSeededPhoto();
    expect(screen.queryByRole("adjustable")).toBeNull();
  });

  it("lets a screen reader move the divider", async () => {
    phone.seedPhotos(1);
    await openSeededPhoto();
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
      now: 60,
    });
  });

  it("pages only through the scene of the Gallery's filter", async () => {
    phone.seedPhotos(1);
    const core = await launchAndSaveCapture({ styleId: "clear" });
    jest.advanceTimersByTime(1000);
    await saveCapture(core, { id: "newest", styleId: "fresh" });
    await renderPhotoDetail(core, { photoId: "newest", sceneId: "food" });
    showOlderPhoto();
    expect(core.viewedGroupId.getState()).toBe("seeded-0");
  });

  it("changes Today to Yesterday when midnight passes", async () => {
    jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 58));
    phone.seedPhotos(1);
    await openSeededPhoto();
    expect(screen.getByText(/^Today/)).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.getByText(/^Yesterday/)).toBeOnTheScreen();
  });

  it("lists the photo's facts in the information sheet", async () => {
    phone.seedPhotos(1, {
      capturedAt: "2019-07-14T18:30:05.000+05:30",
      width: 3024,
      height: 4032,
    });
    await openSeededPhoto();
    await pressControl("Information");
    for (const text of [
      "Food",
      "Fresh",
      "Jul 14, 2019, 6:30 PM",
      "3024 × 4032",
      "Kept",
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("shows the frame that is selected in the filmstrip", async () => {
    const photos = phone.seedPhotos(3, { burstId: "burst" });
    await openSeededPhoto();
    await pressControl("Frame 2 of 3", "radio");
    expect(
      photos.map(({ styledPath }) => getImages(styledPath).length),
    ).toEqual([0, 1, 0]);
  });

  it("does not transform the image view, whose frame sets the decoded size on iOS", async () => {
    const [{ styledPath }] = phone.seedPhotos(1);
    await openSeededPhoto();
    const [{ props }] = getImages(styledPath);
    expect(StyleSheet.flatten(props.style)).not.toHaveProperty("transform");
  });

  it("finds both sides after an update moves the documents directory", async () => {
    const [{ originalPath, styledPath }] = phone.seedPhotos(1);
    phone.disk.moveDocumentsDirectory("file:///moved/");
    await openSeededPhoto();
    expect([originalPath, styledPath].flatMap(getImages)).toHaveLength(2);
  });
});

describe("a photo with a missing file", () => {
  it("shows a message instead of the styled photo", async () => {
    const [{ styledPath }] = phone.seedPhotos(1);
    await openSeededPhoto();
    await failDecoding(styledPath);
    expect(screen.getByText("Can’t show this photo")).toBeOnTheScreen();
  });

  it("suggests Restyle if an unstyled file is readable", async () => {
    const [{ styledPath }] = phone.seedPhotos(1);
    await openSeededPhoto();
    await failDecoding(styledPath);
    expect(screen.getByText(/Restyle it/)).toBeOnTheScreen();
  });

  it("does not suggest Restyle if no unstyled file is readable", async () => {
    const [photo] = phone.seedPhotos(1, { originalPath: null });
    await openSeededPhoto();
    await failDecoding(photo.unstyledPreviewPath);
    await failDecoding(photo.styledPath);
    expect(
      screen.getByText("Its file is missing or damaged."),
    ).toBeOnTheScreen();
  });

  it("cannot become the only frame of its burst", async () => {
    const [{ styledPath }] = phone.seedPhotos(2, { burstId: "burst" });
    await openSeededPhoto();
    await failDecoding(styledPath);
    expect(getButton("Keep only this one")).toBeDisabled();
  });

  it("says why it has no before side", async () => {
    const [photo] = phone.seedPhotos(1, { originalPath: null });
    await openSeededPhoto();
    await failDecoding(photo.unstyledPreviewPath);
    expect(screen.getByText("“Before” photo is missing")).toBeOnTheScreen();
  });
});

describe("a shot that is not saved yet", () => {
  async function openFailedShot() {
    phone.seedPhotos(1);
    phone.disk.isFullFor = (target) => target.startsWith("photos/");
    const core = await launchAndSaveCapture({ id: "shot" });
    await renderPhotoDetail(core, { photoId: "shot" });
    return core;
  }

  it("shows a waiting state and then its own photo", async () => {
    phone.seedPhotos(1);
    const core = await phone.launchCore();
    core.shotStore.addShot("shot");
    await renderPhotoDetail(core, { photoId: "shot" });
    expect(screen.getByText("Saving your photo")).toBeOnTheScreen();
    await runAction(() => saveCapture(core, { id: "shot" }));
    expect(screen.getByText("General · Clear")).toBeOnTheScreen();
  });

  it("shows its photo after a failed save is retried", async () => {
    await openFailedShot();
    phone.disk.isFullFor = null;
    await pressControl("Try again");
    expect(screen.getByText("General · Clear")).toBeOnTheScreen();
  });

  it("goes back when a failed save is discarded", async () => {
    const core = await openFailedShot();
    await runAction(() => discardFailedJobs(core));
    expect(screen.getByText("Previous screen")).toBeOnTheScreen();
  });
});
