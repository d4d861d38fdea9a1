import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { DARK_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useSubscriptionManagement } from "../paywall/useSubscriptionManagement";
import { useStackNavigation } from "../routes";
import { AlwaysDarkContext, useIsNarrow } from "../ui/appearance";
import { AppSymbol } from "../ui/AppSymbol";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { RowTitle } from "../ui/RowTitle";
import { Touchable } from "../ui/Touchable";
import { usePlan } from "../usePlan";
import { QuotaMeter } from "./QuotaMeter";
import { usePlanTexts } from "./usePlanTexts";

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const { paywallSession } = useAppCore();
  const { status, summary } = useStore(paywallSession.state);
  const { title, subtitle, actionLabel, message } = usePlanTexts();
  const navigation = useStackNavigation();
  const manageSubscription = useSubscriptionManagement();
  const isNarrow = useIsNarrow();
  const isPro = usePlan().status === "pro";

  function openPaywall(): void {
    navigation.navigate("Paywall");
  }

  return (
    <AlwaysDarkContext value>
      <LinearGradient
        colors={[DARK_COLORS.brandNavy, DARK_COLORS.brandBlack]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={styles.card}
      >
        <View style={styles.header}>
          {!isNarrow && <AppSymbol size={40} />}
          <RowTitle title={title} subtitle={subtitle} />
          {isPro && <Icon name="checkmark-circle" size={26} color="success" />}
          {actionLabel !== undefined && (
            <Touchable onPress={openPaywall}>
              <View style={styles.action}>
                <AppText variant="strongCaption" color="textOnWhite" isCompact>
                  {actionLabel}
                </AppText>
              </View>
            </Touchable>
          )}
        </View>
        {message !== undefined && (
          <AppText
            variant="label"
            color={status === "pending" ? "secondaryOverPhoto" : "warning"}
          >
            {message}
          </AppText>
        )}
        {status === "suspended" && (
          <Button
            label={t("paywall.fixPayment")}
            onPress={manageSubscription}
          />
        )}
        {summary && (
          <Touchable style={styles.heldPhotos} onPress={openPaywall}>
            <Icon name="images" size={18} />
            <AppText variant="label" style={styles.heldPhotosText}>
              {t("saveFailure.waitingPhotos", { count: summary.photoCount })}
            </AppText>
            <Icon name="chevron-forward" size={18} />
          </Touchable>
        )}
        {isPro ? (
          <AppText variant="caption" color="secondaryOverPhoto">
            {t("plan.proBenefits")}
          </AppText>
        ) : (
          <>
            <View style={styles.meters}>
              <QuotaMeter source="camera" />
              <QuotaMeter source="import" />
            </View>
            <AppText variant="caption" color="secondaryText">
              {t("plan.dailyReset")}
            </AppText>
          </>
        )}
      </LinearGradient>
    </AlwaysDarkContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: DARK_COLORS.border,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 44,
  },
  action: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.white,
  },
  heldPhotos: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.faintWhite,
  },
  heldPhotosText: { flex: 1 },
  meters: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 12 },
});
