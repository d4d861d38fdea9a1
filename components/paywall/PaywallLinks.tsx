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
  const navigation = useStackNavigation();
  const createFailureHandler = useFailureHandlerFactory();
  const openTerms = useSinglePress(() =>
    services.systemLinks
      .openStoreTerms()
      .catch(createFailureHandler("linkFailed")),
  );
  return (
    <View style={styles.links}>
      <Touchable
        aria-label={t("paywall.restore")}
        aria-busy={activeRequest === "restore"}
        disabled={activeRequest !== null}
        onPress={purchaseStore.restorePurchases}
      >
        {activeRequest === "restore" ? (
          <Spinner />
        ) : (
          <LinkText>{t("paywall.restore")}</LinkText>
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
});
