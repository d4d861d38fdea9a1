import { act } from "@testing-library/react-native";

import { logger } from "../../../lib/logger";
import { FakeDevice, nativeCamera } from "./nativeCamera.fake";
import {
  emitSessionEvent,
  finishConfigurations,
  isScreenKeptAwake,
  startSession,
} from "./sessionDriver";

describe("isRunning", () => {
  it.each([
    [true, []],
    [false, ["stopped"]],
    [false, ["interrupted"]],
    [true, ["interrupted", "interruptionEnded"]],
    [true, ["interrupted", "started"]],
  ])("is %s after a start and the events %j", async (expected, eventNames) => {
    const { result } = await startSession();

    eventNames.forEach((eventName) => emitSessionEvent(eventName));

    expect(result.current.isRunning).toBe(expected);
  });

  describe.each([
    ["a flip", [{ position: "front" }]],
    ["two quick flips", [{ position: "front" }, { position: "back" }]],
    ["a change of frame rate", [{ maximumFrameRate: 15 }]],
    ["a change to the plain preview", [{ usesPlainPreview: true }]],
  ] as const)("after %s", (_description, changes) => {
    it("is false while the session reconfigures", async () => {
      const { result, rerender } = await startSession();

      changes.forEach((options) => rerender(options));

      expect(result.current.isRunning).toBe(false);
    });

    it("is true once the session is reconfigured", async () => {
      const { result, rerender } = await startSession();

      changes.forEach((options) => rerender(options));
      await finishConfigurations();

      expect(result.current.isRunning).toBe(true);
    });
  });

  it("stays true after a change to an unsupported frame rate", async () => {
    const { result, rerender } = await startSession();

    rerender({ maximumFrameRate: 5 });

    expect(result.current.isRunning).toBe(true);
  });
});

describe("interruptionReason", () => {
  it.each([
    ["inUse", "video-device-in-use-by-another-client"],
    ["inUse", "audio-device-in-use-by-another-client"],
    [
      "multitasking",
      "video-device-not-available-with-multiple-foreground-apps",
    ],
    ["overheated", "video-device-not-available-due-to-system-pressure"],
    ["unknown", "unknown"],
  ])("is %s for the native reason %s", async (expected, nativeReason) => {
    const { result } = await startSession();

    emitSessionEvent("interrupted", nativeReason);

    expect(result.current.interruptionReason).toBe(expected);
  });

  it("is inUse when only the controller reports another app", async () => {
    const { result } = await startSession();
    nativeCamera.session.controller.isUsedByAnotherApp = true;

    emitSessionEvent("interrupted", "unknown");

    expect(result.current.interruptionReason).toBe("inUse");
  });

  it("is null after the interruption ends", async () => {
    const { result } = await startSession();

    emitSessionEvent("interrupted");
    emitSessionEvent("interruptionEnded");

    expect(result.current.interruptionReason).toBeNull();
  });
});

describe("the screen", () => {
  it("stays awake while the session runs", async () => {
    await startSession();

    expect(isScreenKeptAwake()).toBe(true);
  });

  it("may sleep after deactivation", async () => {
    const { rerender } = await startSession();

    rerender({ isActive: false });

    expect(isScreenKeptAwake()).toBe(false);
  });

  it("may sleep during an interruption", async () => {
    await startSession();

    emitSessionEvent("interrupted");

    expect(isScreenKeptAwake()).toBe(false);
  });
});

describe("low-light boost", () => {
  beforeEach(() => {
    nativeCamera.devices[0] = new FakeDevice("back", {
      supportsLowLightBoost: true,
    });
  });

  it("is enabled on a camera that supports it", async () => {
    await startSession();

    expect(nativeCamera.session.controller.isLowLightBoostEnabled).toBe(true);
  });

  it("is enabled again after the camera reopens", async () => {
    const { rerender } = await startSession();

    rerender({ isActive: false });
    await act(async () => rerender({ isActive: true }));

    expect(nativeCamera.session.controller.isLowLightBoostEnabled).toBe(true);
  });

  it("causes no rejected request on a camera without it", async () => {
    const logInfo = jest.spyOn(logger, "info").mockImplementation();
    const { rerender } = await startSession();

    rerender({ position: "front" });
    await finishConfigurations();

    expect(logInfo).not.toHaveBeenCalled();
  });
});
