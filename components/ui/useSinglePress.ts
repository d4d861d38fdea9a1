import { useRef } from "react";

/** Two taps that are closer than this are one double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Returns a press handler that calls `action` once for a double tap. `Button` and
 * `IconButton` use it; a `Touchable` that navigates or starts work should too.
 */
export function useSinglePress(action: () => void): () => void {
  const pressTimeRef = useRef(-Infinity);
  return () => {
    const now = performance.now();
    if (now - pressTimeRef.current < DOUBLE_TAP_TIMEOUT_MS) return;
    pressTimeRef.current = now;
    action();
  };
}
