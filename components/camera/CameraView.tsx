import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { getShutterStatus } from "../../lib/camera/shutterController";
import { useAppCore } from "../AppCoreContext";
import { usePhotoImport } from "../restyle/usePhotoImport";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { CameraBackdrop } from "./CameraBackdrop";
import { CameraCaptions } from "./CameraCaptions";
import { CameraFaultPanel } from "./CameraFaultPanel";
import { CameraOptionsSheet } from "./CameraOptionsSheet";
import { CameraStatusRow } from "./CameraStatusRow";
import { CameraStyleRow } from "./CameraStyleRow";
import { CameraTopBar } from "./CameraTopBar";
import { ControlScrim } from "./ControlScrim";
import { Countdown } from "./Countdown";
import { SceneSheet } from "./SceneSheet";
import { ShutterRow } from "./ShutterRow";
import { DeviceOrientationContext } from "./UprightView";
import type { CameraControls } from "./useCameraControls";
import { useCameraLayout } from "./useCameraLayout";
import { useLiveCamera } from "./useLiveCamera";
import { useShutter } from "./useShutter";
import { ViewfinderFrame } from "./ViewfinderFrame";

interface CameraViewProps {
  controls: CameraControls;
  /** Must mount a new `CameraView`, which opens a new session. */
  onRetry: () => void;
}

export function CameraView({ controls, onRetry }: CameraViewProps): ReactNode {
  const { shutterController } = useAppCore();
  const camera = useLiveCamera(controls);
  const layout = useCameraLayout(camera.deviceOrientation);
  const photoImport = usePhotoImport();
  const [openSheet, setOpenSheet] = useState<"scenes" | "options" | null>(null);
  const isCountingDown = useStore(
    shutterController.state,
    (state) => getShutterStatus(state) === "countdown",
  );
  useShutter(camera, controls, openSheet !== null || photoImport.isPicking);
  // A sheet is a modal, which would cover a Paywall that opens after a slow capture.
  useFocusEffect(useCallback(() => () => setOpenSheet(null), []));

  if (camera.fault !== null)
    return <CameraFaultPanel fault={camera.fault} onRetry={onRetry} />;

  return (
    <DeviceOrientationContext value={camera.deviceOrientation}>
      {camera.previewMode === "styled" && (
        <CameraBackdrop image={camera.viewfinder.backdrop} />
      )}
      <DoubleTapGuard layoutKey={isCountingDown} style={styles.content}>
        <ViewfinderFrame
          camera={camera}
          rect={layout.frame}
          zoom={controls.zoom}
          isCountingDown={isCountingDown}
        />
        <ControlScrim layout={layout} />
        <View
          collapsable={false}
          style={[styles.controls, isCountingDown && styles.controlsHidden]}
        >
          <CameraTopBar
            rect={layout.topBar}
            timerSeconds={controls.timerSeconds}
            isSceneDeferred={camera.isSceneDeferred}
            onOpenScenes={() => setOpenSheet("scenes")}
            onOpenOptions={() => setOpenSheet("options")}
          />
          <CameraCaptions camera={camera} layout={layout} />
          <CameraStatusRow
            layout={layout}
            session={camera.session}
            zoom={controls.zoom}
          />
          <CameraStyleRow camera={camera} rect={layout.styleRow} />
        </View>
        {isCountingDown && <Countdown layout={layout} />}
        <ShutterRow
          camera={camera}
          controls={controls}
          layout={layout}
          photoImport={photoImport}
          isCountingDown={isCountingDown}
        />
      </DoubleTapGuard>
      <SceneSheet
        visible={openSheet === "scenes"}
        onClose={() => setOpenSheet(null)}
      />
      <CameraOptionsSheet
        controls={controls}
        visible={openSheet === "options"}
        onClose={() => setOpenSheet(null)}
      />
    </DeviceOrientationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  controls: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  // Unmounting would recreate the style row's canvas just as the timer fires.
  controlsHidden: { opacity: 0 },
});
