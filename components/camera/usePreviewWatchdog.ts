import { useEffect, type RefObject } from "react";

const TICK_MS = 250;
/** Two seconds. Ticks are counted so that a stalled JS thread is not a timeout. */
const MAXIMUM_IDLE_TICK_COUNT = 8;

/** Calls `onTimeout` if `sampleCountRef` stops increasing while `isWatching`. */
export function usePreviewWatchdog(
  sampleCountRef: RefObject<number>,
  isWatching: boolean,
  onTimeout: () => void,
): void {
  useEffect(() => {
    if (!isWatching) return undefined;
    let previousSampleCount = sampleCountRef.current;
    let idleTickCount = 0;
    const timer = setInterval(() => {
      idleTickCount =
        sampleCountRef.current === previousSampleCount ? idleTickCount + 1 : 0;
      previousSampleCount = sampleCountRef.current;
      if (idleTickCount === MAXIMUM_IDLE_TICK_COUNT) onTimeout();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isWatching, onTimeout, sampleCountRef]);
}
