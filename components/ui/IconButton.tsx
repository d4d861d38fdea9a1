import type { ReactNode } from "react";

import { MINIMUM_TOUCH_SIZE, RADIUS, type ColorName } from "../../lib/theme";
import { useColors } from "./appearance";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import { useSinglePress } from "./useSinglePress";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  onPress: () => void;
}

/** A round button. Its default colors are those of a control over a photo. */
export function IconButton({
  icon,
  label,
  color = "white",
  fill = "controlOverPhoto",
  style,
  onPress,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const backgroundColor = useColors()[fill];
  const handlePress = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={label}
      style={[
        {
          width: MINIMUM_TOUCH_SIZE,
          borderRadius: RADIUS.pill,
          backgroundColor,
        },
        style,
      ]}
      onPress={handlePress}
      {...touchableProps}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}
