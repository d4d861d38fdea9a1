import { selectionAsync } from "expo-haptics";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { getScene, type SceneId } from "../../lib/catalog/scenes";
import { FIXED_COLORS, LIGHT_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { PopIn } from "../ui/PopIn";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { SceneSheet } from "./SceneSheet";

/** A scene that the camera only pans across is not announced. */
const ANNOUNCEMENT_DELAY_MS = 1500;

export function SceneChip(): ReactNode {
  const { t } = useTranslation();
  const { sceneSelector } = useAppCore();
  const { detectedSceneId, lockedSceneId } = useStore(sceneSelector.state);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isNarrow = useIsNarrow();
  const isLocked = lockedSceneId !== null;
  const scene = getScene(lockedSceneId ?? detectedSceneId);
  const color = isLocked ? "textOnWhite" : "white";
  const label = t(
    isLocked ? "scenePicker.lockedScene" : "scenePicker.automaticScene",
    { scene: t(scene.labelKey) },
  );
  useAnnouncement(label, ANNOUNCEMENT_DELAY_MS);

  function handleLock(sceneId: SceneId | null): void {
    void selectionAsync();
    sceneSelector.lockScene(sceneId);
    setIsSheetVisible(false);
  }

  return (
    <View style={[styles.chip, isLocked && styles.chipLocked]}>
      <Touchable
        aria-label={label}
        accessibilityHint={t("scenePicker.lockHint")}
        style={styles.lockButton}
        onPress={() => handleLock(isLocked ? null : scene.id)}
      >
        <PopIn key={scene.id} style={styles.content}>
          <Icon
            name={isLocked ? "lock-closed" : SCENE_ICONS[scene.id]}
            size={16}
            color={color}
          />
          <AppText
            variant="control"
            color={color}
            isCompact
            style={styles.name}
          >
            {t(scene.labelKey)}
          </AppText>
          {!isLocked && !isNarrow && (
            <AppText variant="caption" color="secondaryOverPhoto" isCompact>
              {t("scenePicker.auto")}
            </AppText>
          )}
        </PopIn>
      </Touchable>
      <View style={[styles.separator, isLocked && styles.separatorLocked]} />
      <Touchable
        aria-label={t("scenePicker.open")}
        onPress={() => setIsSheetVisible(true)}
      >
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
      <SceneSheet
        visible={isSheetVisible}
        detectedSceneId={detectedSceneId}
        lockedSceneId={lockedSceneId}
        onSelect={handleLock}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
  chipLocked: { backgroundColor: FIXED_COLORS.white },
  lockButton: { flexShrink: 1, paddingStart: 15, paddingEnd: 11 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    maxWidth: "100%",
  },
  name: { flexShrink: 0 },
  separator: {
    width: 1,
    height: 16,
    backgroundColor: FIXED_COLORS.outlineOverPhoto,
  },
  separatorLocked: { backgroundColor: LIGHT_COLORS.strongBorder },
});
