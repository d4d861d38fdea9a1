import type { FileUri } from "../../lib/storage/fileStore";
import { shareSheet } from "../shareSheet";

const URIS: FileUri[] = [
  "file:///cache/Temporary/1/a.jpg",
  "file:///cache/Temporary/2/b.jpg",
];

/** Receives what Android's chooser would. */
const mockOpenChooser = jest.fn();

jest.mock("expo-sharing", () => ({
  shareAsync: (uri: string, { mimeType }: { mimeType: string }) =>
    mockOpenChooser("ACTION_SEND", [uri], mimeType),
}));
// Only the native module is replaced, since the library's JavaScript handles a cancel.
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual(
    "react-native/Libraries/TurboModule/TurboModuleRegistry",
  );
  const nativeShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: ({ urls, type }: { urls: string[]; type: string }) =>
      mockOpenChooser("ACTION_SEND_MULTIPLE", urls, type),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === "RNShare" ? nativeShare : registry.getEnforcing(name),
  };
});

beforeEach(() => {
  mockOpenChooser.mockReset().mockResolvedValue({ success: true });
});

it("offers one photo as a single JPEG file", async () => {
  await shareSheet.sharePhotos([URIS[0]]);

  expect(mockOpenChooser.mock.calls).toEqual([
    ["ACTION_SEND", [URIS[0]], "image/jpeg"],
  ]);
});

it("offers several photos in one sheet, in order", async () => {
  await shareSheet.sharePhotos(URIS);

  expect(mockOpenChooser.mock.calls).toEqual([
    ["ACTION_SEND_MULTIPLE", URIS, "image/jpeg"],
  ]);
});

it("resolves when the user dismisses the sheet", async () => {
  mockOpenChooser.mockResolvedValue({ success: false, message: "CANCELED" });

  await expect(shareSheet.sharePhotos(URIS)).resolves.toBeUndefined();
});

it.each([1, 2])(
  "rejects if the sheet for %d photos cannot open",
  async (photoCount) => {
    mockOpenChooser.mockRejectedValue(new Error("not_available"));

    await expect(
      shareSheet.sharePhotos(URIS.slice(0, photoCount)),
    ).rejects.toThrow("not_available");
  },
);
