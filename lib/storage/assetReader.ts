export interface AssetReader {
  readAssetBytes(assetId: number): Promise<Uint8Array>;
}
