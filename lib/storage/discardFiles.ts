import { logger } from "../logger";
import type { DocumentPath, FileStore, FileUri } from "./fileStore";

/** Deletes files that nothing refers to any more. A failure is only logged. */
export async function discardFiles(
  fileStore: FileStore,
  uris: FileUri[],
): Promise<void> {
  try {
    await Promise.all(uris.map((uri) => fileStore.deleteFile(uri)));
  } catch (error) {
    logger.error("Failed to delete unreferenced files", { uris, error });
  }
}

export function discardPaths(
  fileStore: FileStore,
  paths: DocumentPath[],
): Promise<void> {
  return discardFiles(
    fileStore,
    paths.map((path) => fileStore.resolveUri(path)),
  );
}
