import { useCalendars, useLocales } from "expo-localization";
import { useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useAppCore } from "../components/AppCoreContext";
import { LayoutDirectionContext } from "../components/ui/appearance";
import { createI18n } from "../lib/localization/createI18n";
import { selectLanguage } from "../lib/localization/languages";

export function LocalizationProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const languageOverride = useStore(
    useAppCore().settingsStore.state,
    (settings) => settings.languageOverride,
  );
  const locales = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const languageTags = useMemo(
    () => locales.map(({ languageTag }) => languageTag),
    [locales],
  );
  const language = languageOverride ?? selectLanguage(languageTags);
  const i18n = useMemo(
    () => createI18n(language, { languageTags, uses24hourClock }),
    [language, languageTags, uses24hourClock],
  );
  const direction = i18n.dir(language);

  // I18nManager follows only the system's language and needs a restart.
  return (
    <I18nextProvider i18n={i18n}>
      <LayoutDirectionContext value={direction}>
        <View style={{ flex: 1, direction }}>{children}</View>
      </LayoutDirectionContext>
    </I18nextProvider>
  );
}
