import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS } from "../../lib/theme";
import { useColors } from "../ui/appearance";
import { Icon } from "../ui/Icon";

interface SelectionMarkProps {
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
}

export function SelectionMark({
  isSelected,
  style,
}: SelectionMarkProps): ReactNode {
  const backgroundColor = useColors().buttonFill;
  return (
    <View style={[styles.mark, style, isSelected && { backgroundColor }]}>
      {isSelected && <Icon name="checkmark" size={16} color="white" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
});
