// Metro resolves an imported asset to its numeric id in the asset registry.
declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare module "*.jpg" {
  const assetId: number;
  export default assetId;
}

declare module "*.tflite" {
  const assetId: number;
  export default assetId;
}

declare module "*.wasm" {
  const assetId: number;
  export default assetId;
}
