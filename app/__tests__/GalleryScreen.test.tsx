import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
  runAction,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { renderScreen } from "../../test/renderScreen";
import { startTouch } from "../../test/startTouch";
import { phone } from "../../test/testPhone";
import { GalleryScreen } from "../GalleryScreen";

beforeEach(() => phone.camera.state.setState({ isGranted: false }));

function getTiles() {
  return screen.getAllByRole("button", { name: /^Photo/ });
}

async function openGallery() {
  await launchApp();
  await openTab("Gallery");
}

it("mounts only the visible thumbnails of 1,000 photos", async () => {
  phone.seedPhotos(1000);
  await openGallery();
  const sources = screen
    .UNSAFE_getAllByType(Image)
    .map(({ props }) => props.source);
  expect(sources.length).toBeLessThan(60);
  expect(
    sources.filter((source) => /\/(photos|originals)\//.test(source)),
  ).toEqual([]);
});

it("shows a burst as one tile named by its count, scene and time", async () => {
  phone.seedPhotos(3, { burstId: "burst" });
  await openGallery();
  expect(getTiles()).toEqual([
    getButton(/^Photo, burst of 3, Food, Mar 10, 2027.*11:59/),
  ]);
});

it("renames Today to Yesterday when midnight passes on screen", async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 59));
  phone.seedPhotos(1);
  await openGallery();
  await advanceTime(1000);
  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});

it("renders only the tile of a photo that changes", async () => {
  const [photo] = phone.seedPhotos(3);
  const core = await phone.launchCore();
  await renderScreen(GalleryScreen, core);
  const resolveUri = jest.spyOn(core.services.fileStore, "resolveUri");
  await runAction(() =>
    core.photoStore.updatePhoto(photo, { isInLibrary: true }),
  );
  expect(resolveUri.mock.calls).toEqual([[photo.thumbPath]]);
});

it("filters by scene", async () => {
  phone.seedPhotos(2);
  phone.seedPhotos(1, { id: "pet", sceneId: "pet", styleId: "sunny" });
  await openGallery();
  await pressControl("Pet", "radio");
  expect(getTiles()).toEqual([getButton(/^Photo, Pet/)]);
});

it("loads on Try again after a failed read", async () => {
  expectLoggedError("Failed to read a stored record");
  expectLoggedError("Failed to load the photo records");
  phone.seedPhotos(2);
  const services = phone.createServices();
  await launchApp(services);
  const multiGet = jest
    .spyOn(services.keyValueStore, "multiGet")
    .mockRejectedValue(new Error("I/O error"));
  await openTab("Gallery");
  multiGet.mockRestore();
  await pressControl("Try again");
  expect(getTiles()).toHaveLength(2);
});

it("selects every photo of a day from its header", async () => {
  phone.seedPhotos(3);
  await openGallery();
  await pressControl("Select");
  await pressControl("Today", "checkbox");
  expect(
    screen.getAllByRole("checkbox", { name: /^Photo/, checked: true }),
  ).toHaveLength(3);
});

describe("a burst selected by a long press", () => {
  beforeEach(async () => {
    phone.seedPhotos(3, { burstId: "burst" });
    await openGallery();
    fireEvent(getTiles()[0], "longPress");
  });

  it("is deleted after a question that counts its frames", async () => {
    await pressControl("Delete");
    expect(screen.getByText(/includes all 3 burst frames/)).toBeOnTheScreen();
    await waitForDoubleTapTimeout();
    await pressControl("Delete 3 photos");
    expect(phone.getStoredPhotos()).toEqual([]);
  });

  it("leaves the closing sheet over the grid once it is deleted", async () => {
    await pressControl("Delete");
    await waitForDoubleTapTimeout();
    await pressControl("Delete 3 photos");
    expect(screen.getByText("Delete 3 photos?")).toBeOnTheScreen();
  });

  it("blocks a second tap on Save from pressing the tab that replaces it", async () => {
    startTouch(getButton("Save"));
    await pressControl("Save");
    expect(screen.getByTestId("tap-blocker")).toBeOnTheScreen();
  });

  it("is deselected by Android's Back", async () => {
    await runAction(() => phone.backButton.listener!());
    expect(getButton("Select")).toBeOnTheScreen();
  });
});
