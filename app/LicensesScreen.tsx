import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import licenses from "../assets/licenses.json";
import { PageScrollView } from "../components/settings/PageScrollView";
import { AppText } from "../components/ui/AppText";
import { Card } from "../components/ui/Card";
import { Icon } from "../components/ui/Icon";
import { RowTitle } from "../components/ui/RowTitle";
import { Screen } from "../components/ui/Screen";
import { TitleBar } from "../components/ui/TitleBar";
import { Touchable } from "../components/ui/Touchable";
import { isolateLeftToRight } from "../lib/localization/rightToLeftText";

function LicenseCard({
  name,
  license,
  text,
}: (typeof licenses)[number]): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowTitle
          title={isolateLeftToRight(name)}
          subtitle={isolateLeftToRight(license)}
        />
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          color="secondaryText"
        />
      </Touchable>
      {isExpanded && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {text}
        </AppText>
      )}
    </Card>
  );
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <Screen>
      <TitleBar title={t("settings.licenses")} />
      <PageScrollView
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {licenses.map((entry) => (
          <LicenseCard key={entry.name} {...entry} />
        ))}
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16, paddingTop: 4 },
  header: {
    flexDirection: "row",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  text: { padding: 16, paddingTop: 0, writingDirection: "ltr" },
});
