import {
  ENTITLEMENT_KEY,
  entitlementRecord,
} from "../../lib/billing/entitlementStore";
import { DAY_MS, formatLocalDate } from "../../lib/localTime";
import { USAGE_KEY, usageRecord } from "../../lib/plan/usageStore";
import type { FakeBilling } from "../billing.fake";
import { setItems } from "../browserKeyValueStore";
import { getParameter } from "../previewParameters";

const EXPIRED_CACHE_AGE_MS = 8 * DAY_MS;

/** Stores the plan and the usage that the URL parameters specify. */
export async function seedPlan(billing: FakeBilling): Promise<void> {
  const records = new Map<string, string>();
  const plan = getParameter("plan") ?? "free";
  if (plan !== "free") billing.ownedProductId = "yearly";
  if (plan === "unverified")
    billing.lastVerifiedAt = new Date(Date.now() - EXPIRED_CACHE_AGE_MS);
  records.set(
    ENTITLEMENT_KEY,
    entitlementRecord.serializeValue(await billing.getEntitlement()),
  );

  const [captures, imports] = [
    getParameter("captureCount"),
    getParameter("importCount"),
  ];
  if (captures !== null || imports !== null) {
    records.set(
      USAGE_KEY,
      usageRecord.serializeValue([
        {
          date: formatLocalDate(new Date()),
          captures: Number(captures),
          imports: Number(imports),
        },
      ]),
    );
  }

  await setItems([...records]);
}
