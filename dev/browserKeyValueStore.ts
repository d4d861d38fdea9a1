import {
  createStore,
  delMany,
  getMany,
  keys,
  promisifyRequest,
  setMany,
} from "idb-keyval";

import type { KeyValueStore } from "../lib/storage/keyValueStore";

const recordDatabase = createStore("scenetone-records", "records");

export function createBrowserKeyValueStore(isDiskFull: boolean): KeyValueStore {
  return {
    async setItem(key, value) {
      if (isDiskFull) throw new Error(`ENOSPC: no space left for key ${key}`);
      await recordDatabase("readwrite", (records) => {
        records.put(value, key);
        // Like AsyncStorage's, the write then finishes while an export blocks this thread.
        records.transaction.commit();
        return promisifyRequest(records.transaction);
      });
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
