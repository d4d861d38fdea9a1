import type { FileUri } from "../storage/fileStore";

export class LibraryAccessError extends Error {
  constructor() {
    super("The system denied access to the photo library");
    this.name = "LibraryAccessError";
  }
}

/** Both methods resolve to the URI of a temporary copy that the caller owns. */
export interface ImagePicker {
  /** Resolves to null if the user cancels. */
  pickImage(): Promise<FileUri | null>;
  /** Returns the image picked while Android had destroyed the activity, once. */
  recoverPickedImage(): Promise<FileUri | null>;
}
