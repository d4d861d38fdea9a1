import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { PhotoSource } from "../../lib/catalog/photoSources";
import { DAILY_LIMITS } from "../../lib/plan/dailyLimits";
import { DARK_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import { AlwaysDarkContext } from "../ui/appearance";
import { AppSymbol } from "../ui/AppSymbol";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { RowTitle } from "../ui/RowTitle";
import { Touchable } from "../ui/Touchable";
import { usePlan } from "../usePlan";

function QuotaMeter({
  source,
  remainingCount,
}: {
  source: PhotoSource;
  remainingCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const limit = DAILY_LIMITS[source];
  return (
    <View style={styles.meter}>
      <AppText variant="caption" color="secondaryOverPhoto">
        {t(source === "camera" ? "plan.capturesLeft" : "plan.importsLeft", {
          remaining: remainingCount,
          limit,
        })}
      </AppText>
      <View style={styles.meterTrack}>
        <View
          style={[
            styles.meterFill,
            { width: `${(100 * remainingCount) / limit}%` },
          ]}
        />
      </View>
    </View>
  );
}

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const entitlement = useStore(useAppCore().entitlementStore.state);
  const { remainingCounts, status } = usePlan();
  const isPro = status === "pro";

  function getSubtitle(): string | undefined {
    if (status === "free") return t("plan.freeStyles");
    if (!entitlement?.productId) return undefined;
    const product = t(`products.${entitlement.productId}`);
    return entitlement.expiresAt === null || !isPro
      ? product
      : t("plan.paidUntil", { product, date: new Date(entitlement.expiresAt) });
  }

  return (
    <AlwaysDarkContext value>
      <LinearGradient
        colors={[DARK_COLORS.brandNavy, DARK_COLORS.brandBlack]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={styles.card}
      >
        <View style={styles.row}>
          <AppSymbol size={40} />
          <RowTitle
            title={t(status === "free" ? "plan.free" : "plan.pro")}
            subtitle={getSubtitle()}
          />
          {isPro ? (
            <Icon name="checkmark-circle" size={26} color="success" />
          ) : (
            <Touchable onPress={() => navigation.navigate("Paywall")}>
              <View style={styles.action}>
                <AppText variant="strongCaption" color="textOnWhite" isCompact>
                  {t(status === "free" ? "plan.upgrade" : "plan.confirm")}
                </AppText>
              </View>
            </Touchable>
          )}
        </View>
        {status === "unverified" && (
          <AppText variant="label" color="warning">
            {t("paywall.unverifiedTitle")}
          </AppText>
        )}
        {isPro ? (
          <AppText variant="caption" color="secondaryOverPhoto">
            {t("plan.proBenefits")}
          </AppText>
        ) : (
          <View style={styles.meters}>
            <QuotaMeter
              source="camera"
              remainingCount={remainingCounts.camera}
            />
            <QuotaMeter
              source="import"
              remainingCount={remainingCounts.import}
            />
          </View>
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
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  action: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.white,
  },
  meters: { flexDirection: "row", gap: 16 },
  meter: { flex: 1, justifyContent: "space-between", gap: 6 },
  meterTrack: {
    height: 4,
    borderRadius: 2,
    backgroundColor: DARK_COLORS.strongBorder,
  },
  meterFill: {
    height: 4,
    borderRadius: 2,
    backgroundColor: DARK_COLORS.accent,
  },
});
