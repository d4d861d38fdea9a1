import { useStore } from "zustand";

import type { Plan } from "../lib/plan/planStore";
import { useAppCore } from "./AppCoreContext";

export function usePlan(): Plan & { isPro: boolean } {
  const plan = useStore(useAppCore().planStore.state);
  return { ...plan, isPro: plan.status === "pro" };
}
