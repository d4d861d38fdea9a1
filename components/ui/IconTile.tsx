import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tint } from "../../lib/theme";
import { useColors } from "./appearance";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tint?: Tint;
  size?: number;
}

export function IconTile({
  icon,
  tint = "link",
  size = 36,
}: IconTileProps): ReactNode {
  const backgroundColor = useColors()[`${tint}Fill`];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
