import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { SCENES, type SceneId } from "../../lib/catalog/scenes";
import { DARK_COLORS, RADIUS } from "../../lib/theme";
import { useLayoutDirection } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

interface SceneTabsProps {
  selectedSceneId: SceneId;
  suggestedSceneId: SceneId;
  onSelect: (sceneId: SceneId) => void;
}

/** All eight scenes in a row that keeps the selected one centered. */
export function SceneTabs({
  selectedSceneId,
  suggestedSceneId,
  onSelect,
}: SceneTabsProps): ReactNode {
  const { t } = useTranslation();
  const direction = useLayoutDirection();
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [centers, setCenters] = useState<Partial<Record<SceneId, number>>>({});
  const selectedCenter = centers[selectedSceneId] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - width / 2),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedCenter, width]);

  // The platforms disagree on the origin of a right-to-left scroll offset, so the
  // view always scrolls from the left and only the order of its tabs is mirrored.
  const scenes = direction === "rtl" ? [...SCENES].reverse() : SCENES;
  return (
    <View
      role="radiogroup"
      aria-label={t("scenePicker.title")}
      style={{ direction: "ltr" }}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {scenes.map(({ id, labelKey }) => {
          const isSelected = id === selectedSceneId;
          const isSuggested = id === suggestedSceneId;
          const color = isSelected ? "textOnWhite" : "secondaryOverPhoto";
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              aria-label={
                isSuggested
                  ? t("scenePicker.suggestedScene", { scene: t(labelKey) })
                  : t(labelKey)
              }
              onLayout={({ nativeEvent: { layout } }) =>
                setCenters((previous) => ({
                  ...previous,
                  [id]: layout.x + layout.width / 2,
                }))
              }
              onPress={() => onSelect(id)}
            >
              <View
                style={[
                  styles.tab,
                  isSelected && styles.tabSelected,
                  { direction },
                ]}
              >
                <Icon name={SCENE_ICONS[id]} size={15} color={color} />
                <AppText variant="label" color={color} isCompact>
                  {t(labelKey)}
                </AppText>
                {isSuggested && (
                  <Icon name="sparkles" size={13} color={color} />
                )}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: 16 },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    height: 38,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.card,
  },
  tabSelected: { backgroundColor: DARK_COLORS.white },
});
