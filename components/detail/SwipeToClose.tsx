import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useStackNavigation } from "../routes";
import { projectTranslation } from "../ui/projectTranslation";

const ACTIVATION_DISTANCE = 10;
/** The downward distance at which `progress` reaches 1. */
const FULL_PROGRESS_DISTANCE = 200;
const FULL_PROGRESS_SHRINKAGE = 0.25;
const CLOSING_DISTANCE = 120;
const RETURN_SPRING = { duration: 250, dampingRatio: 1 };

interface SwipeToCloseProps {
  isEnabled: boolean;
  progress: SharedValue<number>;
  children: ReactNode;
}

/** Moves and shrinks `children` with a downward drag, which can close the screen. */
export function SwipeToClose({
  isEnabled,
  progress,
  children,
}: SwipeToCloseProps): ReactNode {
  const { goBack } = useStackNavigation();
  const translation = useSharedValue({ x: 0, y: 0 });

  const drag = Gesture.Pan()
    .withTestId("close-swipe")
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX, translationY }) => {
      translation.set({ x: translationX, y: translationY });
      progress.set(clamp(translationY / FULL_PROGRESS_DISTANCE, 0, 1));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const projectedY = projectTranslation(translationY, velocityY);
      if (isCompleted && projectedY > CLOSING_DISTANCE) {
        scheduleOnRN(goBack);
      } else {
        translation.set(withSpring({ x: 0, y: 0 }, RETURN_SPRING));
        progress.set(withSpring(0, RETURN_SPRING));
      }
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { scale: 1 - progress.get() * FULL_PROGRESS_SHRINKAGE },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, dragStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
