import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

const BENEFITS = [
  { id: "styles", icon: "color-palette" },
  { id: "resolution", icon: "expand" },
  { id: "watermark", icon: "water" },
  { id: "originals", icon: "copy" },
  { id: "unlimited", icon: "infinite" },
] as const;

export function BenefitList({
  isSizeLimited,
}: {
  /** Whether Pro would not give the held photo its full resolution. */
  isSizeLimited: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} style={styles.benefit}>
          <Icon name={icon} size={17} color="link" />
          <AppText variant="label">
            {id === "resolution" && isSizeLimited
              ? t("paywall.benefits.newPhotoResolution")
              : t(`paywall.benefits.${id}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: 8 },
  benefit: {
    flexDirection: "row",
    flexBasis: "45%",
    flexGrow: 1,
    alignItems: "center",
    gap: 8,
  },
});
