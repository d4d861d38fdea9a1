import type { SkImage, SkSurface } from "@shopify/react-native-skia";

import {
  BLANK_STATISTICS,
  type ImageStatistics,
} from "../correction/imageStatistics";
import { createClassifierSurface } from "../detection/classifierInput";
import { ASPECT_RATIO_VALUES, type AspectRatio } from "../imaging/aspectRatio";
import { limitLongEdge, type Size } from "../imaging/size";
import type { LoadedStyle } from "../rendering/drawStyledImage";
import { LIGHT_MAP_LONG_EDGE } from "../rendering/lightMap";
import {
  compileStyleEffects,
  disposeStyleEffects,
  type StyleEffects,
} from "../rendering/styleEffects";
import { createWatermarkImage } from "../rendering/watermark";
import {
  createSurfaceOutput,
  disposeSurfaceOutput,
  type SurfaceOutput,
} from "./surfaceOutput";

const CAMERA_FRAME_LONG_EDGE = 1920;
const BACKDROP_SIZE: Size = { width: 48, height: 64 };

/** The thumbnails are equal cells in one row of one image. */
export const THUMBNAIL_COUNT = 3;
/** In frame widths. It is at least the size of a cell of `StylePicker`. */
const RELATIVE_THUMBNAIL_SIZE: Size = { width: 0.3, height: 0.175 };

export interface FrameOutput extends SurfaceOutput {
  watermark: SkImage;
}

/** The surfaces that are drawn at the detection rate. */
interface SampleOutputs {
  backdrop: SurfaceOutput;
  thumbnails: SurfaceOutput;
  classifierSurface: SkSurface;
}

/** Mutable, and usable only on the thread that created it. Times are in ms. */
export interface ViewfinderState {
  effects: StyleEffects;
  /** In pixels. */
  frameWidth: number;
  frameOutputs: Partial<Record<AspectRatio, FrameOutput>>;
  /** Shared by `frameOutputs`, so that a format that is not shown retains none. */
  frameSnapshots: SkImage[];
  sampleOutputs: SampleOutputs | null;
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
    sampleOutputs: null,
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

/** Creates the outputs on their first use. */
export function getSampleOutputs(state: ViewfinderState): SampleOutputs {
  "worklet";
  const { width, height } = RELATIVE_THUMBNAIL_SIZE;
  state.sampleOutputs ??= {
    backdrop: createSurfaceOutput(BACKDROP_SIZE),
    thumbnails: createSurfaceOutput({
      width: Math.ceil(width * state.frameWidth) * THUMBNAIL_COUNT,
      // `createLightMap` also draws on this surface.
      height: Math.max(
        Math.ceil(height * state.frameWidth),
        LIGHT_MAP_LONG_EDGE,
      ),
    }),
    classifierSurface: createClassifierSurface(),
  };
  return state.sampleOutputs;
}

export function disposeViewfinderState(state: ViewfinderState): void {
  "worklet";
  for (const output of Object.values(state.frameOutputs)) {
    output.watermark.dispose();
    disposeSurfaceOutput(output);
  }
  if (state.sampleOutputs !== null) {
    const { backdrop, thumbnails, classifierSurface } = state.sampleOutputs;
    [backdrop, thumbnails].forEach(disposeSurfaceOutput);
    classifierSurface.dispose();
  }
  disposeStyleEffects(state.effects);
}
