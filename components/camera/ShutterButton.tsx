import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import { getActiveStyle } from "../../lib/camera/sceneSelector";
import {
  BURST_DELAY_MS,
  getShutterStatus,
} from "../../lib/camera/shutterController";
import { isSaveLocked } from "../../lib/save/checkSaveEligibility";
import { DISABLED_OPACITY, DARK_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { usePlan } from "../usePlan";
import { UprightView } from "./UprightView";

const PRESSED_SCALE = 0.86;
const RELEASE_DURATION_MS = 160;

/** Its diameter is the height of its parent. */
export function ShutterButton({
  isDisabled,
}: {
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { sceneSelector, shutterController } = useAppCore();
  const state = useStore(shutterController.state);
  const style = useStore(sceneSelector.state, getActiveStyle);
  const isLocked = isSaveLocked("camera", style, usePlan());
  const isMotionReduced = useReducedMotion();
  const status = getShutterStatus(state);

  function renderSymbol(): ReactNode {
    if (status === "countdown") return <View style={styles.stopSymbol} />;
    if (status === "bursting") {
      return (
        <AppText variant="headline" color="white" isCompact>
          {state.burstFrameCount}
        </AppText>
      );
    }
    return (
      isLocked && <Icon name="lock-closed" size={22} color="textOnWhite" />
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={t("camera.shutter")}
      accessibilityHint={
        status === "countdown" ? t("camera.cancelTimer") : undefined
      }
      // A screen reader cannot hold the button, so its burst runs to the last frame.
      accessibilityActions={
        isDisabled ? [] : [{ name: "burst", label: t("camera.burst") }]
      }
      onAccessibilityAction={shutterController.startBurst}
      disabled={isDisabled}
      delayLongPress={BURST_DELAY_MS}
      onPress={shutterController.takePhoto}
      onLongPress={shutterController.startBurst}
      onPressIn={shutterController.startPress}
      onPressOut={shutterController.endPress}
      style={[styles.ring, isDisabled && styles.ringDisabled]}
    >
      <Animated.View
        style={[
          styles.disc,
          status === "bursting" && styles.discBursting,
          {
            transform: [{ scale: state.isPressed ? PRESSED_SCALE : 1 }],
            transitionProperty: "transform",
            transitionDuration:
              state.isPressed || isMotionReduced ? 0 : RELEASE_DURATION_MS,
          },
        ]}
      >
        <UprightView>{renderSymbol()}</UprightView>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    height: "100%",
    aspectRatio: 1,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: DARK_COLORS.white,
  },
  ringDisabled: { opacity: DISABLED_OPACITY },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.white,
  },
  discBursting: { backgroundColor: DARK_COLORS.buttonFill },
  stopSymbol: {
    width: 20,
    height: 20,
    borderRadius: 4,
    backgroundColor: DARK_COLORS.textOnWhite,
  },
});
