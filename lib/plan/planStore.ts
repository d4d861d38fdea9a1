import { createStore, type StoreApi } from "zustand/vanilla";

import type { EntitlementStore } from "../billing/entitlementStore";
import type { PhotoSource } from "../catalog/photoSources";
import type { Clock } from "../clock";
import { formatLocalDate } from "../localTime";
import type { SettingsStore } from "../settings/settingsStore";
import { getRemainingCount } from "./dailyLimits";
import { getExportPolicy, type ExportPolicy } from "./planRules";
import { getPlanStatus, type PlanStatus } from "./planStatus";
import type { UsageStore } from "./usageStore";

/** What the user may save at one time. */
export interface Plan {
  status: PlanStatus;
  exportPolicy: ExportPolicy;
  /** The local date on which a save counts, or null if saves are unlimited. */
  usageDate: string | null;
  /** The unused part of `DAILY_LIMITS`. It applies only if `usageDate` is set. */
  remainingCounts: Record<PhotoSource, number>;
}

export interface PlanStore {
  /** The current plan. The object changes only when one of its values does. */
  state: StoreApi<Plan>;
  getPlanAt(time: Date): Plan;
  /** Recomputes `state`, which otherwise follows the time only once a minute. */
  updatePlan(): void;
}

interface PlanInputs {
  clock: Clock;
  entitlementStore: EntitlementStore;
  settingsStore: SettingsStore;
  usageStore: UsageStore;
}

export function createPlanStore({
  clock,
  entitlementStore,
  settingsStore,
  usageStore,
}: PlanInputs): PlanStore {
  function getPlanAt(time: Date): Plan {
    const status = getPlanStatus(entitlementStore.state.getState(), time);
    const { keepOriginals } = settingsStore.state.getState();
    const usageDays = usageStore.state.getState();
    const date = formatLocalDate(time);
    return {
      status,
      exportPolicy: getExportPolicy(status, keepOriginals),
      usageDate: status === "pro" ? null : date,
      remainingCounts: {
        camera: getRemainingCount(usageDays, "camera", date),
        import: getRemainingCount(usageDays, "import", date),
      },
    };
  }

  const state = createStore(() => getPlanAt(new Date()));

  function updatePlan(): void {
    const plan = getPlanAt(new Date());
    if (JSON.stringify(plan) !== JSON.stringify(state.getState()))
      state.setState(plan, true);
  }

  for (const input of [clock, entitlementStore, settingsStore, usageStore])
    input.state.subscribe(updatePlan);

  return { state, getPlanAt, updatePlan };
}
