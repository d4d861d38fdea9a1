import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { fitSize, type Size } from "../../lib/imaging/size";

const SENSOR_ASPECT: Size = { width: 3, height: 4 };

/** The height of the style row and the shutter row together. */
const MINIMUM_CONTROLS_HEIGHT = 180;

interface CameraLayout {
  frameSize: Size;
  /** Includes the tab bar, which floats over the controls' bottom padding. */
  controlsHeight: number;
  tabBarHeight: number;
  /** True on a short phone, where the controls cover the frame's lower edge. */
  overlapsFrame: boolean;
}

export function useCameraLayout(): CameraLayout {
  const { width, height } = useSafeAreaFrame();
  const availableHeight = height - useSafeAreaInsets().top;
  const tabBarHeight = useBottomTabBarHeight();
  const frameSize = fitSize(SENSOR_ASPECT, { width, height: availableHeight });
  const heightBelowFrame = availableHeight - frameSize.height;
  const controlsHeight = Math.max(
    heightBelowFrame,
    MINIMUM_CONTROLS_HEIGHT + tabBarHeight,
  );
  return {
    frameSize,
    controlsHeight,
    tabBarHeight,
    overlapsFrame: controlsHeight > heightBelowFrame,
  };
}
