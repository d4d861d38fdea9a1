import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { TIMER_SECONDS } from "../../lib/camera/shutterController";
import { ASPECT_RATIOS } from "../../lib/imaging/aspectRatio";
import { useAppCore } from "../AppCoreContext";
import { useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet } from "../ui/Sheet";
import type { CameraControls } from "./useCameraControls";

function OptionLabel({
  icon,
  label,
}: {
  icon: IconName;
  label: string;
}): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.labelRow}>
      {!isNarrow && <Icon name={icon} color="link" />}
      <AppText
        variant={isNarrow ? "strongCaption" : "control"}
        isCompact
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

interface CameraOptionsSheetProps {
  controls: CameraControls;
  visible: boolean;
  onClose: () => void;
}

export function CameraOptionsSheet({
  controls,
  visible,
  onClose,
}: CameraOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { state, updateSettings } = useAppCore().settingsStore;
  const settings = useStore(state);
  return (
    <Sheet
      title={t("camera.options")}
      visible={visible}
      dimsBackdrop={false}
      onClose={onClose}
    >
      {/* One column gives every control the width of the widest. */}
      <View style={styles.columns}>
        <View aria-hidden style={styles.labelColumn}>
          <OptionLabel icon="crop-outline" label={t("camera.format")} />
          <OptionLabel icon="timer-outline" label={t("camera.timer")} />
          <OptionLabel icon="grid-outline" label={t("camera.grid")} />
        </View>
        <View style={styles.controlColumn}>
          <SegmentedControl
            label={t("camera.format")}
            options={ASPECT_RATIOS.map((value) => ({ value, label: value }))}
            selectedValue={settings.aspectRatio}
            onSelect={(aspectRatio) => updateSettings({ aspectRatio })}
          />
          <SegmentedControl
            label={t("camera.timer")}
            options={TIMER_SECONDS.map((seconds) => ({
              value: seconds,
              label:
                seconds === 0
                  ? t("camera.off")
                  : t("camera.seconds", { seconds }),
            }))}
            selectedValue={controls.timerSeconds}
            onSelect={controls.setTimerSeconds}
          />
          <SegmentedControl
            label={t("camera.grid")}
            options={[
              { value: false, label: t("camera.off") },
              { value: true, label: t("camera.on") },
            ]}
            selectedValue={settings.showsGrid}
            onSelect={(showsGrid) => updateSettings({ showsGrid })}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 10, marginVertical: -5 },
  labelColumn: { flex: 1 },
  labelRow: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  label: { fontWeight: "500" },
  controlColumn: { gap: 16, minWidth: "52%", paddingVertical: 8 },
});
