import {
  createStore,
  del,
  entries,
  get,
  getMany,
  keys,
  set,
  setMany,
} from "idb-keyval";

import type { FileStore } from "../lib/storage/fileStore";
import type { KeyValueStore } from "../lib/storage/keyValueStore";

const recordDatabase = createStore("scenetone-records", "records");
const fileDatabase = createStore("scenetone-files", "files");

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, recordDatabase)) ?? null,
  setItem: (key, value) => set(key, value, recordDatabase),
  removeItem: (key) => del(key, recordDatabase),
  getAllKeys: () => keys<string>(recordDatabase),
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys], recordDatabase);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
};

export function setItems(items: [string, string][]): Promise<void> {
  return setMany(items, recordDatabase);
}

export interface BrowserFileStore extends FileStore {
  createTemporaryFile(blob: Blob): string;
}

/** Keeps files in IndexedDB and names them by blob URLs. A path that starts with "/" is a URL. */
export async function loadBrowserFileStore(
  isDiskFull: boolean,
): Promise<BrowserFileStore> {
  const blobsByUri = new Map<string, Blob>();
  const urisByPath = new Map<string, string>();

  function createTemporaryFile(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return uri;
  }

  async function readBlob(uri: string): Promise<Blob> {
    return blobsByUri.get(uri) ?? (await fetch(uri)).blob();
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (isDiskFull && blob.size > 0)
      throw new Error(`ENOSPC: no space left for ${path}`);
    await set(path, blob, fileDatabase);
    urisByPath.set(path, createTemporaryFile(blob));
  }

  async function deleteFile(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
    blobsByUri.delete(uri);
    const path = [...urisByPath.keys()].find(
      (key) => urisByPath.get(key) === uri,
    );
    if (path === undefined) return;
    urisByPath.delete(path);
    await del(path, fileDatabase);
  }

  for (const [path, blob] of await entries<string, Blob>(fileDatabase)) {
    urisByPath.set(path, createTemporaryFile(blob));
  }

  return {
    createTemporaryFile,
    deleteFile,
    resolveUri: (path) => urisByPath.get(path) ?? path,
    readBytes: async (uri) =>
      new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    getByteCount: (uri) => blobsByUri.get(uri)?.size ?? null,
    writeBytes: (path, bytes) =>
      writeBlob(
        path,
        new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }),
      ),
    copyFile: async (sourceUri, destinationPath) =>
      writeBlob(destinationPath, await readBlob(sourceUri)),
    async moveFile(sourceUri, destinationPath) {
      await writeBlob(destinationPath, await readBlob(sourceUri));
      await deleteFile(sourceUri);
    },
    listPaths: async (directoryPath) =>
      [...urisByPath.keys()].filter((path) =>
        path.startsWith(`${directoryPath}/`),
      ),
    getAvailableByteCount: () => (isDiskFull ? 0 : Number.MAX_SAFE_INTEGER),
  };
}
