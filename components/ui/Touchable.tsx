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

/**
 * On Android, Gesture Handler passes a touch through a view that has no background
 * drawable. Any `borderRadius` creates one; a transparent color does not.
 */
export const GESTURE_BLOCKING_STYLE = { borderRadius: 0 };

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
    ...GESTURE_BLOCKING_STYLE,
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  targetPressed: { opacity: 0.65 },
});
