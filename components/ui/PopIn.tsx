import { useEffect, type ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { CROSS_FADE_MS } from "../../lib/theme";

/** Fades and scales its children in when it mounts. Change its `key` to repeat. */
export function PopIn({
  initialScale = 0.9,
  style,
  ...viewProps
}: ViewProps & { initialScale?: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: CROSS_FADE_MS })),
    [progress],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
