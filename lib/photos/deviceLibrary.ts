import type { FileUri } from "../storage/fileStore";

export interface DeviceLibrary {
  /** Prompts if the user has not decided yet. Resolves to whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  /** Copies the file under its own name. */
  addPhoto(uri: FileUri): Promise<void>;
}
