import { z } from "zod";

export const documentPathSchema = z.templateLiteral([
  z.string(),
  "/",
  z.string(),
]);

/**
 * `<directory>/<file name>`, relative to the documents directory. Records store
 * only this form, since iOS moves that directory on an update.
 */
export type DocumentPath = `${string}/${string}`;

/** An absolute URI with its scheme. It is valid for one launch. */
export type FileUri = `${string}:${string}`;

/**
 * The app's private files. Methods that create a file also create its parent
 * directories and replace an existing file. A write is not atomic.
 *
 * The caller owns each temporary file. The next launch deletes any that remain.
 */
export interface FileStore {
  resolveUri(path: DocumentPath): FileUri;
  readBytes(uri: FileUri): Promise<Uint8Array>;
  /** Returns null if the file does not exist. */
  getByteCount(uri: FileUri): number | null;
  writeBytes(path: DocumentPath, bytes: Uint8Array): Promise<void>;
  /** A rename, which normally succeeds on a full disk. */
  moveFile(sourceUri: FileUri, destinationPath: DocumentPath): Promise<void>;
  copyToTemporaryFile(sourceUri: FileUri, fileName: string): Promise<FileUri>;
  writeTemporaryFile(bytes: Uint8Array, fileName: string): Promise<FileUri>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: FileUri): Promise<void>;
  /** Returns the paths of the files in `directory`; none if it is missing. */
  listPaths(directory: string): Promise<DocumentPath[]>;
  getAvailableByteCount(): number;
}
