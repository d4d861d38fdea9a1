import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";

/** Two taps that are closer than this are one double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Returns a press handler that calls `action` once for a double tap. `Button` and
 * `IconButton` use it; a `Touchable` that navigates or starts work should too.
 */
export function useSinglePress(
  action: () => void,
): (event: GestureResponderEvent) => void {
  const pressTimeRef = useRef(-Infinity);
  // `timeStamp` is the time of the touch, also if a busy JS thread delays the handler.
  return ({ timeStamp }) => {
    // A press by a screen reader can have the system's date instead of its uptime.
    const intervalMs = Math.abs(timeStamp - pressTimeRef.current);
    if (intervalMs < DOUBLE_TAP_TIMEOUT_MS) return;
    pressTimeRef.current = timeStamp;
    action();
  };
}
