import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "../../lib/theme";
import { useColors } from "./appearance";
import { AppText } from "./AppText";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { label: "white", fill: "buttonFill", border: "buttonFill" },
  text: { label: "link", fill: "transparent", border: "transparent" },
  destructive: {
    label: "destructive",
    fill: "transparent",
    border: "destructive",
  },
} as const;

interface ButtonProps {
  label: string;
  variant?: "primary" | "text" | "destructive";
  isBusy?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  variant = "primary",
  isBusy = false,
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const variantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        variant !== "text" && styles.tallButton,
        {
          backgroundColor: colors[variantColors.fill],
          borderColor: colors[variantColors.border],
        },
      ]}
    >
      {isBusy ? (
        <Spinner color={variantColors.label} />
      ) : (
        <AppText variant="control" color={variantColors.label} isCentered>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "stretch",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  tallButton: { minHeight: 50 },
});
