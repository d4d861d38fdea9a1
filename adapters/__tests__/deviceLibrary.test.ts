import {
  Asset,
  type PermissionResponse,
  requestPermissionsAsync,
} from "expo-media-library";
import { Platform } from "react-native";

import { deviceLibrary } from "../deviceLibrary";

jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const PHOTO_URI = "file:///documents/photos/a.jpg";

function mockPlatform(os: "ios" | "android", version: number | string) {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

function mockPermission(granted: boolean) {
  jest
    .mocked(requestPermissionsAsync)
    .mockResolvedValue({ granted } as PermissionResponse);
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ["ios", "26.0"],
  ["android", 29],
] as const)("requestAddPermission on %s %s", (os, version) => {
  beforeEach(() => mockPlatform(os, version));

  it("requests write-only access", async () => {
    mockPermission(true);

    await deviceLibrary.requestAddPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  });

  it.each([true, false])(
    "resolves to %s if that is the user's answer",
    async (granted) => {
      mockPermission(granted);

      expect(await deviceLibrary.requestAddPermission()).toBe(granted);
    },
  );
});

it("requestAddPermission succeeds without a prompt from Android API 30", async () => {
  mockPlatform("android", 30);

  expect(await deviceLibrary.requestAddPermission()).toBe(true);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it("addPhoto rejects when the library refuses the file", async () => {
  jest.mocked(Asset.create).mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(deviceLibrary.addPhoto(PHOTO_URI)).rejects.toThrow("ENOSPC");
});
