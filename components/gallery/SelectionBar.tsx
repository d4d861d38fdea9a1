import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import type { PhotoGroup } from "../../lib/photos/bursts";
import type { SelectionTask } from "../../lib/photos/gallerySelection";
import {
  DISABLED_OPACITY,
  RADIUS,
  TAB_BAR_HEIGHT,
  type ColorName,
} from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable, type TouchableProps } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

interface BarButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isDisabled: boolean;
  onPress: TouchableProps["onPress"];
}

function BarButton({
  icon,
  label,
  color = "link",
  isDisabled,
  onPress,
}: BarButtonProps): ReactNode {
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.buttonDisabled]}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText variant="badge" color={color} isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

function TaskProgress({
  kind,
  completedCount,
  totalCount,
}: SelectionTask): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`gallery.tasks.${kind}`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.progress}
    >
      <View style={styles.progressLabels}>
        <AppText variant="strongCaption" isCompact>
          {label}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCompact>
          {t("gallery.progress", { completedCount, totalCount })}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.strongBorder }]}>
        <View
          style={[
            styles.track,
            {
              backgroundColor: colors.accent,
              width: `${(100 * completedCount) / totalCount}%`,
            },
          ]}
        />
      </View>
    </View>
  );
}

interface SelectionBarProps {
  selectedGroups: PhotoGroup[];
  onDelete: () => void;
}

/** Takes the tab bar's position in selection mode. */
export function SelectionBar({
  selectedGroups,
  onDelete,
}: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { gallerySelection } = useAppCore();
  const { bottom } = useSafeAreaInsets();
  const task = useStore(gallerySelection.state, (state) => state.task);
  const handleShare = useSinglePress(() =>
    gallerySelection.runTask("share", selectedGroups),
  );
  const handleSave = useSinglePress(() =>
    gallerySelection.runTask("save", selectedGroups),
  );
  const isEmpty = selectedGroups.length === 0;

  return (
    <View
      style={[
        styles.bar,
        {
          height: TAB_BAR_HEIGHT + bottom,
          paddingBottom: bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      {task ? (
        <TaskProgress {...task} />
      ) : (
        <>
          <BarButton
            icon="share-outline"
            label={t("detail.share")}
            isDisabled={isEmpty}
            onPress={handleShare}
          />
          <BarButton
            icon="download-outline"
            label={t("common.save")}
            isDisabled={isEmpty}
            onPress={handleSave}
          />
          <BarButton
            icon="trash-outline"
            label={t("detail.delete")}
            color="destructive"
            isDisabled={isEmpty}
            onPress={onDelete}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  button: { flex: 1, gap: 2 },
  buttonDisabled: { opacity: DISABLED_OPACITY },
  progress: {
    flex: 1,
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 20,
  },
  progressLabels: { flexDirection: "row", justifyContent: "space-between" },
  track: { height: 4, borderRadius: RADIUS.pill },
});
