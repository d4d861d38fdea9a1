import { useState } from "react";
import type { CameraDevice, CameraProps } from "react-native-vision-camera";

interface SessionStatus {
  /** Whether the session is configured for `device`, started and uninterrupted. */
  isReady: boolean;
  listeners: Pick<
    CameraProps,
    | "onConfigured"
    | "onStarted"
    | "onStopped"
    | "onInterruptionStarted"
    | "onInterruptionEnded"
  >;
}

export function useSessionStatus(
  device: CameraDevice | undefined,
): SessionStatus {
  // A change of device reports neither a stop nor, on iOS, a start.
  const [configuredDevice, setConfiguredDevice] = useState<CameraDevice>();
  const [isStarted, setIsStarted] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);

  return {
    isReady: configuredDevice === device && isStarted && !isInterrupted,
    listeners: {
      onConfigured: () => setConfiguredDevice(device),
      onStarted() {
        setIsStarted(true);
        // A session reconfigured during an interruption never reports its end.
        setIsInterrupted(false);
      },
      onStopped: () => setIsStarted(false),
      onInterruptionStarted: () => setIsInterrupted(true),
      onInterruptionEnded: () => setIsInterrupted(false),
    },
  };
}
