import { Directory, File, Paths } from "expo-file-system";

import { createId } from "../lib/createId";
import { logger } from "../lib/logger";
import type {
  DocumentPath,
  FileStore,
  FileUri,
} from "../lib/storage/fileStore";

/**
 * Matches the cache entries of `fileStore`, the picker, the manipulator and
 * Android's camera. The iOS camera writes to tmp/, which iOS purges itself.
 */
const TEMPORARY_ENTRY_PATTERN =
  /^(Temporary$|ImagePicker$|ImageManipulator$|VisionCamera_)/;

/** Call it once, at launch. An import left by a killed process may contain GPS tags. */
export function deleteTemporaryFiles(): void {
  try {
    for (const entry of Paths.cache.list()) {
      if (TEMPORARY_ENTRY_PATTERN.test(entry.name)) entry.delete();
    }
  } catch (error) {
    logger.error("deleteTemporaryFiles failed", { error });
  }
}

function createParentDirectories(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function prepareDocumentFile(path: DocumentPath): File {
  return createParentDirectories(new File(Paths.document, path));
}

/** Each file has its own directory, so `fileName` need not be unique. */
async function createTemporaryFile(
  fileName: string,
  writeContent: (file: File) => unknown,
): Promise<FileUri> {
  const file = createParentDirectories(
    new File(Paths.cache, "Temporary", createId(), fileName),
  );
  try {
    await writeContent(file);
  } catch (error) {
    file.parentDirectory.delete();
    throw error;
  }
  return file.uri as FileUri;
}

function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // On Android, a write that fills the disk truncates the file without throwing.
  if (file.size !== bytes.length) {
    throw new Error(
      `Wrote ${file.size} of ${bytes.length} bytes to ${file.uri}`,
    );
  }
}

/** Each `uri` argument must be percent-encoded. */
export const fileStore: FileStore = {
  resolveUri: (path) => Paths.join(Paths.document, path) as FileUri,

  readBytes: async (uri) => new File(uri).bytes(),

  getByteCount(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async writeBytes(path, bytes) {
    writeAllBytes(prepareDocumentFile(path), bytes);
  },

  async moveFile(sourceUri, destinationPath) {
    const destination = prepareDocumentFile(destinationPath);
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  copyToTemporaryFile: (sourceUri, fileName) =>
    createTemporaryFile(fileName, (file) => new File(sourceUri).copy(file)),

  writeTemporaryFile: (bytes, fileName) =>
    createTemporaryFile(fileName, (file) => writeAllBytes(file, bytes)),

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
      .map((file) => `${directoryPath}/${file.name}` as const);
  },

  getAvailableByteCount: () => Paths.availableDiskSpace,
};
