import { Paths } from "expo-file-system";
import { Platform } from "react-native";

import { logger } from "../lib/logger";
import { DeviceUtilities } from "../modules/device-utilities";

/**
 * Version 1.0.0 excluded the documents directory from iOS backups, and that
 * attribute survives an update. Android's rules are in its manifest.
 */
export async function includeDocumentsInBackup(): Promise<void> {
  if (Platform.OS !== "ios") return;
  const directoryUri = Paths.document.uri;
  try {
    await DeviceUtilities.includeInBackup(directoryUri);
  } catch (error) {
    logger.error("includeInBackup failed", { directoryUri, error });
  }
}
