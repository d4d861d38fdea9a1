import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { DARK_COLORS, RADIUS } from "../../lib/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import type { Shutter } from "./useShutter";

const BURST_DELAY_MS = 300;
const PRESSED_SCALE = 0.86;

interface ShutterButtonProps {
  shutter: Shutter;
  isDisabled: boolean;
  isStyleLocked: boolean;
  onPressedChange: (isPressed: boolean) => void;
}

export function ShutterButton({
  shutter,
  isDisabled,
  isStyleLocked,
  onPressedChange,
}: ShutterButtonProps): ReactNode {
  const { t, i18n } = useTranslation();
  const scale = useSharedValue(1);
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const { burstFrameCount } = shutter;

  function handlePressIn(): void {
    scale.set(PRESSED_SCALE);
    onPressedChange(true);
  }

  function handlePressOut(): void {
    scale.set(withTiming(1, { duration: 160 }));
    shutter.stopBurst();
    onPressedChange(false);
  }

  return (
    <Pressable
      role="button"
      aria-label={t("camera.shutter")}
      // A screen reader cannot hold the button, so its burst runs to the last frame.
      accessibilityActions={
        isDisabled ? [] : [{ name: "burst", label: t("camera.burst") }]
      }
      onAccessibilityAction={shutter.startBurst}
      disabled={isDisabled}
      delayLongPress={BURST_DELAY_MS}
      onPress={shutter.takePhoto}
      onLongPress={shutter.startBurst}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[styles.ring, isDisabled && styles.ringDisabled]}
    >
      <Animated.View
        style={[
          styles.disc,
          burstFrameCount !== null && styles.discBursting,
          discStyle,
        ]}
      >
        {burstFrameCount === null ? (
          isStyleLocked && (
            <Icon name="lock-closed" size={22} color="textOnWhite" />
          )
        ) : (
          <AppText variant="headline" color="white" isCompact>
            {burstFrameCount.toLocaleString(i18n.language)}
          </AppText>
        )}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: DARK_COLORS.white,
  },
  ringDisabled: { opacity: 0.4 },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.white,
  },
  discBursting: { backgroundColor: DARK_COLORS.buttonFill },
});
