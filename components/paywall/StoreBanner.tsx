import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, type Tint } from "../../lib/theme";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { useAnnouncement } from "../ui/useAnnouncement";

interface StoreBannerProps {
  icon: IconName;
  tint: Tint;
  message: string;
}

/** The outcome of a purchase that leaves the Paywall open. */
export function StoreBanner({
  icon,
  tint,
  message,
}: StoreBannerProps): ReactNode {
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
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.button,
  },
});
