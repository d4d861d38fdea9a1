import { getStyle } from "../catalog/styles";
import { getRemainingCount, type UsageDay } from "../plan/dailyLimits";
import type { Capture } from "./capture";

export type SaveRestriction = "captureLimit" | "importLimit" | "lockedStyle";

/** A reached limit takes precedence, since no other style could be saved either. */
export function checkSaveEligibility(
  { source, styleId, pressedAt }: Capture,
  isPro: boolean,
  usageDays: UsageDay[],
): "allowed" | SaveRestriction {
  if (isPro) return "allowed";
  if (getRemainingCount(usageDays, source, pressedAt) === 0) {
    return source === "camera" ? "captureLimit" : "importLimit";
  }
  return getStyle(styleId).isFree ? "allowed" : "lockedStyle";
}
