import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useStore } from "zustand";

import {
  getCameraLayout,
  type CameraLayout,
} from "../../lib/camera/cameraLayout";
import type { Orientation } from "../../lib/imaging/orientation";
import { useAppCore } from "../AppCoreContext";
import { useStylePickerLayout } from "../styledPhoto/useStylePickerLayout";
import { usePlan } from "../usePlan";

export function useCameraLayout(deviceOrientation: Orientation): CameraLayout {
  const { width, height } = useSafeAreaFrame();
  const barsHeight = useSafeAreaInsets().top + useBottomTabBarHeight();
  return getCameraLayout({
    contentSize: { width, height: height - barsHeight },
    styleRowSize: useStylePickerLayout().rowSize,
    aspectRatio: useStore(useAppCore().settingsStore.state).aspectRatio,
    deviceOrientation,
    hasWatermark: usePlan().exportPolicy.hasWatermark,
  });
}
