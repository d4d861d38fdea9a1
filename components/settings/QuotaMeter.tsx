import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PhotoSource } from "../../lib/catalog/photoSources";
import { DAILY_LIMITS } from "../../lib/plan/dailyLimits";
import { DARK_COLORS } from "../../lib/theme";
import { AppText } from "../ui/AppText";
import { usePlan } from "../usePlan";

export function QuotaMeter({ source }: { source: PhotoSource }): ReactNode {
  const { t } = useTranslation();
  const remaining = usePlan().remainingCounts[source];
  const limit = DAILY_LIMITS[source];
  return (
    <View style={styles.meter}>
      <AppText variant="caption" color="secondaryOverPhoto">
        {t(source === "camera" ? "plan.capturesLeft" : "plan.importsLeft", {
          remaining,
          limit,
        })}
      </AppText>
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${(100 * remaining) / limit}%` }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two meters share a row only if both labels fit on one line.
  meter: { flexGrow: 1, minWidth: "47%", maxWidth: "100%", gap: 6 },
  track: { borderRadius: 2, backgroundColor: DARK_COLORS.strongBorder },
  fill: { height: 4, borderRadius: 2, backgroundColor: DARK_COLORS.accent },
});
