import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SHADOW } from "../../lib/theme";
import { useColors } from "./appearance";

interface CardProps extends ViewProps {
  /** Adds a shadow and a stronger border, for a card that overlaps other content. */
  isFloating?: boolean;
}

export function Card({
  isFloating = false,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        isFloating
          ? {
              backgroundColor: colors.raisedCard,
              borderColor: colors.strongBorder,
              boxShadow: SHADOW,
            }
          : { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.group, borderWidth: 1 },
});
