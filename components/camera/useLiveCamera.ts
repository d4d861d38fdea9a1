import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";

import type {
  CameraSession,
  InterruptionReason,
  NormalizedPoint,
} from "../../lib/camera/camera";
import {
  createCaptionTracker,
  type CaptionTracker,
} from "../../lib/camera/captionTracker";
import { THROTTLED_FRAME_RATE } from "../../lib/camera/drawViewfinderFrame";
import { mapToSensorPoint } from "../../lib/camera/mapToSensorPoint";
import {
  createPreviewMonitor,
  type PreviewMode,
} from "../../lib/camera/previewMode";
import {
  getActiveStyle,
  isSceneDeferred,
} from "../../lib/camera/sceneSelector";
import { isShutterBusy } from "../../lib/camera/shutterController";
import type { ImageStatistics } from "../../lib/correction/imageStatistics";
import type { Orientation } from "../../lib/imaging/orientation";
import { logger } from "../../lib/logger";
import { useAppCore } from "../AppCoreContext";
import { useIsForeground } from "../useIsForeground";
import type { CameraControls } from "./useCameraControls";
import { useDelayedCondition } from "./useDelayedCondition";
import { useThermalThrottling } from "./useThermalThrottling";
import { useViewfinder, type Viewfinder } from "./useViewfinder";
import { useViewfinderSettings } from "./useViewfinderSettings";

const START_TIMEOUT_MS = 5000;

/** "starting" is a session that has not started within `START_TIMEOUT_MS`. */
export type CameraFault = InterruptionReason | "starting" | "failed";

export interface LiveCamera {
  session: CameraSession;
  viewfinder: Viewfinder;
  previewMode: PreviewMode;
  caption: CaptionTracker["caption"];
  deviceOrientation: Orientation;
  /** Whether the session is running on a visible screen. */
  canCapture: boolean;
  isStarting: boolean;
  isThrottled: boolean;
  isSceneDeferred: boolean;
  fault: CameraFault | null;
  showsUnstyled: boolean;
  setShowsUnstyled: (showsUnstyled: boolean) => void;
  focusAt: (viewfinderPoint: NormalizedPoint) => void;
}

function logFrameError(message: string): void {
  logger.error("Failed to draw a camera frame", { message });
}

/** Connects the camera session to the styled viewfinder and to scene detection. */
export function useLiveCamera({ position, zoom }: CameraControls): LiveCamera {
  const { sceneSelector, services, settingsStore, shutterController } =
    useAppCore();
  const { camera } = services;
  const [previewMonitor] = useState(createPreviewMonitor);
  const [captionTracker] = useState(createCaptionTracker);
  const [showsUnstyled, setShowsUnstyled] = useState(false);
  const previewMode = useStore(previewMonitor.mode);
  const isBusy = useStore(shutterController.state, isShutterBusy);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused && previewMode !== "failed";
  // Stopping the session aborts a capture in progress, also in the background.
  const isActive = isVisible || isBusy;
  const usesPlainPreview = previewMode === "plain";
  const deviceOrientation = camera.useDeviceOrientation();
  const isThrottled = useThermalThrottling(isBusy);

  const reportFrame = useCallback(
    () => previewMonitor.reportEvent("frameDrawn"),
    [previewMonitor],
  );
  const handleSample = useCallback(
    (classifierPixels: Uint8Array, statistics: ImageStatistics) => {
      const style = getActiveStyle(sceneSelector.state.getState());
      reportFrame();
      captionTracker.addSample(statistics, style);
      void sceneSelector.classifySample(classifierPixels);
    },
    [captionTracker, reportFrame, sceneSelector],
  );
  const settings = useViewfinderSettings({
    deviceOrientation,
    isThrottled,
    showsUnstyled,
  });
  const viewfinder = useViewfinder(settings, reportFrame, handleSample);

  const session = camera.useSession({
    position,
    isActive,
    deviceOrientation,
    zoom,
    maximumFrameRate: isThrottled ? THROTTLED_FRAME_RATE : null,
    usesPlainPreview,
    onFrame: viewfinder.drawFrame,
    onFrameError: logFrameError,
    onError(error) {
      logger.error("The camera session failed", { previewMode, error });
      previewMonitor.reportEvent("sessionFailed");
    },
  });
  const canCapture = isVisible && session.isRunning;
  const isStarting = isVisible && !session.isRunning;
  const hasTimedOut = useDelayedCondition(isStarting, START_TIMEOUT_MS);
  const isStreaming = canCapture && !usesPlainPreview;
  // A capture can pause the frame stream.
  const expectsFrames = isStreaming && !isBusy;

  useEffect(
    () => (expectsFrames ? previewMonitor.startWatchdog() : undefined),
    [expectsFrames, previewMonitor],
  );
  useEffect(
    () => () => previewMonitor.reportEvent("sessionStopped"),
    [isActive, position, previewMonitor],
  );
  useEffect(
    () => () => {
      sceneSelector.resetDetection();
      captionTracker.resetCaption();
      setShowsUnstyled(false);
    },
    [captionTracker, isStreaming, sceneSelector],
  );

  function getFault(): CameraFault | null {
    if (previewMode === "failed") return "failed";
    return hasTimedOut ? (session.interruptionReason ?? "starting") : null;
  }

  function focusAt(viewfinderPoint: NormalizedPoint): void {
    const { aspectRatio } = settingsStore.state.getState();
    const transform = viewfinder.getFrameTransform();
    session
      .focusAt(mapToSensorPoint(viewfinderPoint, aspectRatio, transform))
      .catch((error: unknown) =>
        logger.info("A focus request was canceled", { error }),
      );
  }

  return {
    session,
    viewfinder,
    previewMode,
    caption: captionTracker.caption,
    deviceOrientation,
    canCapture,
    isStarting,
    isThrottled,
    isSceneDeferred: useStore(sceneSelector.state, (selection) =>
      isSceneDeferred(selection, usesPlainPreview),
    ),
    fault: getFault(),
    showsUnstyled,
    setShowsUnstyled,
    focusAt,
  };
}
