import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import pLimit from "p-limit";
import { useEffect, useRef, useState } from "react";

import type { FlashMode } from "../../lib/camera/camera";
import { captureBurst } from "../../lib/camera/captureBurst";
import { captureWithTimeout } from "../../lib/camera/captureWithTimeout";
import { getActiveStyle } from "../../lib/camera/sceneSelector";
import { createId } from "../../lib/createId";
import { logger } from "../../lib/logger";
import type { FileUri } from "../../lib/storage/fileStore";
import { isDiskSpaceLow } from "../../lib/storage/isDiskSpaceLow";
import { useAppCore } from "../AppCoreContext";
import type { LiveCamera } from "./useLiveCamera";

export interface Shutter {
  /** Null unless a burst is in progress. */
  burstFrameCount: number | null;
  /** Increases with each single shot, to make the frame blink. */
  shotCount: number;
  takePhoto: () => void;
  startBurst: () => void;
  stopBurst: () => void;
}

export function useShutter(
  camera: LiveCamera,
  flashMode: FlashMode,
  onCapturingChange: (isCapturing: boolean) => void,
): Shutter {
  const {
    captureSaver,
    noticeStore,
    detectPhotoScene,
    sceneSelector,
    services,
  } = useAppCore();
  const [burstFrameCount, setBurstFrameCount] = useState<number | null>(null);
  const [shotCount, setShotCount] = useState(0);
  // The camera takes one photo at a time; a quick second tap waits for the first.
  const [captureQueue] = useState(() => pLimit(1));
  const burstControllerRef = useRef<AbortController>(null);

  function stopBurst(): void {
    burstControllerRef.current?.abort();
  }

  // The cleanup runs when the camera stops, and when an error unmounts it.
  useEffect(() => stopBurst, [camera.canCapture]);

  function captureFrame(frameFlashMode: FlashMode): Promise<FileUri> {
    return captureWithTimeout(
      camera.session.capturePhoto(frameFlashMode),
      services.fileStore,
    );
  }

  function enqueueCapture(captureFrames: () => Promise<FileUri[]>): void {
    const pressedAt = new Date();
    const selection = sceneSelector.state.getState();
    // The plain preview delivers no frames, so the photo itself is classified,
    // unless that would replace a style that the user chose.
    const needsDetection =
      camera.usesPlainPreview &&
      !(selection.detectedSceneId in selection.chosenStyles);
    onCapturingChange(true);
    void captureQueue(async () => {
      try {
        const frameUris = await captureFrames();
        const detectedSceneId = needsDetection
          ? await detectPhotoScene(frameUris[0])
          : selection.detectedSceneId;
        const styleId = getActiveStyle({ ...selection, detectedSceneId }).id;
        await captureSaver.saveCapture(
          {
            id: createId(),
            source: "camera",
            renderSettings: { styleId, aspectRatio: null },
            pressedAt,
          },
          frameUris,
        );
      } catch (error) {
        logger.error("Failed to capture a photo", { error });
        noticeStore.showNotice(
          isDiskSpaceLow(services.fileStore)
            ? "captureDiskFull"
            : "captureFailed",
        );
      } finally {
        setBurstFrameCount(null);
        onCapturingChange(captureQueue.pendingCount > 0);
      }
    });
  }

  function takePhoto(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    setShotCount((count) => count + 1);
    enqueueCapture(async () => [await captureFrame(flashMode)]);
  }

  function startBurst(): void {
    burstControllerRef.current = new AbortController();
    const { signal } = burstControllerRef.current;
    enqueueCapture(() =>
      captureBurst({
        capturePhoto: () => captureFrame("off"),
        signal,
        onFrameCaptured(frameCount) {
          void impactAsync(ImpactFeedbackStyle.Light);
          setBurstFrameCount(frameCount);
        },
      }),
    );
  }

  return { burstFrameCount, shotCount, takePhoto, startBurst, stopBurst };
}
