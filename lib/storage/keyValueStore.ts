/** The part of AsyncStorage's interface that the app uses. */
export interface KeyValueStore {
  /** On iOS, a rejected write can still persist with the next successful one. */
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Returns the keys that start with `prefix`, in ascending order. */
export async function listKeys(
  keyValueStore: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).sort();
}

/**
 * Wraps `store` so that concurrent calls of `getAllKeys` share one request, whose
 * duration grows with the number of photos.
 */
export function coalesceKeyListings(store: KeyValueStore): KeyValueStore {
  let pendingListing: Promise<readonly string[]> | null = null;
  return {
    setItem: (key, value) => store.setItem(key, value),
    multiGet: (keys) => store.multiGet(keys),
    multiRemove: (keys) => store.multiRemove(keys),
    getAllKeys() {
      pendingListing ??= store.getAllKeys().finally(() => {
        pendingListing = null;
      });
      return pendingListing;
    },
  };
}
