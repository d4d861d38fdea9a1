import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { getActiveStyle } from "../../lib/camera/sceneSelector";
import { isShutterBusy } from "../../lib/camera/shutterController";
import { THUMBNAIL_COUNT } from "../../lib/camera/viewfinderState";
import type { Style } from "../../lib/catalog/styles";
import { FIXED_COLORS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { StylePicker } from "../styledPhoto/StylePicker";
import { useStylePickerLayout } from "../styledPhoto/useStylePickerLayout";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { CameraBackdrop } from "./CameraBackdrop";
import { CameraFaultPanel } from "./CameraFaultPanel";
import { CameraStatusRow } from "./CameraStatusRow";
import { CameraTopBar } from "./CameraTopBar";
import { ImportButton } from "./ImportButton";
import { LatestPhotoButton } from "./LatestPhotoButton";
import { LiveImage } from "./LiveImage";
import { ShutterButton } from "./ShutterButton";
import type { CameraControls } from "./useCameraControls";
import { useCameraLayout } from "./useCameraLayout";
import { useLiveCamera } from "./useLiveCamera";
import { useShutter } from "./useShutter";
import { ViewfinderFrame } from "./ViewfinderFrame";

export function CameraView({
  controls,
  onRetry,
}: {
  controls: CameraControls;
  onRetry: () => void;
}): ReactNode {
  const { sceneSelector, shutterController } = useAppCore();
  const { frameSize, controlsHeight, tabBarHeight, overlapsFrame } =
    useCameraLayout();
  const { cellSize } = useStylePickerLayout();
  const style = useStore(sceneSelector.state, getActiveStyle);
  const isBusy = useStore(shutterController.state, isShutterBusy);
  const camera = useLiveCamera(controls, frameSize);
  useShutter(camera, controls, false);

  if (camera.fault !== null)
    return <CameraFaultPanel fault={camera.fault} onRetry={onRetry} />;

  function renderThumbnail({ order, sceneId }: Style): ReactNode {
    if (camera.previewMode !== "styled")
      return <Icon name={SCENE_ICONS[sceneId]} color="secondaryOverPhoto" />;
    return (
      <LiveImage
        image={camera.viewfinder.thumbnails}
        width={cellSize.width}
        height={cellSize.width}
        cellIndex={order - 1}
        cellCount={THUMBNAIL_COUNT}
      />
    );
  }

  return (
    <>
      {camera.previewMode === "styled" && (
        <CameraBackdrop image={camera.viewfinder.backdrop} />
      )}
      <View style={styles.content}>
        <View style={StyleSheet.absoluteFill}>
          <ViewfinderFrame
            camera={camera}
            size={frameSize}
            zoom={controls.zoom}
          />
        </View>
        {overlapsFrame && (
          <LinearGradient
            colors={[
              FIXED_COLORS.clearScrim,
              FIXED_COLORS.scrim,
              FIXED_COLORS.strongScrim,
            ]}
            locations={[0, 0.3, 1]}
            style={[styles.scrim, { height: controlsHeight + 16 }]}
          />
        )}
        <CameraTopBar
          camera={camera}
          controls={controls}
          isShutterBusy={isBusy}
        />
        <CameraStatusRow camera={camera} zoom={controls.zoom} />
        <View
          style={[
            styles.controls,
            { height: controlsHeight, paddingBottom: tabBarHeight },
          ]}
        >
          <StylePicker
            selectedStyle={style}
            thumbnails={renderThumbnail}
            onSelect={sceneSelector.chooseStyle}
          />
          <View style={styles.shutterRow}>
            <LatestPhotoButton />
            <ShutterButton isDisabled={!camera.canCapture} />
            <ImportButton />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  scrim: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "none",
  },
  controls: {
    justifyContent: "space-evenly",
    paddingTop: 4,
    pointerEvents: "box-none",
  },
  shutterRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: "11%",
  },
});
