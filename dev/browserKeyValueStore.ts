import { createStore, del, get, getMany, keys, set, setMany } from "idb-keyval";

import type { KeyValueStore } from "../lib/storage/keyValueStore";

const recordDatabase = createStore("scenetone-records", "records");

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
