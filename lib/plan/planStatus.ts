import type { Entitlement } from "../billing/billing";
import { DAY_MS } from "../localTime";

const MAXIMUM_CACHE_AGE_MS = 7 * DAY_MS;
const MAXIMUM_CLOCK_SKEW_MS = DAY_MS;

/**
 * "unverified" is a paid plan whose cache has expired without a response from the
 * store. It has the free plan's limits, but is not offered a second purchase.
 */
export type PlanStatus = "free" | "pro" | "unverified";

export function getPlanStatus(
  entitlement: Entitlement | null,
  now: Date,
): PlanStatus {
  if (!entitlement?.isPro) return "free";
  const cacheAgeMs = now.getTime() - Date.parse(entitlement.lastVerifiedAt);
  const isCacheValid =
    cacheAgeMs <= MAXIMUM_CACHE_AGE_MS && cacheAgeMs >= -MAXIMUM_CLOCK_SKEW_MS;
  const hasExpired =
    entitlement.expiresAt !== null &&
    Date.parse(entitlement.expiresAt) <= now.getTime();
  return isCacheValid && !hasExpired ? "pro" : "unverified";
}
