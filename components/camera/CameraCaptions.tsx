import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import type { CameraLayout } from "../../lib/camera/cameraLayout";
import { Pill } from "../ui/Pill";
import { usePlan } from "../usePlan";
import { CaptureCounter } from "./CaptureCounter";
import { PositionedView } from "./PositionedView";
import type { LiveCamera } from "./useLiveCamera";

interface CameraCaptionsProps {
  camera: LiveCamera;
  layout: CameraLayout;
}

/** The column of short messages under the scene chip. */
export function CameraCaptions({
  camera,
  layout: { captionColumn, counterPosition },
}: CameraCaptionsProps): ReactNode {
  const { t } = useTranslation();
  const { status } = usePlan();
  const caption = useStore(camera.caption);
  const isMotionReduced = useReducedMotion();
  return (
    <PositionedView rect={captionColumn} style={styles.column}>
      {counterPosition === "top" && <CaptureCounter />}
      {status === "unverified" && (
        <Pill
          icon="cloud-offline"
          label={t("paywall.unverifiedTitle")}
          color="warning"
          fill="strongControlOverPhoto"
        />
      )}
      {camera.previewMode === "plain" && !camera.isSceneDeferred && (
        <Pill icon="color-wand" label={t("camera.plainPreview")} />
      )}
      {camera.isThrottled && (
        <Pill icon="thermometer" label={t("camera.thermal")} />
      )}
      {camera.showsUnstyled && (
        <Pill label={t("comparison.before")} color="textOnWhite" fill="white" />
      )}
      {caption !== null && !camera.showsUnstyled && (
        <Animated.View
          key={caption}
          style={[styles.caption, !isMotionReduced && animations.fadeInAndOut]}
        >
          <Pill icon="sparkles" label={t(caption)} />
        </Animated.View>
      )}
    </PositionedView>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "flex-start", gap: 6, paddingTop: 4 },
  caption: { pointerEvents: "none" },
});

const animations = css.create({
  fadeInAndOut: {
    opacity: 0,
    animationName: { "10%": { opacity: 1 }, "88%": { opacity: 1 } },
    animationDuration: "2s",
  },
});
