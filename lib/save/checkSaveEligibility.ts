import type { PhotoSource } from "../catalog/photoSources";
import { getStyle, type Style } from "../catalog/styles";
import { isStyleLocked } from "../plan/planRules";
import type { Plan } from "../plan/planStore";
import type { Capture } from "./capture";

export type SaveRestriction = "captureLimit" | "importLimit" | "lockedStyle";

function isLimitReached(
  source: PhotoSource,
  { usageDate, remainingCounts }: Plan,
): boolean {
  return usageDate !== null && remainingCounts[source] === 0;
}

/** Whether the next photo from `source` in `style` would be held at the Paywall. */
export function isSaveLocked(
  source: PhotoSource,
  style: Style,
  plan: Plan,
): boolean {
  return isLimitReached(source, plan) || isStyleLocked(style, plan.status);
}

/** A reached limit takes precedence, since no other style could be saved either. */
export function checkSaveEligibility(
  { source, renderSettings }: Capture,
  plan: Plan,
): "allowed" | SaveRestriction {
  if (isLimitReached(source, plan))
    return source === "camera" ? "captureLimit" : "importLimit";
  return isStyleLocked(getStyle(renderSettings.styleId), plan.status)
    ? "lockedStyle"
    : "allowed";
}
