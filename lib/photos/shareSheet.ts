import type { FileUri } from "../storage/fileStore";

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared. */
  sharePhoto(uri: FileUri): Promise<void>;
}
