import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
  runAction,
  setAppState,
} from "../../test/appDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { startTouch } from "../../test/startTouch";
import { phone } from "../../test/testPhone";

function failSession() {
  expectLoggedError("The camera session failed");
  return runAction(() =>
    phone.camera.options.onError(new Error("Camera disconnected")),
  );
}

function setInterrupted(isInterrupted: boolean) {
  return runAction(() => phone.camera.state.setState({ isInterrupted }));
}

describe("a session that fails", () => {
  beforeEach(async () => {
    await launchApp();
    await advanceTime(phone.camera.frameIntervalMs);
  });

  it("in the background can be retried on return", async () => {
    await setAppState("background");
    await failSession();
    await setAppState("active");
    await pressControl("Try again");
    expect(getButton("Shutter")).toBeEnabled();
  });

  it("keeps the flash and the zoom through Try again", async () => {
    await pressControl("Flash", "switch");
    await runAction(() => phone.camera.options.zoom.set(2));
    await failSession();
    await pressControl("Try again");
    expect(screen.getByRole("switch", { name: "Flash" })).toBeChecked();
    expect(phone.camera.options.zoom.get()).toBe(2);
  });

  it("blocks a double tap on Try again from reaching the controls", async () => {
    await failSession();
    startTouch(getButton("Try again"));
    await pressControl("Try again");
    expect(screen.getByTestId("tap-blocker")).toBeOnTheScreen();
  });
});

describe("a session that does not run", () => {
  it.each([
    [{ isStarting: true }, /taking too long to start/],
    [{ isInterrupted: true }, /^Another app or a call/],
  ])("because of %j gives the reason after 5 s", async (state, reason) => {
    phone.camera.state.setState(state);
    await launchApp();
    await advanceTime(4900);
    expect(screen.getByText("Starting the camera")).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getButton("Try again")).toBeOnTheScreen();
  });

  it("returns to the styled preview when its interruption ends", async () => {
    await launchApp();
    await setInterrupted(true);
    await advanceTime(5000);
    await setInterrupted(false);
    expect(getButton("Shutter")).toBeEnabled();
    expect(phone.camera.options.usesPlainPreview).toBe(false);
  });
});

describe("the plain preview, after 2 s without frames,", () => {
  beforeEach(async () => {
    phone.camera.frame = null;
    await launchApp();
    await advanceTime(2000);
  });

  it("names no scene or style, and says when they are chosen", () => {
    expect(screen.queryByText(/General|Clear/)).toBeNull();
    expect(
      screen.getByText("The scene and style are chosen after you shoot"),
    ).toBeOnTheScreen();
  });

  it("saves a shot in the scene of the photo", async () => {
    phone.predictedSceneId = "street";
    await pressControl("Shutter");
    expect(phone.getStoredPhotos()).toMatchObject([{ sceneId: "street" }]);
  });

  it("lasts only until the camera next starts", async () => {
    expect(phone.camera.options.usesPlainPreview).toBe(true);
    await openTab("Settings");
    await openTab("Camera");
    expect(phone.camera.options.usesPlainPreview).toBe(false);
  });
});
