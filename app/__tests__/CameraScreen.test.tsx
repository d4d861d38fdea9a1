import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import {
  advanceTime,
  getButton,
  getViewfinderImage,
  launchApp,
  openTab,
  pressControl,
  runAction,
  setAppState,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { phone } from "../../test/testPhone";

async function advanceThreeFrames() {
  await advanceTime(3 * phone.camera.frameIntervalMs);
}

describe("the session", () => {
  it("stops on another tab", async () => {
    await launchApp();
    await openTab("Settings");
    expect(phone.camera.options.isActive).toBe(false);
  });

  it("stops in the background and resumes on return", async () => {
    await launchApp();
    await setAppState("background");
    expect(phone.camera.options.isActive).toBe(false);
    await setAppState("active");
    expect(phone.camera.options.isActive).toBe(true);
  });

  it("can be retried after a disconnection in the background", async () => {
    expectLoggedError("The camera session failed");
    await launchApp();
    await advanceTime(phone.camera.frameIntervalMs);
    await setAppState("background");
    await runAction(() =>
      phone.camera.options.onError(new Error("Camera disconnected")),
    );
    await setAppState("active");
    await pressControl("Try again");
    expect(getButton("Shutter")).toBeEnabled();
  });

  it("tries the plain preview if it fails before its first frame", async () => {
    expectLoggedError("The camera session failed");
    await launchApp();
    await runAction(() =>
      phone.camera.options.onError(new Error("Unsupported stream combination")),
    );
    expect(phone.camera.options.usesPlainPreview).toBe(true);
  });

  it("asks for permission once, although Android stays undecided after a denial", async () => {
    phone.camera.state.setState({ isGranted: false, canRequest: true });
    await launchApp();
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
    expect(phone.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("causes no React render after its first frame", async () => {
    await launchApp();
    await advanceTime(phone.camera.frameIntervalMs);
    const { options } = phone.camera;
    await advanceThreeFrames();
    expect(phone.camera.options).toBe(options);
  });

  it("draws without waiting for the model, the store, the gallery or other scenes' LUTs", async () => {
    const services = phone.createServices();
    const waitForever = () => new Promise<never>(() => {});
    Object.assign(services.modelRuntime, { loadModel: waitForever });
    Object.assign(services.billing, { getEntitlement: waitForever });
    Object.assign(services.keyValueStore, { getAllKeys: waitForever });
    const readAssetBytes = jest.spyOn(services.assetReader, "readAssetBytes");
    const snapshotSurface = jest.spyOn(services, "snapshotSurface");
    await launchApp(services);
    await advanceTime(phone.camera.frameIntervalMs);
    expect(snapshotSurface).toHaveBeenCalled();
    expect(readAssetBytes).toHaveBeenCalledTimes(3);
  });
});

describe("the scene chip", () => {
  it("locks the scene on a tap", async () => {
    phone.predictedSceneId = "pet";
    await launchApp();
    await pressControl("Scene: General, Auto");
    await advanceThreeFrames();
    expect(getButton("Scene: General, locked")).toBeOnTheScreen();
  });

  it("unlocks on a second tap", async () => {
    await launchApp();
    await pressControl(/^Scene:/);
    await pressControl(/^Scene:/);
    expect(getButton("Scene: General, Auto")).toBeOnTheScreen();
  });

  it("locks the scene chosen in its picker", async () => {
    await launchApp();
    await pressControl("Choose a scene");
    await waitForDoubleTapTimeout();
    await pressControl("Night", "radio");
    expect(getButton("Scene: Night, locked")).toBeOnTheScreen();
  });

  it("announces only a scene that lasts", async () => {
    const announce = jest
      .spyOn(AccessibilityInfo, "announceForAccessibility")
      .mockClear();
    phone.camera.frameIntervalMs = 200;
    phone.predictedSceneId = "pet";
    await launchApp();
    await advanceThreeFrames();
    phone.camera.frame = null;
    await advanceTime(1500);
    expect(announce.mock.calls).toEqual([["Scene: Pet, Auto"]]);
  });
});

it.each([
  ["fails to load", () => Promise.reject(new Error("Model missing"))],
  [
    "returns NaN",
    async () => ({ runInference: async () => new Float32Array(8).fill(NaN) }),
  ],
])("shoots in General if the model %s", async (_description, loadModel) => {
  expectLoggedError("Failed to classify a camera frame");
  phone.modelRuntime = { loadModel };
  await launchApp();
  await advanceThreeFrames();
  await pressControl("Shutter");
  expect(phone.getStoredPhotos()).toMatchObject([{ sceneId: "general" }]);
});

describe("controls", () => {
  beforeEach(() => launchApp());

  it("fire the flash only once it is turned on", async () => {
    await pressControl("Shutter");
    await pressControl("Flash", "switch");
    await pressControl("Shutter");
    expect(phone.camera.capturePhoto.mock.calls).toEqual([["off"], ["on"]]);
  });

  it("hide the flash on a camera without one", async () => {
    await pressControl("Switch camera");
    expect(screen.queryByRole("switch", { name: "Flash" })).toBeNull();
  });

  it("focus on the sensor point under a tap", () => {
    fireEvent(screen.getByTestId("focus-area"), "responderRelease", {
      nativeEvent: { locationX: 97.5, locationY: 65 },
    });
    expect(phone.camera.focusAt).toHaveBeenCalledWith({ x: 0.125, y: 0.75 });
  });

  it("limit a pinch to the camera's zoom range", async () => {
    await runAction(() =>
      fireGestureHandler(getByGestureTestId("viewfinder-pinch"), [
        { scale: 1 },
        { scale: 1 },
        { scale: 50 },
      ]),
    );
    expect(phone.camera.options.zoom.get()).toBe(8);
  });
});

describe("without frames for 2 s", () => {
  beforeEach(async () => {
    phone.camera.frame = null;
    await launchApp();
  });

  it("shows the plain preview with a notice", async () => {
    await advanceTime(2000);
    expect(phone.camera.options.usesPlainPreview).toBe(true);
    expect(
      screen.getByText("The style is added after you shoot"),
    ).toBeOnTheScreen();
  });

  it("detects the scene from the captured photo", async () => {
    phone.predictedSceneId = "street";
    await advanceTime(2000);
    await pressControl("Shutter");
    expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "daylight" }]);
  });

  it("keeps the styled preview if the session is only interrupted", async () => {
    await runAction(() => phone.camera.state.setState({ isInterrupted: true }));
    await advanceTime(5000);
    expect(phone.camera.options.usesPlainPreview).toBe(false);
  });
});

describe("a serious thermal state", () => {
  beforeEach(async () => {
    phone.isThermalStateSerious.setState(true);
    phone.camera.state.setState({ isInterrupted: true });
    await launchApp();
  });

  it("asks the camera for 15 fps and says why", () => {
    expect(phone.camera.options.maximumFrameRate).toBe(15);
    expect(screen.getByText(/^Phone is warm/)).toBeOnTheScreen();
  });

  it("draws only every other frame of 30 a second", async () => {
    phone.camera.frameIntervalMs = 33;
    await runAction(() =>
      phone.camera.state.setState({ isInterrupted: false }),
    );
    await advanceTime(33);
    const firstImage = getViewfinderImage();
    await advanceTime(33);
    expect(firstImage).not.toBeNull();
    expect(getViewfinderImage()).toBe(firstImage);
  });

  it("ends 30 s after the phone cools", async () => {
    await runAction(() => phone.isThermalStateSerious.setState(false));
    await advanceTime(29_000);
    expect(phone.camera.options.maximumFrameRate).toBe(15);
    await advanceTime(1000);
    expect(phone.camera.options.maximumFrameRate).toBeNull();
  });
});
