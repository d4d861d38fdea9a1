import type { SkImage } from "@shopify/react-native-skia";

import { readClassifierPixels } from "../detection/classifierInput";
import {
  ORIENTATIONS,
  type Orientation,
  type OrientedImage,
} from "../imaging/orientation";
import type { SnapshotSurface } from "../imaging/snapshotSurface";
import type { LoadedStyle } from "../rendering/drawStyledImage";
import { takeSnapshot } from "./surfaceOutput";
import {
  drawBackdrop,
  drawOrientedWatermark,
  drawStyledFrame,
  drawThumbnails,
} from "./viewfinderLayers";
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
  sample: { thumbnails: SkImage; classifierPixels: Uint8Array } | null;
}

/** Returns `frame` as it is upright in the world, not on the portrait screen. */
function applyDeviceOrientation(
  frame: OrientedImage,
  deviceOrientation: Orientation,
): OrientedImage {
  "worklet";
  // Mirroring comes after rotation, which reverses the direction of a turn.
  const deviceTurnCount =
    ORIENTATIONS.indexOf(deviceOrientation) * (frame.isMirrored ? 3 : 1);
  const turnCount = ORIENTATIONS.indexOf(frame.orientation) + deviceTurnCount;
  return { ...frame, orientation: ORIENTATIONS[turnCount % 4] };
}

/** Renders one camera frame at `now`, in ms. Returns null if throttling skips it. */
export function drawViewfinderFrame(
  state: ViewfinderState,
  frame: OrientedImage,
  settings: ViewfinderSettings,
  snapshotSurface: SnapshotSurface,
  now: number,
): ViewfinderResult | null {
  "worklet";
  const { deviceOrientation, isThrottled } = settings;
  const frameIntervalMs = isThrottled ? 1000 / THROTTLED_FRAME_RATE : 0;
  if (now - state.lastFrameTime < frameIntervalMs - FRAME_JITTER_MS)
    return null;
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
    classifierPixels: readClassifierPixels(
      state.classifierSurface,
      applyDeviceOrientation(frame, deviceOrientation),
    ),
  };
  return { styledFrame, backdrop, sample };
}
