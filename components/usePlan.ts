import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import type { PhotoSource } from "../lib/catalog/photoSources";
import { getRemainingCount } from "../lib/plan/dailyLimits";
import { getPlanStatus, type PlanStatus } from "../lib/plan/planStatus";
import { useAppCore } from "./AppCoreContext";

const MINUTE_MS = 60_000;

interface Plan {
  status: PlanStatus;
  isPro: boolean;
  remainingCounts: Record<PhotoSource, number>;
}

/** Updates at the start of each minute, midnight among them, and on foreground. */
function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const timer = setTimeout(
      updateTime,
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}

export function usePlan(): Plan {
  const { entitlementStore, usageStore } = useAppCore();
  const now = useCurrentTime();
  const usageDays = useStore(usageStore.state);
  const status = getPlanStatus(useStore(entitlementStore.state), now);
  return {
    status,
    isPro: status === "pro",
    remainingCounts: {
      camera: getRemainingCount(usageDays, "camera", now),
      import: getRemainingCount(usageDays, "import", now),
    },
  };
}
