import { createStore, del, entries, set } from "idb-keyval";

import type {
  DocumentPath,
  FileStore,
  FileUri,
} from "../lib/storage/fileStore";

const fileDatabase = createStore("scenetone-files", "files");

export interface BrowserFileStore extends FileStore {
  createTemporaryFile(blob: Blob): FileUri;
  /** Saves a temporary file to the browser's downloads under its own name. */
  downloadFile(uri: FileUri): Promise<void>;
}

function createJpegFile(content: BlobPart, fileName: string): File {
  return new File([content], fileName, { type: "image/jpeg" });
}

/** Keeps files in IndexedDB and names them by blob URLs. */
export async function loadBrowserFileStore(
  isDiskFull: boolean,
): Promise<BrowserFileStore> {
  const filesByUri = new Map<FileUri, { blob: Blob; path?: DocumentPath }>();
  const urisByPath = new Map<DocumentPath, FileUri>();

  function registerFile(blob: Blob, path?: DocumentPath): FileUri {
    const uri = URL.createObjectURL(blob) as FileUri;
    filesByUri.set(uri, { blob, path });
    if (path) urisByPath.set(path, uri);
    return uri;
  }

  async function readBlob(uri: FileUri): Promise<Blob> {
    return filesByUri.get(uri)?.blob ?? (await fetch(uri)).blob();
  }

  /** Returns `blob`, or throws if the disk has no space for it. */
  function requireSpace(blob: Blob): Blob {
    if (isDiskFull && blob.size > 0)
      throw new Error(`ENOSPC: no space left for ${blob.size} bytes`);
    return blob;
  }

  async function storeBlob(path: DocumentPath, blob: Blob): Promise<void> {
    await set(path, blob, fileDatabase);
    registerFile(blob, path);
  }

  async function deleteFile(uri: FileUri): Promise<void> {
    const path = filesByUri.get(uri)?.path;
    URL.revokeObjectURL(uri);
    filesByUri.delete(uri);
    if (path === undefined) return;
    urisByPath.delete(path);
    await del(path, fileDatabase);
  }

  function resolveUri(path: DocumentPath): FileUri {
    return urisByPath.get(path) ?? `blob:${location.origin}/${path}`;
  }

  for (const [path, blob] of await entries<DocumentPath, Blob>(fileDatabase))
    registerFile(blob, path);

  return {
    createTemporaryFile: registerFile,
    deleteFile,
    resolveUri,
    readBytes: async (uri) =>
      new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    getByteCount: (uri) => filesByUri.get(uri)?.blob.size ?? null,
    writeBytes: async (path, bytes) =>
      storeBlob(
        path,
        requireSpace(createJpegFile(new Uint8Array(bytes), path)),
      ),
    writeTemporaryFile: async (bytes, fileName) =>
      registerFile(
        requireSpace(createJpegFile(new Uint8Array(bytes), fileName)),
      ),
    copyToTemporaryFile: async (uri, fileName) =>
      registerFile(requireSpace(createJpegFile(await readBlob(uri), fileName))),
    async moveFile(sourceUri, destinationPath) {
      await storeBlob(destinationPath, await readBlob(sourceUri));
      await deleteFile(sourceUri);
    },
    async downloadFile(uri) {
      Object.assign(document.createElement("a"), {
        href: uri,
        download: ((await readBlob(uri)) as File).name,
      }).click();
    },
    listPaths: async (directory) =>
      [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
    getAvailableByteCount: () => (isDiskFull ? 0 : Number.MAX_SAFE_INTEGER),
  };
}
