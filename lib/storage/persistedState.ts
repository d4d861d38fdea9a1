import { createStore, type StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import type { RecordType } from "./defineRecord";
import type { KeyValueStore } from "./keyValueStore";
import { readRecords } from "./readRecords";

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
  recordType: RecordType<Value>,
  defaultValue: Value,
): Promise<PersistedState<Value>> {
  const { values, unreadableCount } = await readRecords(
    keyValueStore,
    [key],
    recordType,
  );
  const state = createStore<Value>(() => values.at(0) ?? defaultValue);

  async function setValue(value: Value): Promise<boolean> {
    state.setState(value, true);
    // The record may be intact, so a value based on the default must not replace it.
    if (unreadableCount > 0) return false;
    try {
      await keyValueStore.setItem(key, recordType.serializeValue(value));
      return true;
    } catch (error) {
      logger.info("Failed to write a stored record", { key, error });
      return false;
    }
  }

  return { state, setValue };
}
