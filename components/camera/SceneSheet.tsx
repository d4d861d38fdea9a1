import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { getScene, SCENES, type SceneId } from "../../lib/catalog/scenes";
import { useAppCore } from "../AppCoreContext";
import { ChoiceCard, RadioMark } from "../ui/ChoiceCard";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";

interface SceneSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SceneSheet({ visible, onClose }: SceneSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sceneSelector } = useAppCore();
  const { detectedSceneId, isDetectionCurrent, lockedSceneId } = useStore(
    sceneSelector.state,
  );
  const isAutomatic = lockedSceneId === null;

  function handleSelect(sceneId: SceneId | null): void {
    void selectionAsync();
    sceneSelector.lockScene(sceneId);
    onClose();
  }

  return (
    <Sheet title={t("scenePicker.title")} visible={visible} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        <ChoiceCard
          title={t("scenePicker.automatic")}
          subtitle={
            isDetectionCurrent
              ? t("scenePicker.detected", {
                  scene: t(getScene(detectedSceneId).labelKey),
                })
              : t("scenePicker.undetected")
          }
          leading={<Icon name="sparkles" color="link" />}
          trailing={<RadioMark isSelected={isAutomatic} />}
          isSelected={isAutomatic}
          style={styles.fullWidth}
          onSelect={() => handleSelect(null)}
        />
        {SCENES.map(({ id, labelKey }) => (
          <ChoiceCard
            key={id}
            title={t(labelKey)}
            leading={
              <Icon
                name={SCENE_ICONS[id]}
                size={18}
                color={id === lockedSceneId ? "link" : "secondaryText"}
              />
            }
            isSelected={id === lockedSceneId}
            style={styles.halfWidth}
            onSelect={() => handleSelect(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  fullWidth: { width: "100%", minHeight: 66 },
  halfWidth: { flexBasis: "45%", flexGrow: 1, gap: 8, paddingEnd: 2 },
});
