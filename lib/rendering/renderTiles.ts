import type {
  SkImage,
  SkRect,
  SkRuntimeEffect,
  SkShader,
  SkSurface,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import { fillWithShader } from "../imaging/shaders";
import { getBounds, isSameSize, type Size } from "../imaging/size";
import {
  createCpuSurface,
  createGpuSurface,
  createOpaqueImage,
  readOpaquePixels,
} from "../imaging/skiaFactories";
import {
  compileDownscaleEffect,
  createDownscaleShader,
} from "./downscaleShader";
import { createStyledShader, type Styling } from "./drawStyledImage";
import { copySourceRegion, type ExportSource } from "./exportSource";
import { getExportTiles, TILE_SIDE, type ExportTile } from "./exportTiles";

const TILE_SIZE: Size = { width: TILE_SIDE, height: TILE_SIDE };

/** What successive calls of `renderTiles` reuse. It belongs to the thread that created it. */
export interface TileContext {
  downscaleEffect: SkRuntimeEffect;
  /** Converts colors. Null until a source needs that. */
  cpuSurface: SkSurface | null;
  gpuSurface: SkSurface;
}

interface TileJob {
  source: ExportSource;
  cropRect: SkRect;
  outputSize: Size;
  /** Null only crops and scales. */
  styling: Styling | null;
}

export function createTileContext(): TileContext {
  "worklet";
  return {
    cpuSurface: null,
    gpuSurface: createGpuSurface(TILE_SIZE),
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
  return createOpaqueImage(readOpaquePixels(canvas, getBounds(rect)), rect);
}

/** Returns `rect` of `source`, opaque and in sRGB. */
function readSourceRect(
  context: TileContext,
  source: ExportSource,
  rect: SkRect,
): SkImage {
  "worklet";
  if (source.isKnownSrgb)
    return createOpaqueImage(readOpaquePixels(source.image, rect), rect);
  context.cpuSurface ??= createCpuSurface(TILE_SIZE);
  return copySourceRegion(context.cpuSurface, source, rect, rect);
}

function renderTile(
  context: TileContext,
  { source, cropRect, outputSize, styling }: TileJob,
  tile: ExportTile,
): SkImage {
  "worklet";
  const region = readSourceRect(context, source, tile.sourceRect);
  if (styling === null && isSameSize(cropRect, outputSize)) return region;
  return runWithDisposal((deferDisposal) => {
    deferDisposal(region);
    let shader = deferDisposal(
      createDownscaleShader(context.downscaleEffect, region, tile.matrix),
    );
    if (styling !== null) {
      shader = deferDisposal(createStyledShader(shader, outputSize, styling));
    }
    return rasterizeShader(context.gpuSurface, shader, tile.outputRect);
  });
}

/** Returns a CPU surface with the whole output, which the caller disposes. */
export function renderTiles(context: TileContext, job: TileJob): SkSurface {
  "worklet";
  const output = createCpuSurface(job.outputSize);
  try {
    for (const tile of getExportTiles(job.cropRect, job.outputSize)) {
      const { x, y } = tile.outputRect;
      const tileImage = renderTile(context, job, tile);
      // A native canvas retains `output` until it is garbage collected. Calling
      // `getCanvas` for each tile keeps every canvas in Hermes's young generation.
      output.getCanvas().drawImage(tileImage, x, y);
      tileImage.dispose();
    }
    return output;
  } catch (error) {
    output.dispose();
    throw error;
  }
}
