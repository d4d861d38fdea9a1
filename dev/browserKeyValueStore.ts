import { createStore, delMany, getMany, keys, set, setMany } from "idb-keyval";

import type { KeyValueStore } from "../lib/storage/keyValueStore";

const recordDatabase = createStore("scenetone-records", "records");

export function createBrowserKeyValueStore(isDiskFull: boolean): KeyValueStore {
  return {
    async setItem(key, value) {
      if (isDiskFull) throw new Error(`ENOSPC: no space left for key ${key}`);
      await set(key, value, recordDatabase);
    },
    multiRemove: (removedKeys) => delMany([...removedKeys], recordDatabase),
    getAllKeys: () => keys<string>(recordDatabase),
    async multiGet(requestedKeys) {
      const values = await getMany<string>([...requestedKeys], recordDatabase);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
  };
}

export function setItems(items: [string, string][]): Promise<void> {
  return setMany(items, recordDatabase);
}
