import { logger } from "../logger";
import type { FileStore } from "../storage/fileStore";

/** More than the files of the largest accepted photo need. */
const LOW_DISK_SPACE_BYTES = 150_000_000;

export type SaveFailure = "diskFull" | "saveFailed";

/** A failed write carries no error code, so only the free space tells its cause. */
export function isDiskSpaceLow(fileStore: FileStore): boolean {
  return fileStore.getAvailableByteCount() < LOW_DISK_SPACE_BYTES;
}

/** Also logs `error`. */
export function classifySaveFailure(
  error: unknown,
  fileStore: FileStore,
): SaveFailure {
  if (isDiskSpaceLow(fileStore)) {
    logger.info("Failed to save a photo on a full disk", { error });
    return "diskFull";
  }
  logger.error("Failed to save a photo", { error });
  return "saveFailed";
}
