import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Size } from "../../lib/imaging/size";

interface MeasuredViewProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Takes the free space and passes its size, which is 0 until the first layout. */
export function MeasuredView({
  style,
  children,
}: MeasuredViewProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      style={[styles.view, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: "center", justifyContent: "center" },
});
