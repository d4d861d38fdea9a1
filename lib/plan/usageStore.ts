import type { StoreApi } from "zustand/vanilla";

import type { PhotoSource } from "../catalog/photoSources";
import { defineRecord } from "../storage/defineRecord";
import type { KeyValueStore } from "../storage/keyValueStore";
import { loadPersistedState } from "../storage/persistedState";
import {
  getUsageDay,
  USAGE_FIELDS,
  usageDaySchema,
  type UsageDay,
} from "./dailyLimits";

export const USAGE_KEY = "scenetone/usage";

export const usageRecord = defineRecord({
  schema: usageDaySchema.array(),
  version: 1,
});

/** Earlier dates are kept so that a clock or time zone change resumes their count. */
const RETAINED_DAY_COUNT = 60;

export interface UsageStore {
  /** Most recently changed first. */
  state: StoreApi<UsageDay[]>;
  changeCount(source: PhotoSource, date: string, delta: 1 | -1): void;
  /** Repeats the write of `changeCount`, which may have failed on a full disk. */
  rewriteCounts(): void;
}

export async function loadUsageStore(
  keyValueStore: KeyValueStore,
): Promise<UsageStore> {
  const { state, setValue } = await loadPersistedState(
    keyValueStore,
    USAGE_KEY,
    usageRecord,
    [],
  );

  function changeCount(source: PhotoSource, date: string, delta: 1 | -1): void {
    const usageDay = getUsageDay(state.getState(), date);
    const field = USAGE_FIELDS[source];
    const changedDay = {
      ...usageDay,
      [field]: Math.max(0, usageDay[field] + delta),
    };
    const otherDays = state.getState().filter((day) => day.date !== date);
    void setValue([changedDay, ...otherDays].slice(0, RETAINED_DAY_COUNT));
  }

  return {
    state,
    changeCount,
    rewriteCounts: () => void setValue(state.getState()),
  };
}
