import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import { FIXED_COLORS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";

/** Darkens its parent for a moment as each capture starts. */
export function ShotBlink(): ReactNode {
  const shot = useStore(useAppCore().shotStore.state).at(-1);
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced || shot === undefined || shot.status === "ended")
    return null;
  return (
    <Animated.View
      key={shot.captureId}
      style={[StyleSheet.absoluteFill, styles.blink]}
    />
  );
}

const styles = css.create({
  blink: {
    opacity: 0,
    backgroundColor: FIXED_COLORS.black,
    animationName: { from: { opacity: 0.8 } },
    animationDuration: 220,
  },
});
