import {
  Skia,
  TileMode,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import {
  getCoverMatrix,
  swapsDimensions,
  ORIENTATIONS,
  type Orientation,
  type OrientedImage,
} from "../imaging/orientation";
import type { Size } from "../imaging/size";
import {
  drawStyledImage,
  type LoadedStyle,
} from "../rendering/drawStyledImage";
import { createLightMap } from "../rendering/lightMap";
import { drawWatermark } from "../rendering/watermark";
import type { SurfaceOutput } from "./surfaceOutput";
import type { ViewfinderState } from "./viewfinderState";

const CROSS_FADE_MS = 250;
const BACKDROP_BLUR_SIGMA = 4;

interface StyleLayer {
  style: LoadedStyle;
  /** The left edge on the surface. */
  x: number;
  opacity: number;
}

/** Draws `frame` once for each layer. The layers share one light map. */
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
  // Skia copies a surface that a snapshot shares, unless the next draw replaces all of it.
  canvas.clear(Skia.Color("black"));
  const lightMap = createLightMap(effects, surface, framedImage);
  const analysis = { statistics: easedStatistics, lightMap };
  canvas.save();
  try {
    for (const { style, x, opacity } of layers) {
      canvas.translate(x, 0);
      drawStyledImage(
        canvas,
        framedImage,
        { effects, analysis, style, grainSeed: 0 },
        opacity,
      );
      canvas.translate(-x, 0);
    }
  } finally {
    canvas.restore();
    lightMap.dispose();
  }
}

/** Draws `frame` in `style`: once, or twice while fading from the previous style. */
export function drawStyledFrame(
  state: ViewfinderState,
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
  const opacity = Math.min(
    1,
    (now - state.crossFade.startTime) / CROSS_FADE_MS,
  );
  const layers = [{ style, x: 0, opacity }];
  if (opacity < 1)
    layers.unshift({ style: state.crossFade.from, x: 0, opacity: 1 });
  drawStyleLayers(state, state.frame.surface, frame, state.frame.size, layers);
}

/** Draws the watermark in the corner that will be the saved photo's bottom right. */
export function drawOrientedWatermark(
  { surface, size }: SurfaceOutput,
  deviceOrientation: Orientation,
): void {
  "worklet";
  const quarterTurnCount = ORIENTATIONS.indexOf(deviceOrientation);
  const photoSize = swapsDimensions(deviceOrientation)
    ? { width: size.height, height: size.width }
    : size;
  const canvas = surface.getCanvas();
  canvas.save();
  try {
    canvas.translate(size.width / 2, size.height / 2);
    canvas.rotate(-90 * quarterTurnCount, 0, 0);
    canvas.translate(-photoSize.width / 2, -photoSize.height / 2);
    drawWatermark(canvas, photoSize);
  } finally {
    canvas.restore();
  }
}

export function drawThumbnails(
  state: ViewfinderState,
  frame: OrientedImage,
  styles: LoadedStyle[],
): void {
  "worklet";
  const { surface, size } = state.thumbnails;
  const side = size.height;
  const layers = styles.map((style, index) => ({
    style,
    x: index * side,
    opacity: 1,
  }));
  drawStyleLayers(state, surface, frame, { width: side, height: side }, layers);
}

/** Draws a tiny blurred copy of `styledFrame`, which the screen scales up. */
export function drawBackdrop(
  { surface, size }: SurfaceOutput,
  styledFrame: SkImage,
): void {
  "worklet";
  runWithDisposal((deferDisposal) => {
    const canvas = surface.getCanvas();
    const bounds = { x: 0, y: 0, ...size };
    const blurPaint = deferDisposal(Skia.Paint());
    blurPaint.setImageFilter(
      deferDisposal(
        Skia.ImageFilter.MakeBlur(
          BACKDROP_BLUR_SIGMA,
          BACKDROP_BLUR_SIGMA,
          TileMode.Clamp,
        ),
      ),
    );
    // The layer makes the blur run on the tiny copy instead of on the frame.
    canvas.saveLayer(blurPaint);
    try {
      const frameBounds = {
        x: 0,
        y: 0,
        width: styledFrame.width(),
        height: styledFrame.height(),
      };
      canvas.drawImageRect(
        styledFrame,
        frameBounds,
        bounds,
        deferDisposal(Skia.Paint()),
      );
    } finally {
      canvas.restore();
    }
  });
}
