import { Image } from "expo-image";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { fitSize, type Size } from "../../lib/imaging/size";
import {
  DARK_COLORS,
  MINIMUM_TOUCH_SIZE,
  RADIUS,
  SHADOW,
} from "../../lib/theme";
import { Icon } from "../ui/Icon";
import { Pill } from "../ui/Pill";

/** Leaves room for the labels and the handle on a panorama or a tall screenshot. */
const MINIMUM_CARD_SIZE: Size = { width: 170, height: 130 };
const ACCESSIBILITY_STEP = 0.1;
const CROSS_FADE_MS = 250;

interface ComparisonProps {
  /** Null shows the styled image alone. */
  beforeUri: string | null;
  afterUri: string | undefined;
  imageSize: Size;
  bounds: Size;
}

export function Comparison({
  beforeUri,
  afterUri,
  imageSize,
  bounds,
}: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const fittedSize = fitSize(imageSize, bounds);
  const width = Math.max(fittedSize.width, MINIMUM_CARD_SIZE.width);
  const height = Math.max(fittedSize.height, MINIMUM_CARD_SIZE.height);
  const position = useSharedValue(0.5);
  // A copy of `position` for screen readers, updated when a drag ends.
  const [restingPosition, setRestingPosition] = useState(0.5);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("comparison-divider")
        .minDistance(0)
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

  // The clip slides one way and its content the other, so a drag needs no layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - position.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));

  return (
    // A photo is never mirrored, so "before" is on the left in every language.
    <View style={{ width, height, direction: "ltr" }}>
      <View style={styles.card}>
        <Image
          aria-hidden
          source={afterUri}
          enforceEarlyResizing
          contentFit="contain"
          cachePolicy="none"
          transition={CROSS_FADE_MS}
          style={StyleSheet.absoluteFill}
        />
        {beforeUri !== null && (
          <>
            <Pill
              label={t("comparison.after")}
              isSmall
              style={styles.afterLabel}
            />
            <Animated.View
              style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}
            >
              <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
                <Image
                  aria-hidden
                  source={beforeUri}
                  enforceEarlyResizing
                  contentFit="contain"
                  cachePolicy="none"
                  style={StyleSheet.absoluteFill}
                />
                <Pill
                  label={t("comparison.before")}
                  isSmall
                  style={styles.beforeLabel}
                />
              </Animated.View>
            </Animated.View>
          </>
        )}
      </View>
      {beforeUri !== null && (
        <GestureDetector gesture={drag}>
          <Animated.View
            accessible
            // VoiceOver does not treat role="slider" as adjustable.
            accessibilityRole="adjustable"
            aria-label={t("comparison.divider")}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(restingPosition * 100)}
            accessibilityActions={[
              { name: "increment" },
              { name: "decrement" },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            style={[styles.divider, dividerStyle]}
          >
            <View style={styles.line} />
            <View style={styles.handle}>
              <Icon name="code" size={20} color="textOnWhite" />
            </View>
          </Animated.View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.card,
    pointerEvents: "none",
  },
  clip: { overflow: "hidden" },
  beforeLabel: { position: "absolute", top: 12, left: 12 },
  afterLabel: { position: "absolute", top: 12, right: 12 },
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -MINIMUM_TOUCH_SIZE / 2,
    width: MINIMUM_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  line: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: DARK_COLORS.white,
  },
  handle: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.white,
    boxShadow: SHADOW,
  },
});
