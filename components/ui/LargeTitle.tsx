import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

/** The header of a tab. */
export function LargeTitle({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" isCompact>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText color="secondaryText" isCompact>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 12,
  },
});
