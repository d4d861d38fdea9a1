import { selectionAsync } from "expo-haptics";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { getActiveStyle } from "../../lib/camera/sceneSelector";
import type { Rect } from "../../lib/imaging/aspectRatio";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { LoadingPanel } from "../ui/LoadingPanel";
import { FocusRing } from "./FocusRing";
import { Grid } from "./Grid";
import { LevelIndicator } from "./LevelIndicator";
import { LiveImage } from "./LiveImage";
import { PositionedView } from "./PositionedView";
import { ShotBlink } from "./ShotBlink";
import { useDelayedCondition } from "./useDelayedCondition";
import type { LiveCamera } from "./useLiveCamera";
import { useViewfinderGesture } from "./useViewfinderGesture";

/** An ordinary start or flip takes less than this, and shows no spinner. */
const SPINNER_DELAY_MS = 700;

interface ViewfinderFrameProps {
  camera: LiveCamera;
  rect: Rect;
  zoom: SharedValue<number>;
  /** Hides the level, which the countdown would cover. */
  isCountingDown: boolean;
}

/** The part of the live image that is saved, with its gestures and guides. */
export function ViewfinderFrame({
  camera,
  rect,
  zoom,
  isCountingDown,
}: ViewfinderFrameProps): ReactNode {
  const { t } = useTranslation();
  const { sceneSelector, settingsStore } = useAppCore();
  const { showsGrid } = useStore(settingsStore.state);
  const showsSpinner = useDelayedCondition(camera.isStarting, SPINNER_DELAY_MS);
  const [focus, setFocus] = useState({ tapCount: 0, x: 0, y: 0 });
  const { session, showsUnstyled, viewfinder } = camera;
  const { width, height } = rect;

  function handleTap(x: number, y: number): void {
    setFocus({
      tapCount: focus.tapCount + 1,
      x: x - width / 2,
      y: y - height / 2,
    });
    camera.focusAt({ x: x / width, y: y / height });
  }

  function changeStyle(offset: 1 | -1): void {
    if (camera.isSceneDeferred) return;
    void selectionAsync();
    sceneSelector.chooseAdjacentStyle(offset);
    const { labelKey } = getActiveStyle(sceneSelector.state.getState());
    AccessibilityInfo.announceForAccessibility(t(labelKey));
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "toggleUnstyled")
      camera.setShowsUnstyled(!showsUnstyled);
    else changeStyle(nativeEvent.actionName === "nextStyle" ? 1 : -1);
  }

  const gesture = useViewfinderGesture(session, zoom, {
    onTap: handleTap,
    onSwipe: changeStyle,
    onLongPressChange: camera.setShowsUnstyled,
  });

  return (
    <PositionedView rect={rect} style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("camera.viewfinder")}
          accessibilityActions={[
            { name: "nextStyle", label: t("camera.nextStyle") },
            { name: "previousStyle", label: t("camera.previousStyle") },
            {
              name: "toggleUnstyled",
              label: t(
                showsUnstyled ? "camera.showStyled" : "camera.showUnstyled",
              ),
            },
          ]}
          onAccessibilityAction={handleAction}
          collapsable={false}
          style={styles.layers}
        >
          {session.plainPreview ?? (
            <LiveImage
              image={viewfinder.styledFrame}
              width={width}
              height={height}
            />
          )}
          {showsGrid && <Grid />}
          {showsGrid && camera.canCapture && !isCountingDown && (
            <LevelIndicator />
          )}
          {focus.tapCount > 0 && (
            <FocusRing key={focus.tapCount} x={focus.x} y={focus.y} />
          )}
          <ShotBlink />
        </View>
      </GestureDetector>
      {showsSpinner && (
        <View style={[StyleSheet.absoluteFill, styles.starting]}>
          <LoadingPanel label={t("camera.starting")} />
        </View>
      )}
    </PositionedView>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: RADIUS.sheet,
    backgroundColor: FIXED_COLORS.strongControlOverPhoto,
  },
  layers: { flex: 1, alignItems: "center", justifyContent: "center" },
  starting: { backgroundColor: FIXED_COLORS.strongControlOverPhoto },
});
