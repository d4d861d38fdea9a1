import { Skia, type SkImage } from "@shopify/react-native-skia";
import { renderHook } from "@testing-library/react-native";
import { Platform } from "react-native";
import { useFrameCallback, type FrameInfo } from "react-native-reanimated";
import { useFrameOutput, type Frame } from "react-native-vision-camera";
import {
  createSynchronizable,
  scheduleOnUI,
  type Synchronizable,
} from "react-native-worklets";

import type {
  ImageTransform,
  OrientedImage,
} from "../../../lib/imaging/orientation";
import { isolateWorklet } from "../../../test/isolateWorklet";
import { useFrameStream } from "../useFrameStream";

jest.mock("react-native-vision-camera", () => ({
  CommonResolutions: { FHD_4_3: "FHD", UHD_4_3: "UHD" },
  useFrameOutput: jest.fn(),
}));
jest.mock("react-native-reanimated", () => ({
  useSharedValue: jest.requireActual("react-native-reanimated").useSharedValue,
  useFrameCallback: jest.fn(),
}));
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets/lib/module/mock"),
  createSynchronizable: jest.fn(),
  scheduleOnUI: jest.fn(),
}));

/** Like a native object, a class instance crosses runtimes by reference. */
class SharedCell<Value> {
  constructor(private value: Value) {}
  getBlocking = () => this.value;
  setBlocking = (value: Value) => (this.value = value);
}

const drawFrame = jest.fn<void, [OrientedImage]>();
const reportError = jest.fn<void, [string]>();
const spies = new SharedCell({ drawFrame, reportError });
const makeImage = jest.spyOn(Skia.Image, "MakeImageFromNativeBuffer");
const drawLoop = {
  callbackId: 0,
  isActive: false,
  setActive(isActive: boolean) {
    drawLoop.isActive = isActive;
  },
};

function handleFrame(frame: OrientedImage) {
  "worklet";
  spies.getBlocking().drawFrame(frame);
}

function scheduleErrorReport(_onFrameError: unknown, message: string) {
  "worklet";
  spies.getBlocking().reportError(message);
}

/** `releases` lists the frame's resources in the order of their release. */
function createFrame(
  transform: ImageTransform = { orientation: "left", isMirrored: false },
) {
  const releases: string[] = [];
  const image = { dispose: () => releases.push("image") };
  return {
    ...transform,
    image,
    releases,
    getNativeBuffer: jest.fn(() => ({
      pointer: image,
      release: () => releases.push("buffer"),
    })),
    dispose: () => releases.push("frame"),
  };
}

/** Runs the worklet of the camera's thread. */
function deliverFrame(frame = createFrame()) {
  const [{ onFrame }] = jest.mocked(useFrameOutput).mock.lastCall!;
  isolateWorklet(onFrame!)(frame as unknown as Frame);
  return frame;
}

/** Runs the worklet of the UI thread. */
function refreshDisplay() {
  const [callback] = jest.mocked(useFrameCallback).mock.lastCall!;
  if (drawLoop.isActive) isolateWorklet(callback)({} as FrameInfo);
}

function renderFrameStream(isInitiallyActive = true) {
  return renderHook(
    (isActive: boolean) =>
      useFrameStream({
        isActive,
        onFrame: handleFrame,
        onFrameError: reportError,
      }),
    { initialProps: isInitiallyActive },
  );
}

function throwNativeError(): never {
  throw new Error("native failure");
}

let canAcceptFrame: SharedCell<unknown>;

beforeEach(() => {
  jest.clearAllMocks();
  jest.requireMock("react-native-worklets").scheduleOnRN = scheduleErrorReport;
  jest
    .mocked(scheduleOnUI)
    .mockImplementation((worklet) => isolateWorklet(worklet)());
  jest.mocked(createSynchronizable).mockImplementation((initialValue) => {
    canAcceptFrame = new SharedCell(initialValue);
    return canAcceptFrame as unknown as Synchronizable;
  });
  jest.mocked(useFrameCallback).mockReturnValue(drawLoop);
  makeImage.mockImplementation((pointer) => pointer as SkImage);
});

it.each([
  ["ios", "16.4", "FHD", false],
  ["ios", "17.0", "UHD", true],
  ["android", 36, "FHD", false],
] as const)(
  "on %s %s targets %s, with preview-sized buffers %s",
  (os, version, targetResolution, enablePreviewSizedOutputBuffers) => {
    const replacedOs = jest.replaceProperty(Platform, "OS", os);
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

    renderFrameStream();
    replacedOs.restore();

    expect(jest.mocked(useFrameOutput).mock.lastCall?.[0]).toMatchObject({
      targetResolution,
      enablePreviewSizedOutputBuffers,
    });
  },
);

describe("an active stream", () => {
  beforeEach(() => {
    renderFrameStream();
  });

  it("requests the pixel format that Skia imports on the GPU", () => {
    expect(useFrameOutput).toHaveBeenLastCalledWith(
      expect.objectContaining({
        pixelFormat: Platform.select({ ios: "yuv", android: "native" }),
      }),
    );
  });

  it("makes no Skia call on the camera's thread", () => {
    deliverFrame();

    expect(makeImage).not.toHaveBeenCalled();
  });

  it("draws a frame once, with its transform", () => {
    const { image } = deliverFrame();

    refreshDisplay();
    refreshDisplay();

    expect(drawFrame.mock.calls).toEqual([
      [{ image, orientation: "left", isMirrored: false }],
    ]);
  });

  it("gives a mirrored frame the rotation that precedes its mirroring", () => {
    deliverFrame(createFrame({ orientation: "right", isMirrored: true }));

    refreshDisplay();

    expect(drawFrame.mock.lastCall?.[0]).toMatchObject({
      orientation: Platform.select({ ios: "left", android: "right" }),
      isMirrored: true,
    });
  });

  it("releases the image, the buffer and the frame after drawing", () => {
    const { releases } = deliverFrame();
    drawFrame.mockImplementationOnce(() => releases.push("drawn"));

    refreshDisplay();

    expect(releases).toEqual(["drawn", "image", "buffer", "frame"]);
  });

  it("disposes a frame that arrives while another is pending", () => {
    deliverFrame();

    expect(deliverFrame().releases).toEqual(["frame"]);
  });

  describe.each([
    ["getNativeBuffer", ["frame"]],
    ["makeImage", ["buffer", "frame"]],
    ["drawFrame", ["image", "buffer", "frame"]],
  ] as const)("when %s throws", (functionName, expectedReleases) => {
    function processFailingFrame() {
      const frame = createFrame();
      const { getNativeBuffer } = frame;
      const mocks = { getNativeBuffer, makeImage, drawFrame };
      mocks[functionName].mockImplementationOnce(throwNativeError);
      deliverFrame(frame);
      refreshDisplay();
      return frame;
    }

    it("releases what it acquired", () => {
      expect(processFailingFrame().releases).toEqual(expectedReleases);
    });

    it("reports the error", () => {
      processFailingFrame();

      expect(reportError.mock.calls).toEqual([["Error: native failure"]]);
    });

    it("draws the next frame", () => {
      processFailingFrame();

      const { image } = deliverFrame();
      refreshDisplay();

      expect(drawFrame.mock.lastCall?.[0].image).toBe(image);
    });
  });
});

describe("an inactive stream", () => {
  it("disposes a frame that arrives before the first activation", () => {
    renderFrameStream(false);

    expect(deliverFrame().releases).toEqual(["frame"]);
  });

  it("disposes a frame that arrives after deactivation", () => {
    renderFrameStream().rerender(false);

    expect(deliverFrame().releases).toEqual(["frame"]);
  });

  it("disposes the frame that was pending at deactivation", () => {
    const { rerender } = renderFrameStream();
    const { releases } = deliverFrame();

    rerender(false);

    expect(releases).toEqual(["frame"]);
  });

  it("disposes the frame that was pending at unmount", () => {
    const { unmount } = renderFrameStream();
    const { releases } = deliverFrame();

    unmount();

    expect(releases).toEqual(["frame"]);
  });

  it("disposes an accepted frame that reaches the UI thread after unmount", () => {
    const { unmount } = renderFrameStream();
    jest.spyOn(canAcceptFrame, "setBlocking").mockImplementationOnce(unmount);

    expect(deliverFrame().releases).toEqual(["frame"]);
  });

  it("draws again after reactivation", () => {
    const { rerender } = renderFrameStream();
    deliverFrame();
    rerender(false);
    rerender(true);

    const { image } = deliverFrame();
    refreshDisplay();

    expect(drawFrame.mock.lastCall?.[0].image).toBe(image);
  });
});
