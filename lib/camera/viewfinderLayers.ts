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
import {
  drawStyledImage,
  type LoadedStyle,
} from "../rendering/drawStyledImage";
import { createLightMap } from "../rendering/lightMap";
import { CROSS_FADE_MS } from "../theme";
import type { SurfaceOutput } from "./surfaceOutput";
import { THUMBNAIL_COUNT, type ViewfinderState } from "./viewfinderState";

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
 * Like `canvas.save`, and applies `opacity` at the restore. A translucent paint
 * would compile the style shader again, which stalls the first cross-fade.
 */
function saveWithOpacity(canvas: SkCanvas, opacity: number): void {
  "worklet";
  if (opacity === 1) {
    canvas.save();
    return;
  }
  runWithDisposal((deferDisposal) => {
    const layerPaint = deferDisposal(Skia.Paint());
    layerPaint.setAlphaf(opacity);
    canvas.saveLayer(layerPaint);
  });
}

/** Draws `frame` at `outputSize` once for each layer. The layers share one light map. */
function drawStyleLayers(
  { effects, easedStatistics }: ViewfinderState,
  surface: SkSurface,
  frame: OrientedImage,
  outputSize: Size,
  layers: StyleLayer[],
): void {
  "worklet";
  const framedImage = {
    image: frame.image,
    imageMatrix: getCoverMatrix(frame, outputSize),
    outputSize,
  };
  const canvas = surface.getCanvas();
  clearSurface(surface);
  runWithDisposal((deferDisposal) => {
    const analysis = {
      statistics: easedStatistics,
      lightMap: deferDisposal(createLightMap(effects, surface, framedImage)),
    };
    for (const { style, clipRect, opacity } of layers) {
      const styling = { effects, analysis, style, grainSeed: 0 };
      saveWithOpacity(canvas, opacity);
      try {
        canvas.clipRect(clipRect, ClipOp.Intersect, false);
        canvas.translate(
          clipRect.x + (clipRect.width - outputSize.width) / 2,
          clipRect.y + (clipRect.height - outputSize.height) / 2,
        );
        drawStyledImage(canvas, framedImage, styling);
      } finally {
        canvas.restore();
      }
    }
  });
}

/** Draws `frame` in `style`: once, or twice while fading from the previous style. */
export function drawStyledFrame(
  state: ViewfinderState,
  { surface, size }: SurfaceOutput,
  frame: OrientedImage,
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
  { surface, size }: SurfaceOutput,
  frame: OrientedImage,
  frameSize: Size,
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
