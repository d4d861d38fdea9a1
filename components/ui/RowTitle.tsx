import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

export interface RowTitleProps {
  title: string;
  badge?: ReactNode;
  subtitle?: string;
}

/** The text block of a card or a list row. It takes the row's free width. */
export function RowTitle({ title, badge, subtitle }: RowTitleProps): ReactNode {
  return (
    <View style={styles.block}>
      <View style={styles.titleLine}>
        <AppText variant="control">{title}</AppText>
        {badge}
      </View>
      {subtitle !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
});
