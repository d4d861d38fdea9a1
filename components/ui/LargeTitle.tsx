import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

interface LargeTitleProps {
  title: string;
  /** The buttons after the title. */
  children?: ReactNode;
}

/** The header of a tab. */
export function LargeTitle({ title, children }: LargeTitleProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" isCompact adjustsFontSizeToFit>
        {title}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    minHeight: 56,
    paddingHorizontal: 16,
  },
  buttons: { flexDirection: "row", gap: 4 },
});
