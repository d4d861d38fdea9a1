import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getStyle } from "../../lib/catalog/styles";
import { DAILY_LIMITS } from "../../lib/plan/dailyLimits";
import type { PendingCapture } from "../../lib/save/captureSaver";
import { AppText } from "../ui/AppText";

interface PaywallHeadlineProps {
  pendingCapture: PendingCapture | null;
  isUnverified: boolean;
}

export function PaywallHeadline({
  pendingCapture,
  isUnverified,
}: PaywallHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const reason = isUnverified
    ? "unverified"
    : (pendingCapture?.restriction ?? "upgrade");
  const capture = pendingCapture?.capture;
  const values = capture && {
    style: t(getStyle(capture.styleId).labelKey),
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
