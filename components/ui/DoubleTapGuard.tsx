import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from "react-native";

import { GESTURE_BLOCKING_STYLE } from "./Touchable";
import { DOUBLE_TAP_TIMEOUT_MS } from "./useSinglePress";

/** The maximum distance on each axis between the taps of a double tap. */
const DOUBLE_TAP_SLOP = 32;

interface Position {
  left: number;
  top: number;
}

interface DoubleTapGuardProps extends ViewProps {
  /** Must change when the controls in `children` move or are replaced. */
  layoutKey: unknown;
}

/**
 * Blocks touches around the latest tap for `DOUBLE_TAP_TIMEOUT_MS` after `layoutKey`
 * changes, so that a double tap cannot press the control that is now at that point.
 */
export function DoubleTapGuard({
  layoutKey,
  children,
  ...viewProps
}: DoubleTapGuardProps): ReactNode {
  const tapPositionRef = useRef<Position | null>(null);
  const [blockedPosition, setBlockedPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (tapPositionRef.current === null) return undefined;
    setBlockedPosition(tapPositionRef.current);
    const timer = setTimeout(
      () => setBlockedPosition(null),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [layoutKey]);

  /** Returns false, which leaves the touch to its target. */
  function recordTap({
    currentTarget,
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): boolean {
    const { x, y } = currentTarget.getBoundingClientRect();
    tapPositionRef.current = { left: pageX - x, top: pageY - y };
    return false;
  }

  return (
    <View {...viewProps} onStartShouldSetResponderCapture={recordTap}>
      {children}
      {blockedPosition && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            { direction: "ltr" },
          ]}
        >
          <View
            testID="tap-blocker"
            collapsable={false}
            style={[styles.blocker, blockedPosition]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: "hidden", pointerEvents: "box-none" },
  blocker: {
    ...GESTURE_BLOCKING_STYLE,
    position: "absolute",
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
