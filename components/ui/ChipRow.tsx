import { useCallback, useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { RADIUS } from "../../lib/theme";
import { useColors, useLayoutDirection } from "./appearance";
import { AppText } from "./AppText";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { Icon, type IconName } from "./Icon";
import { Radio, type RadioGroupProps, type RadioOption } from "./Radio";

interface ChipOption<Value> extends RadioOption<Value> {
  icon?: IconName;
  isSuggested?: boolean;
}

interface ChipProps {
  option: ChipOption<unknown>;
  isSelected: boolean;
}

function Chip({ option, isSelected }: ChipProps): ReactNode {
  const colors = useColors();
  const direction = useLayoutDirection();
  const color = isSelected ? "invertedText" : "text";
  const chipColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.chipFill, borderColor: colors.chipBorder };
  return (
    <View style={[styles.chip, chipColors, { direction }]}>
      {option.icon && <Icon name={option.icon} size={15} color={color} />}
      <AppText variant="strongLabel" color={color} isCompact>
        {option.label}
      </AppText>
      {option.isSuggested && <Icon name="sparkles" size={12} color={color} />}
    </View>
  );
}

/** A screen-wide row that centers the selected chip, which does not call `onSelect`. */
export function ChipRow<Value>({
  label,
  options,
  selectedValue,
  isDisabled = false,
  onSelect,
}: RadioGroupProps<Value, ChipOption<Value>>): ReactNode {
  const { t } = useTranslation();
  const direction = useLayoutDirection();
  const screenWidth = useSafeAreaFrame().width;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const selectedChipRef = useRef<View>(null);
  const previousValueRef = useRef(selectedValue);

  const centerSelection = useCallback(
    (animated: boolean) =>
      selectedChipRef.current?.measureLayout(rowRef.current!, (x, _y, width) =>
        scrollViewRef.current?.scrollTo({
          x: Math.max(0, x + (width - screenWidth) / 2),
          animated,
        }),
      ),
    [screenWidth],
  );
  useEffect(() => {
    // On mount, an animated scroll would add to that of `onContentSizeChange`.
    if (previousValueRef.current !== selectedValue)
      centerSelection(!isMotionReduced);
    previousValueRef.current = selectedValue;
  }, [centerSelection, isMotionReduced, selectedValue]);

  // The platforms disagree on the origin of a right-to-left scroll offset, so the
  // view always scrolls from the left and only the order of its chips is mirrored.
  return (
    <DoubleTapGuard
      layoutKey={selectedValue}
      role="radiogroup"
      aria-label={label}
      style={{ direction: "ltr" }}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => centerSelection(false)}
      >
        <View
          ref={rowRef}
          style={[styles.row, direction === "rtl" && styles.rowReversed]}
        >
          {options.map((option) => {
            const isSelected = option.value === selectedValue;
            const name = option.accessibilityLabel ?? option.label;
            return (
              <Radio
                key={String(option.value)}
                ref={isSelected ? selectedChipRef : null}
                aria-label={
                  option.isSuggested
                    ? t("scenePicker.suggestedScene", { scene: name })
                    : name
                }
                isSelected={isSelected}
                disabled={isDisabled}
                onPress={() => {
                  if (!isSelected) onSelect(option.value);
                }}
              >
                <Chip option={option} isSelected={isSelected} />
              </Radio>
            );
          })}
        </View>
      </ScrollView>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: "row", gap: 8, paddingHorizontal: 16 },
  rowReversed: { flexDirection: "row-reverse" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    height: 36,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
