import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Spinner } from "./Spinner";

export function LoadingPanel({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.panel}>
      <Spinner />
      <AppText variant="label" color="secondaryText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    padding: 24,
  },
});
