import type { FileStore } from "./fileStore";

/** Exceeds the total size of the files of the largest accepted photo. */
const LOW_DISK_SPACE_BYTES = 150_000_000;

/** A rejected write has no error code, so callers infer its cause from this. */
export function isDiskSpaceLow(fileStore: FileStore): boolean {
  return fileStore.getAvailableByteCount() < LOW_DISK_SPACE_BYTES;
}
