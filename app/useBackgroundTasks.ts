import { useEffect } from "react";

import { useAppCore } from "../components/AppCoreContext";
import { useIsForeground } from "../components/useIsForeground";
import { logger } from "../lib/logger";

const VERIFICATION_RETRY_MS = 15_000;

/** Starts the work that the viewfinder does not wait for. */
export function useBackgroundTasks(): void {
  const { clock, entitlementStore, photoStore, planStore } = useAppCore();
  const isForeground = useIsForeground();

  useEffect(() => {
    photoStore
      .loadNewestPhoto()
      .catch((error: unknown) =>
        logger.error("Failed to load the newest photo record", { error }),
      );
  }, [photoStore]);

  useEffect(() => {
    if (!isForeground) return undefined;
    function refreshEntitlement(): void {
      entitlementStore
        .refreshEntitlement()
        .catch((error: unknown) =>
          logger.info("Failed to refresh the entitlement", { error }),
        );
    }
    clock.updateTime();
    refreshEntitlement();
    const timer = setInterval(() => {
      if (planStore.state.getState().status === "unverified")
        refreshEntitlement();
    }, VERIFICATION_RETRY_MS);
    return () => clearInterval(timer);
  }, [clock, entitlementStore, isForeground, planStore]);
}
