import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import {
  LATEST_PHOTO_SIZE,
  type CameraLayout,
} from "../../lib/camera/cameraLayout";
import { isShutterBusy } from "../../lib/camera/shutterController";
import { useAppCore } from "../AppCoreContext";
import type { PhotoImport } from "../restyle/usePhotoImport";
import { useLayoutDirection } from "../ui/appearance";
import { IconButton } from "../ui/IconButton";
import { ImportButton } from "./ImportButton";
import { LatestPhotoButton } from "./LatestPhotoButton";
import { PositionedView } from "./PositionedView";
import { ShutterButton } from "./ShutterButton";
import { UprightView } from "./UprightView";
import type { CameraControls } from "./useCameraControls";
import type { LiveCamera } from "./useLiveCamera";

/** From the row's center to the center of its first button, in row widths. */
const OUTER_BUTTON_OFFSET = 0.385;

interface ShutterRowProps {
  camera: LiveCamera;
  controls: CameraControls;
  layout: CameraLayout;
  photoImport: PhotoImport;
  /** Hides every button but the shutter. */
  isCountingDown: boolean;
}

export function ShutterRow({
  camera: { canCapture, session },
  controls: { isFlashOn, flipCamera, toggleFlash },
  layout: { frame, shutterRow },
  photoImport,
  isCountingDown,
}: ShutterRowProps): ReactNode {
  const { t } = useTranslation();
  const isBusy = useStore(useAppCore().shutterController.state, isShutterBusy);
  const outerOffset = OUTER_BUTTON_OFFSET * shutterRow.width;
  const paddingHorizontal =
    (shutterRow.width - LATEST_PHOTO_SIZE) / 2 - outerOffset;
  const frameOffset = {
    x: useLayoutDirection() === "rtl" ? -outerOffset : outerOffset,
    y: frame.y - shutterRow.y + (frame.height - shutterRow.height) / 2,
  };
  const isOverFrame =
    frame.y + frame.height > shutterRow.y + shutterRow.height / 2;
  const fill = isOverFrame ? "controlOverPhoto" : "controlFill";

  return (
    <PositionedView
      rect={shutterRow}
      style={[
        styles.row,
        isCountingDown && styles.rowCentered,
        { paddingHorizontal },
      ]}
    >
      {!isCountingDown && (
        <>
          <LatestPhotoButton fill={fill} frameOffset={frameOffset} />
          <UprightView style={styles.slot}>
            <ImportButton {...photoImport} fill={fill} />
          </UprightView>
        </>
      )}
      <ShutterButton isDisabled={!canCapture} />
      {!isCountingDown && (
        <>
          <UprightView style={styles.slot}>
            {session.hasFlash && (
              <IconButton
                role="switch"
                aria-checked={isFlashOn}
                label={t("camera.flash")}
                icon={isFlashOn ? "flash" : "flash-off"}
                color={isFlashOn ? "textOnWhite" : "white"}
                fill={isFlashOn ? "cameraAccent" : fill}
                onPress={toggleFlash}
              />
            )}
          </UprightView>
          <UprightView style={styles.slot}>
            {session.canFlip && (
              <IconButton
                icon="sync-outline"
                label={t("camera.flip")}
                fill={fill}
                disabled={isBusy}
                onPress={flipCamera}
              />
            )}
          </UprightView>
        </>
      )}
    </PositionedView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  rowCentered: { justifyContent: "center" },
  slot: { width: LATEST_PHOTO_SIZE, alignItems: "center" },
});
