import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { CameraLayout } from "../../lib/camera/cameraLayout";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { AppText } from "../ui/AppText";
import { Pill } from "../ui/Pill";
import { PopIn } from "../ui/PopIn";
import { GESTURE_BLOCKING_STYLE } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { UprightView } from "./UprightView";

const DISC_SIZE = 148;

/** Shows the timer's remaining seconds. A tap on anything beneath it cancels the timer. */
export function Countdown({
  layout: { statusRow },
}: {
  layout: CameraLayout;
}): ReactNode {
  const { t } = useTranslation();
  const { shutterController } = useAppCore();
  const { remainingSeconds } = useStore(shutterController.state);
  const seconds = String(remainingSeconds);
  useAnnouncement(seconds);
  return (
    <Pressable
      role="button"
      style={styles.overlay}
      onPress={shutterController.cancelCountdown}
    >
      <UprightView
        style={[styles.column, { height: statusRow.y + statusRow.height }]}
      >
        <View style={styles.disc}>
          <PopIn key={seconds} initialScale={1.25}>
            <AppText variant="countdown" color="white" allowFontScaling={false}>
              {seconds}
            </AppText>
          </PopIn>
        </View>
        <Pill label={t("camera.cancelTimer")} />
      </UprightView>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...GESTURE_BLOCKING_STYLE,
    position: "absolute",
    inset: 0,
    overflow: "hidden",
  },
  column: {
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingTop: 46,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
});
