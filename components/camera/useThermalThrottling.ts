import { useEffect, useState, useSyncExternalStore } from "react";

import { useAppCore } from "../AppCoreContext";

/** Each change restarts the camera, so throttling ends only after this long. */
const RECOVERY_DELAY_MS = 30_000;

/** The result does not change while `isShutterBusy`, since that would lose frames. */
export function useThermalThrottling(isShutterBusy: boolean): boolean {
  const { thermalMonitor } = useAppCore().services;
  const isSerious = useSyncExternalStore(
    thermalMonitor.addStateListener,
    thermalMonitor.isStateSerious,
  );
  const [isThrottled, setIsThrottled] = useState(isSerious);

  useEffect(() => {
    if (isShutterBusy || isSerious === isThrottled) return undefined;
    const timer = setTimeout(
      () => setIsThrottled(isSerious),
      isSerious ? 0 : RECOVERY_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isShutterBusy, isSerious, isThrottled]);

  return isThrottled;
}
