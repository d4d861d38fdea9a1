import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkData,
  type SkImage,
  type SkRect,
  type SkSurface,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import { isSrgbJpeg } from "../imaging/isSrgbJpeg";
import { fillWithShader } from "../imaging/shaders";
import {
  getBounds,
  isSameSize,
  limitLongEdge,
  type Size,
} from "../imaging/size";
import { createCpuSurface, getSkiaSize } from "../imaging/skiaFactories";
import { ANALYZED_LONG_EDGE } from "./analyzeImage";

export interface ExportSource {
  /** Upright, in CPU memory and in the file's color space. */
  image: SkImage;
  /** False if the file may have another color space. */
  isKnownSrgb: boolean;
}

/**
 * A worklet that returns the upright image in CPU memory, or null if `data` is
 * not an image. It must not defer decoding, which would repeat for every tile.
 */
export type DecodeImage = (data: SkData) => SkImage | null;

/** The caller disposes `image`. */
export function decodeSource(
  bytes: Uint8Array,
  decodeImage: DecodeImage,
): ExportSource {
  "worklet";
  // The native fromBytes reads the whole buffer, whatever the view's bounds.
  const isPartialView = bytes.byteLength < bytes.buffer.byteLength;
  const exactBytes = isPartialView ? new Uint8Array(bytes) : bytes;
  const image = runWithDisposal((deferDisposal) =>
    decodeImage(deferDisposal(Skia.Data.fromBytes(exactBytes))),
  );
  if (image === null) {
    throw new Error(`Skia cannot decode sourceBytes of length ${bytes.length}`);
  }
  return { image, isKnownSrgb: isSrgbJpeg(bytes) };
}

/** Returns a source for an `image` that is already opaque and in sRGB. */
export function createSrgbSource(image: SkImage): ExportSource {
  "worklet";
  return { image, isKnownSrgb: true };
}

/** Scales `rect` of `image` to `size`. `drawImageRect` would ignore the mipmaps. */
function drawRegion(
  canvas: SkCanvas,
  image: SkImage,
  rect: SkRect,
  size: Size,
): void {
  "worklet";
  canvas.save();
  canvas.scale(size.width / rect.width, size.height / rect.height);
  if (isSameSize(size, rect)) {
    canvas.drawImage(image, -rect.x, -rect.y);
  } else {
    canvas.drawImageOptions(
      image,
      -rect.x,
      -rect.y,
      FilterMode.Linear,
      MipmapMode.Nearest,
    );
  }
  canvas.restore();
}

/**
 * A phone's surfaces have no color space, so drawing an image onto one converts
 * nothing, and the API cannot create an sRGB surface. For such a destination a
 * picture shader renders its picture in sRGB, which does convert.
 */
function drawRegionInSrgb(
  canvas: SkCanvas,
  image: SkImage,
  rect: SkRect,
  size: Size,
): void {
  "worklet";
  runWithDisposal((deferDisposal) => {
    const bounds = getBounds(size);
    const recorder = deferDisposal(Skia.PictureRecorder());
    drawRegion(recorder.beginRecording(bounds), image, rect, size);
    const picture = deferDisposal(recorder.finishRecordingAsPicture());
    const shader = deferDisposal(
      picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest),
    );
    fillWithShader(canvas, shader, bounds);
  });
}

/** Returns `rect` of `source` at `size`, in sRGB and composited on white, using `cpuSurface`. */
export function copySourceRegion(
  cpuSurface: SkSurface,
  { image, isKnownSrgb }: ExportSource,
  rect: SkRect,
  size: Size,
): SkImage {
  "worklet";
  const canvas = cpuSurface.getCanvas();
  canvas.clear(Skia.Color("white"));
  if (isKnownSrgb) drawRegion(canvas, image, rect, size);
  else drawRegionInSrgb(canvas, image, rect, size);
  return cpuSurface.makeImageSnapshot(getBounds(size));
}

/**
 * Like `copySourceRegion`, limited to `longEdge`. It needs no upload or readback,
 * but aliases slightly more than `renderTiles`, which scales the styled file.
 */
export function reduceSourceRegion(
  source: ExportSource,
  rect: SkRect,
  longEdge: number,
): SkImage {
  "worklet";
  const size = limitLongEdge(rect, longEdge);
  return runWithDisposal((deferDisposal) =>
    copySourceRegion(deferDisposal(createCpuSurface(size)), source, rect, size),
  );
}

/** Returns a copy of the opaque sRGB `image`, limited to `longEdge`. */
export function createReducedCopy(image: SkImage, longEdge: number): SkImage {
  "worklet";
  const bounds = getBounds(getSkiaSize(image));
  return reduceSourceRegion(createSrgbSource(image), bounds, longEdge);
}

/** Returns the copy of `image` that is analyzed and drawn as a thumbnail. */
export function createSmallImage(image: SkImage): SkImage {
  "worklet";
  return createReducedCopy(image, ANALYZED_LONG_EDGE);
}
