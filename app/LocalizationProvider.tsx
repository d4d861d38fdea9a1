import { useLocales } from "expo-localization";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useAppCore } from "../components/AppCoreContext";
import { createI18n } from "../lib/localization/createI18n";
import { selectLanguage, type Language } from "../lib/localization/languages";

export interface LocalizationProviderProps {
  /** Called with the initial language too. */
  onLanguageChange?: (language: Language) => void;
  children: ReactNode;
}

export function LocalizationProvider({
  onLanguageChange,
  children,
}: LocalizationProviderProps): ReactNode {
  const languageOverride = useStore(
    useAppCore().settingsStore.state,
    (settings) => settings.languageOverride,
  );
  const systemLanguage = selectLanguage(
    useLocales().map(({ languageTag }) => languageTag),
  );
  const language = languageOverride ?? systemLanguage;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    onLanguageChange?.(language);
  }, [i18n, language, onLanguageChange]);

  // I18nManager follows only the system's language and needs a restart.
  return (
    <I18nextProvider i18n={i18n}>
      <View style={{ flex: 1, direction: i18n.dir(language) }}>{children}</View>
    </I18nextProvider>
  );
}
