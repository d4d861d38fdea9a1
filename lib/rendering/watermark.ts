import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import type { Size } from "../imaging/size";
import { createCpuSurface } from "../imaging/skiaFactories";
import { SYMBOL_PATHS, SYMBOL_STROKE_WIDTH } from "./symbolPaths";

const SIDE_PER_LONG_EDGE = 0.04;
const SYMBOL_OPACITY = 0.7;
const SHADOW_OPACITY = 0.3;

/** The side of the square of `SYMBOL_PATHS`, whose units `SHADOW_SIGMA` shares. */
const SYMBOL_SIDE = 100;
const SHADOW_SIGMA = 3;

const SYMBOL_PARTS = [
  {
    svgPath: SYMBOL_PATHS.corners,
    paintStyle: PaintStyle.Stroke,
    opacity: 1,
  },
  {
    svgPath: SYMBOL_PATHS.leftHalf,
    paintStyle: PaintStyle.Fill,
    opacity: 0.6,
  },
  {
    svgPath: SYMBOL_PATHS.rightHalf,
    paintStyle: PaintStyle.Fill,
    opacity: 1,
  },
];

/** The square shrinks below 4% of the long edge only to fit a narrow image. */
export function getWatermarkRect({ width, height }: Size): SkRect {
  "worklet";
  const side = Math.min(
    Math.round(SIDE_PER_LONG_EDGE * Math.max(width, height)),
    Math.floor(Math.min(width, height) / 2),
  );
  const inset = Math.round(side / 2);
  return {
    x: width - inset - side,
    y: height - inset - side,
    width: side,
    height: side,
  };
}

/** Returns the side of the square of the watermark and its margin, at least 1. */
export function getWatermarkCornerSide(imageSize: Size): number {
  "worklet";
  const { x, width } = getWatermarkRect(imageSize);
  const margin = imageSize.width - x - width;
  return Math.max(width + 2 * margin, 1);
}

function drawSymbolParts(
  canvas: SkCanvas,
  paint: SkPaint,
  opacity: number,
): void {
  "worklet";
  paint.setAntiAlias(true);
  paint.setStrokeWidth(SYMBOL_STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  runWithDisposal((deferDisposal) => {
    for (const part of SYMBOL_PARTS) {
      const path = Skia.Path.MakeFromSVGString(part.svgPath);
      if (path === null) throw new Error(`Invalid svgPath "${part.svgPath}"`);
      paint.setStyle(part.paintStyle);
      paint.setAlphaf(opacity * part.opacity);
      canvas.drawPath(deferDisposal(path), paint);
    }
  });
}

/** Fills `rect` with the white app symbol over a faint shadow. */
export function drawAppSymbol(
  canvas: SkCanvas,
  rect: SkRect,
  opacity: number,
): void {
  "worklet";
  runWithDisposal((deferDisposal) => {
    const shadowPaint = deferDisposal(Skia.Paint());
    shadowPaint.setMaskFilter(
      deferDisposal(
        Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW_SIGMA, true),
      ),
    );
    const symbolPaint = deferDisposal(Skia.Paint());
    symbolPaint.setColor(Skia.Color("white"));

    canvas.save();
    try {
      canvas.translate(rect.x, rect.y);
      canvas.scale(rect.width / SYMBOL_SIDE, rect.height / SYMBOL_SIDE);
      drawSymbolParts(canvas, shadowPaint, SHADOW_OPACITY);
      drawSymbolParts(canvas, symbolPaint, opacity);
    } finally {
      canvas.restore();
    }
  });
}

/** Draws in the bottom right corner of the rectangle from (0, 0) to `imageSize`. */
export function drawWatermark(canvas: SkCanvas, imageSize: Size): void {
  "worklet";
  const rect = getWatermarkRect(imageSize);
  if (rect.width > 0) drawAppSymbol(canvas, rect, SYMBOL_OPACITY);
}

/**
 * Returns the bottom right corner of `drawWatermark`, which the caller disposes.
 * It renders on the CPU, since the paths and the blur need several GPU programs.
 */
export function createWatermarkImage(imageSize: Size): SkImage {
  "worklet";
  const side = getWatermarkCornerSide(imageSize);
  return runWithDisposal((deferDisposal) => {
    const surface = deferDisposal(
      createCpuSurface({ width: side, height: side }),
    );
    const canvas = surface.getCanvas();
    canvas.translate(side - imageSize.width, side - imageSize.height);
    drawWatermark(canvas, imageSize);
    return surface.makeImageSnapshot();
  });
}
