import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import type { KeyValueStore } from "./keyValueStore";
import { readRecords, writeRecord } from "./storedRecord";

interface PersistedState<Value> {
  state: StoreApi<Value>;
  /**
   * Updates `state` synchronously, then resolves to whether the write
   * succeeded. After a failed write the value lasts until the app exits.
   */
  setValue(value: Value): Promise<boolean>;
}

/** Loads the record at `key`, or `defaultValue` if it is missing or unreadable. */
export async function loadPersistedState<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Promise<PersistedState<Value>> {
  const readRecord = (): Promise<Value[]> =>
    readRecords(keyValueStore, [key], schema);
  const storedValues = await readRecord()
    .catch(readRecord)
    .catch((error: unknown) => {
      logger.error("Failed twice to read a stored record", { key, error });
      return null;
    });
  const initialValue = storedValues?.at(0) ?? defaultValue;
  const state = createStore<Value>(() => initialValue);

  async function setValue(value: Value): Promise<boolean> {
    state.setState(value, true);
    // The record may be intact, so a value based on the default must not replace it.
    if (storedValues === null) return false;
    try {
      await writeRecord(keyValueStore, key, value);
      return true;
    } catch (error) {
      logger.info("Failed to write a stored record", { key, error });
      return false;
    }
  }

  return { state, setValue };
}
