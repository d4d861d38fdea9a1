import type { SkImage } from "@shopify/react-native-skia";

import {
  easeStatistics,
  type ImageStatistics,
} from "../correction/imageStatistics";
import type { Orientation, OrientedImage } from "../imaging/orientation";
import type { SnapshotSurface } from "../imaging/snapshotSurface";
import type { LoadedStyle } from "../rendering/drawStyledImage";
import { takeSnapshot } from "./surfaceOutput";
import {
  drawBackdrop,
  drawOrientedWatermark,
  drawStyledFrame,
  drawThumbnails,
} from "./viewfinderLayers";
import { readSample, type ViewfinderSample } from "./viewfinderSample";
import type { ViewfinderState } from "./viewfinderState";

export const THROTTLED_FRAME_RATE = 15;
const SAMPLE_INTERVAL_MS = 200;
const THROTTLED_SAMPLE_INTERVAL_MS = 500;

/** A frame that arrives this much too early still counts as due. */
const FRAME_JITTER_MS = 10;

export interface ViewfinderSettings {
  style: LoadedStyle;
  thumbnailStyles: LoadedStyle[];
  hasWatermark: boolean;
  deviceOrientation: Orientation;
  /** Whether the thermal state calls for lower frame and detection rates. */
  isThrottled: boolean;
}

interface ViewfinderResult {
  styledFrame: SkImage;
  backdrop: SkImage;
  /** Present at the detection rate. */
  sample: (ViewfinderSample & { thumbnails: SkImage }) | null;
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
  state.lastFrameTime = now;

  drawStyledFrame(state, frame, settings.style, now);
  if (settings.hasWatermark)
    drawOrientedWatermark(state.frame, deviceOrientation);
  const styledFrame = takeSnapshot(state.frame, snapshotSurface);
  drawBackdrop(state.backdrop, styledFrame);
  const backdrop = takeSnapshot(state.backdrop, snapshotSurface);

  const sampleIntervalMs = isThrottled
    ? THROTTLED_SAMPLE_INTERVAL_MS
    : SAMPLE_INTERVAL_MS;
  if (now - state.lastSampleTime < sampleIntervalMs - FRAME_JITTER_MS) {
    return { styledFrame, backdrop, sample: null };
  }
  state.lastSampleTime = now;
  drawThumbnails(state, frame, settings.thumbnailStyles);
  const sample = {
    thumbnails: takeSnapshot(state.thumbnails, snapshotSurface),
    ...readSample(state, frame, deviceOrientation),
  };
  return { styledFrame, backdrop, sample };
}
