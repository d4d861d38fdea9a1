import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import { LibraryAccessError } from "../../lib/import/imagePicker";
import { imagePicker } from "../imagePicker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ASSET = {
  uri: "file:///cache/ImagePicker/a.heic",
  width: 4032,
  height: 3024,
};

const launchPickerMock = launchImageLibraryAsync as jest.Mock;
const getPendingResultMock = getPendingResultAsync as jest.Mock;

describe.each([
  ["pickImage", launchPickerMock],
  ["recoverPickedImage", getPendingResultMock],
] as const)("%s", (method, nativeMock) => {
  it("resolves to the picked image's URI", async () => {
    nativeMock.mockResolvedValue({ canceled: false, assets: [ASSET] });

    expect(await imagePicker[method]()).toBe(ASSET.uri);
  });

  it("resolves to null when the user cancels", async () => {
    nativeMock.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker[method]()).toBeNull();
  });

  it("rejects with LibraryAccessError on a SecurityException", async () => {
    nativeMock.mockRejectedValue(
      new Error("Caused by: java.lang.SecurityException: Permission Denial"),
    );

    await expect(imagePicker[method]()).rejects.toBeInstanceOf(
      LibraryAccessError,
    );
  });

  it("rejects with any other error unchanged", async () => {
    const error = new Error("Failed to read picked image");
    nativeMock.mockRejectedValue(error);

    await expect(imagePicker[method]()).rejects.toBe(error);
  });
});

it("pickImage returns the file without re-encoding it", async () => {
  const reencodedAsset = { ...ASSET, uri: "file:///cache/ImagePicker/a.jpg" };
  launchPickerMock.mockImplementation(async ({ quality }) => ({
    canceled: false,
    assets: [quality === 1 ? ASSET : reencodedAsset],
  }));

  expect(await imagePicker.pickImage()).toBe(ASSET.uri);
});

it("recoverPickedImage resolves to null when no result is pending", async () => {
  getPendingResultMock.mockResolvedValue(null);

  expect(await imagePicker.recoverPickedImage()).toBeNull();
});

it("recoverPickedImage rejects when the pending result is an error", async () => {
  getPendingResultMock.mockResolvedValue({
    code: "ERR_READ",
    message: "Failed to read",
  });

  await expect(imagePicker.recoverPickedImage()).rejects.toThrow(
    "ERR_READ: Failed to read",
  );
});
