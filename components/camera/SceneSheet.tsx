import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getScene, SCENES, type SceneId } from "../../lib/catalog/scenes";
import { ChoiceCard, RadioMark } from "../ui/ChoiceCard";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";

interface SceneSheetProps {
  visible: boolean;
  detectedSceneId: SceneId;
  lockedSceneId: SceneId | null;
  /** Receives null for Automatic. */
  onSelect: (sceneId: SceneId | null) => void;
  onClose: () => void;
}

export function SceneSheet({
  visible,
  detectedSceneId,
  lockedSceneId,
  onSelect,
  onClose,
}: SceneSheetProps): ReactNode {
  const { t } = useTranslation();
  const isAutomatic = lockedSceneId === null;
  return (
    <Sheet title={t("scenePicker.title")} visible={visible} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        <ChoiceCard
          title={t("scenePicker.automatic")}
          subtitle={t("scenePicker.detected", {
            scene: t(getScene(detectedSceneId).labelKey),
          })}
          leading={<Icon name="sparkles" color="link" />}
          trailing={<RadioMark isSelected={isAutomatic} />}
          isSelected={isAutomatic}
          style={styles.fullWidth}
          onSelect={() => onSelect(null)}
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
            onSelect={() => onSelect(id)}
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
