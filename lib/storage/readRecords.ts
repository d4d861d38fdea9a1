import { logger } from "../logger";
import type { RecordType } from "./defineRecord";
import type { KeyValueStore } from "./keyValueStore";

interface ReadResult<Value> {
  /** In the order of the keys, without the missing and the invalid records. */
  values: Value[];
  /** The number of keys whose read was rejected. Their records may be intact. */
  unreadableCount: number;
}

/** One oversized row rejects a whole `multiGet`, so the retry reads each key alone. */
async function readEntries(
  keyValueStore: KeyValueStore,
  keys: string[],
): Promise<Map<string, string | null>> {
  try {
    return new Map(await keyValueStore.multiGet(keys));
  } catch {
    const jsonByKey = new Map<string, string | null>();
    // Sequential, since AsyncStorage merges concurrent reads into one request.
    for (const key of keys) {
      await keyValueStore.multiGet([key]).then(
        ([[, json]]) => jsonByKey.set(key, json),
        (error: unknown) =>
          logger.error("Failed to read a stored record", { key, error }),
      );
    }
    return jsonByKey;
  }
}

/** Never rejects: a failure is logged and affects only its own record. */
export async function readRecords<Value>(
  keyValueStore: KeyValueStore,
  keys: string[],
  recordType: RecordType<Value>,
): Promise<ReadResult<Value>> {
  const jsonByKey = await readEntries(keyValueStore, keys);
  const values = keys.flatMap((key) => {
    const json = jsonByKey.get(key);
    if (!json) return [];
    try {
      return [recordType.parseValue(json)];
    } catch (error) {
      logger.error("Failed to parse a stored record", { key, error });
      return [];
    }
  });
  return { values, unreadableCount: keys.length - jsonByKey.size };
}
