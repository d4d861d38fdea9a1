import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useStore } from "zustand";

import { MAXIMUM_ZOOM } from "../../lib/camera/zoom";
import type { Size } from "../../lib/imaging/size";
import { DARK_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { LoadingPanel } from "../ui/LoadingPanel";
import { LiveImage } from "./LiveImage";
import type { LiveCamera } from "./useLiveCamera";

const FOCUS_RING_SIZE = 76;
const FOCUS_RING_DURATION_MS = 1200;
const BLINK_DURATION_MS = 220;

interface ViewfinderFrameProps {
  camera: LiveCamera;
  size: Size;
  zoom: SharedValue<number>;
}

/** The sharp 3:4 image, with tap to focus and pinch to zoom. */
export function ViewfinderFrame({
  camera,
  size,
  zoom,
}: ViewfinderFrameProps): ReactNode {
  const { t } = useTranslation();
  const { focusAt, session, viewfinder } = camera;
  const shotId = useStore(
    useAppCore().shotStore.state,
    (shots) => shots.at(-1)?.captureId,
  );
  const { minimumZoom } = session;
  const maximumZoom = Math.min(session.maximumZoom, MAXIMUM_ZOOM);
  const focusPoint = useSharedValue({ x: 0, y: 0 });
  const focusOpacity = useSharedValue(0);
  const blinkOpacity = useSharedValue(0);

  useEffect(() => {
    if (shotId === undefined) return;
    blinkOpacity.set(0.8);
    blinkOpacity.set(withTiming(0, { duration: BLINK_DURATION_MS }));
  }, [blinkOpacity, shotId]);

  const pinch = Gesture.Pinch()
    .withTestId("viewfinder-pinch")
    .onChange(({ scaleChange }) =>
      zoom.set(clamp(zoom.get() * scaleChange, minimumZoom, maximumZoom)),
    );

  function handleTap({
    nativeEvent: { locationX: x, locationY: y },
  }: GestureResponderEvent): void {
    focusPoint.set({ x, y });
    focusOpacity.set(1);
    // Reduce Motion would skip the delay, and with it the ring.
    focusOpacity.set(
      withDelay(FOCUS_RING_DURATION_MS, withTiming(0), ReduceMotion.Never),
    );
    focusAt({ x: x / size.width, y: y / size.height });
  }

  const focusRingStyle = useAnimatedStyle(() => ({
    opacity: focusOpacity.get(),
    transform: [
      { translateX: focusPoint.get().x },
      { translateY: focusPoint.get().y },
    ],
  }));
  const blinkStyle = useAnimatedStyle(() => ({ opacity: blinkOpacity.get() }));

  return (
    <GestureDetector gesture={pinch}>
      <View
        collapsable={false}
        style={[styles.frame, { ...size, direction: "ltr" }]}
      >
        {session.plainPreview ?? (
          <LiveImage image={viewfinder.styledFrame} {...size} />
        )}
        {camera.isStarting && (
          <View style={[StyleSheet.absoluteFill, styles.starting]}>
            <LoadingPanel label={t("camera.starting")} />
          </View>
        )}
        <Animated.View style={[styles.focusRing, focusRingStyle]} />
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.blink, blinkStyle]}
        />
        {/* A tap gesture would also fire through the controls above it on Android. */}
        <View
          testID="focus-area"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleTap}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: RADIUS.sheet,
  },
  starting: { backgroundColor: DARK_COLORS.strongControlOverPhoto },
  focusRing: {
    position: "absolute",
    top: -FOCUS_RING_SIZE / 2,
    left: -FOCUS_RING_SIZE / 2,
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    borderRadius: RADIUS.choice,
    borderWidth: 1.5,
    borderColor: DARK_COLORS.warning,
  },
  blink: { backgroundColor: DARK_COLORS.black },
});
