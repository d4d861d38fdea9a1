import { useEffect } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  Easing,
  type AnimatedStyle,
} from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { projectTranslation } from "./projectTranslation";

const ENTRY_SPRING = { duration: 300, dampingRatio: 0.85 };
const EXIT_TIMING = { duration: 280, easing: Easing.out(Easing.quad) };
const DRAG_ACTIVATION_DISTANCE = 10;
/** A drag closes the sheet if it is projected to leave less than this visible. */
const MINIMUM_VISIBLE_FRACTION = 0.7;

interface SheetMotion {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  handlePanelLayout: (event: LayoutChangeEvent) => void;
  createDragGesture: () => PanGesture;
}

export function useSheetMotion(
  visible: boolean,
  onClose: () => void,
): SheetMotion {
  const panelHeight = useSharedValue(useSafeAreaFrame().height);
  const visibleFraction = useSharedValue(0);

  useEffect(() => {
    visibleFraction.set(
      visible ? withSpring(1, ENTRY_SPRING) : withTiming(0, EXIT_TIMING),
    );
  }, [visible, visibleFraction]);

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) =>
        visibleFraction.set(clamp(1 - translationY / panelHeight.get(), 0, 1)),
      )
      .onEnd(({ translationY, velocityY }) => {
        const projectedY = projectTranslation(translationY, velocityY);
        if (1 - projectedY / panelHeight.get() < MINIMUM_VISIBLE_FRACTION)
          scheduleOnRN(onClose);
        else visibleFraction.set(withSpring(1, ENTRY_SPRING));
      });
  }

  return {
    backdropStyle: useAnimatedStyle(() => ({ opacity: visibleFraction.get() })),
    panelStyle: useAnimatedStyle(() => ({
      transform: [
        { translateY: (1 - visibleFraction.get()) * panelHeight.get() },
      ],
    })),
    handlePanelLayout: ({ nativeEvent }) =>
      panelHeight.set(nativeEvent.layout.height),
    createDragGesture,
  };
}
