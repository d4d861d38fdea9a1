import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  css,
  cubicBezier,
  useReducedMotion,
} from "react-native-reanimated";

import type { Shot } from "../../lib/camera/shotStore";
import { CROSS_FADE_MS, FIXED_COLORS, RADIUS } from "../../lib/theme";

const INITIAL_SCALE = 6;

export interface ShotThumbnailProps {
  shot: Shot;
  /** From the center of the parent to the center of the viewfinder. */
  frameOffset: { x: number; y: number };
}

/**
 * Decodes the image of `shot` while it is captured, scales it from the viewfinder
 * into the parent when it starts saving, and fades it out when it ends.
 */
export function ShotThumbnail({
  shot: { status, thumbnailUri },
  frameOffset: { x, y },
}: ShotThumbnailProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  if (thumbnailUri === null) return null;
  const transform = [
    { translateX: x },
    { translateY: y },
    { scale: INITIAL_SCALE },
  ];
  const isMoving = status === "saving" && !isMotionReduced;
  return (
    <Animated.View
      testID="shot-thumbnail"
      style={[
        styles.thumbnail,
        styles[status],
        isMoving && { animationName: { from: { transform } } },
      ]}
    >
      <Image
        aria-hidden
        source={thumbnailUri}
        // The animation starts at `INITIAL_SCALE` times the layout size.
        allowDownscaling={false}
        cachePolicy="none"
        loading="eager"
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = css.create({
  thumbnail: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: FIXED_COLORS.white,
    pointerEvents: "none",
    // Reanimated tracks the previous opacity only while a transition is set.
    transitionProperty: "opacity",
    transitionDuration: 0,
    animationDuration: 380,
    animationTimingFunction: cubicBezier(0.2, 0.8, 0.2, 1),
  },
  capturing: { opacity: 0 },
  saving: { opacity: 1 },
  ended: {
    opacity: 0,
    // The saved thumbnail beneath it loads meanwhile.
    transitionDelay: CROSS_FADE_MS,
    transitionDuration: CROSS_FADE_MS,
  },
});
