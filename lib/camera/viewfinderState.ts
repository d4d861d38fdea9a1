import type { SkSurface } from "@shopify/react-native-skia";

import {
  BLANK_STATISTICS,
  type ImageStatistics,
} from "../correction/imageStatistics";
import { createClassifierSurface } from "../detection/classifierInput";
import type { Size } from "../imaging/size";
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

const BACKDROP_SIZE: Size = { width: 48, height: 64 };

/** The thumbnails are squares in one row of one image. */
export const THUMBNAIL_COUNT = 3;
/** About twice their size on screen, which averages out aliasing. */
const THUMBNAIL_SIDE_PER_FRAME_WIDTH = 0.29;

/** Mutable, and usable only on the thread that created it. Times are in ms. */
export interface ViewfinderState {
  effects: StyleEffects;
  frame: SurfaceOutput;
  backdrop: SurfaceOutput;
  thumbnails: SurfaceOutput;
  classifierSurface: SkSurface;
  /** Follows the measured statistics, so the correction never jumps. */
  easedStatistics: ImageStatistics;
  crossFade: { from: LoadedStyle; to: LoadedStyle; startTime: number } | null;
  lastFrameTime: number;
  lastSampleTime: number;
}

export function createViewfinderState(frameSize: Size): ViewfinderState {
  "worklet";
  const thumbnailSide = Math.ceil(
    frameSize.width * THUMBNAIL_SIDE_PER_FRAME_WIDTH,
  );
  return {
    effects: compileStyleEffects(),
    frame: createSurfaceOutput(frameSize),
    backdrop: createSurfaceOutput(BACKDROP_SIZE),
    thumbnails: createSurfaceOutput({
      width: thumbnailSide * THUMBNAIL_COUNT,
      height: thumbnailSide,
    }),
    classifierSurface: createClassifierSurface(),
    easedStatistics: BLANK_STATISTICS,
    crossFade: null,
    lastFrameTime: -Infinity,
    lastSampleTime: -Infinity,
  };
}

export function disposeViewfinderState(state: ViewfinderState): void {
  "worklet";
  [state.frame, state.backdrop, state.thumbnails].forEach(disposeSurfaceOutput);
  state.classifierSurface.dispose();
  disposeStyleEffects(state.effects);
}
