import { useEffect } from "react";

import { useAppCore } from "../components/AppCoreContext";
import { useIsForeground } from "../components/useIsForeground";
import { logger } from "../lib/logger";
import { getPlanStatus } from "../lib/plan/planStatus";

const VERIFICATION_RETRY_MS = 15_000;

/** Starts the work that the viewfinder does not wait for. */
export function useBackgroundTasks(): void {
  const { entitlementStore, photoStore } = useAppCore();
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
    refreshEntitlement();
    const timer = setInterval(() => {
      const status = getPlanStatus(
        entitlementStore.state.getState(),
        new Date(),
      );
      if (status === "unverified") refreshEntitlement();
    }, VERIFICATION_RETRY_MS);
    return () => clearInterval(timer);
  }, [entitlementStore, isForeground]);
}
