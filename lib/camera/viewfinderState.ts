import type { SkImage } from "@shopify/react-native-skia";

import {
  BLANK_STATISTICS,
  type ImageStatistics,
} from "../correction/imageStatistics";
import { CLASSIFIER_INPUT_SIDE } from "../detection/classifierInput";
import { ASPECT_RATIO_VALUES, type AspectRatio } from "../imaging/aspectRatio";
import { limitLongEdge, type Size } from "../imaging/size";
import { createGpuSurface } from "../imaging/skiaFactories";
import type { LoadedStyle } from "../rendering/drawStyledImage";
import {
  compileStyleEffects,
  disposeStyleEffects,
  type StyleEffects,
} from "../rendering/styleEffects";
import { createWatermarkImage } from "../rendering/watermark";
import { disposeSurfaceOutput, type SurfaceOutput } from "./surfaceOutput";

const CAMERA_FRAME_LONG_EDGE = 1920;
const BACKDROP_SIZE: Size = { width: 48, height: 64 };

/** The thumbnails are equal cells in one row of one image. */
export const THUMBNAIL_COUNT = 3;
/** In frame widths. It is at least the size of a cell of `StylePicker`. */
const RELATIVE_THUMBNAIL_SIZE: Size = { width: 0.3, height: 0.175 };

/**
 * The light map, the classifier's input and the thumbnails are drawn in the top
 * left corner of `surface` and copied out, before the frame overwrites them.
 */
export interface FrameOutput extends SurfaceOutput {
  watermark: SkImage;
  thumbnails: SurfaceOutput;
}

/** Mutable, and usable only on the thread that created it. Times are in ms. */
export interface ViewfinderState {
  effects: StyleEffects;
  /** In pixels. */
  frameWidth: number;
  frameOutputs: Partial<Record<AspectRatio, FrameOutput>>;
  /** Shared by `frameOutputs`, so that a format that is not shown retains none. */
  frameSnapshots: SkImage[];
  backdropOutput: SurfaceOutput | null;
  /** Follows the measured statistics, so the correction never jumps. */
  easedStatistics: ImageStatistics;
  crossFade: { from: LoadedStyle; to: LoadedStyle; startTime: number } | null;
  lastFrameTime: number;
  lastSampleTime: number;
}

export function createViewfinderState(frameWidth: number): ViewfinderState {
  "worklet";
  return {
    effects: compileStyleEffects(),
    frameWidth,
    frameOutputs: {},
    frameSnapshots: [],
    backdropOutput: null,
    easedStatistics: BLANK_STATISTICS,
    crossFade: null,
    lastFrameTime: -Infinity,
    lastSampleTime: -Infinity,
  };
}

function createFrameOutput(
  { frameWidth: width, frameSnapshots }: ViewfinderState,
  aspectRatio: AspectRatio,
): FrameOutput {
  "worklet";
  const size = limitLongEdge(
    { width, height: width / ASPECT_RATIO_VALUES[aspectRatio] },
    CAMERA_FRAME_LONG_EDGE,
  );
  const surface = createGpuSurface({
    width: Math.max(size.width, CLASSIFIER_INPUT_SIDE),
    height: Math.max(size.height, CLASSIFIER_INPUT_SIDE),
  });
  const thumbnailRowSize = {
    width:
      Math.ceil(RELATIVE_THUMBNAIL_SIZE.width * size.width) * THUMBNAIL_COUNT,
    height: Math.ceil(RELATIVE_THUMBNAIL_SIZE.height * size.width),
  };
  return {
    surface,
    size,
    snapshots: frameSnapshots,
    watermark: createWatermarkImage(size),
    thumbnails: { surface, size: thumbnailRowSize, snapshots: [] },
  };
}

/** Creates the output on the first use of `aspectRatio`. */
export function getFrameOutput(
  state: ViewfinderState,
  aspectRatio: AspectRatio,
): FrameOutput {
  "worklet";
  const output =
    state.frameOutputs[aspectRatio] ?? createFrameOutput(state, aspectRatio);
  state.frameOutputs[aspectRatio] = output;
  return output;
}

/** Creates the output on its first use. */
export function getBackdropOutput(state: ViewfinderState): SurfaceOutput {
  "worklet";
  state.backdropOutput ??= {
    surface: createGpuSurface(BACKDROP_SIZE),
    size: BACKDROP_SIZE,
    snapshots: [],
  };
  return state.backdropOutput;
}

export function disposeViewfinderState(state: ViewfinderState): void {
  "worklet";
  for (const output of Object.values(state.frameOutputs)) {
    output.watermark.dispose();
    output.thumbnails.snapshots.forEach((snapshot) => snapshot.dispose());
    disposeSurfaceOutput(output);
  }
  if (state.backdropOutput !== null) disposeSurfaceOutput(state.backdropOutput);
  disposeStyleEffects(state.effects);
}
