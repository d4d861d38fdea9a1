import { getStyle } from "../catalog/styles";
import { isStyleLocked } from "../plan/planRules";
import type { Plan } from "../plan/planStore";
import type { Capture } from "./capture";

export type SaveRestriction = "captureLimit" | "importLimit" | "lockedStyle";

/** A reached limit takes precedence, since no other style could be saved either. */
export function checkSaveEligibility(
  { source, renderSettings }: Capture,
  { status, usageDate, remainingCounts }: Plan,
): "allowed" | SaveRestriction {
  if (usageDate !== null && remainingCounts[source] === 0)
    return source === "camera" ? "captureLimit" : "importLimit";
  return isStyleLocked(getStyle(renderSettings.styleId), status)
    ? "lockedStyle"
    : "allowed";
}
