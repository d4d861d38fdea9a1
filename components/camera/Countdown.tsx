import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useStore } from "zustand";

import type { CameraLayout } from "../../lib/camera/cameraLayout";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { AppText } from "../ui/AppText";
import { Pill } from "../ui/Pill";
import { PopIn } from "../ui/PopIn";
import { GESTURE_BLOCKING_STYLE } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { PositionedView } from "./PositionedView";
import { UprightView } from "./UprightView";

const DISC_SIZE = 148;

/** Shows the timer's remaining seconds. A tap on it or Android's Back cancels the timer. */
export function Countdown({
  layout: { frame, styleRow },
}: {
  layout: CameraLayout;
}): ReactNode {
  const { t } = useTranslation();
  const { services, shutterController } = useAppCore();
  const { cancelCountdown } = shutterController;
  const { remainingSeconds } = useStore(shutterController.state);
  const seconds = String(remainingSeconds);
  useAnnouncement(seconds);
  useEffect(
    () => services.backButton.interceptPress(cancelCountdown),
    [cancelCountdown, services],
  );
  return (
    <Pressable role="button" style={styles.overlay} onPress={cancelCountdown}>
      <PositionedView rect={frame} style={styles.centered}>
        <UprightView style={[styles.centered, styles.disc]}>
          <PopIn key={seconds} initialScale={1.25}>
            <AppText variant="countdown" color="white" allowFontScaling={false}>
              {seconds}
            </AppText>
          </PopIn>
        </UprightView>
      </PositionedView>
      <PositionedView rect={styleRow} style={styles.centered}>
        <Pill label={t("camera.cancelTimer")} />
      </PositionedView>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { ...GESTURE_BLOCKING_STYLE, position: "absolute", inset: 0 },
  centered: { alignItems: "center", justifyContent: "center" },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
});
