import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PaywallStatus } from "../../lib/paywall/getPaywallStatus";
import { RADIUS } from "../../lib/theme";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { useAnnouncement } from "../ui/useAnnouncement";

const PANELS = {
  loading: { messageKey: "paywall.loading", fill: "mutedFill", icon: null },
  delayed: {
    messageKey: "paywall.stillWaiting",
    fill: "mutedFill",
    icon: null,
  },
  unavailable: {
    messageKey: "notices.storeUnavailable",
    fill: "mutedFill",
    icon: { name: "cloud-offline", color: "secondaryText" },
  },
  pending: {
    messageKey: "notices.purchasePending",
    fill: "linkFill",
    icon: { name: "time", color: "link" },
  },
  suspended: {
    messageKey: "notices.subscriptionSuspended",
    fill: "warningFill",
    icon: { name: "card", color: "warning" },
  },
} as const;

/** Replaces the products while none can be bought. */
export function StoreStatusPanel({
  status,
}: {
  status: Exclude<PaywallStatus, "ready">;
}): ReactNode {
  const { t } = useTranslation();
  const { messageKey, fill, icon } = PANELS[status];
  const backgroundColor = useColors()[fill];
  useAnnouncement(status === "loading" ? null : t(messageKey));
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      {icon ? <Icon {...icon} size={32} /> : <Spinner />}
      <AppText variant="label" isCentered>
        {t(messageKey)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    // The height of `ProductList`, so that the hero keeps its size when prices arrive.
    minHeight: 154,
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    padding: 16,
    borderRadius: RADIUS.choice,
  },
});
