import { useCallback, useRef, useState } from "react";

import { logger } from "../../lib/logger";

const SPINNER_TIMEOUT_MS = 10_000;

export type RequestStatus = "idle" | "running" | "unavailable";

interface StoreRequest {
  status: RequestStatus;
  runRequest: (request: () => Promise<unknown>) => Promise<void>;
}

/**
 * Tracks the latest request to the store. The timeout only changes `status`:
 * the request continues, and a late success clears "unavailable" again.
 */
export function useStoreRequest(): StoreRequest {
  const [status, setStatus] = useState<RequestStatus>("idle");
  const latestRequestIdRef = useRef(0);

  const runRequest = useCallback(async (request: () => Promise<unknown>) => {
    const requestId = ++latestRequestIdRef.current;
    function updateStatus(nextStatus: RequestStatus): void {
      if (requestId === latestRequestIdRef.current) setStatus(nextStatus);
    }

    updateStatus("running");
    const timer = setTimeout(
      () => updateStatus("unavailable"),
      SPINNER_TIMEOUT_MS,
    );
    try {
      await request();
      updateStatus("idle");
    } catch (error) {
      logger.info("A store request failed", { error });
      updateStatus("unavailable");
    } finally {
      clearTimeout(timer);
    }
  }, []);

  return { status, runRequest };
}
