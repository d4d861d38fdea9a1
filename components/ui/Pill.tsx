import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, type ColorName } from "../../lib/theme";
import { useColors } from "./appearance";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface PillProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  fill?: ColorName;
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A short caption or status. Its default colors are those of a control over a photo. */
export function Pill({
  label,
  icon,
  color = "white",
  fill = "controlOverPhoto",
  isSmall = false,
  style,
}: PillProps): ReactNode {
  const backgroundColor = useColors()[fill];
  return (
    <View
      style={[
        styles.pill,
        isSmall && styles.smallPill,
        { backgroundColor },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isSmall ? 11 : 13} color={color} />}
      <AppText
        variant={isSmall ? "badge" : "pill"}
        color={color}
        isCompact
        numberOfLines={isSmall ? 1 : 2}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.group,
    pointerEvents: "none",
  },
  smallPill: { gap: 4, paddingHorizontal: 9, paddingVertical: 3 },
});
