import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "../lib/services";
import { analytics } from "./analytics";
import { assetReader } from "./assetReader";
import { backButton } from "./backButton";
import { includeDocumentsInBackup } from "./backup";
import { billing } from "./billing";
import { camera } from "./camera/camera";
import { deviceLibrary } from "./deviceLibrary";
import { maximumDrawablePixelCount } from "./display";
import { createExportRunner } from "./exportRunner";
import { deleteTemporaryFiles, fileStore } from "./fileStore";
import { restrictToForeground } from "./foregroundExportRunner";
import { imageConverter } from "./imageConverter";
import { imagePicker } from "./imagePicker";
import { modelRuntime } from "./modelRuntime";
import { shareSheet } from "./shareSheet";
import { snapshotSurface } from "./snapshotSurface";
import { createStillRunner } from "./stillRunner";
import { systemLinks } from "./systemLinks";
import { createTextRenderer } from "./textRenderer";
import { thermalMonitor } from "./thermalMonitor";

/** Call it once per process. */
export function initializeDeviceServices(): Services {
  void includeDocumentsInBackup();
  deleteTemporaryFiles();
  return {
    analytics,
    assetReader,
    backButton,
    billing,
    camera,
    deviceLibrary,
    exportRunner: restrictToForeground(createExportRunner()),
    fileStore,
    imageConverter,
    imagePicker,
    keyValueStore: AsyncStorage,
    maximumDrawablePixelCount,
    modelRuntime,
    shareSheet,
    snapshotSurface,
    stillRunner: createStillRunner(),
    systemLinks,
    textRenderer: createTextRenderer(assetReader),
    thermalMonitor,
  };
}
