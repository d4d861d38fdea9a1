import type { Entitlement, InactiveReason } from "./billing";

/** The user's latest Purchase or Restore, while it runs or after it has failed. */
export interface PurchaseAttempt {
  kind: "purchase" | "restore";
  /**
   * - `delayed`: still running after `STORE_TIMEOUT_MS`.
   * - `declined`: the store refused the payment.
   * - `failed`: the store gave no result, so the payment may have been made.
   */
  status: "running" | "delayed" | "declined" | "failed";
}

export type PurchaseStatus =
  "idle" | PurchaseAttempt["status"] | InactiveReason;

export interface PurchaseState {
  status: PurchaseStatus;
  /** The kind of the attempt that is running or delayed. */
  activeRequest: PurchaseAttempt["kind"] | null;
}

export function getPurchaseState(
  attempt: PurchaseAttempt | null,
  entitlement: Entitlement | null,
): PurchaseState {
  // A Restore only reads the account, so its `inactiveReason` still applies.
  if (attempt?.kind === "restore" && attempt.status === "running")
    return {
      status: entitlement?.inactiveReason ?? "running",
      activeRequest: "restore",
    };
  if (attempt?.status === "running" || attempt?.status === "delayed")
    return { status: attempt.status, activeRequest: attempt.kind };
  const accountStatus = entitlement?.inactiveReason ?? "idle";
  const isFailureOutdated =
    entitlement?.isPro ||
    accountStatus === "pending" ||
    accountStatus === "suspended";
  return {
    status: attempt && !isFailureOutdated ? attempt.status : accountStatus,
    activeRequest: null,
  };
}

/** Whether Pro may still start without another action of the user. */
export function isPurchaseUnresolved(purchase: PurchaseState): boolean {
  return purchase.activeRequest !== null || purchase.status === "pending";
}

/** False while an earlier purchase may still be charged. */
export function canStartPurchase(purchase: PurchaseState): boolean {
  return !isPurchaseUnresolved(purchase) && purchase.status !== "suspended";
}
