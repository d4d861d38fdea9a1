import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import type { Rect } from "../../lib/imaging/aspectRatio";

/** Fills a rectangle of `CameraLayout`. Touches beside its children pass through. */
export function PositionedView({
  rect: { x, y, width, height },
  style,
  ...viewProps
}: ViewProps & { rect: Rect }): ReactNode {
  // A right-to-left layout mirrors `left`, but not a transform.
  const translateX = x + (width - useSafeAreaFrame().width) / 2;
  return (
    <View
      style={[
        styles.view,
        { top: y, width, height, transform: [{ translateX }] },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    position: "absolute",
    alignSelf: "center",
    pointerEvents: "box-none",
  },
});
