import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import pLimit from "p-limit";

import type { AssetReader } from "../lib/storage/assetReader";

// On Android, concurrent downloads of one asset overwrite the same cache file.
const runExclusively = pLimit(1);

async function readAssetBytes(assetId: number): Promise<Uint8Array> {
  // In an Android release build, fromModule marks an image as downloaded and
  // sets localUri to a drawable's name, which is no file. A new Asset copies the
  // resource to the cache, where `hash` keeps it from going stale after an update.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const asset = new Asset({ name, type, hash, uri });
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset ${name}.${type} has no localUri`);
  }
  return new File(localUri).bytes();
}

export const assetReader: AssetReader = {
  readAssetBytes: (assetId) => runExclusively(readAssetBytes, assetId),
};
