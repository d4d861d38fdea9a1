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
  createReducedCopy,
  createSmallImage,
  decodeSource,
  createSrgbSource,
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
/** The encoder rejects a longer edge, which a PNG can have. */
const MAXIMUM_JPEG_EDGE = 65_500;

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

function encodeJpeg(image: SkImage, quality: number): EncodedImage {
  "worklet";
  const size = getSkiaSize(image);
  const bytes = image.encodeToBytes(ImageFormat.JPEG, quality);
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
  const outputSize = limitLongEdge(
    cropRect,
    maximumLongEdge ?? MAXIMUM_JPEG_EDGE,
  );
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

/** Disposes `image` before the snapshot, which can be a third buffer of its size. */
function convertToStyledImage(
  context: ExportContext,
  image: SkImage,
  styling: Styling,
  hasWatermark: boolean,
): SkImage {
  "worklet";
  const outputSize = getSkiaSize(image);
  const cropRect = getBounds(outputSize);
  const surface = runWithDisposal((deferDisposal) => {
    const source = createSrgbSource(deferDisposal(image));
    return renderTiles(context, { source, cropRect, outputSize, styling });
  });
  if (hasWatermark) drawWatermark(surface.getCanvas(), getSkiaSize(surface));
  return convertToImage(surface);
}

/** The caller disposes `smallImage`. */
function renderCopies(image: SkImage): {
  unstyledCopy: EncodedImage;
  smallImage: SkImage;
} {
  "worklet";
  return runWithDisposal((deferDisposal) => {
    const copy =
      Math.max(image.width(), image.height()) > UNSTYLED_COPY_LONG_EDGE
        ? deferDisposal(createReducedCopy(image, UNSTYLED_COPY_LONG_EDGE))
        : image;
    return {
      unstyledCopy: encodeJpeg(copy, COPY_JPEG_QUALITY),
      smallImage: createSmallImage(copy),
    };
  });
}

/** Decodes, crops, scales and encodes one image without a style, synchronously. */
export function renderConversion(
  context: ExportContext,
  request: SourceRequest,
): EncodedImage {
  "worklet";
  return runWithDisposal((deferDisposal) =>
    encodeJpeg(deferDisposal(renderSource(context, request)), JPEG_QUALITY),
  );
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
  // `convertToStyledImage` disposes its input early; a second `dispose` does nothing.
  return runWithDisposal((deferDisposal) => {
    const image = deferDisposal(renderSource(context, request));
    const { unstyledCopy, smallImage } = renderCopies(image);
    const analysis = analyzeImage(effects, deferDisposal(smallImage));
    deferDisposal(analysis.lightMap);
    const sharpness = measuresSharpness ? measureSharpness(smallImage) : null;
    const styling = { effects, analysis, style, grainSeed };
    const [thumbnail, styled] = [smallImage, image].map((input) =>
      deferDisposal(
        convertToStyledImage(context, input, styling, hasWatermark),
      ),
    );
    return {
      styled: encodeJpeg(styled, JPEG_QUALITY),
      thumbnail: encodeJpeg(thumbnail, COPY_JPEG_QUALITY),
      unstyledCopy,
      sharpness,
    };
  });
}
