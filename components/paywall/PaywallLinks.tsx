import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";
import { useStackNavigation } from "../routes";
import { AppText } from "../ui/AppText";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

function LinkText({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText" isCompact>
      {children}
    </AppText>
  );
}

export function PaywallLinks(): ReactNode {
  const { t } = useTranslation();
  const { purchaseStore, services } = useAppCore();
  const { activeRequest } = useStore(purchaseStore.state);
  const isRestoring = activeRequest === "restore";
  const navigation = useStackNavigation();
  const createFailureHandler = useFailureHandlerFactory();
  const restorePurchases = useSinglePress(purchaseStore.restorePurchases);
  const openTerms = useSinglePress(() =>
    services.systemLinks
      .openStoreTerms()
      .catch(createFailureHandler("linkFailed")),
  );
  return (
    <View style={styles.links}>
      <Touchable
        aria-label={t("paywall.restore")}
        aria-busy={isRestoring}
        disabled={activeRequest !== null}
        onPress={restorePurchases}
      >
        {/* The hidden label keeps its width, so the other links do not move. */}
        <View style={isRestoring && styles.hiddenLabel}>
          <LinkText>{t("paywall.restore")}</LinkText>
        </View>
        {isRestoring && (
          <View style={styles.spinner}>
            <Spinner />
          </View>
        )}
      </Touchable>
      <Touchable role="link" onPress={openTerms}>
        <LinkText>{t("paywall.terms")}</LinkText>
      </Touchable>
      <Touchable role="link" onPress={() => navigation.navigate("Privacy")}>
        <LinkText>{t("privacy.title")}</LinkText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 24,
  },
  hiddenLabel: { opacity: 0 },
  spinner: { position: "absolute" },
});
