import {
  ImageFormat,
  type SkRect,
  type SkSurface,
} from "@shopify/react-native-skia";

import { getCropRect } from "../imaging/aspectRatio";
import { runWithDisposal } from "../imaging/disposal";
import { limitLongEdge } from "../imaging/size";
import {
  createCpuSurface,
  getSkiaSize,
  requireResult,
} from "../imaging/skiaFactories";
import {
  ANALYZED_LONG_EDGE,
  analyzeImage,
  type ImageAnalysis,
} from "./analyzeImage";
import type { Styling } from "./drawStyledImage";
import type { EncodedImage, ExportRequest } from "./exportRunner";
import {
  copySourceRegion,
  decodeSource,
  type DecodeImage,
  type ExportSource,
} from "./exportSource";
import {
  createTileContext,
  renderTiles,
  type TileContext,
} from "./renderTiles";
import { compileStyleEffects, type StyleEffects } from "./styleEffects";
import { drawWatermark } from "./watermark";

export const JPEG_QUALITY = 95;

/** What successive exports reuse. It belongs to the thread that created it. */
export interface ExportContext extends TileContext {
  decodeImage: DecodeImage;
  effects: StyleEffects;
}

export function createExportContext(decodeImage: DecodeImage): ExportContext {
  "worklet";
  return {
    ...createTileContext(),
    decodeImage,
    effects: compileStyleEffects(),
  };
}

/** Analyzes a copy whose size does not depend on the output's, so all sizes look alike. */
function analyzeCrop(
  effects: StyleEffects,
  source: ExportSource,
  cropRect: SkRect,
): ImageAnalysis {
  "worklet";
  const size = limitLongEdge(cropRect, ANALYZED_LONG_EDGE);
  return runWithDisposal((deferDisposal) => {
    const surface = deferDisposal(createCpuSurface(size));
    surface
      .getCanvas()
      .scale(size.width / cropRect.width, size.height / cropRect.height);
    return analyzeImage(
      effects,
      deferDisposal(copySourceRegion(surface, source, cropRect)),
    );
  });
}

function renderOutput(
  context: ExportContext,
  { sourceBytes, settings, style, maximumLongEdge, grainSeed }: ExportRequest,
): SkSurface {
  "worklet";
  const { effects, decodeImage } = context;
  return runWithDisposal((deferDisposal) => {
    const source = decodeSource(sourceBytes, decodeImage);
    const cropRect = getCropRect(
      getSkiaSize(deferDisposal(source.image)),
      settings.aspectRatio,
    );
    const outputSize = limitLongEdge(cropRect, maximumLongEdge ?? Infinity);
    let styling: Styling | null = null;
    if (style !== null) {
      const analysis = analyzeCrop(effects, source, cropRect);
      deferDisposal(analysis.lightMap);
      styling = { effects, analysis, style, grainSeed };
    }
    return renderTiles(context, { source, cropRect, outputSize, styling });
  });
}

/**
 * Decodes, crops, scales, styles and encodes one photo, synchronously. Each
 * stage releases its input, so at most two full-size buffers exist at a time.
 */
export function renderExport(
  context: ExportContext,
  request: ExportRequest,
): EncodedImage {
  "worklet";
  const image = runWithDisposal((deferDisposal) => {
    const output = deferDisposal(renderOutput(context, request));
    if (request.hasWatermark)
      drawWatermark(output.getCanvas(), getSkiaSize(output));
    return output.makeImageSnapshot();
  });
  const size = getSkiaSize(image);
  const bytes = runWithDisposal((deferDisposal) =>
    deferDisposal(image).encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
  );
  return { ...size, bytes: requireResult(bytes, "encodeToBytes", size) };
}
