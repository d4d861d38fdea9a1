import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED_COLORS } from "../../lib/theme";

const ONE_THIRD = "33.33%";

/** Divides a parent that centers its children into thirds. */
export function Grid(): ReactNode {
  return (
    <>
      <View testID="grid-band" style={[styles.band, styles.middleColumn]} />
      <View testID="grid-band" style={[styles.band, styles.middleRow]} />
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: "absolute", borderColor: FIXED_COLORS.outlineOverPhoto },
  middleColumn: {
    width: ONE_THIRD,
    height: "100%",
    borderLeftWidth: 0.7,
    borderRightWidth: 0.7,
  },
  middleRow: {
    width: "100%",
    height: ONE_THIRD,
    borderTopWidth: 0.7,
    borderBottomWidth: 0.7,
  },
});
