import { useStore } from "zustand";

import type { Plan } from "../lib/plan/planStore";
import { useAppCore } from "./AppCoreContext";

export function usePlan(): Plan {
  return useStore(useAppCore().planStore.state);
}
