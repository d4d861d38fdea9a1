import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  advanceTime,
  getButton,
  getButtonIcons,
  launchApp,
  openTab,
  pressControl,
  runAction,
  setAppState,
  startBurst,
} from "../../test/appDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { phone } from "../../test/testPhone";

async function holdShutter(duration: number) {
  await userEvent
    .setup({ advanceTimers: advanceTime })
    .longPress(getButton("Shutter"), { duration });
  await advanceTime(0);
}

describe("the lock on the shutter", () => {
  it("appears on a paid style", async () => {
    await launchApp();
    await pressControl(/^Paper/, "radio");
    expect(getButtonIcons("Shutter")).toEqual(["lock-closed"]);
  });

  it("appears after the last free capture", async () => {
    phone.seedUsage({ captures: 9 });
    await launchApp();
    expect(getButtonIcons("Shutter")).toEqual([]);
    await pressControl("Shutter");
    expect(getButtonIcons("Shutter")).toEqual(["lock-closed"]);
  });
});

describe("a single shot", () => {
  it("shows and announces Saved", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
    await launchApp();
    await pressControl("Shutter");
    expect(screen.getByText("Saved")).toBeOnTheScreen();
    expect(announce).toHaveBeenCalledWith("Saved");
  });

  it("gets the flash in a press of 0.4 s", async () => {
    await launchApp();
    await pressControl("Flash", "switch");
    await holdShutter(400);
    expect(phone.camera.capturePhoto.mock.calls).toEqual([["on"]]);
    expect(phone.getStoredPhotos()).toMatchObject([{ burstId: null }]);
  });

  it.each([
    ["a tab change", () => openTab("Settings")],
    ["backgrounding", () => setAppState("background")],
  ])("ends before %s stops the session", async (_description, leaveCamera) => {
    phone.camera.captureDurationMs = 1000;
    await launchApp();
    await pressControl("Shutter");
    await leaveCamera();
    expect(phone.camera.options.isActive).toBe(true);
    await advanceTime(1000);
    expect(phone.camera.options.isActive).toBe(false);
  });

  it("does not trigger the plain preview while it pauses the frames", async () => {
    Object.assign(phone.camera, { captureDurationMs: 3000, frame: null });
    await launchApp();
    await pressControl("Shutter");
    await advanceTime(2900);
    expect(phone.camera.options.usesPlainPreview).toBe(false);
  });

  it("is saved by Retry after a full disk", async () => {
    await launchApp();
    phone.disk.isFullFor = () => true;
    await pressControl("Shutter");
    expect(screen.getByText("Not enough space to save")).toBeOnTheScreen();
    phone.disk.isFullFor = null;
    await pressControl("Retry");
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });
});

describe("the counter", () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 59));
    phone.seedUsage({ captures: 10 });
    await launchApp();
  });

  it("resets when midnight passes on screen", async () => {
    await advanceTime(1000);
    expect(screen.getByText("10 left today")).toBeOnTheScreen();
  });

  it("resets when midnight passes in the background", async () => {
    await setAppState("background");
    jest.setSystemTime(new Date(2027, 2, 11, 8));
    await setAppState("active");
    expect(screen.getByText("10 left today")).toBeOnTheScreen();
  });
});

describe("a burst", () => {
  it("stops at 10 frames and counts once if the press outlasts it at 9 captures", async () => {
    phone.seedUsage({ captures: 9 });
    await launchApp();
    await holdShutter(2800);
    expect(phone.camera.capturePhoto).toHaveBeenCalledTimes(10);
    expect(phone.getStoredPhotos()).toHaveLength(10);
    expect(phone.getStoredUsage().captures).toBe(10);
  });

  it("can be taken by a screen reader", async () => {
    await launchApp();
    fireEvent(getButton("Shutter"), "accessibilityAction", {
      nativeEvent: { actionName: "burst" },
    });
    await advanceTime(2000);
    expect(phone.getStoredPhotos()).toHaveLength(10);
  });

  it("shows its frame count", async () => {
    await launchApp();
    await startBurst();
    await advanceTime(500);
    expect(getButton("Shutter")).toHaveTextContent("3");
  });

  it.each([
    ["backgrounding", () => setAppState("background")],
    [
      "a call",
      () =>
        runAction(() => phone.camera.state.setState({ isInterrupted: true })),
    ],
    ["a tab change", () => openTab("Settings")],
    [
      "a camera error",
      () =>
        runAction(() => {
          expectLoggedError("The camera session failed");
          phone.camera.options.onError(new Error("Camera closed"));
        }),
    ],
  ])("is ended by %s", async (_description, interruptBurst) => {
    await launchApp();
    await advanceTime(phone.camera.frameIntervalMs);
    await startBurst();
    await advanceTime(500);
    await interruptBurst();
    await advanceTime(900);
    expect(phone.getStoredPhotos()).toHaveLength(3);
  });

  it("defers thermal throttling until it ends", async () => {
    await launchApp();
    const releaseShutter = await startBurst();
    await runAction(() => phone.isThermalStateSerious.setState(true));
    await advanceTime(500);
    expect(phone.camera.options.maximumFrameRate).toBeNull();
    await releaseShutter();
    expect(phone.camera.options.maximumFrameRate).toBe(15);
  });
});
