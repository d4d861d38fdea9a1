import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DISABLED_OPACITY, DARK_COLORS, RADIUS } from "../../lib/theme";
import { useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

interface OptionButtonProps {
  label: string;
  /** Shown instead of `label`. */
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A capsule as high as the track of a `SegmentedControl`. */
export function OptionButton({
  label,
  icon,
  isBusy = false,
  isDisabled = false,
  onPress,
}: OptionButtonProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      style={[!icon && styles.flexible, isDisabled && styles.disabled]}
      onPress={useSinglePress(onPress)}
    >
      <View style={styles.capsule}>
        {icon ? (
          <Icon name={icon} size={18} />
        ) : (
          <AppText
            variant={isNarrow ? "pill" : "strongCaption"}
            isCentered
            isCompact
            numberOfLines={2}
            style={[styles.label, isBusy && styles.labelHidden]}
          >
            {label}
          </AppText>
        )}
        {isBusy && (
          <View style={styles.spinner}>
            <Spinner color="text" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  flexible: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 200,
    alignItems: "stretch",
  },
  disabled: { opacity: DISABLED_OPACITY },
  capsule: {
    minWidth: 36,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.controlFill,
  },
  label: { maxWidth: "100%", paddingHorizontal: 10, lineHeight: 15 },
  labelHidden: { opacity: 0 },
  spinner: { position: "absolute" },
});
