import type { ReactNode, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { MINIMUM_TOUCH_SIZE } from "../../lib/theme";

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44 pt target and pressed feedback. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.targetPressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  targetPressed: { opacity: 0.65 },
});
