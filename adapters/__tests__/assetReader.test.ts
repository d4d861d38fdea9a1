import type { AssetDescriptor } from "expo-asset";
import { File, Paths } from "expo-file-system";

import { assetReader } from "../assetReader";

const ASSET_ID = 1;
const LUT_BYTES = new Uint8Array([137, 80, 78, 71]);

const mockResource = { hash: "", bytes: LUT_BYTES };
const mockDownload = jest.fn(copyResourceToCache);

// Behaves as expo-asset does for an image in an Android release build.
jest.mock("expo-asset", () => ({
  Asset: class {
    descriptor: AssetDescriptor;

    constructor(descriptor: AssetDescriptor) {
      this.descriptor = descriptor;
    }

    static fromModule() {
      const uri = "assets_luts_fresh";
      const { hash } = mockResource;
      const downloadAsync = async () => ({ localUri: uri });
      return { name: "fresh", type: "png", hash, uri, downloadAsync };
    }

    async downloadAsync() {
      return { localUri: await mockDownload(this.descriptor) };
    }
  },
}));

/** Without a `hash` to verify, expo-asset reuses any cached file. */
async function copyResourceToCache({ hash }: AssetDescriptor) {
  const file = new File(Paths.cache, `ExponentAsset-${hash}.png`);
  if (file.exists && !hash) return file.uri;
  file.write(new Uint8Array());
  await new Promise((resolve) => setImmediate(resolve));
  file.write(mockResource.bytes, { append: true });
  return file.uri;
}

beforeEach(() => {
  Object.assign(mockResource, { hash: "c0ffee", bytes: LUT_BYTES });
});

it("reads the bytes of a drawable resource", async () => {
  expect(await assetReader.readAssetBytes(ASSET_ID)).toEqual(LUT_BYTES);
});

it("reads the new bytes of an asset that an update changed", async () => {
  await assetReader.readAssetBytes(ASSET_ID);
  const bytes = Uint8Array.of(1, 2);

  Object.assign(mockResource, { hash: "decade", bytes });

  expect(await assetReader.readAssetBytes(ASSET_ID)).toEqual(bytes);
});

it("returns intact bytes from concurrent reads of one asset", async () => {
  const results = await Promise.all([
    assetReader.readAssetBytes(ASSET_ID),
    assetReader.readAssetBytes(ASSET_ID),
  ]);

  expect(results).toEqual([LUT_BYTES, LUT_BYTES]);
});

it("reads again after a failed read", async () => {
  mockDownload.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(assetReader.readAssetBytes(ASSET_ID)).rejects.toThrow("ENOSPC");

  expect(await assetReader.readAssetBytes(ASSET_ID)).toEqual(LUT_BYTES);
});
