import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { getActiveStyle } from "../../lib/camera/sceneSelector";
import type { Rect } from "../../lib/imaging/aspectRatio";
import { FIXED_COLORS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { StylePicker } from "../styledPhoto/StylePicker";
import {
  STYLE_CELL_RADIUS,
  useStylePickerLayout,
} from "../styledPhoto/useStylePickerLayout";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { LiveThumbnails } from "./LiveImage";
import { PositionedView } from "./PositionedView";
import type { LiveCamera } from "./useLiveCamera";

interface CameraStyleRowProps {
  camera: LiveCamera;
  rect: Rect;
}

function DeferredSceneMessage(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.message, useStylePickerLayout().rowSize]}>
      <Icon name="color-wand" color="white" />
      <AppText variant="label" color="white" isCompact numberOfLines={2}>
        {t("camera.sceneAfterShot")}
      </AppText>
    </View>
  );
}

/** Replaces `LiveThumbnails` in the plain preview, which supplies no frames. */
function ThumbnailPlaceholders(): ReactNode {
  const { cellRects, cellSize } = useStylePickerLayout();
  return (
    <View style={styles.placeholders}>
      {cellRects.map(({ x }) => (
        <View key={x} style={[styles.placeholder, cellSize]}>
          <Icon name="color-wand" size={18} color="secondaryText" />
        </View>
      ))}
    </View>
  );
}

/** The scene's three styles, or a message while there is no scene to take them from. */
export function CameraStyleRow({
  camera: { isSceneDeferred, previewMode, viewfinder },
  rect,
}: CameraStyleRowProps): ReactNode {
  const { sceneSelector } = useAppCore();
  const style = useStore(sceneSelector.state, getActiveStyle);
  const scale = rect.width / useStylePickerLayout().rowSize.width;

  return (
    <PositionedView rect={rect} style={styles.row}>
      <View style={{ transform: [{ scale }] }}>
        {isSceneDeferred ? (
          <DeferredSceneMessage />
        ) : (
          <StylePicker
            selectedStyle={style}
            thumbnails={
              previewMode === "plain" ? (
                <ThumbnailPlaceholders />
              ) : (
                previewMode === "styled" && (
                  <LiveThumbnails image={viewfinder.thumbnails} />
                )
              )
            }
            onSelect={sceneSelector.chooseStyle}
          />
        )}
      </View>
    </PositionedView>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", justifyContent: "center" },
  placeholders: { flexDirection: "row", justifyContent: "space-between" },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 18,
  },
  message: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: STYLE_CELL_RADIUS,
    borderWidth: 1,
    borderColor: FIXED_COLORS.faintWhite,
    backgroundColor: FIXED_COLORS.strongControlOverPhoto,
  },
});
