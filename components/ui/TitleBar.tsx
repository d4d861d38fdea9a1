import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MINIMUM_TOUCH_SIZE } from "../../lib/theme";
import { useStackNavigation } from "../routes";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const EXIT_ICONS = { back: "chevron-back", close: "close" } as const;

interface TitleBarProps {
  title: string;
  subtitle?: string;
  exitKind?: keyof typeof EXIT_ICONS;
}

/** The header of a screen in the stack. */
export function TitleBar({
  title,
  subtitle,
  exitKind = "back",
}: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={EXIT_ICONS[exitKind]}
        label={t(`common.${exitKind}`)}
        color="text"
        fill="card"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="barTitle" isCentered isCompact>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            isCompact
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 12,
  },
  titles: { flex: 1, marginEnd: MINIMUM_TOUCH_SIZE, paddingHorizontal: 8 },
});
