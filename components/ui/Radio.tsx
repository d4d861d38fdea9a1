import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";

import { Touchable, type TouchableProps } from "./Touchable";

export interface RadioOption<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export interface RadioGroupProps<Value, Option = RadioOption<Value>> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option[];
  selectedValue: Value;
  isDisabled?: boolean;
  onSelect: (value: Value) => void;
}

interface RadioProps extends TouchableProps {
  isSelected: boolean;
  onPress: () => void;
}

/** An unstyled option of a radio group, with haptic feedback when it is selected. */
export function Radio({
  isSelected,
  onPress,
  ...touchableProps
}: RadioProps): ReactNode {
  function handlePress(): void {
    if (!isSelected) void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      {...touchableProps}
    />
  );
}
