import {
  ImageFormat,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia";

import { getCropRect } from "../imaging/aspectRatio";
import { runWithDisposal } from "../imaging/disposal";
import { measureSharpness } from "../imaging/measureSharpness";
import { getBounds, isSameSize, limitLongEdge } from "../imaging/size";
import { getSkiaSize, requireResult } from "../imaging/skiaFactories";
import { analyzeImage } from "./analyzeImage";
import type { Styling } from "./drawStyledImage";
import {
  UNSTYLED_COPY_LONG_EDGE,
  type EncodedImage,
  type ExportRequest,
  type ExportResult,
  type SourceRequest,
} from "./exportRunner";
import {
  createSmallImage,
  decodeSource,
  wrapImage,
  type DecodeImage,
} from "./exportSource";
import {
  createTileContext,
  renderTiles,
  type TileContext,
} from "./renderTiles";
import { compileStyleEffects, type StyleEffects } from "./styleEffects";
import { drawWatermark } from "./watermark";

export const JPEG_QUALITY = 95;
/** For the unstyled copy and the thumbnail. */
const COPY_JPEG_QUALITY = 90;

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

/** Disposes `surface`. */
function convertToImage(surface: SkSurface): SkImage {
  "worklet";
  return runWithDisposal((deferDisposal) =>
    deferDisposal(surface).makeImageSnapshot(),
  );
}

/** Disposes `image`. */
function convertToJpeg(image: SkImage, quality: number): EncodedImage {
  "worklet";
  const size = getSkiaSize(image);
  const bytes = runWithDisposal((deferDisposal) =>
    deferDisposal(image).encodeToBytes(ImageFormat.JPEG, quality),
  );
  return { ...size, bytes: requireResult(bytes, "encodeToBytes", size) };
}

/** Returns the source cropped, scaled, opaque and in sRGB. The caller disposes it. */
function renderSource(
  context: ExportContext,
  { sourceBytes, settings, maximumLongEdge }: SourceRequest,
): SkImage {
  "worklet";
  const source = decodeSource(sourceBytes, context.decodeImage);
  const sourceSize = getSkiaSize(source.image);
  const cropRect = getCropRect(sourceSize, settings.aspectRatio);
  const outputSize = limitLongEdge(cropRect, maximumLongEdge ?? Infinity);
  if (source.isKnownSrgb && isSameSize(sourceSize, outputSize))
    return source.image;
  const surface = runWithDisposal((deferDisposal) => {
    deferDisposal(source.image);
    return renderTiles(context, {
      source,
      cropRect,
      outputSize,
      styling: null,
    });
  });
  return convertToImage(surface);
}

function renderImage(
  context: ExportContext,
  image: SkImage,
  maximumLongEdge: number,
  styling: Styling | null,
): SkSurface {
  "worklet";
  const size = getSkiaSize(image);
  return renderTiles(context, {
    source: wrapImage(image),
    cropRect: getBounds(size),
    outputSize: limitLongEdge(size, maximumLongEdge),
    styling,
  });
}

/** Disposes `image` before the snapshot, which can be a third buffer of its size. */
function convertToStyledImage(
  context: ExportContext,
  image: SkImage,
  styling: Styling,
  hasWatermark: boolean,
): SkImage {
  "worklet";
  const surface = runWithDisposal((deferDisposal) =>
    renderImage(context, deferDisposal(image), Infinity, styling),
  );
  if (hasWatermark) drawWatermark(surface.getCanvas(), getSkiaSize(surface));
  return convertToImage(surface);
}

/** Decodes, crops, scales and encodes one image without a style, synchronously. */
export function renderConversion(
  context: ExportContext,
  request: SourceRequest,
): EncodedImage {
  "worklet";
  return convertToJpeg(renderSource(context, request), JPEG_QUALITY);
}

/**
 * Renders the images of one photo from one decode, synchronously. At most two
 * full-size buffers exist at a time.
 */
export function renderExport(
  context: ExportContext,
  request: ExportRequest,
): ExportResult {
  "worklet";
  const { effects } = context;
  const { style, grainSeed, hasWatermark, measuresSharpness } = request;
  // The conversions dispose these images early; a second `dispose` does nothing.
  return runWithDisposal((deferDisposal) => {
    const image = deferDisposal(renderSource(context, request));
    const copy = deferDisposal(
      convertToImage(
        renderImage(context, image, UNSTYLED_COPY_LONG_EDGE, null),
      ),
    );
    const smallImage = deferDisposal(createSmallImage(copy));
    const unstyledCopy = convertToJpeg(copy, COPY_JPEG_QUALITY);

    const sharpness = measuresSharpness ? measureSharpness(smallImage) : null;
    const analysis = analyzeImage(effects, smallImage);
    deferDisposal(analysis.lightMap);
    const styling = { effects, analysis, style, grainSeed };
    const thumbnail = convertToJpeg(
      convertToStyledImage(context, smallImage, styling, hasWatermark),
      COPY_JPEG_QUALITY,
    );
    const styled = convertToJpeg(
      convertToStyledImage(context, image, styling, hasWatermark),
      JPEG_QUALITY,
    );
    return { styled, unstyledCopy, thumbnail, sharpness };
  });
}
