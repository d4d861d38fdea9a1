import { logger } from "../logger";
import type { FileStore } from "../storage/fileStore";

/** More than the files of the largest accepted photo need. */
const LOW_DISK_SPACE_BYTES = 150_000_000;

export type SaveFailure = "diskFull" | "saveFailed";

/** Logs `error` and names its cause by the free space, as it carries no code. */
export function classifySaveFailure(
  error: unknown,
  fileStore: FileStore,
): SaveFailure {
  const availableByteCount = fileStore.getAvailableByteCount();
  if (availableByteCount < LOW_DISK_SPACE_BYTES) {
    logger.info("Failed to save a photo on a full disk", {
      availableByteCount,
      error,
    });
    return "diskFull";
  }
  logger.error("Failed to save a photo", { error });
  return "saveFailed";
}
