import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { DISABLED_OPACITY, RADIUS } from "../../lib/theme";
import { useColors } from "./appearance";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";
import { useSinglePress } from "./useSinglePress";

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
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isBusy = false,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const handlePress = useSinglePress(onPress);
  const variantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        variant !== "text" && styles.tallButton,
        isDisabled && styles.buttonDisabled,
        {
          backgroundColor: colors[variantColors.fill],
          borderColor: colors[variantColors.border],
        },
      ]}
    >
      {isBusy ? (
        <Spinner color={variantColors.label} />
      ) : (
        <>
          {icon && <Icon name={icon} color={variantColors.label} />}
          <AppText variant="control" color={variantColors.label} isCentered>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignSelf: "stretch",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  tallButton: { minHeight: 50 },
  buttonDisabled: { opacity: DISABLED_OPACITY },
});
