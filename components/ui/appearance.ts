import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { DARK_COLORS, LIGHT_COLORS, type Colors } from "../../lib/theme";

const NARROW_WIDTH = 360;

/** True inside a screen that is dark whatever the system's appearance. */
export const AlwaysDarkContext = createContext(false);

/** Follows the app's language, which can differ from the system's. */
export const LayoutDirectionContext = createContext<"ltr" | "rtl">("ltr");

export function useIsDark(): boolean {
  const isAlwaysDark = useContext(AlwaysDarkContext);
  return useColorScheme() === "dark" || isAlwaysDark;
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

export function useLayoutDirection(): "ltr" | "rtl" {
  return useContext(LayoutDirectionContext);
}

/** True on the narrowest phones, which omit a few decorative details. */
export function useIsNarrow(): boolean {
  return useSafeAreaFrame().width < NARROW_WIDTH;
}
