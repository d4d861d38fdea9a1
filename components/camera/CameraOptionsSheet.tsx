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
import type { RadioGroupProps } from "../ui/Radio";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet } from "../ui/Sheet";
import type { CameraControls } from "./useCameraControls";

function OptionRow<Value>({
  icon,
  ...groupProps
}: RadioGroupProps<Value> & { icon: IconName }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      {!isNarrow && <Icon name={icon} color="link" />}
      <AppText
        aria-hidden
        variant={isNarrow ? "strongCaption" : "control"}
        isCompact
        numberOfLines={2}
        style={styles.label}
      >
        {groupProps.label}
      </AppText>
      <SegmentedControl {...groupProps} style={styles.control} />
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
      <OptionRow
        icon="crop-outline"
        label={t("camera.format")}
        options={ASPECT_RATIOS.map((value) => ({ value, label: value }))}
        selectedValue={settings.aspectRatio}
        onSelect={(aspectRatio) => updateSettings({ aspectRatio })}
      />
      <OptionRow
        icon="timer-outline"
        label={t("camera.timer")}
        options={TIMER_SECONDS.map((seconds) => ({
          value: seconds,
          label:
            seconds === 0 ? t("camera.off") : t("camera.seconds", { seconds }),
        }))}
        selectedValue={controls.timerSeconds}
        onSelect={controls.setTimerSeconds}
      />
      <OptionRow
        icon="grid-outline"
        label={t("camera.grid")}
        options={[
          { value: false, label: t("camera.off") },
          { value: true, label: t("camera.on") },
        ]}
        selectedValue={settings.showsGrid}
        onSelect={(showsGrid) => updateSettings({ showsGrid })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: 50 },
  label: { flex: 1, fontWeight: "500" },
  control: { minWidth: "52%" },
});
