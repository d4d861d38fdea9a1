import { useEffect } from "react";

import { useAppCore } from "../components/AppCoreContext";
import { useIsForeground } from "../components/useIsForeground";
import { logger } from "../lib/logger";
import { startPlanVerification } from "../lib/plan/planVerification";

/** Starts the work that the viewfinder does not wait for. */
export function useBackgroundTasks(): void {
  const { clock, entitlementStore, photoStore } = useAppCore();
  const isForeground = useIsForeground();

  useEffect(() => {
    photoStore
      .loadNewestPhotos()
      .catch((error: unknown) =>
        logger.error("Failed to load the newest photo records", { error }),
      );
  }, [photoStore]);

  useEffect(() => {
    if (!isForeground) return undefined;
    return startPlanVerification(clock, entitlementStore);
  }, [clock, entitlementStore, isForeground]);
}
