import type { SkImage } from "@shopify/react-native-skia";
import { useCallback, useEffect, useRef } from "react";
import { PixelRatio } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import {
  runOnUIAsync,
  scheduleOnRN,
  scheduleOnUI,
} from "react-native-worklets";

import {
  drawViewfinderFrame,
  type ViewfinderSettings,
} from "../../lib/camera/drawViewfinderFrame";
import { encodeShotThumbnail } from "../../lib/camera/frameCopies";
import {
  measureSample,
  type ViewfinderSample,
} from "../../lib/camera/viewfinderSample";
import {
  createViewfinderState,
  disposeViewfinderState,
  getFrameOutput,
  type ViewfinderState,
} from "../../lib/camera/viewfinderState";
import {
  BLANK_STATISTICS,
  type ImageStatistics,
} from "../../lib/correction/imageStatistics";
import type {
  ImageTransform,
  OrientedImage,
} from "../../lib/imaging/orientation";
import { useAppCore } from "../AppCoreContext";

export interface Viewfinder {
  styledFrame: SharedValue<SkImage | null>;
  backdrop: SharedValue<SkImage | null>;
  thumbnails: SharedValue<SkImage | null>;
  /** The camera's `onFrame` worklet. It causes no React render. */
  drawFrame: (frame: OrientedImage) => void;
  /** Returns the transform of the most recently sampled frame. */
  getFrameTransform: () => ImageTransform;
  /** Resolves to a data URI of the latest frame, or to null before the first. */
  readThumbnail: () => Promise<string | null>;
}

/** Draws nothing while `settings` is null. Both callbacks must be stable. */
export function useViewfinder(
  settings: ViewfinderSettings | null,
  onFirstFrame: () => void,
  onSample: (classifierPixels: Uint8Array, statistics: ImageStatistics) => void,
): Viewfinder {
  const { snapshotSurface } = useAppCore().services;
  const frameWidth = useSafeAreaFrame().width * PixelRatio.get();
  const styledFrame = useSharedValue<SkImage | null>(null);
  const backdrop = useSharedValue<SkImage | null>(null);
  const thumbnails = useSharedValue<SkImage | null>(null);
  const sharedSettings = useSharedValue(settings);
  const sharedStatistics = useSharedValue(BLANK_STATISTICS);
  // Read and written on the UI thread only, which owns the surfaces.
  const sharedState = useSharedValue<ViewfinderState | null>(null);
  // The initial value is that of almost every back camera.
  const frameTransformRef = useRef<ImageTransform>({
    orientation: "left",
    isMirrored: false,
  });

  useEffect(() => sharedSettings.set(settings), [settings, sharedSettings]);

  useEffect(() => {
    const disposeState = (): void => {
      "worklet";
      const state = sharedState.get();
      sharedSettings.set(null);
      sharedState.set(null);
      [styledFrame, backdrop, thumbnails].forEach((image) => image.set(null));
      if (state !== null) disposeViewfinderState(state);
    };
    return () => scheduleOnUI(disposeState);
  }, [backdrop, sharedSettings, sharedState, styledFrame, thumbnails]);

  const handleSample = useCallback(
    (sample: ViewfinderSample, transform: ImageTransform) => {
      frameTransformRef.current = transform;
      const statistics = measureSample(sample);
      sharedStatistics.set(statistics);
      onSample(sample.classifierPixels, statistics);
    },
    [onSample, sharedStatistics],
  );

  const drawFrame = useCallback(
    (frame: OrientedImage) => {
      "worklet";
      const currentSettings = sharedSettings.get();
      if (currentSettings === null) return;
      const state = sharedState.get() ?? createViewfinderState(frameWidth);
      sharedState.set(state);
      const result = drawViewfinderFrame(
        state,
        frame,
        currentSettings,
        sharedStatistics.get(),
        snapshotSurface,
        performance.now(),
      );
      if (result === null) return;
      if (styledFrame.get() === null) scheduleOnRN(onFirstFrame);
      styledFrame.set(result.styledFrame);
      if (result.sample === null) return;
      backdrop.set(result.sample.backdrop);
      thumbnails.set(result.sample.thumbnails);
      const { classifierPixels, visibleSize } = result.sample;
      const { orientation, isMirrored } = frame;
      scheduleOnRN(
        handleSample,
        { classifierPixels, visibleSize },
        { orientation, isMirrored },
      );
    },
    [
      backdrop,
      frameWidth,
      handleSample,
      onFirstFrame,
      sharedSettings,
      sharedState,
      sharedStatistics,
      snapshotSurface,
      styledFrame,
      thumbnails,
    ],
  );

  const encodeThumbnail = (): string | null => {
    "worklet";
    const state = sharedState.get();
    const image = styledFrame.get();
    const aspectRatio = sharedSettings.get()?.aspectRatio;
    if (state === null || image === null || aspectRatio === undefined)
      return null;
    const { surface } = getFrameOutput(state, aspectRatio);
    return encodeShotThumbnail(surface, image, snapshotSurface);
  };

  return {
    styledFrame,
    backdrop,
    thumbnails,
    drawFrame,
    getFrameTransform: () => frameTransformRef.current,
    readThumbnail: () => runOnUIAsync(encodeThumbnail),
  };
}
