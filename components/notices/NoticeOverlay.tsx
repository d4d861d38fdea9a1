import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NoticeToast } from "./NoticeToast";
import { SaveFailureCard } from "./SaveFailureCard";

/** Clears the top row of controls on every screen. */
const TOP_OFFSET = 78;

export function NoticeOverlay(): ReactNode {
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  return (
    <View style={[styles.overlay, { top }]}>
      <SaveFailureCard />
      <NoticeToast />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: 16,
    right: 16,
    gap: 8,
    pointerEvents: "box-none",
  },
});
