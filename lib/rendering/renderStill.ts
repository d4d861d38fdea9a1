import type { SkImage } from "@shopify/react-native-skia";

import { getCropRect } from "../imaging/aspectRatio";
import { runWithDisposal } from "../imaging/disposal";
import type { Size } from "../imaging/size";
import { getSkiaSize } from "../imaging/skiaFactories";
import { analyzeImage, type ImageAnalysis } from "./analyzeImage";
import type { SourceRequest } from "./exportRunner";
import {
  createSmallImage,
  decodeSource,
  reduceSourceRegion,
  type DecodeImage,
} from "./exportSource";
import type { StyleEffects } from "./styleEffects";

/**
 * A cropped, unstyled and analyzed photo that a screen draws in any style. Its
 * images are in CPU memory, so any thread can draw and dispose them.
 */
export interface Still {
  size: Size;
  image: SkImage;
  /** The result of `createSmallImage`. */
  smallImage: SkImage;
  analysis: ImageAnalysis;
  /** Shared by all stills. */
  effects: StyleEffects;
}

/** Runs `renderStill`; on a phone, on a thread that no export uses. */
export interface StillRunner {
  runStill(request: SourceRequest): Promise<Still>;
}

/** The caller passes the result to `disposeStill`. */
export function renderStill(
  decodeImage: DecodeImage,
  effects: StyleEffects,
  { sourceBytes, settings, maximumLongEdge }: SourceRequest,
): Still {
  "worklet";
  const image = runWithDisposal((deferDisposal) => {
    const source = decodeSource(sourceBytes, decodeImage);
    const sourceSize = getSkiaSize(deferDisposal(source.image));
    const cropRect = getCropRect(sourceSize, settings.aspectRatio);
    return reduceSourceRegion(source, cropRect, maximumLongEdge ?? Infinity);
  });
  const smallImage = createSmallImage(image);
  const analysis = analyzeImage(effects, smallImage);
  return { size: getSkiaSize(image), image, smallImage, analysis, effects };
}

/** A picture that was recorded from `still` retains its images and stays valid. */
export function disposeStill({ image, smallImage, analysis }: Still): void {
  image.dispose();
  smallImage.dispose();
  analysis.lightMap.dispose();
}
