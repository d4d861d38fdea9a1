import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` through the screen reader once it has lasted `delayMs`. */
export function useAnnouncement(message: string | null, delayMs = 0): void {
  useEffect(() => {
    if (message === null) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [delayMs, message]);
}
