import { logger } from "../logger";
import type { FileStore } from "./fileStore";

/** Deletes files that nothing refers to any more. A failure is only logged. */
export async function discardFiles(
  fileStore: FileStore,
  uris: string[],
): Promise<void> {
  try {
    await Promise.all(uris.map((uri) => fileStore.deleteFile(uri)));
  } catch (error) {
    logger.error("Failed to delete unreferenced files", { uris, error });
  }
}

export function discardPaths(
  fileStore: FileStore,
  paths: string[],
): Promise<void> {
  return discardFiles(
    fileStore,
    paths.map((path) => fileStore.resolveUri(path)),
  );
}
