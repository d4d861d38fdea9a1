import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import {
  COMPACT_FONT_SCALE,
  FONT_FAMILY,
  TYPOGRAPHY,
  type ColorName,
} from "../../lib/theme";
import { useColors, useLayoutDirection } from "./appearance";

const MAXIMUM_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Keeps the text on one line and limits its scale, for fixed-size controls. */
  isCompact?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const writingDirection = useLayoutDirection();
  return (
    <Text
      maxFontSizeMultiplier={
        isCompact ? COMPACT_FONT_SCALE : MAXIMUM_FONT_SCALE
      }
      numberOfLines={isCompact ? 1 : undefined}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], writingDirection },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontFamily: FONT_FAMILY },
  centered: { textAlign: "center" },
});
