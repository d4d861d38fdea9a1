import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  useAnimatedReaction,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getNextZoomStep } from "../../lib/camera/zoom";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { AppText } from "../ui/AppText";
import { Pill } from "../ui/Pill";
import { Touchable } from "../ui/Touchable";
import { usePlan } from "../usePlan";
import type { LiveCamera } from "./useLiveCamera";

const ZOOM_STEP_DURATION_MS = 180;

function ZoomButton({
  camera: { session },
  zoom,
}: {
  camera: LiveCamera;
  zoom: SharedValue<number>;
}): ReactNode {
  const { t } = useTranslation();
  const [roundedZoom, setRoundedZoom] = useState(1);
  useAnimatedReaction(
    () => Math.round(zoom.get() * 10) / 10,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setRoundedZoom, current);
    },
  );

  function handlePress(): void {
    const nextZoom = getNextZoomStep(
      roundedZoom,
      session.minimumZoom,
      session.maximumZoom,
    );
    zoom.set(withTiming(nextZoom, { duration: ZOOM_STEP_DURATION_MS }));
  }

  return (
    <Touchable
      aria-label={t("camera.zoom", { zoom: roundedZoom })}
      onPress={handlePress}
    >
      <View style={styles.zoom}>
        <AppText variant="strongCaption" color="white" isCompact>
          {t("camera.zoomFactor", { zoom: roundedZoom })}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The remaining-captures counter and the zoom button. */
export function CameraStatusRow({
  camera,
  zoom,
}: {
  camera: LiveCamera;
  zoom: SharedValue<number>;
}): ReactNode {
  const { t } = useTranslation();
  const { remainingCounts, usageDate } = usePlan();
  const count = remainingCounts.camera;
  return (
    // The watermark is always on the right, so the counter stays on the left.
    <View style={[styles.row, { direction: "ltr" }]}>
      <View style={styles.side}>
        {usageDate !== null && (
          <Pill
            label={t("camera.capturesLeft", { count })}
            color={count === 0 ? "warning" : "white"}
            fill={count === 0 ? "strongControlOverPhoto" : "controlOverPhoto"}
          />
        )}
      </View>
      <ZoomButton camera={camera} zoom={zoom} />
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    paddingBottom: 6,
    pointerEvents: "box-none",
  },
  side: { flex: 1, alignItems: "flex-start", pointerEvents: "none" },
  zoom: {
    minWidth: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
});
