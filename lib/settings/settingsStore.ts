import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { createId } from "../createId";
import { ASPECT_RATIOS } from "../imaging/aspectRatio";
import { LANGUAGES } from "../localization/languages";
import type { NoticeStore } from "../notices";
import { defineRecord } from "../storage/defineRecord";
import type { KeyValueStore } from "../storage/keyValueStore";
import { loadPersistedState } from "../storage/persistedState";

export const SETTINGS_KEY = "scenetone/settings";

const settingsSchema = z.object({
  keepOriginals: z.boolean(),
  autoSaveToLibrary: z.boolean(),
  analyticsEnabled: z.boolean(),
  languageOverride: z.enum(LANGUAGES).nullable(),
  /** Exists only while `analyticsEnabled` is true. */
  installId: z.string().nullable(),
  /** The Camera's format. */
  aspectRatio: z.enum(ASPECT_RATIOS),
  /** Whether the Camera shows the grid and the level. */
  showsGrid: z.boolean(),
  /** Whether Photo Detail opens on the comparison. */
  showsComparison: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

type SettingsChanges = Partial<Omit<Settings, "installId">>;

const DEFAULT_SETTINGS: Settings = {
  keepOriginals: true,
  autoSaveToLibrary: true,
  analyticsEnabled: false,
  languageOverride: null,
  installId: null,
  aspectRatio: "3:4",
  showsGrid: false,
  showsComparison: true,
};

export const settingsRecord = defineRecord({
  schema: settingsSchema,
  version: 2,
  migrations: {
    1: (settings: object) => ({
      ...settings,
      aspectRatio: "3:4",
      showsGrid: false,
      showsComparison: true,
    }),
  },
});

export interface SettingsStore {
  state: StoreApi<Settings>;
  updateSettings(changes: SettingsChanges): Promise<void>;
}

export async function loadSettingsStore(
  keyValueStore: KeyValueStore,
  noticeStore: NoticeStore,
): Promise<SettingsStore> {
  const { state, setValue } = await loadPersistedState(
    keyValueStore,
    SETTINGS_KEY,
    settingsRecord,
    DEFAULT_SETTINGS,
  );

  async function updateSettings(changes: SettingsChanges): Promise<void> {
    const settings = { ...state.getState(), ...changes };
    const installId = settings.analyticsEnabled
      ? (settings.installId ?? createId())
      : null;
    const isStored = await setValue({ ...settings, installId });
    if (!isStored) noticeStore.showNotice("settingsFailed");
  }

  return { state, updateSettings };
}
