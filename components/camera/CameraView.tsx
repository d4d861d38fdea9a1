import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { getActiveStyle } from "../../lib/camera/sceneSelector";
import { THUMBNAIL_COUNT } from "../../lib/camera/viewfinderState";
import type { Style } from "../../lib/catalog/styles";
import { isStyleLocked } from "../../lib/plan/planRules";
import { FIXED_COLORS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { StylePicker } from "../styledPhoto/StylePicker";
import { useStylePickerLayout } from "../styledPhoto/useStylePickerLayout";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { usePlan } from "../usePlan";
import { CameraBackdrop } from "./CameraBackdrop";
import { CameraStatusRow } from "./CameraStatusRow";
import { CameraTopBar } from "./CameraTopBar";
import { ImportButton } from "./ImportButton";
import { LatestPhotoButton } from "./LatestPhotoButton";
import { LiveImage } from "./LiveImage";
import { ShutterButton } from "./ShutterButton";
import { useCameraLayout } from "./useCameraLayout";
import { useLiveCamera } from "./useLiveCamera";
import { useShutter } from "./useShutter";
import { ViewfinderFrame } from "./ViewfinderFrame";

export function CameraView({
  onError,
}: {
  onError: (error: Error) => void;
}): ReactNode {
  const { sceneSelector } = useAppCore();
  const { status } = usePlan();
  const { frameSize, controlsHeight, tabBarHeight, overlapsFrame } =
    useCameraLayout();
  const { cellSize } = useStylePickerLayout();
  const style = useStore(sceneSelector.state, getActiveStyle);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isShutterPressed, setIsShutterPressed] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const isShutterBusy = isShutterPressed || isCapturing;
  const camera = useLiveCamera({
    frameSize,
    style,
    isShutterBusy,
    onError,
  });
  const shutter = useShutter(
    camera,
    isFlashOn && camera.session.hasFlash ? "on" : "off",
    setIsCapturing,
  );

  useEffect(() => {
    sceneSelector.setFrozen(isShutterBusy);
    return () => sceneSelector.setFrozen(false);
  }, [isShutterBusy, sceneSelector]);

  function renderThumbnail({ order, sceneId }: Style): ReactNode {
    if (!camera.hasLiveImages)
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
      {camera.hasLiveImages && (
        <CameraBackdrop image={camera.viewfinder.backdrop} />
      )}
      <View style={styles.content}>
        <View style={StyleSheet.absoluteFill}>
          <ViewfinderFrame
            camera={camera}
            size={frameSize}
            shotCount={shutter.shotCount}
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
          isShutterBusy={isShutterBusy}
          isFlashOn={isFlashOn}
          onFlashChange={setIsFlashOn}
        />
        {shutter.burstFrameCount === null && (
          <CameraStatusRow camera={camera} />
        )}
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
            <ShutterButton
              shutter={shutter}
              isDisabled={!camera.canCapture}
              isStyleLocked={isStyleLocked(style, status)}
              onPressedChange={setIsShutterPressed}
            />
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
