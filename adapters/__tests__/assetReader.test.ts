import type { AssetDescriptor } from "expo-asset";
import { File, Paths } from "expo-file-system";

import { assetReader } from "../assetReader";

const ASSET_ID = 1;
const LUT_BYTES = new Uint8Array([137, 80, 78, 71]);

const mockDownload = jest.fn();

// Behaves as expo-asset does for an image in an Android release build.
jest.mock("expo-asset", () => ({
  Asset: class {
    descriptor: AssetDescriptor;

    constructor(descriptor: AssetDescriptor) {
      this.descriptor = descriptor;
    }

    static fromModule() {
      const uri = "assets_luts_fresh";
      const downloadAsync = async () => ({ localUri: uri });
      return { name: "fresh", type: "png", hash: "c0ffee", uri, downloadAsync };
    }

    async downloadAsync() {
      const { uri, hash, type } = this.descriptor;
      return { localUri: await mockDownload(uri, hash, type) };
    }
  },
}));

async function copyAssetToCache() {
  const file = new File(Paths.cache, "ExponentAsset-c0ffee.png");
  file.write(new Uint8Array());
  await new Promise((resolve) => setImmediate(resolve));
  file.write(LUT_BYTES, { append: true });
  return file.uri;
}

beforeEach(() => {
  mockDownload.mockReset().mockImplementation(copyAssetToCache);
});

it("reads the bytes of a drawable resource", async () => {
  expect(await assetReader.readAssetBytes(ASSET_ID)).toEqual(LUT_BYTES);
});

it("keys the cached copy by the asset's hash", async () => {
  await assetReader.readAssetBytes(ASSET_ID);

  expect(mockDownload).toHaveBeenCalledWith(
    "assets_luts_fresh",
    "c0ffee",
    "png",
  );
});

it("concurrent reads of one asset return intact bytes", async () => {
  const results = await Promise.all([
    assetReader.readAssetBytes(ASSET_ID),
    assetReader.readAssetBytes(ASSET_ID),
  ]);

  expect(results).toEqual([LUT_BYTES, LUT_BYTES]);
});

it("a failed read does not block the next one", async () => {
  mockDownload.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(assetReader.readAssetBytes(ASSET_ID)).rejects.toThrow("ENOSPC");

  expect(await assetReader.readAssetBytes(ASSET_ID)).toEqual(LUT_BYTES);
});
