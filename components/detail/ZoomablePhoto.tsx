import { useEffect, useRef, useState, type ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import {
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from "react-native-zoom-toolkit";

import type { ReadablePaths } from "../../lib/detail/readablePaths";
import { isSharpestFrame } from "../../lib/detail/viewerState";
import { getZoomLimit, type Zoom } from "../../lib/detail/zoomRules";
import type { Rect } from "../../lib/imaging/aspectRatio";
import { fitSize } from "../../lib/imaging/size";
import type { DocumentPath } from "../../lib/storage/fileStore";
import { CROSS_FADE_MS, RADIUS } from "../../lib/theme";
import { getComparisonSize } from "../styledPhoto/Comparison";
import { PhotoComparison } from "./PhotoComparison";
import type { Page } from "./PhotoPager";
import type { Viewport } from "./useViewport";

const MINIMUM_ZOOMED_SCALE = 1.01;
/** `ResumableZoom` cannot disable its long press, which would block a later drag. */
const LONG_PRESS_DURATION_MS = 60_000;
const TIMING = { duration: CROSS_FADE_MS };

export interface ZoomablePhotoProps extends Page {
  paths: ReadablePaths;
  /** The photo fits these unless `viewport.isExpanded`. */
  bounds: Rect;
  viewport: Viewport;
  onUnreadable: (path: DocumentPath) => void;
}

export function ZoomablePhoto({
  group,
  photo,
  paths,
  bounds,
  isActive,
  viewport: {
    areControlsVisible,
    isExpanded,
    screenSize,
    setZoomed,
    toggleControls,
  },
  onSwipe,
  onUnreadable,
}: ZoomablePhotoProps): ReactNode {
  const insets = useSafeAreaInsets();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const zoom = useSharedValue<Zoom>({ scale: 1, translateX: 0, translateY: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => zoom.get().scale > MINIMUM_ZOOMED_SCALE,
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setIsZoomed, value);
    },
  );

  useEffect(() => {
    // A `reset` during the animation that ends a pinch leaves the taps disabled.
    if (!isActive && isZoomed) zoomRef.current?.reset();
  }, [isActive, isZoomed]);

  useEffect(() => {
    if (!isActive || !isZoomed) return undefined;
    setZoomed(true);
    return () => setZoomed(false);
  }, [isActive, isZoomed, setZoomed]);

  const size = getComparisonSize(photo, bounds);
  const fittedSize = isExpanded ? fitSize(size, screenSize) : size;
  const fitScale = fittedSize.width / size.width;
  const isInBounds = !isExpanded && !isZoomed;
  const boundsOffset = bounds.y + (bounds.height - screenSize.height) / 2;
  const footerHeight = screenSize.height - bounds.y - bounds.height;
  const inBoundsFraction = useDerivedValue(() =>
    withTiming(Number(isInBounds), TIMING),
  );
  const animatedScale = useDerivedValue(() => withTiming(fitScale, TIMING));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: inBoundsFraction.get() * boundsOffset }],
  }));
  const frameStyle = useAnimatedStyle(() => ({
    borderRadius: inBoundsFraction.get() * RADIUS.sheet,
    transform: [{ scale: animatedScale.get() }],
  }));

  function handleUpdate({ scale, translateX, translateY }: Zoom): void {
    "worklet";
    zoom.set({ scale, translateX, translateY });
  }

  function handleSwipe(direction: SwipeDirection): void {
    "worklet";
    scheduleOnRN(onSwipe, direction);
  }

  return (
    <Animated.View style={[styles.container, offsetStyle]}>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={getZoomLimit(photo, fittedSize, PixelRatio.get())}
        panEnabled={isZoomed}
        longPressDuration={LONG_PRESS_DURATION_MS}
        onTap={toggleControls}
        // By default a double tap zooms further into a partly zoomed photo.
        onDoubleTapStart={() => isZoomed && zoomRef.current?.reset()}
        onUpdate={handleUpdate}
        onSwipe={handleSwipe}
      >
        {/* `ResumableZoom` limits a pan to the layout size of its child. */}
        <View style={[styles.centered, fittedSize]}>
          <Animated.View style={[styles.frame, frameStyle]}>
            <PhotoComparison
              photo={photo}
              paths={paths}
              size={size}
              dividerSize={isZoomed ? screenSize : fittedSize}
              bottomInset={areControlsVisible ? footerHeight : insets.bottom}
              fitScale={fitScale}
              zoom={zoom}
              isZoomed={isZoomed}
              isSharpest={isSharpestFrame(photo, group)}
              showsLabels={isInBounds}
              onUnreadable={onUnreadable}
            />
          </Animated.View>
        </View>
      </ResumableZoom>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  frame: { overflow: "hidden" },
});
