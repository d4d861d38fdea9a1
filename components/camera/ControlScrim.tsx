import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { CameraLayout } from "../../lib/camera/cameraLayout";
import { FIXED_COLORS } from "../../lib/theme";

const { clearScrim, lightScrim } = FIXED_COLORS;

/** Darkens the frame behind the style row and the shutter row, if they overlap it. */
export function ControlScrim({
  layout: { frame, statusRow, styleRow },
}: {
  layout: CameraLayout;
}): ReactNode {
  if (styleRow.y >= frame.y + frame.height) return null;
  return (
    <LinearGradient
      colors={[clearScrim, lightScrim, lightScrim]}
      locations={[0, 0.4, 1]}
      style={[styles.scrim, { top: statusRow.y }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "none",
  },
});
