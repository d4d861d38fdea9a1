import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { TOP_CONTROL_HEIGHT } from "../../lib/camera/cameraLayout";
import { getActiveStyle } from "../../lib/camera/sceneSelector";
import { getScene } from "../../lib/catalog/scenes";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { Icon, SCENE_ICONS, type IconName } from "../ui/Icon";
import { PopIn } from "../ui/PopIn";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { useSinglePress } from "../ui/useSinglePress";
import { UprightView } from "./UprightView";

/** A scene that the camera only pans across is not announced. */
const ANNOUNCEMENT_DELAY_MS = 1500;
/** The part of the chevron's touch target that lies beyond the chip's fill. */
const CHEVRON_OVERHANG = 14;

interface SceneChipProps {
  /** True if the scene is detected only after the shot, so none can be named or locked. */
  isDeferred: boolean;
  onOpenScenes: () => void;
}

export function SceneChip({
  isDeferred,
  onOpenScenes,
}: SceneChipProps): ReactNode {
  const { t } = useTranslation();
  const { sceneSelector } = useAppCore();
  const { sceneId } = useStore(sceneSelector.state, getActiveStyle);
  const isLocked = useStore(
    sceneSelector.state,
    ({ lockedSceneId }) => lockedSceneId !== null,
  );
  const showsAuto = !useIsNarrow() && !isLocked && !isDeferred;
  const color = isLocked ? "textOnWhite" : "white";

  function getContent(): { icon: IconName; name: string; label: string } {
    if (isDeferred) {
      return {
        icon: "sparkles",
        name: t("scenePicker.automatic"),
        label: t("scenePicker.deferredScene"),
      };
    }
    const name = t(getScene(sceneId).labelKey);
    return {
      icon: isLocked ? "lock-closed" : SCENE_ICONS[sceneId],
      name,
      label: t(
        isLocked ? "scenePicker.lockedScene" : "scenePicker.automaticScene",
        { scene: name },
      ),
    };
  }

  const { icon, name, label } = getContent();
  useAnnouncement(label, ANNOUNCEMENT_DELAY_MS);
  const toggleLock = useSinglePress(() => {
    void selectionAsync();
    sceneSelector.lockScene(isLocked ? null : sceneId);
  });

  return (
    <DoubleTapGuard layoutKey={isLocked} style={styles.chip}>
      <View style={[styles.fill, isLocked && styles.fillLocked]} />
      <Touchable
        aria-label={label}
        accessibilityHint={isDeferred ? undefined : t("scenePicker.lockHint")}
        style={styles.lockButton}
        onPress={isDeferred ? onOpenScenes : toggleLock}
      >
        <PopIn key={name} style={styles.content}>
          <UprightView>
            <Icon name={icon} size={16} color={color} />
          </UprightView>
          <AppText variant="control" color={color} isCompact>
            {name}
          </AppText>
          {showsAuto && (
            <AppText variant="caption" color="secondaryOverPhoto" isCompact>
              {t("scenePicker.auto")}
            </AppText>
          )}
        </PopIn>
      </Touchable>
      <Touchable
        aria-label={t("scenePicker.open")}
        style={styles.chevronButton}
        onPress={onOpenScenes}
      >
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: "row", flexShrink: 1, alignItems: "center" },
  fill: {
    position: "absolute",
    start: 0,
    end: CHEVRON_OVERHANG,
    height: TOP_CONTROL_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
  fillLocked: { backgroundColor: FIXED_COLORS.white },
  lockButton: { flexShrink: 1, paddingStart: 12, paddingEnd: 2 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
  },
  chevronButton: { alignItems: "flex-start", paddingStart: 4 },
});
