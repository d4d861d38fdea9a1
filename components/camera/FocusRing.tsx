import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { FIXED_COLORS, RADIUS } from "../../lib/theme";

const RING_SIZE = 76;
const INITIAL_SCALE = 1.3;
const VISIBLE_MS = 1200;
/** Keeps the ring visible on a yellow or white subject. */
const RING_SHADOW = `0 0 3px ${FIXED_COLORS.strongScrim}`;

/** Shows for `VISIBLE_MS` after it mounts, at (`x`, `y`) from its parent's center. */
export function FocusRing({ x, y }: { x: number; y: number }): ReactNode {
  const opacity = useSharedValue(1);
  const scale = useSharedValue(INITIAL_SCALE);

  useEffect(() => {
    scale.set(withTiming(1));
    // Reduce Motion would skip the delay, and with it the ring.
    opacity.set(withDelay(VISIBLE_MS, withTiming(0), ReduceMotion.Never));
  }, [opacity, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
  }));
  return (
    <Animated.View testID="focus-ring" style={[styles.ring, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADIUS.choice,
    borderWidth: 2,
    borderColor: FIXED_COLORS.cameraAccent,
    boxShadow: `${RING_SHADOW}, inset ${RING_SHADOW}`,
  },
});
