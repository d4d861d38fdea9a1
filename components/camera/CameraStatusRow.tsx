import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import type { CameraSession } from "../../lib/camera/camera";
import type { CameraLayout } from "../../lib/camera/cameraLayout";
import { CaptureCounter } from "./CaptureCounter";
import { PositionedView } from "./PositionedView";
import { ZoomButtons } from "./ZoomButtons";

interface CameraStatusRowProps {
  layout: CameraLayout;
  session: CameraSession;
  zoom: SharedValue<number>;
}

/** The remaining-captures counter and the zoom buttons. */
export function CameraStatusRow({
  layout: { statusRow, counterPosition },
  session,
  zoom,
}: CameraStatusRowProps): ReactNode {
  return (
    <PositionedView rect={statusRow} style={[styles.row, { direction: "ltr" }]}>
      <View style={styles.leftSide}>
        {counterPosition === "left" && <CaptureCounter />}
      </View>
      <ZoomButtons session={session} zoom={zoom} />
      <View style={styles.rightSide}>
        {counterPosition === "right" && <CaptureCounter />}
      </View>
    </PositionedView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  leftSide: { flex: 1, alignItems: "flex-start", pointerEvents: "none" },
  rightSide: { flex: 1, alignItems: "flex-end", pointerEvents: "none" },
});
