import { useCallback, useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import type { Rect } from "../../lib/imaging/aspectRatio";
import type { Size } from "../../lib/imaging/size";

/** The state that the photo shares with the controls over it. */
export interface Viewport {
  screenSize: Size;
  /** The space between the controls. */
  photoArea: Rect;
  areControlsVisible: boolean;
  isZoomed: boolean;
  /** From 0 to 1 during a swipe down. */
  dismissProgress: SharedValue<number>;
  setPhotoArea: (photoArea: Rect) => void;
  toggleControls: () => void;
  /** Zooming in hides the controls, and zooming out shows them. */
  setZoomed: (isZoomed: boolean) => void;
}

export function useViewport(): Viewport {
  const { width, height } = useSafeAreaFrame();
  const [photoArea, setPhotoArea] = useState({ x: 0, y: 0, width, height });
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [isZoomed, setIsZoomed] = useState(false);
  const setZoomed = useCallback((value: boolean) => {
    setIsZoomed(value);
    setAreControlsVisible(!value);
  }, []);

  return {
    screenSize: { width, height },
    photoArea,
    areControlsVisible,
    isZoomed,
    dismissProgress: useSharedValue(0),
    setPhotoArea,
    toggleControls: () => setAreControlsVisible((value) => !value),
    setZoomed,
  };
}
