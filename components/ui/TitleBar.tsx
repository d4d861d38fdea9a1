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
  /** An `IconButton` at the end of the bar. */
  action?: ReactNode;
}

/** The header of a screen in the stack. */
export function TitleBar({
  title,
  subtitle,
  exitKind = "back",
  action,
}: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={EXIT_ICONS[exitKind]}
        label={t(`common.${exitKind}`)}
        color="text"
        fill="controlFill"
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
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    paddingTop: 2,
    paddingBottom: 8,
  },
  titles: { flex: 1, paddingHorizontal: 8 },
  action: { width: MINIMUM_TOUCH_SIZE },
});
