import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getStyle } from "../../lib/catalog/styles";
import { DAILY_LIMITS } from "../../lib/plan/dailyLimits";
import type { PendingCapture } from "../../lib/save/captureSaver";
import type { SaveRestriction } from "../../lib/save/checkSaveEligibility";
import { AppText } from "../ui/AppText";

interface PaywallHeadlineProps {
  capture: PendingCapture | undefined;
  reason: SaveRestriction | "upgrade" | "unverified";
}

export function PaywallHeadline({
  capture,
  reason,
}: PaywallHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const values = capture && {
    style: t(getStyle(capture.renderSettings.styleId).labelKey),
    limit: DAILY_LIMITS[capture.source],
  };
  return (
    <View>
      <AppText role="heading" variant="headline" style={styles.title}>
        {t(`paywall.${reason}Title`, values)}
      </AppText>
      <AppText color="secondaryText">
        {t(`paywall.${reason}Message`, values)}
      </AppText>
      {capture && (
        <AppText color="secondaryText">{t("paywall.discardWarning")}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 2 },
});
