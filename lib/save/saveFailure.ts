import type { FileStore } from "../storage/fileStore";
import { isDiskSpaceLow } from "../storage/isDiskSpaceLow";

export const SAVE_FAILURES = ["diskFull", "saveFailed"] as const;

export type SaveFailure = (typeof SAVE_FAILURES)[number];

/** Returns the cause to report for a save that has just failed. */
export function getSaveFailure(fileStore: FileStore): SaveFailure {
  return isDiskSpaceLow(fileStore) ? "diskFull" : "saveFailed";
}
