import {
  isPurchaseUnresolved,
  type PurchaseState,
} from "../billing/purchaseState";
import type { Style } from "../catalog/styles";
import type { Plan } from "../plan/planStore";
import { UNSTYLED_COPY_LONG_EDGE } from "../rendering/exportRunner";
import {
  checkSaveEligibility,
  type SaveRestriction,
} from "../save/checkSaveEligibility";
import {
  countPhotos,
  getCaptureFreeStyle,
  type PendingCapture,
} from "../save/pendingCaptures";

export interface FreeSave {
  photoCount: number;
  /** The distinct free styles that the photos would get. */
  styles: Style[];
  /** False during a Purchase or Restore, which may still give the photos paid quality. */
  isEnabled: boolean;
}

/** What the Paywall says about the held captures. */
export interface CaptureSummary {
  newestCapture: PendingCapture;
  /** The result of `checkSaveEligibility` for `newestCapture` and the current plan. */
  eligibility: "allowed" | SaveRestriction;
  /** The limit on `newestCapture` that Pro does not lift, in pixels. */
  maximumLongEdge: number | null;
  photoCount: number;
  /** With "cancelImport" nothing is lost, since the imported photo still exists. */
  closeEffect: "keep" | "discard" | "cancelImport";
  freeSave: FreeSave | null;
}

/** Covers the oldest captures of each source that fit its daily limit. */
function getFreeSave(
  captures: PendingCapture[],
  plan: Plan,
  purchase: PurchaseState,
): FreeSave | null {
  const allowedCaptures = Object.entries(plan.remainingCounts).flatMap(
    ([source, remainingCount]) =>
      captures
        .filter((capture) => capture.source === source)
        .slice(0, remainingCount),
  );
  if (allowedCaptures.length === 0) return null;
  return {
    photoCount: countPhotos(allowedCaptures),
    styles: [...new Set(allowedCaptures.map(getCaptureFreeStyle))],
    isEnabled: purchase.activeRequest === null,
  };
}

function getCloseEffect(
  captures: PendingCapture[],
  plan: Plan,
  purchase: PurchaseState,
): CaptureSummary["closeEffect"] {
  if (plan.status === "unverified" || isPurchaseUnresolved(purchase))
    return "keep";
  return captures.length === 1 && captures[0].source === "import"
    ? "cancelImport"
    : "discard";
}

/** Returns null if `captures` is empty. */
export function summarizeCaptures(
  captures: PendingCapture[],
  plan: Plan,
  purchase: PurchaseState,
): CaptureSummary | null {
  const newestCapture = captures.at(-1);
  if (newestCapture === undefined) return null;
  return {
    newestCapture,
    eligibility: checkSaveEligibility(newestCapture, plan),
    maximumLongEdge: newestCapture.isDownscaled
      ? UNSTYLED_COPY_LONG_EDGE
      : null,
    photoCount: countPhotos(captures),
    closeEffect: getCloseEffect(captures, plan, purchase),
    freeSave: getFreeSave(captures, plan, purchase),
  };
}
