import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS } from "../../lib/theme";
import { useColors } from "./appearance";
import { Icon } from "./Icon";
import { RowTitle, type RowTitleProps } from "./RowTitle";
import { Touchable } from "./Touchable";

interface ChoiceCardProps extends RowTitleProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onSelect: () => void;
}

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="link" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="secondaryText" />
  );
}

export function ChoiceCard({
  leading,
  trailing,
  isSelected,
  style,
  onSelect,
  ...titleProps
}: ChoiceCardProps): ReactNode {
  const colors = useColors();
  const cardColors = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.selectedFill }
    : { borderColor: colors.strongBorder, backgroundColor: colors.raisedCard };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, cardColors, style]}
      onPress={onSelect}
    >
      {leading}
      <RowTitle {...titleProps} />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.choice,
    borderWidth: 1,
  },
  trailing: { maxWidth: "45%" },
});
