import type { Offer } from "../billing/offerStore";
import type { PurchaseStatus } from "../billing/purchaseState";
import type { PlanStatus } from "../plan/planStatus";

/** Products are shown only when it is "ready". */
export type PaywallStatus =
  Offer["status"] | "delayed" | "pending" | "suspended";

export function getPaywallStatus(
  offerStatus: Offer["status"],
  purchaseStatus: PurchaseStatus,
  planStatus: PlanStatus,
): PaywallStatus {
  if (
    purchaseStatus === "delayed" ||
    purchaseStatus === "pending" ||
    purchaseStatus === "suspended"
  )
    return purchaseStatus;
  return planStatus === "unverified" && offerStatus === "ready"
    ? "unavailable"
    : offerStatus;
}
