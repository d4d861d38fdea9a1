import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, type Tint } from "../../lib/theme";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { LoadingPanel } from "../ui/LoadingPanel";
import { useAnnouncement } from "../ui/useAnnouncement";

/** Takes the place of the product list while it loads or the store is unavailable. */
export function StorePlaceholder({
  isUnavailable,
  hasPendingCapture,
}: {
  isUnavailable: boolean;
  hasPendingCapture: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors().mutedFill;
  useAnnouncement(isUnavailable ? t("notices.storeUnavailable") : null);
  return (
    <View style={[styles.placeholder, { backgroundColor }]}>
      {isUnavailable ? (
        <>
          <Icon name="cloud-offline" size={42} color="secondaryText" />
          <AppText variant="control" isCentered>
            {t("notices.storeUnavailable")}
          </AppText>
          {hasPendingCapture && (
            <AppText variant="caption" color="secondaryText" isCentered>
              {t("paywall.photoKept")}
            </AppText>
          )}
        </>
      ) : (
        <LoadingPanel label={t("paywall.loading")} />
      )}
    </View>
  );
}

/** The outcome of a request that leaves the Paywall open. */
export function StoreBanner({
  icon,
  tint,
  message,
}: {
  icon: IconName;
  tint: Tint;
  message: string;
}): ReactNode {
  const backgroundColor = useColors()[`${tint}Fill`];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={tint} />
      <AppText variant="label">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: 190,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 16,
    borderRadius: RADIUS.choice,
  },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.button,
  },
});
