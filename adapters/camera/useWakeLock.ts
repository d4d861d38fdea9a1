import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

import { logger } from "../../lib/logger";

const KEEP_AWAKE_TAG = "camera";

/** Android rejects both calls once the activity is destroyed. */
function logFailure(error: unknown): void {
  logger.info("A keep-awake request was rejected", { error });
}

/** Keeps the screen from dimming while `isEnabled`. */
export function useWakeLock(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logFailure);
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure);
    };
  }, [isEnabled]);
}
