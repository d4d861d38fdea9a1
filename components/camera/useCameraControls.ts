import { useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import type { CameraPosition } from "../../lib/camera/camera";
import type { TimerSeconds } from "../../lib/camera/shutterController";

/** In-memory state that is kept when the camera session restarts. */
export interface CameraControls {
  position: CameraPosition;
  isFlashOn: boolean;
  timerSeconds: TimerSeconds;
  zoom: SharedValue<number>;
  flipCamera: () => void;
  toggleFlash: () => void;
  setTimerSeconds: (timerSeconds: TimerSeconds) => void;
}

export function useCameraControls(): CameraControls {
  const [position, setPosition] = useState<CameraPosition>("back");
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [timerSeconds, setTimerSeconds] = useState<TimerSeconds>(0);
  const zoom = useSharedValue(1);

  function flipCamera(): void {
    zoom.set(1);
    setPosition(position === "back" ? "front" : "back");
  }

  return {
    position,
    isFlashOn,
    timerSeconds,
    zoom,
    flipCamera,
    toggleFlash: () => setIsFlashOn(!isFlashOn),
    setTimerSeconds,
  };
}
