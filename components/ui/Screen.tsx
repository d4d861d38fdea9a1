import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DARK_COLORS, LIGHT_COLORS } from "../../lib/theme";
import { AlwaysDarkContext, useIsDark } from "./appearance";

interface ScreenProps {
  isAlwaysDark?: boolean;
  /** The edges at which the content stays clear of the system's bars. */
  safeEdges?: ("top" | "bottom")[];
  children: ReactNode;
}

export function Screen({
  isAlwaysDark = false,
  safeEdges = ["top"],
  children,
}: ScreenProps): ReactNode {
  const isDark = useIsDark() || isAlwaysDark;
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: (isDark ? DARK_COLORS : LIGHT_COLORS).page,
    paddingTop: safeEdges.includes("top") ? insets.top : 0,
    paddingBottom: safeEdges.includes("bottom")
      ? Math.max(insets.bottom, 12)
      : 0,
  };
  return (
    <AlwaysDarkContext value={isAlwaysDark}>
      {isFocused && <StatusBar style={isDark ? "light" : "dark"} />}
      <View style={[styles.screen, screenStyle]}>{children}</View>
    </AlwaysDarkContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});
