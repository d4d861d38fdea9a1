import { useEffect } from "react";

import { useAppCore } from "../components/AppCoreContext";
import { useIsForeground } from "../components/useIsForeground";
import { logger } from "../lib/logger";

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
    if (!isForeground) return;
    entitlementStore
      .refreshEntitlement()
      .catch((error: unknown) =>
        logger.info("Failed to refresh the entitlement", { error }),
      );
  }, [entitlementStore, isForeground]);
}
