import {
  ClipOp,
  FilterMode,
  Skia,
  type SkCanvas,
  type SkSurface,
} from "@shopify/react-native-skia";

import type { Rect } from "../imaging/aspectRatio";
import { runWithDisposal } from "../imaging/disposal";
import { getCoverMatrix, type OrientedImage } from "../imaging/orientation";
import { createImageShader, fillWithShader } from "../imaging/shaders";
import { getBounds, type Size } from "../imaging/size";
import type { ImageAnalysis } from "../rendering/analyzeImage";
import {
  drawStyledImage,
  type LoadedStyle,
} from "../rendering/drawStyledImage";
import { createLightMap, type FramedImage } from "../rendering/lightMap";
import { CROSS_FADE_MS } from "../theme";
import type { SurfaceOutput } from "./surfaceOutput";
import {
  THUMBNAIL_COUNT,
  type FrameOutput,
  type ViewfinderState,
} from "./viewfinderState";

export interface AnalyzedFrame extends OrientedImage {
  /** Of the part of the frame that the viewfinder shows. */
  analysis: ImageAnalysis;
}

interface StyleLayer {
  style: LoadedStyle;
  /** The part of the surface that shows the center of the styled frame. */
  clipRect: Rect;
  opacity: number;
}

/** Skia copies a surface that a snapshot shares, unless the next draw is a clear. */
function clearSurface(surface: SkSurface): void {
  "worklet";
  surface.getCanvas().clear(Skia.Color("black"));
}

/**
 * Starts a layer that applies `opacity` at its restore. A translucent paint
 * would compile the style shader again, which stalls the first cross-fade.
 */
function saveTranslucentLayer(canvas: SkCanvas, opacity: number): void {
  "worklet";
  runWithDisposal((deferDisposal) => {
    const layerPaint = deferDisposal(Skia.Paint());
    layerPaint.setAlphaf(opacity);
    canvas.saveLayer(layerPaint);
  });
}

/** Positions `frame` so that it covers `outputSize`. */
function fitFrame(frame: OrientedImage, outputSize: Size): FramedImage {
  "worklet";
  const imageMatrix = getCoverMatrix(frame, outputSize);
  return { image: frame.image, imageMatrix, outputSize };
}

/** Overwrites `surface`. The caller disposes the `lightMap` of the result. */
export function analyzeFrame(
  { effects, easedStatistics }: ViewfinderState,
  { surface, size }: SurfaceOutput,
  frame: OrientedImage,
): AnalyzedFrame {
  "worklet";
  clearSurface(surface);
  const lightMap = createLightMap(effects, surface, fitFrame(frame, size));
  return { ...frame, analysis: { statistics: easedStatistics, lightMap } };
}

/** Draws `frame` at `outputSize` once for each layer. */
function drawStyleLayers(
  { effects }: ViewfinderState,
  surface: SkSurface,
  frame: AnalyzedFrame,
  outputSize: Size,
  layers: StyleLayer[],
): void {
  "worklet";
  const { analysis } = frame;
  const framedImage = fitFrame(frame, outputSize);
  const canvas = surface.getCanvas();
  clearSurface(surface);
  for (const { style, clipRect, opacity } of layers) {
    const styling = { effects, analysis, style, grainSeed: 0 };
    const saveCount = canvas.save();
    try {
      canvas.clipRect(clipRect, ClipOp.Intersect, false);
      if (opacity < 1) saveTranslucentLayer(canvas, opacity);
      canvas.translate(
        clipRect.x + (clipRect.width - outputSize.width) / 2,
        clipRect.y + (clipRect.height - outputSize.height) / 2,
      );
      drawStyledImage(canvas, framedImage, styling);
    } finally {
      canvas.restoreToCount(saveCount);
    }
  }
}

/** Draws `frame` in `style`: once, or twice while fading from the previous style. */
export function drawStyledFrame(
  state: ViewfinderState,
  { surface, size }: SurfaceOutput,
  frame: AnalyzedFrame,
  style: LoadedStyle,
  now: number,
): void {
  "worklet";
  if (state.crossFade === null) {
    state.crossFade = { from: style, to: style, startTime: -Infinity };
  } else if (state.crossFade.to.id !== style.id) {
    state.crossFade = { from: state.crossFade.to, to: style, startTime: now };
  }
  const { from, startTime } = state.crossFade;
  const opacity = Math.min(1, (now - startTime) / CROSS_FADE_MS);
  const clipRect = getBounds(size);
  const layers = [{ style, clipRect, opacity }];
  if (opacity < 1) layers.unshift({ style: from, clipRect, opacity: 1 });
  drawStyleLayers(state, surface, frame, size, layers);
}

export function drawUnstyledFrame(
  { surface, size }: SurfaceOutput,
  frame: OrientedImage,
): void {
  "worklet";
  const matrix = getCoverMatrix(frame, size);
  clearSurface(surface);
  runWithDisposal((deferDisposal) => {
    const shader = deferDisposal(
      createImageShader(frame.image, matrix, FilterMode.Linear),
    );
    fillWithShader(surface.getCanvas(), shader, getBounds(size));
  });
}

/** Draws the middle band of `frame`, as cropped to `frameSize`, in each of `styles`. */
export function drawThumbnails(
  state: ViewfinderState,
  { size: frameSize, thumbnails: { surface, size } }: FrameOutput,
  frame: AnalyzedFrame,
  styles: LoadedStyle[],
): void {
  "worklet";
  const width = size.width / THUMBNAIL_COUNT;
  const height = (width * frameSize.height) / frameSize.width;
  const layers = styles.map((style, index) => ({
    style,
    clipRect: { x: index * width, y: 0, width, height: size.height },
    opacity: 1,
  }));
  drawStyleLayers(state, surface, frame, { width, height }, layers);
}
