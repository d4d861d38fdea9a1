import type { SkImage, SkSurface } from "@shopify/react-native-skia";

import type { Analytics } from "./analytics/analytics";
import type { Billing, ProductId } from "./billing/billing";
import type { Camera } from "./camera/camera";
import type { ModelRuntime } from "./detection/modelRuntime";
import type { ImageConverter } from "./imaging/imageConverter";
import type { FileStore } from "./storage/fileStore";
import type { KeyValueStore } from "./storage/keyValueStore";
import type { ExportRunner } from "./styling/exportRunner";

export interface AssetReader {
  readAssetBytes(assetId: number): Promise<Uint8Array>;
}

/** Both methods resolve to the URI of a temporary copy that the caller owns. */
export interface ImagePicker {
  /** Resolves to null if the user cancels. */
  pickImage(): Promise<string | null>;
  /** Returns the image picked while Android had destroyed the activity, once. */
  recoverPickedImage(): Promise<string | null>;
}

export interface DeviceLibrary {
  /** Prompts if the user has not decided yet. Resolves to whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  /** `trigger` tells a user's request from an automatic save. */
  addPhoto(uri: string, trigger: "user" | "autoSave"): Promise<void>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared. */
  sharePhoto(uri: string): Promise<void>;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openSubscriptionManagement(productId: ProductId | null): Promise<void>;
  openStoreTerms(): Promise<void>;
}

export interface ThermalMonitor {
  /** Whether the thermal state is serious or worse. */
  isStateSerious(): boolean;
  /** Returns the unsubscribe function. */
  addStateListener(listener: () => void): () => void;
}

/** Everything that a phone supplies and a test or a browser replaces. */
export interface Services {
  analytics: Analytics;
  assetReader: AssetReader;
  billing: Billing;
  camera: Camera;
  deviceLibrary: DeviceLibrary;
  exportRunner: ExportRunner;
  fileStore: FileStore;
  imageConverter: ImageConverter;
  imagePicker: ImagePicker;
  keyValueStore: KeyValueStore;
  modelRuntime: ModelRuntime;
  shareSheet: ShareSheet;
  /** A worklet that returns the content of `surface` as a `<Canvas>` can draw it. */
  snapshotSurface: (surface: SkSurface) => SkImage;
  systemLinks: SystemLinks;
  thermalMonitor: ThermalMonitor;
}
