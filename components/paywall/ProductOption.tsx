import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";

import type { Product } from "../../lib/billing/billing";
import { convertToLatinDigits } from "../../lib/localization/rightToLeftText";
import { RADIUS, TYPOGRAPHY } from "../../lib/theme";
import { useColors, useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Pill } from "../ui/Pill";
import { Radio } from "../ui/Radio";

/** Above one line of a price at `COMPACT_FONT_SCALE`, and below two lines of a name. */
const WRAPPED_TEXT_HEIGHT = 1.8 * TYPOGRAPHY.strongLabel.lineHeight;

interface ProductOptionProps {
  product: Product;
  discount: number | null;
  isRow: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
  onTextWrap: () => void;
}

export function ProductOption({
  product: { id, displayPrice },
  discount,
  isRow,
  isSelected,
  isDisabled,
  onSelect,
  onTextWrap,
}: ProductOptionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const priceVariant = useIsNarrow() || isRow ? "barTitle" : "subheadline";
  const selectionStyle = isSelected
    ? [
        styles.selectedOption,
        { borderColor: colors.accent, backgroundColor: colors.selectedFill },
      ]
    : { borderColor: colors.strongBorder, backgroundColor: colors.raisedCard };

  function detectWrap({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > WRAPPED_TEXT_HEIGHT) onTextWrap();
  }

  return (
    <Radio
      isSelected={isSelected}
      disabled={isDisabled}
      style={[
        styles.option,
        isRow ? styles.row : styles.column,
        selectionStyle,
      ]}
      onPress={onSelect}
    >
      <View style={isRow ? styles.rowName : styles.columnBlock}>
        <AppText
          variant="strongLabel"
          style={styles.measuredText}
          onLayout={detectWrap}
        >
          {t(`products.${id}`)}
        </AppText>
        {discount !== null && (
          <View style={!isRow && styles.columnBadge}>
            <Pill
              label={t("paywall.discount", { discount })}
              fill="buttonFill"
              isSmall
            />
          </View>
        )}
      </View>
      <View style={isRow ? styles.rowPrice : styles.columnBlock}>
        <AppText
          variant={priceVariant}
          style={styles.measuredText}
          onLayout={detectWrap}
        >
          {convertToLatinDigits(displayPrice)}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t(`paywall.periods.${id}`)}
        </AppText>
      </View>
    </Radio>
  );
}

const styles = StyleSheet.create({
  option: { padding: 4, borderWidth: 1, borderRadius: RADIUS.choice },
  selectedOption: { padding: 3, borderWidth: 2 },
  measuredText: { maxWidth: "100%" },
  column: { flex: 1, gap: 1, minHeight: 102 },
  columnBlock: { alignSelf: "stretch", alignItems: "center" },
  columnBadge: {
    position: "absolute",
    top: -29,
    insetInline: -20,
    alignItems: "center",
  },
  row: { flexDirection: "row", minHeight: 56 },
  rowName: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 2,
    paddingStart: 10,
    paddingVertical: 4,
  },
  rowPrice: { alignItems: "flex-end", maxWidth: "60%", paddingEnd: 10 },
});
