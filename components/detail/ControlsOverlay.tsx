import type { ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CROSS_FADE_MS, FIXED_COLORS } from "../../lib/theme";
import type { Viewport } from "./useViewport";

/** Fades the controls out early in a closing drag. */
const DISMISS_FADE_EXPONENT = 4;

interface ControlsOverlayProps {
  viewport: Viewport;
  header: ReactNode;
  footer: ReactNode;
  /** Shown at the bottom of `viewport.photoArea`. */
  children: ReactNode;
}

/** Lays the controls over the photo and measures the space between them. */
export function ControlsOverlay({
  viewport: { areControlsVisible, dismissProgress, isZoomed, setPhotoArea },
  header,
  footer,
  children,
}: ControlsOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const opacity = useDerivedValue(() =>
    withTiming(Number(areControlsVisible), { duration: CROSS_FADE_MS }),
  );
  const fadeStyle = useAnimatedStyle(() => ({
    display: opacity.get() === 0 ? "none" : "flex",
    opacity:
      opacity.get() * (1 - dismissProgress.get()) ** DISMISS_FADE_EXPONENT,
  }));
  const barStyle = isZoomed && styles.barOverPhoto;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // With `display: "none"` the layout is empty.
    if (layout.height > 0) setPhotoArea(layout);
  }

  return (
    <Animated.View
      aria-hidden={!areControlsVisible}
      pointerEvents={areControlsVisible ? "box-none" : "none"}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <View style={[barStyle, { paddingTop: insets.top }]}>{header}</View>
      <View style={styles.photoArea} onLayout={handleLayout}>
        <View style={barStyle}>{children}</View>
      </View>
      <View style={[barStyle, { paddingBottom: Math.max(insets.bottom, 8) }]}>
        {footer}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photoArea: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  barOverPhoto: { backgroundColor: FIXED_COLORS.strongControlOverPhoto },
});
