import { useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import type {
  CameraPosition,
  CameraSession,
  NormalizedPoint,
} from "../../lib/camera/camera";
import { THROTTLED_FRAME_RATE } from "../../lib/camera/drawViewfinderFrame";
import { mapToSensorPoint } from "../../lib/camera/mapToSensorPoint";
import type { Style } from "../../lib/catalog/styles";
import type { Size } from "../../lib/imaging/size";
import { logger } from "../../lib/logger";
import { useAppCore } from "../AppCoreContext";
import { useIsForeground } from "../useIsForeground";
import { usePreviewWatchdog } from "./usePreviewWatchdog";
import { useThermalThrottling } from "./useThermalThrottling";
import { useViewfinder, type Viewfinder } from "./useViewfinder";
import { useViewfinderSettings } from "./useViewfinderSettings";

interface LiveCameraOptions {
  frameSize: Size;
  style: Style;
  isShutterBusy: boolean;
  onError: (error: Error) => void;
}

export interface LiveCamera {
  session: CameraSession;
  viewfinder: Viewfinder;
  zoom: SharedValue<number>;
  /** Whether the session is running on a visible screen. */
  canCapture: boolean;
  isStarting: boolean;
  /** Whether the backdrop and the thumbnails have images to show. */
  hasLiveImages: boolean;
  isThrottled: boolean;
  usesPlainPreview: boolean;
  flipCamera: () => void;
  focusAt: (viewfinderPoint: NormalizedPoint) => void;
}

function logFrameError(message: string): void {
  logger.error("Failed to draw a camera frame", { message });
}

/** Connects the camera session to the styled viewfinder and to scene detection. */
export function useLiveCamera({
  frameSize,
  style,
  isShutterBusy,
  onError,
}: LiveCameraOptions): LiveCamera {
  const { sceneSelector, services } = useAppCore();
  const { camera } = services;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [position, setPosition] = useState<CameraPosition>("back");
  const [usesPlainPreview, setUsesPlainPreview] = useState(false);
  const [hasSample, setHasSample] = useState(false);
  const zoom = useSharedValue(1);
  const sampleCountRef = useRef(0);
  const deviceOrientation = camera.useDeviceOrientation();
  const isThrottled = useThermalThrottling(isShutterBusy);

  const handleSample = useCallback(
    (classifierPixels: Uint8Array) => {
      if (sampleCountRef.current === 0) setHasSample(true);
      sampleCountRef.current += 1;
      void sceneSelector.classifySample(classifierPixels);
    },
    [sceneSelector],
  );
  const settings = useViewfinderSettings(style, deviceOrientation, isThrottled);
  const viewfinder = useViewfinder(frameSize, settings, handleSample);

  function handleSessionError(error: Error): void {
    if (usesPlainPreview || sampleCountRef.current > 0) {
      onError(error);
    } else {
      // A phone that rejects the frame stream may still show a plain preview.
      logger.error("The camera failed before its first frame", { error });
      setUsesPlainPreview(true);
    }
  }

  const session = camera.useSession({
    position,
    // A capture in progress is lost if its session stops.
    isActive: isForeground && (isFocused || isShutterBusy),
    deviceOrientation,
    zoom,
    maximumFrameRate: isThrottled ? THROTTLED_FRAME_RATE : null,
    usesPlainPreview,
    onFrame: viewfinder.drawFrame,
    onFrameError: logFrameError,
    onError: handleSessionError,
  });
  const canCapture = session.isRunning && isFocused && isForeground;

  const showPlainPreview = useCallback(() => setUsesPlainPreview(true), []);
  usePreviewWatchdog(
    sampleCountRef,
    canCapture && !isShutterBusy && !usesPlainPreview,
    showPlainPreview,
  );
  // The failure may have been transient, so each return to the app tries again.
  if (usesPlainPreview && !isForeground) setUsesPlainPreview(false);

  function flipCamera(): void {
    zoom.set(1);
    setUsesPlainPreview(false);
    setPosition(position === "back" ? "front" : "back");
  }

  function focusAt(viewfinderPoint: NormalizedPoint): void {
    session
      .focusAt(
        mapToSensorPoint(viewfinderPoint, viewfinder.getFrameTransform()),
      )
      .catch((error: unknown) =>
        logger.info("A focus request was cancelled", { error }),
      );
  }

  return {
    session,
    viewfinder,
    zoom,
    canCapture,
    hasLiveImages: hasSample && !usesPlainPreview,
    isStarting: isFocused && !session.isRunning,
    isThrottled,
    usesPlainPreview,
    flipCamera,
    focusAt,
  };
}
