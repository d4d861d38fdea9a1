import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkImage,
  type SkRect,
  type SkRuntimeEffect,
  type SkShader,
  type SkSurface,
} from "@shopify/react-native-skia";

import { limitLongEdge, type Size } from "../imaging/size";
import { runWithDisposal, type DeferDisposal } from "./disposal";
import {
  compileDownscaleEffect,
  createDownscaleShader,
} from "./downscaleShader";
import { createStyledShader } from "./drawStyledImage";
import type { EncodedImage, ExportRequest } from "./exportRunner";
import {
  copySourceRegion,
  decodeSource,
  type DecodeImage,
  type ExportSource,
} from "./exportSource";
import { getExportTiles, TILE_SIDE, type ExportTile } from "./exportTiles";
import { fillWithShader } from "./shaders";
import { compileStyleEffect } from "./styleShader";
import { drawWatermark } from "./watermark";

export const JPEG_QUALITY = 95;

/** What successive exports reuse. It belongs to the thread that created it. */
export interface ExportContext {
  decodeImage: DecodeImage;
  styleEffect: SkRuntimeEffect;
  downscaleEffect: SkRuntimeEffect;
  cpuSurface: SkSurface;
  gpuSurface: SkSurface;
}

/** Skia reports a failed allocation, readback or encode by returning null. */
function requireResult<Result>(
  result: Result | null,
  functionName: string,
  size: Size,
): Result {
  "worklet";
  if (result === null) {
    throw new Error(
      `${functionName} returned null for size ${size.width}×${size.height}`,
    );
  }
  return result;
}

export function createExportContext(decodeImage: DecodeImage): ExportContext {
  "worklet";
  const size = { width: TILE_SIDE, height: TILE_SIDE };
  const cpuSurface = Skia.Surface.Make(TILE_SIDE, TILE_SIDE);
  const gpuSurface = Skia.Surface.MakeOffscreen(TILE_SIDE, TILE_SIDE);
  return {
    decodeImage,
    cpuSurface: requireResult(cpuSurface, "Surface.Make", size),
    gpuSurface: requireResult(gpuSurface, "Surface.MakeOffscreen", size),
    styleEffect: compileStyleEffect(),
    downscaleEffect: compileDownscaleEffect(),
  };
}

/** Runs the opaque `shader` over `rect` and returns the result in CPU memory. */
function rasterizeShader(
  gpuSurface: SkSurface,
  shader: SkShader,
  rect: SkRect,
): SkImage {
  "worklet";
  const canvas = gpuSurface.getCanvas();
  canvas.save();
  try {
    canvas.translate(-rect.x, -rect.y);
    fillWithShader(canvas, shader, rect);
  } finally {
    canvas.restore();
  }
  const imageInfo = {
    width: rect.width,
    height: rect.height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  const pixels = canvas.readPixels(0, 0, imageInfo) as Uint8Array | null;
  const data = Skia.Data.fromBytes(requireResult(pixels, "readPixels", rect));
  const image = Skia.Image.MakeImage(imageInfo, data, rect.width * 4);
  data.dispose();
  return requireResult(image, "MakeImage", rect);
}

function renderTile(
  context: ExportContext,
  { style, grainSeed }: ExportRequest,
  source: ExportSource,
  outputSize: Size,
  tile: ExportTile,
): SkImage {
  "worklet";
  return runWithDisposal((deferDisposal) => {
    const region = deferDisposal(
      copySourceRegion(context.cpuSurface, source, tile.sourceRect),
    );
    let shader = deferDisposal(
      createDownscaleShader(context.downscaleEffect, region, tile.matrix),
    );
    if (style !== null) {
      const effect = context.styleEffect;
      shader = deferDisposal(
        createStyledShader(shader, { effect, outputSize, style, grainSeed }),
      );
    }
    return rasterizeShader(context.gpuSurface, shader, tile.outputRect);
  });
}

/** Returns the output in CPU memory, having released the decoded source. */
function renderOutputSurface(
  context: ExportContext,
  request: ExportRequest,
  deferDisposal: DeferDisposal,
): SkSurface {
  "worklet";
  const source = decodeSource(request.sourceBytes, context.decodeImage);
  try {
    const sourceSize = {
      width: source.image.width(),
      height: source.image.height(),
    };
    const size = limitLongEdge(sourceSize, request.maximumLongEdge ?? Infinity);
    const output = deferDisposal(
      requireResult(
        Skia.Surface.Make(size.width, size.height),
        "Surface.Make",
        size,
      ),
    );
    // A native canvas cannot be disposed and retains its surface until garbage
    // collection, which comes sooner for short-lived objects. So none is stored.
    for (const tile of getExportTiles(sourceSize, size)) {
      const { x, y } = tile.outputRect;
      const tileImage = renderTile(context, request, source, size, tile);
      output.getCanvas().drawImage(tileImage, x, y);
      tileImage.dispose();
    }
    return output;
  } finally {
    source.image.dispose();
  }
}

/** Decodes, scales, styles and encodes one photo, synchronously. */
export function renderExport(
  context: ExportContext,
  request: ExportRequest,
): EncodedImage {
  "worklet";
  return runWithDisposal((deferDisposal) => {
    const output = renderOutputSurface(context, request, deferDisposal);
    const size = { width: output.width(), height: output.height() };
    if (request.hasWatermark) drawWatermark(output.getCanvas(), size);
    const snapshot = deferDisposal(output.makeImageSnapshot());
    const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    return { ...size, bytes: requireResult(bytes, "encodeToBytes", size) };
  });
}
