import { createStore, type StoreApi } from "zustand/vanilla";

import { selectLanguage, type Language } from "../lib/localization/languages";
import {
  SETTINGS_KEY,
  settingsRecord,
  type Settings,
} from "../lib/settings/settingsStore";
import type { KeyValueStore } from "../lib/storage/keyValueStore";
import { readRecords } from "../lib/storage/readRecords";

interface LanguageObserver {
  language: StoreApi<Language>;
  /** Pass this to the app in place of the observed store. */
  keyValueStore: KeyValueStore;
}

function getLanguage(settings: Settings | undefined): Language {
  return settings?.languageOverride ?? selectLanguage([...navigator.languages]);
}

/** Derives the app's language from the settings that it writes to `observedStore`. */
export async function observeLanguage(
  observedStore: KeyValueStore,
): Promise<LanguageObserver> {
  const { values } = await readRecords(
    observedStore,
    [SETTINGS_KEY],
    settingsRecord,
  );
  const language = createStore(() => getLanguage(values.at(0)));

  function setItem(key: string, json: string): Promise<void> {
    if (key === SETTINGS_KEY)
      language.setState(getLanguage(settingsRecord.parseValue(json)), true);
    return observedStore.setItem(key, json);
  }

  return { language, keyValueStore: { ...observedStore, setItem } };
}
