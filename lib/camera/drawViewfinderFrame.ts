import type { SkImage } from "@shopify/react-native-skia";

import {
  easeStatistics,
  type ImageStatistics,
} from "../correction/imageStatistics";
import type { AspectRatio } from "../imaging/aspectRatio";
import type { Orientation, OrientedImage } from "../imaging/orientation";
import type { SnapshotSurface } from "../imaging/snapshotSurface";
import type { LoadedStyle } from "../rendering/drawStyledImage";
import { drawBackdrop } from "./frameCopies";
import { takeSnapshot } from "./surfaceOutput";
import {
  drawStyledFrame,
  drawThumbnails,
  drawUnstyledFrame,
} from "./viewfinderLayers";
import { readSample, type ViewfinderSample } from "./viewfinderSample";
import {
  getFrameOutput,
  getSampleOutputs,
  type ViewfinderState,
} from "./viewfinderState";
import { drawWatermarkImage } from "./viewfinderWatermark";

export const THROTTLED_FRAME_RATE = 15;
const SAMPLE_INTERVAL_MS = 200;
const THROTTLED_SAMPLE_INTERVAL_MS = 500;

/** A frame that arrives this much too early still counts as due. */
const FRAME_JITTER_MS = 10;

export interface ViewfinderSettings {
  style: LoadedStyle;
  thumbnailStyles: LoadedStyle[];
  aspectRatio: AspectRatio;
  hasWatermark: boolean;
  /** Replaces the styled frame, but not the thumbnails, with the camera's own. */
  showsUnstyled: boolean;
  deviceOrientation: Orientation;
  /** Whether the thermal state calls for lower frame and detection rates. */
  isThrottled: boolean;
}

interface ViewfinderResult {
  styledFrame: SkImage;
  /** Present at the detection rate. */
  sample:
    (ViewfinderSample & { backdrop: SkImage; thumbnails: SkImage }) | null;
}

/**
 * Renders one camera frame at `now`, in ms, easing toward the `statistics` of
 * the latest sample. Returns null if throttling skips the frame.
 */
export function drawViewfinderFrame(
  state: ViewfinderState,
  frame: OrientedImage,
  settings: ViewfinderSettings,
  statistics: ImageStatistics,
  snapshotSurface: SnapshotSurface,
  now: number,
): ViewfinderResult | null {
  "worklet";
  const { deviceOrientation, isThrottled } = settings;
  const frameIntervalMs = isThrottled ? 1000 / THROTTLED_FRAME_RATE : 0;
  if (now - state.lastFrameTime < frameIntervalMs - FRAME_JITTER_MS)
    return null;
  state.easedStatistics = easeStatistics(
    state.easedStatistics,
    statistics,
    now - state.lastFrameTime,
  );
  const isFirstFrame = state.lastFrameTime === -Infinity;
  state.lastFrameTime = now;

  const output = getFrameOutput(state, settings.aspectRatio);
  if (settings.showsUnstyled) {
    drawUnstyledFrame(output, frame);
  } else {
    drawStyledFrame(state, output, frame, settings.style, now);
    if (settings.hasWatermark)
      drawWatermarkImage(output, output.watermark, deviceOrientation);
  }
  const styledFrame = takeSnapshot(output, snapshotSurface);

  const sampleIntervalMs = isThrottled
    ? THROTTLED_SAMPLE_INTERVAL_MS
    : SAMPLE_INTERVAL_MS;
  const isSampleDue =
    now - state.lastSampleTime >= sampleIntervalMs - FRAME_JITTER_MS;
  let sample: ViewfinderResult["sample"] = null;
  // The first sample compiles several GPU programs, which would delay the first frame.
  if (isSampleDue && !isFirstFrame) {
    const { backdrop, classifierSurface, thumbnails } = getSampleOutputs(state);
    state.lastSampleTime = now;
    drawBackdrop(backdrop.surface, styledFrame);
    drawThumbnails(
      state,
      thumbnails,
      frame,
      output.size,
      settings.thumbnailStyles,
    );
    sample = {
      backdrop: takeSnapshot(backdrop, snapshotSurface),
      thumbnails: takeSnapshot(thumbnails, snapshotSurface),
      ...readSample(classifierSurface, frame, output.size, deviceOrientation),
    };
  }
  // The camera reuses the buffer of `frame`, so the GPU must finish reading it.
  // One flush serves every surface, since they share the thread's GPU context.
  output.surface.flush(true);
  return { styledFrame, sample };
}
