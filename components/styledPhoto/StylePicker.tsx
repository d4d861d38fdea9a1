import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getSceneStyles, type Style } from "../../lib/catalog/styles";
import { DARK_COLORS, RADIUS } from "../../lib/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { usePlan } from "../usePlan";

export const STYLE_THUMBNAIL_SIZE = 56;

interface StylePickerProps {
  selectedStyle: Style;
  renderThumbnail: (style: Style) => ReactNode;
  onSelect: (style: Style) => void;
}

/** The three styles of the selected style's scene. Locked ones can be selected too. */
export function StylePicker({
  selectedStyle,
  renderThumbnail,
  onSelect,
}: StylePickerProps): ReactNode {
  const { t } = useTranslation();
  const { isPro } = usePlan();

  function handleSelect(style: Style): void {
    void selectionAsync();
    onSelect(style);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t("stylePicker.title")}
      style={styles.row}
    >
      {getSceneStyles(selectedStyle.sceneId).map((style) => {
        const isSelected = style.id === selectedStyle.id;
        const isLocked = !isPro && !style.isFree;
        const name = t(style.labelKey);
        return (
          // Keyed by order, so that a scene change does not remount the thumbnails.
          <Touchable
            key={style.order}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              isLocked ? t("stylePicker.lockedStyle", { style: name }) : name
            }
            style={styles.option}
            onPress={() => handleSelect(style)}
          >
            <View
              aria-hidden
              style={[styles.ring, isSelected && styles.ringSelected]}
            >
              <View style={styles.thumbnail}>{renderThumbnail(style)}</View>
              {isLocked && (
                <View style={styles.lockBadge}>
                  <Icon name="lock-closed" size={10} color="white" />
                </View>
              )}
            </View>
            <AppText
              variant={isSelected ? "strongCaption" : "caption"}
              color={isSelected ? "white" : "secondaryOverPhoto"}
              isCompact
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  option: { width: 88, gap: 2 },
  ring: {
    padding: 2,
    borderRadius: RADIUS.group,
    borderWidth: 2,
    borderColor: DARK_COLORS.transparent,
  },
  ringSelected: { borderColor: DARK_COLORS.white },
  thumbnail: {
    width: STYLE_THUMBNAIL_SIZE,
    height: STYLE_THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.faintWhite,
  },
  lockBadge: {
    position: "absolute",
    top: -3,
    end: -3,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: DARK_COLORS.outlineOverPhoto,
    backgroundColor: DARK_COLORS.card,
  },
});
