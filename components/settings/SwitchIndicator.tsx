import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useColors, useLayoutDirection } from "../ui/appearance";

const THUMB_TRAVEL = 20;

/** Shows a switch's state. The row that contains it handles touch and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const travel = useLayoutDirection() === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? travel : 0, { duration: 160 }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.switchTrack : colors.strongBorder },
      ]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: RADIUS.pill },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
  },
});
