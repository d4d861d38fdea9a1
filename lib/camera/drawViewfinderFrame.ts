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
  analyzeFrame,
  drawStyledFrame,
  drawThumbnails,
  drawUnstyledFrame,
  type AnalyzedFrame,
} from "./viewfinderLayers";
import { readSample, type ViewfinderSample } from "./viewfinderSample";
import {
  getBackdropOutput,
  getFrameOutput,
  type FrameOutput,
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

function drawFrameLayers(
  state: ViewfinderState,
  output: FrameOutput,
  frame: AnalyzedFrame,
  settings: ViewfinderSettings,
  now: number,
): void {
  "worklet";
  if (settings.showsUnstyled) {
    drawUnstyledFrame(output, frame);
    return;
  }
  drawStyledFrame(state, output, frame, settings.style, now);
  if (settings.hasWatermark)
    drawWatermarkImage(output, output.watermark, settings.deviceOrientation);
}

function renderBackdrop(
  state: ViewfinderState,
  styledFrame: SkImage,
  snapshotSurface: SnapshotSurface,
): SkImage {
  "worklet";
  const output = getBackdropOutput(state);
  drawBackdrop(output.surface, styledFrame);
  return takeSnapshot(output, snapshotSurface);
}

function isSampleDue(
  { lastFrameTime, lastSampleTime }: ViewfinderState,
  isThrottled: boolean,
  now: number,
): boolean {
  "worklet";
  // The first sample compiles several GPU programs, which would delay the first frame.
  if (lastFrameTime === -Infinity) return false;
  const intervalMs = isThrottled
    ? THROTTLED_SAMPLE_INTERVAL_MS
    : SAMPLE_INTERVAL_MS;
  return now - lastSampleTime >= intervalMs - FRAME_JITTER_MS;
}

/**
 * Renders one camera frame at `now`, in ms, easing toward the `statistics` of
 * the latest sample. Returns null if throttling skips the frame.
 */
export function drawViewfinderFrame(
  state: ViewfinderState,
  cameraFrame: OrientedImage,
  settings: ViewfinderSettings,
  statistics: ImageStatistics,
  snapshotSurface: SnapshotSurface,
  now: number,
): ViewfinderResult | null {
  "worklet";
  const { isThrottled } = settings;
  const elapsedMs = now - state.lastFrameTime;
  const frameIntervalMs = isThrottled ? 1000 / THROTTLED_FRAME_RATE : 0;
  if (elapsedMs < frameIntervalMs - FRAME_JITTER_MS) return null;
  const hasSample = isSampleDue(state, isThrottled, now);
  if (hasSample) state.lastSampleTime = now;
  state.lastFrameTime = now;
  state.easedStatistics = easeStatistics(
    state.easedStatistics,
    statistics,
    elapsedMs,
  );

  const output = getFrameOutput(state, settings.aspectRatio);
  const frame = analyzeFrame(state, output, cameraFrame);
  try {
    let sample = null;
    if (hasSample) {
      drawThumbnails(state, output, frame, settings.thumbnailStyles);
      sample = {
        thumbnails: takeSnapshot(output.thumbnails, snapshotSurface),
        ...readSample(output, frame, settings.deviceOrientation),
      };
    }
    drawFrameLayers(state, output, frame, settings, now);
    const styledFrame = takeSnapshot(output, snapshotSurface);
    if (sample === null) return { styledFrame, sample };
    const backdrop = renderBackdrop(state, styledFrame, snapshotSurface);
    return { styledFrame, sample: { ...sample, backdrop } };
  } finally {
    frame.analysis.lightMap.dispose();
    // The camera reuses the buffer of `frame`, so the GPU must finish reading it.
    // One flush serves both surfaces, since they share the thread's GPU context.
    output.surface.flush(true);
  }
}
