import type { SkImage, SkSurface } from "@shopify/react-native-skia";

import {
  BLANK_STATISTICS,
  type ImageStatistics,
} from "../correction/imageStatistics";
import { createClassifierSurface } from "../detection/classifierInput";
import { ASPECT_RATIO_VALUES, type AspectRatio } from "../imaging/aspectRatio";
import { limitLongEdge, type Size } from "../imaging/size";
import type { LoadedStyle } from "../rendering/drawStyledImage";
import {
  compileStyleEffects,
  disposeStyleEffects,
  type StyleEffects,
} from "../rendering/styleEffects";
import {
  createSurfaceOutput,
  disposeSurfaceOutput,
  type SurfaceOutput,
} from "./surfaceOutput";
import { createWatermarkImage } from "./viewfinderWatermark";

const CAMERA_FRAME_LONG_EDGE = 1920;
const BACKDROP_SIZE: Size = { width: 48, height: 64 };

/** The thumbnails are equal cells in one row of one image. */
export const THUMBNAIL_COUNT = 3;
/** In frame widths. This is 1.5 times their size on screen, which reduces aliasing. */
const RELATIVE_THUMBNAIL_SIZE: Size = { width: 0.44, height: 0.26 };

export interface FrameOutput extends SurfaceOutput {
  watermark: SkImage;
}

/** Mutable, and usable only on the thread that created it. Times are in ms. */
export interface ViewfinderState {
  effects: StyleEffects;
  /** In pixels. */
  frameWidth: number;
  frameOutputs: Partial<Record<AspectRatio, FrameOutput>>;
  /** Shared by `frameOutputs`, so that a format that is not shown retains none. */
  frameSnapshots: SkImage[];
  backdrop: SurfaceOutput;
  thumbnails: SurfaceOutput;
  classifierSurface: SkSurface;
  /** Follows the measured statistics, so the correction never jumps. */
  easedStatistics: ImageStatistics;
  crossFade: { from: LoadedStyle; to: LoadedStyle; startTime: number } | null;
  lastFrameTime: number;
  lastSampleTime: number;
}

export function createViewfinderState(frameWidth: number): ViewfinderState {
  "worklet";
  const { width, height } = RELATIVE_THUMBNAIL_SIZE;
  return {
    effects: compileStyleEffects(),
    frameWidth,
    frameOutputs: {},
    frameSnapshots: [],
    backdrop: createSurfaceOutput(BACKDROP_SIZE),
    thumbnails: createSurfaceOutput({
      width: Math.ceil(width * frameWidth) * THUMBNAIL_COUNT,
      height: Math.ceil(height * frameWidth),
    }),
    classifierSurface: createClassifierSurface(),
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
  return {
    ...createSurfaceOutput(size),
    snapshots: frameSnapshots,
    watermark: createWatermarkImage(size),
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

export function disposeViewfinderState(state: ViewfinderState): void {
  "worklet";
  for (const output of Object.values(state.frameOutputs)) {
    output.watermark.dispose();
    disposeSurfaceOutput(output);
  }
  [state.backdrop, state.thumbnails].forEach(disposeSurfaceOutput);
  state.classifierSurface.dispose();
  disposeStyleEffects(state.effects);
}
