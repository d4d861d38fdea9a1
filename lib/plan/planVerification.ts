import type { Entitlement } from "../billing/billing";
import type { EntitlementStore } from "../billing/entitlementStore";
import type { Clock } from "../clock";
import { logger } from "../logger";
import { getPlanStatus } from "./planStatus";

const CHECK_INTERVAL_MS = 15_000;

/** Refreshing this early lets a slow store report a renewal before the cache expires. */
const LOOKAHEAD_MS = 120_000;

function needsRefresh(entitlement: Entitlement | null, nowMs: number): boolean {
  // Neither store sends an event when a pending purchase is refused.
  return (
    entitlement?.inactiveReason === "pending" ||
    getPlanStatus(entitlement, new Date(nowMs + LOOKAHEAD_MS)) === "unverified"
  );
}

/** Schedules one check at `expiresAt`, since the store may not list a renewal before then. */
function getCheckDelayMs(
  entitlement: Entitlement | null,
  nowMs: number,
): number {
  if (!entitlement?.expiresAt) return CHECK_INTERVAL_MS;
  const remainingMs = Date.parse(entitlement.expiresAt) - nowMs;
  return remainingMs > 0
    ? Math.min(remainingMs, CHECK_INTERVAL_MS)
    : CHECK_INTERVAL_MS;
}

/**
 * Refreshes the entitlement now, and again whenever `needsRefresh`. Call it on
 * foreground, and the returned function on background.
 */
export function startPlanVerification(
  clock: Clock,
  { state, refreshEntitlement }: EntitlementStore,
): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function requestRefresh(): void {
    refreshEntitlement().catch((error: unknown) =>
      logger.info("Failed to refresh the entitlement", { error }),
    );
  }

  function runCheck(): void {
    if (needsRefresh(state.getState(), Date.now())) requestRefresh();
    scheduleCheck();
  }

  function scheduleCheck(): void {
    timer = setTimeout(runCheck, getCheckDelayMs(state.getState(), Date.now()));
  }

  clock.updateTime();
  requestRefresh();
  scheduleCheck();
  return () => clearTimeout(timer);
}
