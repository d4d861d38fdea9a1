import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { DISABLED_OPACITY, type Tint } from "../../lib/theme";
import { useColors, useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { RowTitle, type RowTitleProps } from "../ui/RowTitle";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

interface RowLabelProps extends RowTitleProps {
  icon: IconName;
  tint?: Tint;
}

function RowLabel({ icon, tint, ...titleProps }: RowLabelProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <>
      {!isNarrow && <IconTile icon={icon} tint={tint} />}
      <RowTitle {...titleProps} />
    </>
  );
}

interface ActionRowProps extends RowLabelProps {
  value?: string;
  /** "open-outline" if the row leaves the app, and null if it opens nothing. */
  trailingIcon?: IconName | null;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionRow({
  value,
  trailingIcon = "chevron-forward",
  isBusy = false,
  isDisabled = false,
  onPress,
  ...labelProps
}: ActionRowProps): ReactNode {
  const handlePress = useSinglePress(onPress);
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      style={[styles.row, isDisabled && styles.rowDisabled]}
      onPress={handlePress}
    >
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <AppText color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      )}
      {isBusy && <Spinner />}
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color="secondaryText" />
      )}
    </Touchable>
  );
}

interface ToggleRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a large target and one label. */
export function ToggleRow({
  isOn,
  onChange,
  ...labelProps
}: ToggleRowProps): ReactNode {
  const { strongBorder, switchTrack, white } = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      style={styles.row}
      onPress={() => onChange(!isOn)}
    >
      <RowLabel {...labelProps} />
      <View aria-hidden>
        <Switch
          value={isOn}
          trackColor={{ false: strongBorder, true: switchTrack }}
          thumbColor={white}
          ios_backgroundColor={strongBorder}
          onValueChange={onChange}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: 12,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  rowDisabled: { opacity: DISABLED_OPACITY },
  value: { maxWidth: "40%" },
});
