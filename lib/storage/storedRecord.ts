import { z } from "zod";

import { logger } from "../logger";
import type { KeyValueStore } from "./keyValueStore";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown(),
});

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

export function writeRecord(
  keyValueStore: KeyValueStore,
  key: string,
  value: unknown,
): Promise<void> {
  return keyValueStore.setItem(key, serializeRecord(value));
}

/**
 * Returns the records at `keys`, skipping any that is missing or does not match
 * `schema`. Rejects if the read itself fails.
 */
export async function readRecords<Value>(
  keyValueStore: KeyValueStore,
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const entries = await keyValueStore.multiGet(keys);
  return entries.flatMap(([key, json]) => {
    if (json === null) return [];
    try {
      return [schema.parse(envelopeSchema.parse(JSON.parse(json)).value)];
    } catch (error) {
      logger.error("Skipped a stored record that does not parse", {
        key,
        error,
      });
      return [];
    }
  });
}

/** Returns the keys that start with `prefix`, in ascending order. */
export async function listKeys(
  keyValueStore: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).sort();
}
