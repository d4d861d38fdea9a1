import { useEffect, useState } from "react";
import type {
  CameraProps,
  InterruptionReason,
} from "react-native-vision-camera";

interface SessionStatus {
  /** Whether the session has applied `configurationKey`, started and is uninterrupted. */
  isReady: boolean;
  interruptionReason: InterruptionReason | null;
  listeners: Pick<
    CameraProps,
    | "onConfigured"
    | "onStarted"
    | "onStopped"
    | "onInterruptionStarted"
    | "onInterruptionEnded"
  >;
}

/**
 * `configurationKey` must change exactly when `useCamera` reconfigures, since a
 * reconfiguration reports only its end, through `onConfigured`.
 */
export function useSessionStatus(configurationKey: string): SessionStatus {
  const [appliedKey, setAppliedKey] = useState<string | null>(null);
  const [isStarted, setIsStarted] = useState(false);
  const [interruptionReason, setInterruptionReason] =
    useState<InterruptionReason | null>(null);

  // A return to the applied key, as after two quick flips, also reconfigures.
  useEffect(() => () => setAppliedKey(null), [configurationKey]);

  return {
    isReady:
      appliedKey === configurationKey &&
      isStarted &&
      interruptionReason === null,
    interruptionReason,
    listeners: {
      onConfigured: () => setAppliedKey(configurationKey),
      onStarted() {
        setIsStarted(true);
        // `onInterruptionEnded` is not called if the session was reconfigured meanwhile.
        setInterruptionReason(null);
      },
      onStopped: () => setIsStarted(false),
      onInterruptionStarted: setInterruptionReason,
      onInterruptionEnded: () => setInterruptionReason(null),
    },
  };
}
