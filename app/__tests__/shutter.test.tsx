import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
  runAction,
  setAppState,
  startBurst,
} from "../../test/appDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { phone } from "../../test/testPhone";

describe("a single shot", () => {
  it("shows and announces Saved", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
    await launchApp();
    await pressControl("Shutter");
    expect(screen.getByText("Saved")).toBeOnTheScreen();
    expect(announce).toHaveBeenCalledWith("Saved");
  });

  it("marks the gallery thumbnail busy while it is exported", async () => {
    const services = phone.createServices();
    services.exportRunner.runExport = () => new Promise(() => {});
    await launchApp(services);
    await pressControl("Shutter");
    expect(getButton("Latest photo")).toBeBusy();
  });

  it("gives one photo and one Paywall for a double tap at 9 captures", async () => {
    phone.seedUsage({ captures: 9 });
    await launchApp();
    fireEvent.press(getButton("Shutter"));
    await pressControl("Shutter");
    await pressControl("Close");
    expect(phone.getStoredPhotos()).toHaveLength(1);
    expect(screen.getByText("0 left today")).toBeOnTheScreen();
  });

  it("counts on the date of the press if the capture ends after midnight", async () => {
    jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 59));
    phone.camera.captureDurationMs = 1200;
    await launchApp();
    await pressControl("Shutter");
    await advanceTime(1200);
    expect(phone.getStoredUsage("2027-03-10").captures).toBe(1);
  });

  it("keeps the style of finger-down", async () => {
    await launchApp();
    fireEvent(getButton("Shutter"), "pressIn");
    await pressControl(/^Cinema/, "radio");
    await pressControl("Shutter");
    expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "clear" }]);
  });

  it("keeps the session active through a tab change", async () => {
    phone.camera.captureDurationMs = 1000;
    await launchApp();
    await pressControl("Shutter");
    await openTab("Gallery");
    expect(phone.camera.options.isActive).toBe(true);
  });

  it("does not trigger the plain preview while it pauses the frames", async () => {
    Object.assign(phone.camera, { captureDurationMs: 3000, frame: null });
    await launchApp();
    await pressControl("Shutter");
    await advanceTime(2900);
    expect(phone.camera.options.usesPlainPreview).toBe(false);
  });

  it("works again 10 s after a capture that never settles", async () => {
    expectLoggedError("Failed to capture a photo");
    phone.camera.capturePhoto.mockReturnValueOnce(new Promise(() => {}));
    phone.camera.frame = null;
    await launchApp();
    await pressControl("Shutter");
    await advanceTime(10_000);
    await pressControl("Shutter");
    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });

  it("is not counted if the capture fails", async () => {
    expectLoggedError("Failed to capture a photo");
    phone.camera.capturePhoto.mockRejectedValueOnce(
      new Error("Capture failed"),
    );
    await launchApp();
    await pressControl("Shutter");
    expect(screen.getByText(/^Couldn’t take the photo/)).toBeOnTheScreen();
    await pressControl("Shutter");
    expect(phone.getStoredUsage().captures).toBe(1);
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
    await userEvent
      .setup({ advanceTimers: advanceTime })
      .longPress(getButton("Shutter"), { duration: 2800 });
    await advanceTime(0);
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

  it("does not fire the flash", async () => {
    await launchApp();
    await pressControl("Flash", "switch");
    await startBurst();
    expect(phone.camera.capturePhoto.mock.calls).toEqual([["off"]]);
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
  ])(
    "is ended by %s, with its frames saved and counted once",
    async (_description, interruptBurst) => {
      await launchApp();
      await advanceTime(phone.camera.frameIntervalMs);
      await startBurst();
      await advanceTime(500);
      await interruptBurst();
      await advanceTime(900);
      expect(phone.getStoredPhotos()).toHaveLength(3);
      expect(phone.getStoredUsage().captures).toBe(1);
    },
  );

  it("keeps the scene and style of the press", async () => {
    phone.camera.frameIntervalMs = 200;
    phone.predictedSceneId = "pet";
    await launchApp();
    const releaseShutter = await startBurst();
    await pressControl(/^Cinema/, "radio");
    await advanceTime(700);
    expect(screen.getByRole("radio", { name: "Clear" })).toBeChecked();
    await releaseShutter();
    expect(phone.getStoredPhotos().map((photo) => photo.styleId)).toEqual(
      Array(4).fill("clear"),
    );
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
