import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createId } from "../createId";
import type { Capture } from "../save/capture";
import type { SettingsStore } from "../settings/settingsStore";
import { SENSOR_ASPECT_RATIO } from "./camera";
import {
  runCapture,
  type Burst,
  type CaptureCamera,
  type CaptureDependencies,
} from "./runCapture";
import {
  getActiveStyle,
  isSceneDeferred,
  type SceneSelector,
} from "./sceneSelector";

/** A press that lasts this long starts a burst. */
export const BURST_DELAY_MS = 300;
const COUNTDOWN_INTERVAL_MS = 1000;

export const TIMER_SECONDS = [0, 3, 10] as const;

export type TimerSeconds = (typeof TIMER_SECONDS)[number];

export interface ShutterCamera extends CaptureCamera {
  timerSeconds: TimerSeconds;
  usesPlainPreview: boolean;
}

export interface ShutterState {
  isPressed: boolean;
  /** 0 outside a countdown. */
  remainingSeconds: number;
  /** The number of running and queued captures. */
  captureCount: number;
  /** 0 outside a burst. */
  burstFrameCount: number;
}

type ShutterStatus = "idle" | "countdown" | "capturing" | "bursting";

export interface ShutterController {
  state: StoreApi<ShutterState>;
  /** Null disables the shutter, cancels a countdown and ends a burst. */
  setCamera(camera: ShutterCamera | null): void;
  /** Freezes the scene and style until `endPress`. */
  startPress(): void;
  /** Also ends a burst. */
  endPress(): void;
  /** With a timer set, starts the countdown to one photo, or cancels it. */
  takePhoto(): void;
  /** With a timer set, acts as `takePhoto` does. */
  startBurst(): void;
  cancelCountdown(): void;
}

interface ShutterDependencies extends CaptureDependencies {
  sceneSelector: SceneSelector;
  settingsStore: SettingsStore;
}

export function getShutterStatus(state: ShutterState): ShutterStatus {
  if (state.remainingSeconds > 0) return "countdown";
  if (state.burstFrameCount > 0) return "bursting";
  return state.captureCount > 0 ? "capturing" : "idle";
}

/** While this is true, reconfiguring or stopping the session can lose a photo. */
export function isShutterBusy(state: ShutterState): boolean {
  return state.isPressed || getShutterStatus(state) !== "idle";
}

export function createShutterController(
  dependencies: ShutterDependencies,
): ShutterController {
  const { sceneSelector, settingsStore } = dependencies;
  const state = createStore<ShutterState>(() => ({
    isPressed: false,
    remainingSeconds: 0,
    captureCount: 0,
    burstFrameCount: 0,
  }));
  // The camera takes one photo at a time, so a second press waits for the first.
  const runExclusively = pLimit(1);
  let camera: ShutterCamera | null = null;
  let burstController: AbortController | undefined;
  let countdownTimer: ReturnType<typeof setInterval> | undefined;

  function createCapture(usesPlainPreview: boolean): Capture {
    const selection = sceneSelector.state.getState();
    const { aspectRatio } = settingsStore.state.getState();
    return {
      id: createId(),
      source: "camera",
      renderSettings: {
        styleId: getActiveStyle(selection).id,
        aspectRatio: aspectRatio === SENSOR_ASPECT_RATIO ? null : aspectRatio,
      },
      pressedAt: new Date(),
      needsDetection: isSceneDeferred(selection, usesPlainPreview),
    };
  }

  function queueCapture(burst: Burst | null): void {
    const pressedCamera = camera;
    if (pressedCamera === null) return;
    const capture = createCapture(pressedCamera.usesPlainPreview);
    state.setState(({ captureCount }) => ({ captureCount: captureCount + 1 }));
    void runExclusively(() =>
      runCapture(capture, pressedCamera, burst, dependencies).finally(() =>
        state.setState(({ captureCount }) => ({
          captureCount: captureCount - 1,
          burstFrameCount: 0,
        })),
      ),
    );
  }

  function cancelCountdown(): void {
    clearInterval(countdownTimer);
    state.setState({ remainingSeconds: 0 });
  }

  function advanceCountdown(): void {
    const remainingSeconds = state.getState().remainingSeconds - 1;
    if (remainingSeconds === 0) {
      // The press is about to cancel this countdown, and would otherwise start another.
      if (state.getState().isPressed) return;
      clearInterval(countdownTimer);
      queueCapture(null);
    }
    state.setState({ remainingSeconds });
  }

  function triggerShutter(burst: Burst | null): void {
    if (state.getState().remainingSeconds > 0) {
      cancelCountdown();
    } else if (camera !== null && camera.timerSeconds > 0) {
      countdownTimer = setInterval(advanceCountdown, COUNTDOWN_INTERVAL_MS);
      state.setState({ remainingSeconds: camera.timerSeconds });
    } else {
      queueCapture(burst);
    }
  }

  function startBurst(): void {
    burstController?.abort();
    burstController = new AbortController();
    triggerShutter({
      signal: burstController.signal,
      onFrameCaptured: (burstFrameCount) => state.setState({ burstFrameCount }),
    });
  }

  function setPressed(isPressed: boolean): void {
    sceneSelector.setFrozen(isPressed);
    state.setState({ isPressed });
  }

  function endPress(): void {
    burstController?.abort();
    setPressed(false);
  }

  function setCamera(nextCamera: ShutterCamera | null): void {
    camera = nextCamera;
    if (camera !== null) return;
    cancelCountdown();
    endPress();
  }

  return {
    state,
    setCamera,
    startPress: () => setPressed(true),
    endPress,
    takePhoto: () => triggerShutter(null),
    startBurst,
    cancelCountdown,
  };
}
