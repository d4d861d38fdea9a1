import { act, renderHook } from "@testing-library/react-native";
import { Platform } from "react-native";
import { makeMutable } from "react-native-reanimated";

import type { CameraSessionOptions } from "../../../lib/camera/camera";
import { camera } from "../camera";
import {
  createController,
  createDevice,
  photoOutput,
  visionCamera,
} from "./visionCamera.fake";

jest.mock(
  "react-native-vision-camera",
  () => jest.requireActual("./visionCamera.fake").visionCamera,
);
jest.mock("../useFrameStream", () => ({ useFrameStream: () => "frameOutput" }));

type SessionEvent =
  | "onConfigured"
  | "onStarted"
  | "onStopped"
  | "onInterruptionStarted"
  | "onInterruptionEnded";

const BACK_DEVICE = createDevice("back");
const FRONT_DEVICE = createDevice("front");
const NATIVE_CLOCKWISE = Platform.select({ ios: "right", android: "left" });
const controller = createController();

function mockDevices(devices: (typeof BACK_DEVICE)[]) {
  visionCamera.useCameraDevice.mockImplementation((position) =>
    devices.find((device) => device.position === position),
  );
}

function getCameraProps() {
  return visionCamera.useCamera.mock.lastCall![0];
}

function getRequestedFrameRate() {
  return getCameraProps().constraints?.find((entry) => "fps" in entry)?.fps;
}

function emitEvents(...events: SessionEvent[]) {
  events.forEach((event) => act(() => getCameraProps()[event]?.("unknown")));
}

function renderSession(initialProps: Partial<CameraSessionOptions> = {}) {
  const defaults: CameraSessionOptions = {
    position: "back",
    isActive: true,
    deviceOrientation: "up",
    zoom: makeMutable(1),
    maximumFrameRate: null,
    usesPlainPreview: false,
    onFrame: jest.fn(),
    onFrameError: jest.fn(),
    onError: jest.fn(),
  };
  return renderHook(
    (options: typeof initialProps) =>
      camera.useSession({ ...defaults, ...options }),
    { initialProps },
  );
}

function startSession() {
  const session = renderSession();
  emitEvents("onConfigured", "onStarted");
  return session;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDevices([BACK_DEVICE, FRONT_DEVICE]);
  visionCamera.useCamera.mockReturnValue(controller);
});

it("usePermission reports an undecided permission as requestable", () => {
  visionCamera.useCameraPermission.mockReturnValue({
    hasPermission: false,
    canRequestPermission: true,
  });

  expect(renderHook(camera.usePermission).result.current).toMatchObject({
    isGranted: false,
    canRequest: true,
  });
});

it.each([
  [undefined, "up"],
  [NATIVE_CLOCKWISE, "left"],
])("useDeviceOrientation converts %s to %s", (orientation, expected) => {
  visionCamera.useOrientation.mockReturnValue(orientation);

  expect(renderHook(camera.useDeviceOrientation).result.current).toBe(expected);
});

describe("the configuration", () => {
  it("filters the back camera by lens on iOS only", () => {
    renderSession();

    expect(visionCamera.useCameraDevice).toHaveBeenCalledWith(
      "back",
      Platform.select({ ios: { physicalDevices: expect.any(Array) } }),
    );
  });

  it("uses the front camera of a phone that has no other", () => {
    mockDevices([FRONT_DEVICE]);

    expect(renderSession().result.current.canFlip).toBe(false);
    expect(getCameraProps().device).toBe(FRONT_DEVICE);
  });

  it.each([
    ["back", "off"],
    ["front", "on"],
  ] as const)("of the %s camera has mirrorMode %s", (position, expected) => {
    renderSession({ position });

    expect(getCameraProps().mirrorMode).toBe(expected);
  });

  it.each([
    [false, "frameOutput"],
    [true, "previewOutput"],
  ])("with usesPlainPreview %s has the %s", (usesPlainPreview, expected) => {
    renderSession({ usesPlainPreview });

    expect(getCameraProps().outputs).toEqual([photoOutput, expected]);
  });

  it("requests standard dynamic range on iOS only", () => {
    renderSession();

    expect(getCameraProps().constraints).toEqual(
      Platform.select({ ios: [{ videoDynamicRange: "sdr" }], android: [] }),
    );
  });

  it("requests a supported maximumFrameRate", () => {
    renderSession({ maximumFrameRate: 15 });

    expect(getRequestedFrameRate()).toBe(15);
  });

  it("omits an unsupported maximumFrameRate", () => {
    renderSession({ maximumFrameRate: 5 });

    expect(getRequestedFrameRate()).toBeUndefined();
  });

  it("restores the frame rate explicitly on iOS only", () => {
    renderSession({ maximumFrameRate: 15 }).rerender({
      maximumFrameRate: null,
    });

    expect(getRequestedFrameRate()).toBe(Platform.select({ ios: 30 }));
  });

  it("requests JPEG photos of the selected size", () => {
    renderSession();

    expect(visionCamera.usePhotoOutput.mock.lastCall?.[0]).toMatchObject({
      containerFormat: "jpeg",
      targetResolution: { width: 4032, height: 3024 },
    });
  });

  it("keeps the identity of the photo size between renders", () => {
    renderSession().rerender({});

    const [[first], [second]] = visionCamera.usePhotoOutput.mock.calls;
    expect(second.targetResolution).toBe(first.targetResolution);
  });
});

describe("isRunning", () => {
  it.each<[boolean, SessionEvent[]]>([
    [false, []],
    [true, ["onStarted"]],
    [false, ["onStarted", "onStopped"]],
    [false, ["onStarted", "onInterruptionStarted"]],
    [true, ["onStarted", "onInterruptionStarted", "onInterruptionEnded"]],
    [true, ["onInterruptionStarted", "onConfigured", "onStarted"]],
  ])("is %s after the events %j", (expected, events) => {
    const { result } = renderSession();

    emitEvents("onConfigured", ...events);

    expect(result.current.isRunning).toBe(expected);
  });

  it("is false from a flip until the other camera is configured", () => {
    const { result, rerender } = startSession();

    rerender({ position: "front" });
    expect(result.current.isRunning).toBe(false);
    emitEvents("onConfigured");

    expect(result.current.isRunning).toBe(true);
  });
});

describe("capturePhoto", () => {
  it("resolves to a file URI", async () => {
    const uri = await startSession().result.current.capturePhoto("off");

    expect(uri).toBe("file:///cache/photo.jpg");
  });

  it("passes the flash mode", async () => {
    await startSession().result.current.capturePhoto("on");

    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      { flashMode: "on" },
      {},
    );
  });

  it("follows the device's orientation", () => {
    renderSession().rerender({ deviceOrientation: "left" });

    expect(photoOutput.outputOrientation).toBe(NATIVE_CLOCKWISE);
  });

  it("of an earlier render rejects after deactivation", async () => {
    const { result, rerender } = startSession();
    const { capturePhoto } = result.current;

    rerender({ isActive: false });

    await expect(capturePhoto("off")).rejects.toThrow("isRunning is false");
  });

  it("rejects after unmount", async () => {
    const { result, unmount } = startSession();
    const { capturePhoto } = result.current;

    unmount();

    await expect(capturePhoto("off")).rejects.toThrow("isRunning is false");
  });
});

describe("focusAt", () => {
  const point = { x: 0.25, y: 0.75 };

  it("meters at the sensor point", async () => {
    await renderSession().result.current.focusAt(point);

    expect(controller.focusTo).toHaveBeenCalledWith(point, {});
  });

  it("does nothing on a fixed-focus camera", async () => {
    await renderSession({ position: "front" }).result.current.focusAt(point);

    expect(controller.focusTo).not.toHaveBeenCalled();
  });
});
