import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import type { Tint } from "../../lib/theme";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { RowTitle, type RowTitleProps } from "../ui/RowTitle";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

interface RowProps extends RowTitleProps {
  icon: IconName;
  tint?: Tint;
}

interface ActionRowProps extends RowProps {
  value?: string;
  /** Whether the row leaves the app. */
  isExternal?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionRow({
  icon,
  tint,
  value,
  isExternal = false,
  isBusy = false,
  onPress,
  ...titleProps
}: ActionRowProps): ReactNode {
  const handlePress = useSinglePress(onPress);
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.row}
      onPress={handlePress}
    >
      <IconTile icon={icon} tint={tint} />
      <RowTitle {...titleProps} />
      {value !== undefined && (
        <AppText color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      )}
      {isBusy ? (
        <Spinner />
      ) : (
        <Icon
          name={isExternal ? "open-outline" : "chevron-forward"}
          size={18}
          color="secondaryText"
        />
      )}
    </Touchable>
  );
}

interface ToggleRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a large target and one label. */
export function ToggleRow({
  icon,
  tint,
  isOn,
  onChange,
  ...titleProps
}: ToggleRowProps): ReactNode {
  const { strongBorder, switchTrack, white } = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      style={styles.row}
      onPress={() => onChange(!isOn)}
    >
      <IconTile icon={icon} tint={tint} />
      <RowTitle {...titleProps} />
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
  value: { maxWidth: "40%" },
});
