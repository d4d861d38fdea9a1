import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { clamp, type SharedValue } from "react-native-reanimated";

import type { CameraSession } from "../../lib/camera/camera";
import { MAXIMUM_ZOOM } from "../../lib/camera/zoom";
import { useLayoutDirection } from "../ui/appearance";

const TAP_SLOP = 10;
const SWIPE_DISTANCE = 30;
const LONG_PRESS_DELAY_MS = 350;

interface ViewfinderGestureHandlers {
  onTap: (x: number, y: number) => void;
  /** `offset` is 1 for a swipe against the reading direction, as in a pager. */
  onSwipe: (offset: 1 | -1) => void;
  onLongPressChange: (isActive: boolean) => void;
}

/** The first gesture to activate cancels the others, so a pinch never ends in a tap. */
export function useViewfinderGesture(
  session: CameraSession,
  zoom: SharedValue<number>,
  { onTap, onSwipe, onLongPressChange }: ViewfinderGestureHandlers,
): ComposedGesture {
  const readingSign = useLayoutDirection() === "rtl" ? -1 : 1;
  const { minimumZoom } = session;
  const maximumZoom = Math.min(session.maximumZoom, MAXIMUM_ZOOM);

  const pinch = Gesture.Pinch()
    .withTestId("viewfinder-pinch")
    .onChange(({ scaleChange }) =>
      zoom.set(clamp(zoom.get() * scaleChange, minimumZoom, maximumZoom)),
    );
  const swipe = Gesture.Pan()
    .withTestId("viewfinder-swipe")
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-2 * TAP_SLOP, 2 * TAP_SLOP])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE)
        onSwipe(translationX * readingSign < 0 ? 1 : -1);
    });
  // Unlike `Gesture.LongPress`, this stays active when the finger then moves.
  const longPress = Gesture.Pan()
    .withTestId("viewfinder-long-press")
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DELAY_MS)
    .onStart(() => onLongPressChange(true))
    .onEnd(() => onLongPressChange(false));
  const tap = Gesture.Tap()
    .withTestId("viewfinder-tap")
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => onTap(x, y));

  return Gesture.Race(pinch, swipe, longPress, tap);
}
