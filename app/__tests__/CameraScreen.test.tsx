import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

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
import { createBitmap, createSkiaImage } from "../../test/imageFixtures";
import { expectLoggedError } from "../../test/loggedErrors";
import { startTouch } from "../../test/startTouch";
import { phone } from "../../test/testPhone";

/** The first frame has no sample. */
async function advanceThreeSamples() {
  await advanceTime(4 * phone.camera.frameIntervalMs);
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
    await advanceThreeSamples();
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
    await launchApp();
    await pressControl("Scene: General, Auto");
    expect(getButton("Scene: General, locked")).toBeOnTheScreen();
  });

  it("unlocks on a second tap", async () => {
    await launchApp();
    await pressControl(/^Scene:/);
    await waitForDoubleTapTimeout();
    await pressControl(/^Scene:/);
    expect(getButton("Scene: General, Auto")).toBeOnTheScreen();
  });

  it("blocks a double tap from reaching the chevron, which moves as it locks", async () => {
    await launchApp();
    startTouch(getButton(/^Scene:/));
    await pressControl(/^Scene:/);
    expect(screen.getByTestId("tap-blocker")).toBeOnTheScreen();
  });

  it("locks the scene chosen in its picker", async () => {
    await launchApp();
    await pressControl("Choose a scene");
    await waitForDoubleTapTimeout();
    await pressControl("Night", "radio");
    expect(getButton("Scene: Night, locked")).toBeOnTheScreen();
  });

  it("names a scene in its picker only once the model has predicted it", async () => {
    await launchApp();
    await pressControl("Choose a scene");
    expect(screen.queryByText(/^Looks like/)).toBeNull();
    await advanceThreeSamples();
    expect(screen.getByText("Looks like General right now")).toBeOnTheScreen();
  });

  it("announces only a scene that lasts", async () => {
    const announce = jest
      .spyOn(AccessibilityInfo, "announceForAccessibility")
      .mockClear();
    phone.camera.frameIntervalMs = 200;
    phone.predictedSceneId = "pet";
    await launchApp();
    await advanceThreeSamples();
    phone.camera.frame = null;
    await advanceTime(1500);
    expect(announce.mock.calls).toEqual([["Scene: Pet, Auto"]]);
  });
});

it("shoots in General if the model fails", async () => {
  expectLoggedError("Failed to classify a camera frame");
  phone.modelRuntime.loadModel = () =>
    Promise.reject(new Error("Model missing"));
  await launchApp();
  await advanceThreeSamples();
  await pressControl("Shutter");
  expect(phone.getStoredPhotos()).toMatchObject([{ sceneId: "general" }]);
});

it("loads a model that failed again when the camera next starts", async () => {
  expectLoggedError("Failed to classify a camera frame");
  phone.predictedSceneId = "pet";
  jest
    .spyOn(phone.modelRuntime, "loadModel")
    .mockRejectedValueOnce(new Error("Out of memory"));
  await launchApp();
  await advanceThreeSamples();
  expect(getButton("Scene: General, Auto")).toBeOnTheScreen();
  await setAppState("background");
  await setAppState("active");
  await advanceThreeSamples();
  expect(getButton("Scene: Pet, Auto")).toBeOnTheScreen();
});

it("captions a dim scene for 2 s without rendering the Camera again", async () => {
  const bitmap = createBitmap({ width: 64, height: 48 }, (x) => [x, x, x]);
  phone.camera.frame!.image = createSkiaImage(bitmap);
  phone.camera.frameIntervalMs = 1000;
  await launchApp();
  await advanceTime(1000);
  const { options } = phone.camera;
  await advanceTime(2000);
  expect(screen.getByText("Brightened")).toBeOnTheScreen();
  await advanceTime(2000);
  expect(screen.queryByText("Brightened")).toBeNull();
  expect(phone.camera.options).toBe(options);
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
