import {
  ImageFormat,
  type SkImage,
  type SkRect,
  type SkRuntimeEffect,
  type SkShader,
  type SkSurface,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import { fillWithShader } from "../imaging/shaders";
import { limitLongEdge, type Size } from "../imaging/size";
import {
  createCpuSurface,
  createGpuSurface,
  createOpaqueImage,
  OPAQUE_RGBA_FORMAT,
  requireResult,
} from "../imaging/skiaFactories";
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

function getSize(bitmap: SkImage | SkSurface): Size {
  "worklet";
  return { width: bitmap.width(), height: bitmap.height() };
}

export function createExportContext(decodeImage: DecodeImage): ExportContext {
  "worklet";
  const size = { width: TILE_SIDE, height: TILE_SIDE };
  return {
    decodeImage,
    cpuSurface: createCpuSurface(size),
    gpuSurface: createGpuSurface(size),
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
  const size = { width: rect.width, height: rect.height };
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    ...OPAQUE_RGBA_FORMAT,
  }) as Uint8Array | null;
  return createOpaqueImage(requireResult(pixels, "readPixels", size), size);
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

/** Returns a CPU surface with the whole output, which the caller disposes. */
function renderTiles(
  context: ExportContext,
  request: ExportRequest,
): SkSurface {
  "worklet";
  const source = decodeSource(request.sourceBytes, context.decodeImage);
  const sourceSize = getSize(source.image);
  const size = limitLongEdge(sourceSize, request.maximumLongEdge ?? Infinity);
  let output: SkSurface | undefined;
  try {
    output = createCpuSurface(size);
    for (const tile of getExportTiles(sourceSize, size)) {
      const { x, y } = tile.outputRect;
      const tileImage = renderTile(context, request, source, size, tile);
      // A native canvas retains its surface until it is garbage collected,
      // which happens sooner to a short-lived object, so none is stored.
      output.getCanvas().drawImage(tileImage, x, y);
      tileImage.dispose();
    }
    return output;
  } catch (error) {
    output?.dispose();
    throw error;
  } finally {
    source.image.dispose();
  }
}

/**
 * Decodes, scales, styles and encodes one photo, synchronously. Each stage
 * releases its input, so at most two full-size buffers exist at a time.
 */
export function renderExport(
  context: ExportContext,
  request: ExportRequest,
): EncodedImage {
  "worklet";
  const image = runWithDisposal((deferDisposal) => {
    const output = deferDisposal(renderTiles(context, request));
    if (request.hasWatermark)
      drawWatermark(output.getCanvas(), getSize(output));
    return output.makeImageSnapshot();
  });
  const size = getSize(image);
  const bytes = runWithDisposal((deferDisposal) =>
    deferDisposal(image).encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
  );
  return { ...size, bytes: requireResult(bytes, "encodeToBytes", size) };
}
