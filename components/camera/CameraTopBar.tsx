import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TOP_CONTROL_HEIGHT } from "../../lib/camera/cameraLayout";
import type { TimerSeconds } from "../../lib/camera/shutterController";
import type { Rect } from "../../lib/imaging/aspectRatio";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { PositionedView } from "./PositionedView";
import { SceneChip } from "./SceneChip";
import { UprightView } from "./UprightView";

interface CameraTopBarProps {
  rect: Rect;
  timerSeconds: TimerSeconds;
  isSceneDeferred: boolean;
  onOpenScenes: () => void;
  onOpenOptions: () => void;
}

export function CameraTopBar({
  rect,
  timerSeconds: seconds,
  isSceneDeferred,
  onOpenScenes,
  onOpenOptions,
}: CameraTopBarProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <PositionedView rect={rect} style={styles.bar}>
      <SceneChip isDeferred={isSceneDeferred} onOpenScenes={onOpenScenes} />
      <View style={styles.spacer} />
      {seconds > 0 && (
        <Touchable
          aria-label={t("camera.timerSetting", { seconds })}
          onPress={onOpenOptions}
        >
          <View style={[styles.control, styles.timer]}>
            {!isNarrow && (
              <UprightView>
                <Icon name="timer-outline" size={16} color="white" />
              </UprightView>
            )}
            <AppText variant="strongLabel" color="white" isCompact>
              {t("camera.seconds", { seconds })}
            </AppText>
          </View>
        </Touchable>
      )}
      <Touchable
        aria-label={t("camera.options")}
        style={styles.optionsButton}
        onPress={onOpenOptions}
      >
        <UprightView style={styles.control}>
          <Icon name="ellipsis-horizontal" size={18} color="white" />
        </UprightView>
      </Touchable>
    </PositionedView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  spacer: { flexGrow: 1, pointerEvents: "none" },
  control: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minWidth: TOP_CONTROL_HEIGHT,
    height: TOP_CONTROL_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
  timer: { gap: 5, paddingHorizontal: 11 },
  // Aligns the circle, not its larger touch target, with the end of the bar.
  optionsButton: { marginStart: 4, marginEnd: -4, borderRadius: RADIUS.pill },
});
