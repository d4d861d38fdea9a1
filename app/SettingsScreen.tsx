import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useAppCore } from "../components/AppCoreContext";
import { useFailureHandlerFactory } from "../components/notices/useFailureHandlerFactory";
import { useSubscriptionManagement } from "../components/paywall/useSubscriptionManagement";
import { useStackNavigation } from "../components/routes";
import { describeBackups } from "../components/settings/describeBackups";
import { LanguageRow } from "../components/settings/LanguageRow";
import { PageScrollView } from "../components/settings/PageScrollView";
import { PlanCard } from "../components/settings/PlanCard";
import { ActionRow, ToggleRow } from "../components/settings/SettingsRows";
import { SettingsSection } from "../components/settings/SettingsSection";
import { AppText } from "../components/ui/AppText";
import { LargeTitle } from "../components/ui/LargeTitle";
import { Pill } from "../components/ui/Pill";
import { Screen } from "../components/ui/Screen";
import { usePlan } from "../components/usePlan";
import { isSubscription } from "../lib/billing/billing";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { entitlementStore, librarySaver, purchaseStore, settingsStore } =
    useAppCore();
  const { updateSettings } = settingsStore;
  const navigation = useStackNavigation();
  const createFailureHandler = useFailureHandlerFactory();
  const settings = useStore(settingsStore.state);
  const hasPaidPlan = usePlan().status !== "free";
  const productId = useStore(entitlementStore.state)?.productId ?? null;
  const isSubscriber = hasPaidPlan && isSubscription(productId);
  const purchase = useStore(purchaseStore.state);
  const isRestoring = purchase.activeRequest === "restore";
  const manageSubscription = useSubscriptionManagement();

  return (
    <Screen>
      <LargeTitle title={t("tabs.settings")} />
      <PageScrollView contentContainerStyle={styles.content}>
        <PlanCard />
        <SettingsSection title={t("settings.photos")}>
          <ToggleRow
            icon="copy"
            title={t("settings.keepOriginals")}
            badge={
              !hasPaidPlan && (
                <Pill
                  label={t("settings.proBadge")}
                  color="link"
                  fill="linkFill"
                  isSmall
                />
              )
            }
            subtitle={t("settings.keepOriginalsHint")}
            isOn={hasPaidPlan && settings.keepOriginals}
            onChange={(keepOriginals) =>
              hasPaidPlan
                ? updateSettings({ keepOriginals })
                : navigation.navigate("Paywall")
            }
          />
          <ToggleRow
            icon="download"
            tint="success"
            title={t("settings.autoSave")}
            subtitle={t("settings.autoSaveHint")}
            isOn={settings.autoSaveToLibrary}
            onChange={(isOn) =>
              librarySaver
                .setAutoSave(isOn)
                .catch(createFailureHandler("libraryAccessDenied"))
            }
          />
        </SettingsSection>
        <SettingsSection title={t("settings.general")}>
          <LanguageRow
            languageOverride={settings.languageOverride}
            onChange={(languageOverride) =>
              updateSettings({ languageOverride })
            }
          />
          <ToggleRow
            icon="stats-chart"
            tint="violet"
            title={t("settings.analytics")}
            subtitle={t("settings.analyticsHint")}
            isOn={settings.analyticsEnabled}
            onChange={(analyticsEnabled) =>
              updateSettings({ analyticsEnabled })
            }
          />
        </SettingsSection>
        <SettingsSection
          title={t("settings.purchases")}
          footer={isSubscriber ? t("settings.changePlan") : undefined}
        >
          <ActionRow
            icon="refresh"
            title={t("settings.restorePurchases")}
            subtitle={
              isRestoring && purchase.status === "delayed"
                ? t("paywall.stillWaiting")
                : undefined
            }
            trailingIcon={null}
            isBusy={isRestoring}
            isDisabled={purchase.activeRequest === "purchase"}
            onPress={purchaseStore.restorePurchases}
          />
          <ActionRow
            icon="card"
            tint="success"
            title={t("settings.manageSubscription")}
            trailingIcon="open-outline"
            onPress={manageSubscription}
          />
        </SettingsSection>
        <SettingsSection
          title={t("settings.about")}
          footer={describeBackups(t)}
        >
          <ActionRow
            icon="shield-checkmark"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ActionRow
            icon="document-text"
            tint="violet"
            title={t("settings.licenses")}
            onPress={() => navigation.navigate("Licenses")}
          />
        </SettingsSection>
        <AppText variant="strongCaption" color="secondaryText" isCentered>
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: 16, paddingBottom: 24 },
});
