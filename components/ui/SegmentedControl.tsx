import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { MINIMUM_TOUCH_SIZE, RADIUS } from "../../lib/theme";
import { useColors } from "./appearance";
import { AppText } from "./AppText";
import { Radio, type RadioGroupProps } from "./Radio";

const THUMB_HEIGHT = 30;
const TRACK_PADDING = 3;
/** The part of the touch targets that lies outside the track. */
const TRACK_INSET = (MINIMUM_TOUCH_SIZE - THUMB_HEIGHT) / 2 - TRACK_PADDING;

interface SegmentedControlProps<Value> extends RadioGroupProps<Value> {
  /** Round segments on a dark track, for numbers over a photo. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Wraps the text element of each segment. */
  renderLabel?: (text: ReactNode) => ReactNode;
}

/** Fits its labels unless `style` widens it. The selected segment calls `onSelect` too. */
export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  isCompact = false,
  isDisabled = false,
  style,
  renderLabel = (text) => text,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const trackColor = isCompact ? colors.controlOverPhoto : colors.controlFill;
  const labelColor = isCompact ? "white" : "text";
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isCompact && styles.rowCompact, style]}
    >
      <View
        style={[
          styles.track,
          isCompact && styles.trackCompact,
          { backgroundColor: trackColor },
        ]}
      />
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Radio
            key={String(option.value)}
            aria-label={option.accessibilityLabel ?? option.label}
            isSelected={isSelected}
            disabled={isDisabled}
            style={!isCompact && styles.segment}
            onPress={() => onSelect(option.value)}
          >
            <View
              style={[
                styles.thumb,
                isCompact && styles.thumbCompact,
                {
                  backgroundColor: isSelected
                    ? colors.white
                    : colors.transparent,
                },
              ]}
            >
              {renderLabel(
                <AppText
                  variant={isCompact ? "pill" : "strongCaption"}
                  color={isSelected ? "textOnWhite" : labelColor}
                  isCentered
                  isCompact
                  style={isCompact && styles.labelCompact}
                >
                  {option.label}
                </AppText>,
              )}
            </View>
          </Radio>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: TRACK_PADDING },
  rowCompact: { paddingHorizontal: 0 },
  track: {
    position: "absolute",
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
  },
  trackCompact: { left: TRACK_INSET, right: TRACK_INSET },
  segment: { flexGrow: 1, flexShrink: 1, alignItems: "stretch" },
  thumb: {
    height: THUMB_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
  thumbCompact: { minWidth: THUMB_HEIGHT, paddingHorizontal: 5 },
  // In right-to-left text, ".5" would be displayed as "5.".
  labelCompact: { writingDirection: "ltr" },
});
