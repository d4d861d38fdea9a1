import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../lib/theme";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { useAnnouncement } from "../ui/useAnnouncement";

export function PurchaseFailureBanner({
  isDeclined,
}: {
  isDeclined: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors().warningFill;
  const advice = t("notices.storeUnavailable");
  const title = isDeclined ? t("paywall.declined") : advice;
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={isDeclined ? "card" : "alert-circle"} color="warning" />
      <View style={styles.messages}>
        <AppText variant="strongCaption" isCompact numberOfLines={2}>
          {title}
        </AppText>
        {isDeclined && (
          <AppText variant="caption" isCompact numberOfLines={2}>
            {advice}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  messages: { flex: 1 },
});
