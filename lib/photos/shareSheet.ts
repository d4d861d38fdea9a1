import type { FileUri } from "../storage/fileStore";

export interface ShareSheet {
  /**
   * Offers one or more temporary JPEG files, and resolves when the sheet closes,
   * whether or not the user shared. On Android the receiving app may read the
   * files after that, so the caller must not delete them yet.
   */
  sharePhotos(uris: FileUri[]): Promise<void>;
}
