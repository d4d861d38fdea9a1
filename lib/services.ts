import type { Analytics } from "./analytics/analytics";
import type { BackButton } from "./backButton";
import type { Billing } from "./billing/billing";
import type { SystemLinks } from "./billing/systemLinks";
import type { Camera } from "./camera/camera";
import type { ThermalMonitor } from "./camera/thermalMonitor";
import type { ModelRuntime } from "./detection/modelRuntime";
import type { ImageConverter } from "./imaging/imageConverter";
import type { SnapshotSurface } from "./imaging/snapshotSurface";
import type { TextRenderer } from "./imaging/textRenderer";
import type { ImagePicker } from "./import/imagePicker";
import type { DeviceLibrary } from "./photos/deviceLibrary";
import type { ShareSheet } from "./photos/shareSheet";
import type { ExportRunner } from "./rendering/exportRunner";
import type { StillRunner } from "./rendering/renderStill";
import type { AssetReader } from "./storage/assetReader";
import type { FileStore } from "./storage/fileStore";
import type { KeyValueStore } from "./storage/keyValueStore";

/** Everything that a phone supplies and a test or a browser replaces. */
export interface Services {
  analytics: Analytics;
  assetReader: AssetReader;
  backButton: BackButton;
  billing: Billing;
  camera: Camera;
  deviceLibrary: DeviceLibrary;
  exportRunner: ExportRunner;
  fileStore: FileStore;
  imageConverter: ImageConverter;
  imagePicker: ImagePicker;
  keyValueStore: KeyValueStore;
  /** The size of the largest bitmap that a view can draw. */
  maximumDrawablePixelCount: number;
  modelRuntime: ModelRuntime;
  shareSheet: ShareSheet;
  snapshotSurface: SnapshotSurface;
  stillRunner: StillRunner;
  systemLinks: SystemLinks;
  textRenderer: TextRenderer;
  thermalMonitor: ThermalMonitor;
}
