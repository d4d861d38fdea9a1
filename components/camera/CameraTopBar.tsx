import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MINIMUM_TOUCH_SIZE } from "../../lib/theme";
import { IconButton } from "../ui/IconButton";
import { Pill } from "../ui/Pill";
import { usePlan } from "../usePlan";
import { SceneChip } from "./SceneChip";
import type { CameraControls } from "./useCameraControls";
import type { LiveCamera } from "./useLiveCamera";

interface CameraTopBarProps {
  camera: LiveCamera;
  isShutterBusy: boolean;
  controls: CameraControls;
}

export function CameraTopBar({
  camera,
  isShutterBusy,
  controls: { isFlashOn, toggleFlash, flipCamera },
}: CameraTopBarProps): ReactNode {
  const { t } = useTranslation();
  const { status } = usePlan();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.slot}>
          {camera.session.hasFlash && (
            <IconButton
              role="switch"
              aria-checked={isFlashOn}
              label={t("camera.flash")}
              icon={isFlashOn ? "flash" : "flash-off"}
              color={isFlashOn ? "textOnWhite" : "white"}
              fill={isFlashOn ? "warning" : "controlOverPhoto"}
              onPress={toggleFlash}
            />
          )}
        </View>
        <SceneChip />
        <View style={styles.slot}>
          {camera.session.canFlip && (
            <IconButton
              icon="camera-reverse"
              label={t("camera.flip")}
              disabled={isShutterBusy}
              onPress={flipCamera}
            />
          )}
        </View>
      </View>
      {status === "unverified" && (
        <Pill
          icon="cloud-offline"
          label={t("paywall.unverifiedTitle")}
          color="warning"
          fill="strongControlOverPhoto"
        />
      )}
      {camera.previewMode === "plain" && (
        <Pill icon="color-wand" label={t("camera.plainPreview")} />
      )}
      {camera.isThrottled && (
        <Pill icon="thermometer" label={t("camera.thermal")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    alignItems: "center",
    gap: 6,
    padding: 12,
    paddingBottom: 4,
    pointerEvents: "box-none",
  },
  row: {
    flexDirection: "row",
    alignSelf: "stretch",
    justifyContent: "space-between",
    gap: 6,
    marginBottom: "auto",
    pointerEvents: "box-none",
  },
  slot: { width: MINIMUM_TOUCH_SIZE },
});
