import { renderHook } from "@testing-library/react-native";
import { Platform } from "react-native";

import { FakeDevice, nativeCamera } from "./nativeCamera.fake";
import { camera, DeviceUtilities, startSession } from "./sessionDriver";

const NATIVE_CLOCKWISE = Platform.select({ ios: "right", android: "left" });

function getRequestedFrameRate() {
  const { constraints } = nativeCamera.session.connection;
  return constraints.find((constraint) => "fps" in constraint)?.fps;
}

it.each([
  ["not-determined", { isGranted: false, canRequest: true }],
  ["denied", { isGranted: false, canRequest: false }],
  ["authorized", { isGranted: true, canRequest: false }],
])("reports the permission status %s as %j", (status, expected) => {
  nativeCamera.cameraPermissionStatus = status;

  const { result } = renderHook(camera.usePermission);

  expect(result.current).toMatchObject(expected);
});

it.each([
  [undefined, "up"],
  [NATIVE_CLOCKWISE, "left"],
])("reports the native orientation %s as %s", (orientation, expected) => {
  nativeCamera.orientation = orientation;

  expect(renderHook(camera.useDeviceOrientation).result.current).toBe(expected);
});

it("reports capture key phases until the listener is removed", () => {
  const phases: string[] = [];
  const unsubscribe = camera.addCaptureKeyListener((phase) =>
    phases.push(phase),
  );

  DeviceUtilities.emit("onCaptureKey", { phase: "down" });
  unsubscribe();
  DeviceUtilities.emit("onCaptureKey", { phase: "up" });

  expect(phases).toEqual(["down"]);
});

describe("the session's configuration", () => {
  it("prefers the back camera with the most lenses on iOS only", async () => {
    const physicalDevices = [{ type: "wide-angle" }, { type: "telephoto" }];
    nativeCamera.devices.push(
      new FakeDevice("back", { id: "dual", physicalDevices }),
    );

    await startSession();

    expect(nativeCamera.session.controller.device.id).toBe(
      Platform.select({ ios: "dual", android: "back" }),
    );
  });

  it("uses the front camera of a phone that has no other", async () => {
    nativeCamera.devices = [new FakeDevice("front")];

    await startSession();

    expect(nativeCamera.session.controller.device.id).toBe("front");
  });

  it.each([
    [["front"], false],
    [["back", "front"], true],
  ] as const)(
    "with the cameras %j has canFlip %s",
    async (positions, expected) => {
      nativeCamera.devices = positions.map(
        (position) => new FakeDevice(position),
      );

      const { result } = await startSession();

      expect(result.current.canFlip).toBe(expected);
    },
  );

  it.each([
    ["back", "off"],
    ["front", "on"],
  ] as const)(
    "gives the %s camera mirrorMode %s",
    async (position, mirrorMode) => {
      await startSession({ position });

      expect(nativeCamera.session.connection.outputs).toMatchObject([
        { mirrorMode },
        { mirrorMode },
      ]);
    },
  );

  it.each([
    ["frameOutput", false],
    ["previewOutput", true],
  ])(
    "has the %s if usesPlainPreview is %s",
    async (expected, usesPlainPreview) => {
      await startSession({ usesPlainPreview });

      const { outputs } = nativeCamera.session.connection;
      expect(outputs.map(({ output }) => output)).toEqual([
        nativeCamera.photoOutput,
        expected,
      ]);
    },
  );

  it("requests sRGB on iOS only", async () => {
    await startSession();

    const constraint = nativeCamera.session.connection.constraints.find(
      (entry) => "videoDynamicRange" in entry,
    );
    expect(constraint?.videoDynamicRange.colorSpace).toBe(
      Platform.select({ ios: "srgb" }),
    );
  });

  it("requests a supported maximumFrameRate", async () => {
    await startSession({ maximumFrameRate: 15 });

    expect(getRequestedFrameRate()).toBe(15);
  });

  it("omits an unsupported maximumFrameRate", async () => {
    await startSession({ maximumFrameRate: 5 });

    expect(getRequestedFrameRate()).toBeUndefined();
  });

  it("restores the frame rate explicitly on iOS only", async () => {
    const { rerender } = await startSession({ maximumFrameRate: 15 });

    rerender({ maximumFrameRate: null });

    expect(getRequestedFrameRate()).toBe(Platform.select({ ios: 30 }));
  });

  it("requests JPEG photos of the largest 4:3 size up to 25 MP", async () => {
    await startSession();

    expect(nativeCamera.photoOutput.options).toMatchObject({
      containerFormat: "jpeg",
      targetResolution: { width: 4032, height: 3024 },
    });
  });

  it("is not applied again when the phone turns", async () => {
    const { rerender } = await startSession();
    const { connection } = nativeCamera.session;

    rerender({ deviceOrientation: "left" });

    expect(nativeCamera.session.connection).toBe(connection);
  });
});

describe("capturePhoto", () => {
  it("resolves to a file URI", async () => {
    const { result } = await startSession();

    expect(await result.current.capturePhoto("off")).toBe(
      "file:///cache/photo.jpg",
    );
  });

  it("uses the flash mode of each call", async () => {
    const { result } = await startSession();

    await result.current.capturePhoto("on");
    await result.current.capturePhoto("off");

    expect(nativeCamera.photoOutput.captureSettings).toMatchObject([
      { flashMode: "on" },
      { flashMode: "off" },
    ]);
  });

  it("disables the shutter sound on Android only", async () => {
    const { result } = await startSession();

    await result.current.capturePhoto("off");

    expect(nativeCamera.photoOutput.captureSettings).toMatchObject([
      { enableShutterSound: Platform.select({ ios: true, android: false }) },
    ]);
  });

  it("follows the device's orientation", async () => {
    const { rerender } = await startSession();

    rerender({ deviceOrientation: "left" });

    expect(nativeCamera.photoOutput.outputOrientation).toBe(NATIVE_CLOCKWISE);
  });

  it.each([{ isActive: false }, { maximumFrameRate: 15 }])(
    "of an earlier render rejects after a change to %j",
    async (options) => {
      const { result, rerender } = await startSession();
      const { capturePhoto } = result.current;

      rerender(options);

      await expect(capturePhoto("off")).rejects.toThrow("isRunning is false");
    },
  );

  it("rejects after unmount", async () => {
    const { result, unmount } = await startSession();
    const { capturePhoto } = result.current;

    unmount();

    await expect(capturePhoto("off")).rejects.toThrow("isRunning is false");
  });
});
