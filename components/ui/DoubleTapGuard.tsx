import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { GESTURE_BLOCKING_STYLE } from "./Touchable";
import { DOUBLE_TAP_TIMEOUT_MS } from "./useSinglePress";

/** The maximum distance on each axis between the taps of a double tap. */
const DOUBLE_TAP_SLOP = 32;

interface Position {
  left: number;
  top: number;
}

interface DoubleTapGuardProps {
  routeKey: string;
  children: ReactNode;
}

/**
 * Blocks touches around the latest tap for `DOUBLE_TAP_TIMEOUT_MS` after `routeKey`
 * changes, so that a double tap cannot press a control of the next screen.
 */
export function DoubleTapGuard({
  routeKey,
  children,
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
  }, [routeKey]);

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
    <View style={styles.container} onStartShouldSetResponderCapture={recordTap}>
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
  container: { flex: 1 },
  overlay: { pointerEvents: "box-none" },
  blocker: {
    ...GESTURE_BLOCKING_STYLE,
    position: "absolute",
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
