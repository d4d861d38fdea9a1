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
  /** Whether the unzoomed photo fits the screen instead of `photoArea`. */
  isExpanded: boolean;
  isZoomed: boolean;
  /** From 0 to 1 during a swipe down. */
  dismissProgress: SharedValue<number>;
  setPhotoArea: (photoArea: Rect) => void;
  toggleControls: () => void;
  /** Zooming in hides the controls, and zooming out restores their earlier state. */
  setZoomed: (isZoomed: boolean) => void;
}

/** Without `hasPhoto` the controls are visible, since there is nothing to tap for them. */
export function useViewport(hasPhoto: boolean): Viewport {
  const { width, height } = useSafeAreaFrame();
  const [photoArea, setPhotoArea] = useState({ x: 0, y: 0, width, height });
  const [isZoomed, setIsZoomed] = useState(false);
  const [showsControlsUnzoomed, setShowsControlsUnzoomed] = useState(true);
  const [showsControlsZoomed, setShowsControlsZoomed] = useState(false);
  const isExpanded = hasPhoto && !showsControlsUnzoomed;
  const setZoomed = useCallback((value: boolean) => {
    setIsZoomed(value);
    setShowsControlsZoomed(false);
  }, []);

  function toggleControls(): void {
    if (isZoomed) setShowsControlsZoomed((value) => !value);
    else setShowsControlsUnzoomed((value) => !value);
  }

  return {
    screenSize: { width, height },
    photoArea,
    areControlsVisible: isZoomed ? showsControlsZoomed : !isExpanded,
    isExpanded,
    isZoomed,
    dismissProgress: useSharedValue(0),
    setPhotoArea,
    toggleControls,
    setZoomed,
  };
}
