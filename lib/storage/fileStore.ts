/**
 * The app's private files. A `path` is relative to the documents directory,
 * whose location changes between launches, so only paths are stored. A `uri` is
 * absolute and may name a temporary file outside that directory.
 *
 * Methods that create a file also create its parent directories and replace an
 * existing file. They are not atomic.
 */
export interface FileStore {
  resolveUri(path: string): string;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Returns null if the file does not exist. */
  getByteCount(uri: string): number | null;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  moveFile(sourceUri: string, destinationPath: string): Promise<void>;
  copyFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Returns the paths of the files in `directoryPath`; none if it is missing. */
  listPaths(directoryPath: string): Promise<string[]>;
  getAvailableByteCount(): number;
}
