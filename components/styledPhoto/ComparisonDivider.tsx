import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Size } from "../../lib/imaging/size";
import {
  FIXED_COLORS,
  MINIMUM_TOUCH_SIZE,
  RADIUS,
  SHADOW,
} from "../../lib/theme";
import { Icon } from "../ui/Icon";

const BAND_WIDTH = MINIMUM_TOUCH_SIZE;
const LINE_WIDTH = 2;
/** Less than a pager's activation distance, so a drag in the band never pages. */
const DRAG_ACTIVATION_DISTANCE = 2;
const ACCESSIBILITY_STEP = 0.1;

interface ComparisonDividerProps {
  size: Size;
  /** A fraction of the width, from the left. */
  position: SharedValue<number>;
  /** Raises the handle, for an overlay that reaches the bottom of the screen. */
  bottomInset?: number;
}

/** An overlay of `size` whose line is dragged from a band around it. */
export function ComparisonDivider({
  size,
  position,
  bottomInset = 0,
}: ComparisonDividerProps): ReactNode {
  const { t } = useTranslation();
  const { width } = size;
  // A copy of `position` for screen readers, updated when a drag ends.
  const [restingPosition, setRestingPosition] = useState(() => position.get());

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("comparison-divider")
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .onChange(({ changeX }) =>
          position.set(clamp(position.get() + changeX / width, 0, 1)),
        )
        .onEnd(() => scheduleOnRN(setRestingPosition, position.get())),
    [position, width],
  );

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const step =
      nativeEvent.actionName === "increment"
        ? ACCESSIBILITY_STEP
        : -ACCESSIBILITY_STEP;
    const nextPosition = clamp(restingPosition + step, 0, 1);
    position.set(nextPosition);
    setRestingPosition(nextPosition);
  }

  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width - LINE_WIDTH / 2 }],
  }));
  // The band stays inside the photo, where it can be reached at position 0 or 1.
  const bandStyle = useAnimatedStyle(() => {
    const left = position.get() * width - BAND_WIDTH / 2;
    return { transform: [{ translateX: clamp(left, 0, width - BAND_WIDTH) }] };
  });

  return (
    <View style={[styles.overlay, size, { direction: "ltr" }]}>
      <Animated.View style={[styles.line, lineStyle]} />
      <GestureDetector gesture={drag}>
        <Animated.View
          accessible
          // VoiceOver does not treat role="slider" as adjustable.
          accessibilityRole="adjustable"
          aria-label={t("comparison.divider")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(restingPosition * 100)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.band, bandStyle]}
        >
          <View style={[styles.handle, { marginBottom: bottomInset }]}>
            <Icon name="code" size={18} color="textOnWhite" />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", overflow: "hidden" },
  line: {
    position: "absolute",
    width: LINE_WIDTH,
    height: "100%",
    backgroundColor: FIXED_COLORS.white,
  },
  band: {
    flex: 1,
    width: BAND_WIDTH,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 12,
  },
  handle: {
    width: 40,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOW,
  },
});
