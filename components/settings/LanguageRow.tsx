import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from "../../lib/localization/languages";
import { ChoiceCard, RadioMark } from "../ui/ChoiceCard";
import { Sheet } from "../ui/Sheet";
import { ActionRow } from "./SettingsRows";

const CHOICES = [null, ...LANGUAGES];

interface LanguageRowProps {
  /** Null follows the system. */
  languageOverride: Language | null;
  onChange: (languageOverride: Language | null) => void;
}

export function LanguageRow({
  languageOverride,
  onChange,
}: LanguageRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getName(language: Language | null): string {
    return language === null
      ? t("settings.systemLanguage")
      : LANGUAGE_NAMES[language];
  }

  function handleSelect(language: Language | null): void {
    setIsSheetVisible(false);
    onChange(language);
  }

  return (
    <>
      <ActionRow
        icon="language"
        tint="warning"
        title={t("settings.language")}
        value={getName(languageOverride)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t("settings.language")}
        visible={isSheetVisible}
        initialRow={{
          index: CHOICES.indexOf(languageOverride),
          count: CHOICES.length,
        }}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" style={styles.list}>
          {CHOICES.map((language) => (
            <ChoiceCard
              key={language}
              title={getName(language)}
              trailing={
                <RadioMark isSelected={language === languageOverride} />
              }
              isSelected={language === languageOverride}
              onSelect={() => handleSelect(language)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
