import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppCore } from "../components/AppCoreContext";
import { useFailureHandlerFactory } from "../components/notices/useFailureHandlerFactory";
import { describeBackups } from "../components/settings/describeBackups";
import { PageScrollView } from "../components/settings/PageScrollView";
import { ActionRow } from "../components/settings/SettingsRows";
import { AppText } from "../components/ui/AppText";
import { Card } from "../components/ui/Card";
import { IconTile } from "../components/ui/IconTile";
import { Screen } from "../components/ui/Screen";
import { TitleBar } from "../components/ui/TitleBar";

const TOPICS = [
  { id: "photos", icon: "phone-portrait", tint: "link" },
  { id: "backup", icon: "archive", tint: "success" },
  { id: "location", icon: "location", tint: "warning" },
  { id: "analytics", icon: "stats-chart", tint: "violet" },
  { id: "purchases", icon: "card", tint: "success" },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { openPrivacyPolicy } = useAppCore().services.systemLinks;
  const createFailureHandler = useFailureHandlerFactory();
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <Screen>
      <TitleBar title={t("privacy.title")} />
      <PageScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {TOPICS.map(({ id, icon, tint }) => (
          <Card key={id} style={styles.topic}>
            <View style={styles.heading}>
              <IconTile icon={icon} tint={tint} />
              <AppText role="heading" variant="control">
                {t(`privacy.${id}Title`)}
              </AppText>
            </View>
            <AppText color="secondaryText">
              {id === "backup" ? describeBackups(t) : t(`privacy.${id}Body`)}
            </AppText>
          </Card>
        ))}
        {openPrivacyPolicy && (
          <Card>
            <ActionRow
              icon="document-text"
              title={t("privacy.policy")}
              trailingIcon="open-outline"
              onPress={() =>
                openPrivacyPolicy().catch(createFailureHandler("linkFailed"))
              }
            />
          </Card>
        )}
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 4 },
  topic: { gap: 10, padding: 16 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
});
