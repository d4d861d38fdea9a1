import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect } from "react";

import type { ShutterState } from "../../lib/camera/shutterController";
import { subscribeToShutterKeys } from "../../lib/camera/shutterKeys";
import { useAppCore } from "../AppCoreContext";
import type { CameraControls } from "./useCameraControls";
import type { LiveCamera } from "./useLiveCamera";

function playHaptic(state: ShutterState, previousState: ShutterState): void {
  if (state.captureCount > previousState.captureCount)
    void impactAsync(ImpactFeedbackStyle.Medium);
  else if (state.burstFrameCount > Math.max(1, previousState.burstFrameCount))
    void impactAsync(ImpactFeedbackStyle.Light);
}

/**
 * Binds `shutterController` to the session, the capture keys and the haptics.
 * The keys keep their system function while the Camera `isCovered` by a sheet or a picker.
 */
export function useShutter(
  { canCapture, previewMode, session, viewfinder }: LiveCamera,
  { isFlashOn, timerSeconds }: CameraControls,
  isCovered: boolean,
): void {
  const { services, shutterController } = useAppCore();
  const usesPlainPreview = previewMode === "plain";
  const usesKeys = canCapture && !isCovered;

  useEffect(() =>
    shutterController.setCamera(
      canCapture
        ? {
            capturePhoto: session.capturePhoto,
            readThumbnail: usesPlainPreview
              ? async () => null
              : viewfinder.readThumbnail,
            flashMode: isFlashOn && session.hasFlash ? "on" : "off",
            timerSeconds,
            usesPlainPreview,
          }
        : null,
    ),
  );
  useEffect(() => () => shutterController.setCamera(null), [shutterController]);

  useEffect(() => {
    if (!usesKeys) return undefined;
    return subscribeToShutterKeys(services.camera, shutterController);
  }, [services, shutterController, usesKeys]);

  useEffect(
    () => shutterController.state.subscribe(playHaptic),
    [shutterController],
  );
}
