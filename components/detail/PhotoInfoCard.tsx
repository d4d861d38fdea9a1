import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getScene } from "../../lib/catalog/scenes";
import { getStyle } from "../../lib/catalog/styles";
import type { Photo } from "../../lib/photos/photo";
import { DARK_COLORS, RADIUS } from "../../lib/theme";
import { useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Touchable } from "../ui/Touchable";

const VIEW_MODES = [
  { isComparison: false, icon: "image-outline", labelKey: "detail.showStyled" },
  { isComparison: true, icon: "contrast", labelKey: "detail.showComparison" },
] as const;

interface PhotoInfoCardProps {
  photo: Photo;
  isComparing: boolean;
  onComparingChange: (isComparing: boolean) => void;
  /** The screen reader's alternative to swiping between photos. */
  onStep: (indexDelta: number) => void;
}

export function PhotoInfoCard({
  photo,
  isComparing,
  onComparingChange,
  onStep,
}: PhotoInfoCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const details = [`${photo.width} × ${photo.height}`];
  if (photo.originalPath !== null) details.push(t("detail.originalKept"));

  return (
    <Card style={styles.card}>
      {!isNarrow && <IconTile icon={SCENE_ICONS[photo.sceneId]} />}
      <View
        accessible
        accessibilityActions={[
          { name: "newer", label: t("detail.newerPhoto") },
          { name: "older", label: t("detail.olderPhoto") },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === "older" ? 1 : -1)
        }
        style={styles.texts}
      >
        <AppText
          variant="control"
          isCompact
          numberOfLines={2}
        >{`${t(getScene(photo.sceneId).labelKey)} · ${t(getStyle(photo.styleId).labelKey)}`}</AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          isCompact
          numberOfLines={2}
        >
          {details.join(" · ")}
        </AppText>
      </View>
      <View role="radiogroup" style={styles.modes}>
        {VIEW_MODES.map(({ isComparison, icon, labelKey }) => {
          const isSelected = isComparison === isComparing;
          return (
            <Touchable
              key={icon}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(labelKey)}
              onPress={() => onComparingChange(isComparison)}
            >
              <View style={[styles.mode, isSelected && styles.modeSelected]}>
                <Icon
                  name={icon}
                  size={18}
                  color={isSelected ? "text" : "secondaryText"}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: 12,
    marginTop: 16,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  modes: {
    flexDirection: "row",
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.page,
  },
  mode: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.button - 3,
  },
  modeSelected: { backgroundColor: DARK_COLORS.strongBorder },
});
