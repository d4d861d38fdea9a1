import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS } from "../../lib/theme";
import { useColors } from "./appearance";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.group, borderWidth: 1 },
});
