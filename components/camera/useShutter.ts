import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import pLimit from "p-limit";
import { useEffect, useRef, useState } from "react";

import type { FlashMode } from "../../lib/camera/camera";
import { captureBurst } from "../../lib/camera/captureBurst";
import { captureWithTimeout } from "../../lib/camera/captureWithTimeout";
import { getActiveStyle } from "../../lib/camera/sceneSelector";
import { DEFAULT_SCENE_ID, type SceneId } from "../../lib/catalog/scenes";
import { logger } from "../../lib/logger";
import { isDiskSpaceLow } from "../../lib/save/classifySaveFailure";
import type { FileUri } from "../../lib/storage/fileStore";
import { useAppCore } from "../AppCoreContext";
import type { LiveCamera } from "./useLiveCamera";

const DETECTION_LONG_EDGE = 640;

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
    previewRenderer,
    sceneClassifier,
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

  async function detectScene(photoUri: FileUri): Promise<SceneId> {
    try {
      const preview = await previewRenderer.renderUnstyledPreview(
        photoUri,
        DETECTION_LONG_EDGE,
      );
      return await sceneClassifier.classifyEncodedImage(preview.bytes);
    } catch (error) {
      logger.error("Failed to detect the scene of a captured photo", { error });
      return DEFAULT_SCENE_ID;
    }
  }

  function enqueueCapture(
    isBurst: boolean,
    captureFrames: () => Promise<FileUri[]>,
  ): void {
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
          ? await detectScene(frameUris[0])
          : selection.detectedSceneId;
        const styleId = getActiveStyle({ ...selection, detectedSceneId }).id;
        void captureSaver.saveCapture({
          source: "camera",
          styleId,
          frameUris,
          isBurst,
          pressedAt,
        });
      } catch (error) {
        logger.error("Failed to capture a photo", { error });
        noticeStore.showNotice(
          isDiskSpaceLow(services.fileStore) ? "diskFull" : "captureFailed",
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
    enqueueCapture(false, async () => [await captureFrame(flashMode)]);
  }

  function startBurst(): void {
    burstControllerRef.current = new AbortController();
    const { signal } = burstControllerRef.current;
    enqueueCapture(true, () =>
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
