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
  const messages = [
    ...(isDeclined ? [t("paywall.declined")] : []),
    t("notices.storeUnavailable"),
  ];
  useAnnouncement(messages.join(" "));
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={isDeclined ? "card" : "alert-circle"} color="warning" />
      <View style={styles.messages}>
        {messages.map((message, index) => (
          <AppText
            key={message}
            variant={index === 0 ? "strongCaption" : "caption"}
            isCompact
            numberOfLines={2}
          >
            {message}
          </AppText>
        ))}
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
