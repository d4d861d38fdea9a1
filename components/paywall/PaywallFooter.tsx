import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";
import { useStackNavigation } from "../routes";
import { AppText } from "../ui/AppText";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { useRestorePurchases } from "./useRestorePurchases";

export function PaywallFooter(): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = useAppCore().services;
  const navigation = useStackNavigation();
  const createFailureHandler = useFailureHandlerFactory();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <View style={styles.footer}>
      <AppText variant="footnote" color="secondaryText" isCentered>
        {t("paywall.renewalTerms")}
      </AppText>
      <View style={styles.links}>
        <Touchable
          aria-label={t("paywall.restore")}
          aria-busy={isRestoring}
          disabled={isRestoring}
          onPress={restorePurchases}
        >
          {isRestoring ? (
            <Spinner />
          ) : (
            <AppText variant="strongCaption" color="secondaryText">
              {t("paywall.restore")}
            </AppText>
          )}
        </Touchable>
        <Touchable
          role="link"
          onPress={() =>
            systemLinks
              .openStoreTerms()
              .catch(createFailureHandler("linkFailed"))
          }
        >
          <AppText variant="caption" color="secondaryText">
            {t("paywall.terms")}
          </AppText>
        </Touchable>
        <Touchable role="link" onPress={() => navigation.navigate("Privacy")}>
          <AppText variant="caption" color="secondaryText">
            {t("privacy.title")}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: "auto", paddingHorizontal: 24, paddingTop: 4 },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 24,
  },
});
