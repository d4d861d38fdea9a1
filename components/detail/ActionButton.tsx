import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  DISABLED_OPACITY,
  DARK_COLORS,
  RADIUS,
  TYPOGRAPHY,
  type ColorName,
} from "../../lib/theme";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable, type TouchableProps } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

interface ActionButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  iconColor?: ColorName;
  fill?: ColorName;
  onPress: () => void;
}

export function ActionButton({
  icon,
  label,
  iconColor = "text",
  fill = "controlFill",
  onPress,
  ...touchableProps
}: ActionButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.action, touchableProps.disabled && styles.disabled]}
      onPress={useSinglePress(onPress)}
      {...touchableProps}
    >
      <View style={[styles.circle, { backgroundColor: DARK_COLORS[fill] }]}>
        <Icon name={icon} size={22} color={iconColor} />
      </View>
      <AppText
        variant="pill"
        isCentered
        isCompact
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, justifyContent: "flex-start", gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  circle: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  // Two lines, so that a label that changes does not resize the photo.
  label: { minHeight: 2 * TYPOGRAPHY.pill.lineHeight },
});
