import { createStore, type StoreApi } from "zustand/vanilla";

const TICK_INTERVAL_MS = 250;
const STALL_TIMEOUT_MS = 2000;
/** Counting ticks keeps a blocked JS thread from causing a timeout. */
const STALL_TICK_COUNT = STALL_TIMEOUT_MS / TICK_INTERVAL_MS;

/**
 * - "starting": the frame stream has delivered no frame yet.
 * - "styled": the viewfinder draws the frame stream.
 * - "plain": the system's unstyled preview replaces the frame stream.
 * - "failed": only a new session can recover.
 */
export type PreviewMode = "starting" | "styled" | "plain" | "failed";

type PreviewEvent =
  "frameDrawn" | "framesStalled" | "sessionFailed" | "sessionStopped";

export function reducePreviewMode(
  mode: PreviewMode,
  event: PreviewEvent,
): PreviewMode {
  if (mode === "failed") return mode;
  switch (event) {
    case "frameDrawn":
      return mode === "starting" ? "styled" : mode;
    case "framesStalled":
      return "plain";
    case "sessionFailed":
      // A phone that rejects the frame stream may still support the plain preview.
      return mode === "starting" ? "plain" : "failed";
    case "sessionStopped":
      return mode === "plain" ? "starting" : mode;
  }
}

interface PreviewMonitor {
  mode: StoreApi<PreviewMode>;
  reportEvent(event: PreviewEvent): void;
  /** Reports "framesStalled" after `STALL_TIMEOUT_MS` without "frameDrawn". Returns the stop function. */
  startWatchdog(): () => void;
}

export function createPreviewMonitor(): PreviewMonitor {
  const mode = createStore<PreviewMode>(() => "starting");
  let idleTickCount = 0;

  function reportEvent(event: PreviewEvent): void {
    if (event === "frameDrawn") idleTickCount = 0;
    mode.setState(reducePreviewMode(mode.getState(), event));
  }

  function startWatchdog(): () => void {
    idleTickCount = 0;
    const timer = setInterval(() => {
      idleTickCount += 1;
      if (idleTickCount === STALL_TICK_COUNT) reportEvent("framesStalled");
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return { mode, reportEvent, startWatchdog };
}
