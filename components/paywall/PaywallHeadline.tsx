import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getStyle } from "../../lib/catalog/styles";
import type { CaptureSummary } from "../../lib/paywall/summarizeCaptures";
import { DAILY_LIMITS } from "../../lib/plan/dailyLimits";
import { AppText } from "../ui/AppText";
import { usePlan } from "../usePlan";

interface PaywallHeadlineProps {
  summary: CaptureSummary | null;
  isSuspended: boolean;
  isSmall: boolean;
}

function describeClose(
  t: TFunction,
  { closeEffect, photoCount: count }: CaptureSummary,
): string {
  if (closeEffect === "keep") return t("paywall.closeKeeps", { count });
  if (closeEffect === "cancelImport") return t("paywall.closeLeavesSource");
  return count === 1
    ? t("paywall.discardWarning")
    : t("paywall.closeDiscards", { count });
}

export function PaywallHeadline({
  summary,
  isSuspended,
  isSmall,
}: PaywallHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const isUnverified = usePlan().status === "unverified";
  const reason = isUnverified
    ? "unverified"
    : (summary?.eligibility ?? "upgrade");
  const capture = summary?.newestCapture;
  const values = capture && {
    style: t(getStyle(capture.renderSettings.styleId).labelKey),
    limit: DAILY_LIMITS[capture.source],
  };
  const titleVariant = isSmall ? "subheadline" : "headline";

  if (isSuspended && reason === "upgrade") {
    return (
      <AppText role="heading" variant={titleVariant}>
        {t("plan.suspended")}
      </AppText>
    );
  }
  return (
    <View style={styles.headline}>
      <AppText role="heading" variant={titleVariant}>
        {reason === "lockedStyle" && summary?.photoCount !== 1
          ? t("paywall.lockedStyleSeveralTitle", values)
          : t(`paywall.${reason}Title`, values)}
      </AppText>
      <View style={styles.sentences}>
        <AppText variant="caption" color="secondaryText">
          {t(`paywall.${reason}Message`, values)}
        </AppText>
        {summary && (
          <AppText variant="caption" color="secondaryText">
            {describeClose(t, summary)}
          </AppText>
        )}
      </View>
      {summary && summary.maximumLongEdge !== null && (
        <AppText variant="strongCaption" color="warning">
          {t("paywall.sizeLimit", { longEdge: summary.maximumLongEdge })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 3 },
  sentences: { flexDirection: "row", flexWrap: "wrap", columnGap: 4 },
});
