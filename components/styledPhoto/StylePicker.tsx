import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getSceneStyles, type Style } from "../../lib/catalog/styles";
import { isStyleLocked } from "../../lib/plan/planRules";
import { DARK_COLORS, FIXED_COLORS, RADIUS } from "../../lib/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { PopIn } from "../ui/PopIn";
import { Radio } from "../ui/Radio";
import { usePlan } from "../usePlan";
import {
  STYLE_CELL_RADIUS,
  useStylePickerLayout,
} from "./useStylePickerLayout";

const RING_OUTSET = 4;
const SCRIM_COLORS = [
  FIXED_COLORS.clearScrim,
  FIXED_COLORS.scrim,
  FIXED_COLORS.scrim,
] as const;

interface StylePickerProps {
  selectedStyle: Style;
  /** A layer behind the cells that draws into the `cellRects` of `useStylePickerLayout`. */
  thumbnails: ReactNode;
  isDisabled?: boolean;
  onSelect: (style: Style) => void;
}

/** The three styles of the selected style's scene. Locked ones can be selected too. */
export function StylePicker({
  selectedStyle,
  thumbnails,
  isDisabled = false,
  onSelect,
}: StylePickerProps): ReactNode {
  const { t } = useTranslation();
  const { status } = usePlan();
  const { rowSize, cellSize } = useStylePickerLayout();
  const sceneStyles = getSceneStyles(selectedStyle.sceneId);

  return (
    <View
      role="radiogroup"
      aria-label={t("stylePicker.title")}
      style={[styles.row, rowSize]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.row]}>
        {sceneStyles.map(({ order }) => (
          <View key={order} style={[styles.cellBackground, cellSize]} />
        ))}
        <View style={StyleSheet.absoluteFill}>{thumbnails}</View>
      </View>
      {sceneStyles.map((style) => {
        const isSelected = style.id === selectedStyle.id;
        const isLocked = isStyleLocked(style, status);
        const name = t(style.labelKey);
        return (
          // Keyed by order, so that a scene change does not cancel a press.
          <Radio
            key={style.order}
            aria-label={
              isLocked ? t("stylePicker.lockedStyle", { style: name }) : name
            }
            isSelected={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(style)}
          >
            <View style={[styles.cell, cellSize]}>
              <LinearGradient colors={SCRIM_COLORS} style={styles.scrim}>
                <PopIn key={style.id} initialScale={1}>
                  <AppText
                    variant="strongCaption"
                    color="white"
                    isCentered
                    isCompact
                  >
                    {name}
                  </AppText>
                </PopIn>
              </LinearGradient>
              {isLocked && (
                <View style={styles.lockBadge}>
                  <Icon name="lock-closed" size={11} color="white" />
                </View>
              )}
            </View>
            <View style={isSelected ? styles.ring : styles.outline} />
          </Radio>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignSelf: "center",
    justifyContent: "space-between",
  },
  cellBackground: {
    borderRadius: STYLE_CELL_RADIUS,
    backgroundColor: DARK_COLORS.raisedCard,
    // Separates a thumbnail from the same image in the viewfinder behind it.
    boxShadow: `0 0 0 2px ${FIXED_COLORS.scrim}`,
  },
  cell: {
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: STYLE_CELL_RADIUS,
  },
  scrim: { paddingHorizontal: 4, paddingTop: 9, paddingBottom: 3 },
  lockBadge: {
    position: "absolute",
    top: 6,
    end: 6,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: STYLE_CELL_RADIUS,
    borderWidth: 1,
    borderColor: FIXED_COLORS.faintWhite,
  },
  ring: {
    position: "absolute",
    inset: -RING_OUTSET,
    borderRadius: STYLE_CELL_RADIUS + RING_OUTSET,
    borderWidth: 2,
    borderColor: FIXED_COLORS.white,
  },
});
