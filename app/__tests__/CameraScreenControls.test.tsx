import { screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { Image } from "expo-image";
import { getAnimatedStyle } from "react-native-reanimated";

import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
  runAction,
  startBurst,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { startTouch } from "../../test/startTouch";
import { phone } from "../../test/testPhone";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(),
}));

beforeEach(() => launchApp());

async function chooseOptions(...names: string[]) {
  await pressControl("Camera options");
  await waitForDoubleTapTimeout();
  for (const name of names) await pressControl(name, "radio");
  await pressControl("Close");
  await waitForDoubleTapTimeout();
}

function getRadio(name: string | RegExp) {
  return screen.getByRole("radio", { name });
}

it("hides the flash on a camera without one", async () => {
  await pressControl("Switch camera");
  expect(screen.queryByRole("switch", { name: "Flash" })).toBeNull();
});

it("cannot switch cameras during a capture", async () => {
  phone.camera.captureDurationMs = 500;
  await pressControl("Shutter");
  await pressControl("Switch camera");
  expect(phone.camera.options.position).toBe("back");
});

it("turns an icon counterclockwise when the phone turns clockwise", async () => {
  await runAction(() =>
    phone.camera.state.setState({ deviceOrientation: "left" }),
  );
  await advanceTime(500);
  const icon = getButton("Camera options").find(
    ({ props }) => "jestAnimatedStyle" in props,
  );
  expect(getAnimatedStyle(icon)).toMatchObject({
    transform: [{ rotate: "-90deg" }],
  });
});

it("opens the picker once for a double tap on Import", async () => {
  await pressControl("Import a photo");
  await advanceTime(300);
  await pressControl("Import a photo");
  expect(phone.imagePicker.pickImage).toHaveBeenCalledTimes(1);
});

it("closes a sheet when a slow capture opens the Paywall", async () => {
  phone.camera.captureDurationMs = 500;
  await pressControl(/^Cinema/, "radio");
  await pressControl("Shutter");
  await pressControl("Camera options");
  await advanceTime(500);
  await waitForDoubleTapTimeout();
  expect(
    screen.queryByText("9:16", { includeHiddenElements: true }),
  ).toBeNull();
});

it("zooms to the lens of a zoom button", async () => {
  await pressControl("Zoom 0.5×", "radio");
  await advanceTime(300);
  expect(phone.camera.options.zoom.get()).toBe(0.5);
});

it("opens a shot that is still being captured from the latest-photo button", async () => {
  await pressControl("Shutter");
  const [previousPhoto] = phone.getStoredPhotos();
  await advanceTime(100);
  phone.camera.captureDurationMs = 500;
  await pressControl("Shutter");
  await pressControl("Latest photo");
  await advanceTime(500);
  await pressControl("Delete");
  await waitForDoubleTapTimeout();
  await pressControl("Delete photo");
  expect(phone.getStoredPhotos()).toEqual([previousPhoto]);
});

it("shows the viewfinder's image on the latest-photo button once a shot is captured", async () => {
  await advanceTime(phone.camera.frameIntervalMs);
  phone.camera.captureDurationMs = 100;
  await startBurst();
  await advanceTime(50);
  expect(screen.getByTestId("shot-thumbnail")).not.toBeVisible();
  await advanceTime(50);
  expect(screen.getByTestId("shot-thumbnail")).toBeVisible();
});

it("keeps a shot's image out of the disk cache, where iOS stores every placeholder", async () => {
  await advanceTime(phone.camera.frameIntervalMs);
  await pressControl("Shutter");
  const { cachePolicy, placeholder } = screen
    .getByTestId("shot-thumbnail")
    .findByType(Image).props;
  expect({ cachePolicy, placeholder }).toEqual({ cachePolicy: "none" });
});

describe("the options", () => {
  it("keep the format and the grid, but not the timer, through a restart", async () => {
    await chooseOptions("1:1", "3 s", "On");
    screen.unmount();
    await launchApp();
    await pressControl("Camera options");
    expect(getRadio("1:1")).toBeChecked();
    expect(getRadio("On")).toBeChecked();
    expect(getRadio("3 s")).not.toBeChecked();
  });

  it("set a timer whose countdown shows the remaining seconds", async () => {
    await chooseOptions("10 s");
    await pressControl("Shutter");
    await advanceTime(1000);
    expect(getButton(/Tap to cancel/)).toHaveTextContent(/^9/);
  });

  it("set a timer whose countdown hides the controls", async () => {
    await chooseOptions("3 s");
    await pressControl("Shutter");
    expect(getRadio("Clear")).not.toBeVisible();
  });

  it("set a timer whose countdown hides the level", async () => {
    await chooseOptions("3 s", "On");
    await pressControl("Shutter");
    expect(screen.queryByTestId("horizon")).toBeNull();
  });

  it("set a timer whose countdown blocks the second tap of a double tap", async () => {
    await chooseOptions("3 s");
    startTouch(getButton("Shutter"));
    await pressControl("Shutter");
    expect(screen.getByTestId("tap-blocker")).toBeOnTheScreen();
  });

  it.each([
    ["a tap", () => pressControl(/Tap to cancel/)],
    ["Android's Back", () => runAction(() => phone.backButton.listener!())],
    ["leaving the screen", () => openTab("Settings")],
  ])("set a timer that %s cancels", async (_description, cancelTimer) => {
    await chooseOptions("3 s");
    await pressControl("Shutter");
    await cancelTimer();
    await advanceTime(3000);
    expect(phone.getStoredPhotos()).toEqual([]);
  });

  it("show the grid lines only while the grid is on", async () => {
    expect(screen.queryAllByTestId("grid-band")).toHaveLength(0);
    await chooseOptions("On");
    expect(screen.queryAllByTestId("grid-band")).toHaveLength(2);
  });

  it("show a level that plays one haptic when the phone reaches it", async () => {
    await chooseOptions("On");
    jest.mocked(selectionAsync).mockClear();
    for (const x of [0.2, 0.01, 0.02, 0]) {
      phone.camera.gravity.set({ x, y: -1, z: 0 });
      await advanceTime(50);
    }
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });
});

describe("the volume keys", () => {
  it("take a photo", async () => {
    await runAction(() => phone.camera.emitCaptureKey("down"));
    await runAction(() => phone.camera.emitCaptureKey("up"));
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it.each([
    ["on another tab", () => openTab("Settings")],
    ["while a sheet is open", () => pressControl("Camera options")],
  ])("change the volume %s", async (_description, leaveCamera) => {
    await leaveCamera();
    expect(phone.camera.captureKeyListeners.size).toBe(0);
  });
});
