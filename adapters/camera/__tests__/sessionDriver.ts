import { act, renderHook } from "@testing-library/react-native";
import { makeMutable } from "react-native-reanimated";

import type { CameraSessionOptions } from "../../../lib/camera/camera";
import { camera } from "../camera";
import { FakeDevice, nativeCamera } from "./nativeCamera.fake";

type SessionOverrides = Partial<CameraSessionOptions>;

const mockKeepAwakeTags = new Set<string>();

jest.mock(
  "react-native-nitro-modules",
  () => jest.requireActual("./nativeCamera.fake").nitroModules,
);
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag: string) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockKeepAwakeTags.delete(tag),
}));
jest.mock("../../../modules/device-utilities", () => ({
  DeviceUtilities: new (jest.requireActual("expo").EventEmitter)(),
}));
jest.mock("../useFrameStream", () => ({ useFrameStream: () => "frameOutput" }));

/** Tests import these from here, so that the mocks above precede them. */
export { DeviceUtilities } from "../../../modules/device-utilities";
export { camera };

beforeEach(() => {
  nativeCamera.devices = [new FakeDevice("back"), new FakeDevice("front")];
});

export function isScreenKeptAwake() {
  return mockKeepAwakeTags.size > 0;
}

export async function finishConfigurations() {
  await act(async () => nativeCamera.session.finishConfigurations());
}

export function emitSessionEvent(eventName: string, reason = "unknown") {
  act(() => void nativeCamera.session.emit(eventName, reason));
}

/** Renders `camera.useSession` and finishes its first configuration. */
export async function startSession(initialProps: SessionOverrides = {}) {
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
  const hook = renderHook(
    (overrides: SessionOverrides) =>
      camera.useSession({ ...defaults, ...overrides }),
    { initialProps },
  );
  // `useCamera` creates its session asynchronously.
  await act(async () => {});
  await finishConfigurations();
  return hook;
}
