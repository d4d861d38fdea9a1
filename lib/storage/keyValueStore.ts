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

const pendingListings = new Map<KeyValueStore, Promise<readonly string[]>>();

/**
 * Returns the keys that start with `prefix`, in ascending order. Concurrent calls
 * share one `getAllKeys`, whose duration grows with the number of photos.
 */
export async function listKeys(
  keyValueStore: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  const listing =
    pendingListings.get(keyValueStore) ??
    keyValueStore
      .getAllKeys()
      .finally(() => pendingListings.delete(keyValueStore));
  pendingListings.set(keyValueStore, listing);
  return (await listing).filter((key) => key.startsWith(prefix)).sort();
}
