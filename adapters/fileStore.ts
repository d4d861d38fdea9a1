import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { logger } from "../lib/logger";
import type { FileStore } from "../lib/storage/fileStore";
import { DeviceUtilities } from "../modules/device-utilities";

/**
 * What the picker, the manipulator and Android's camera write to the cache
 * directory, which the systems purge only when storage runs low. The iOS camera
 * writes to tmp/, which iOS purges while the app is not running.
 */
const TEMPORARY_ENTRY_PATTERN =
  /^(ImagePicker$|ImageManipulator$|VisionCamera_)/;

function deleteTemporaryFiles(): void {
  try {
    for (const entry of Paths.cache.list()) {
      if (TEMPORARY_ENTRY_PATTERN.test(entry.name)) entry.delete();
    }
  } catch (error) {
    logger.error("deleteTemporaryFiles failed", { error });
  }
}

function excludeDocumentsFromBackup(): void {
  // Android's manifest excludes all of the app's data.
  if (Platform.OS !== "ios") return;
  const directoryUri = Paths.document.uri;
  DeviceUtilities.excludeFromBackup(directoryUri).catch((error: unknown) => {
    logger.error("excludeFromBackup failed", { directoryUri, error });
  });
}

/** Returns the file at `path`, after creating its parent directories. */
function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const fileStore: FileStore = {
  resolveUri: (path) => Paths.join(Paths.document, path),

  readBytes: async (uri) => new File(uri).bytes(),

  getByteCount(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async writeBytes(path, bytes) {
    const file = prepareDestination(path);
    file.write(bytes);
    // On Android, a write that fills the disk truncates the file without throwing.
    if (file.size !== bytes.length) {
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${path}`);
    }
  },

  async moveFile(sourceUri, destinationPath) {
    const destination = prepareDestination(destinationPath);
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  async copyFile(sourceUri, destinationPath) {
    const destination = prepareDestination(destinationPath);
    await new File(sourceUri).copy(destination, { overwrite: true });
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async listPaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },

  getAvailableByteCount: () => Paths.availableDiskSpace,
};

/**
 * Call it once, at launch: it deletes every temporary image, since one left by a
 * killed process may carry a location. Each `uri` must be percent-encoded.
 */
export function createFileStore(): FileStore {
  excludeDocumentsFromBackup();
  deleteTemporaryFiles();
  return fileStore;
}
