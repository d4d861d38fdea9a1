import {
  FilterMode,
  MipmapMode,
  type SkImage,
} from "@shopify/react-native-skia";

import type { ImageStatistics } from "../correction/imageStatistics";
import { measureImage } from "../correction/measureImage";
import { runWithDisposal } from "../imaging/disposal";
import { IDENTITY_MATRIX } from "../imaging/shaders";
import { getBounds, limitLongEdge } from "../imaging/size";
import {
  createCpuSurface,
  getSkiaSize,
  readOpaquePixels,
} from "../imaging/skiaFactories";
import { createLightMap } from "./lightMap";
import type { StyleEffects } from "./styleEffects";

/** At 3:4, this gives as many pixels as the viewfinder's 224×224 sample. */
const MEASURED_LONG_EDGE = 256;

/** `analyzeImage` reads no more detail than an image of this size has. */
export const ANALYZED_LONG_EDGE = 2 * MEASURED_LONG_EDGE;

/** What the style shader needs to know about an image, whatever the style and output size. */
export interface ImageAnalysis {
  statistics: ImageStatistics;
  /** The result of `createLightMap`. */
  lightMap: SkImage;
}

function reduceImage(image: SkImage, longEdge: number): SkImage {
  "worklet";
  const imageSize = getSkiaSize(image);
  const size = limitLongEdge(imageSize, longEdge);
  return runWithDisposal((deferDisposal) => {
    const surface = deferDisposal(createCpuSurface(size));
    surface
      .getCanvas()
      .drawImageRectOptions(
        image,
        getBounds(imageSize),
        getBounds(size),
        FilterMode.Linear,
        MipmapMode.None,
      );
    return surface.makeImageSnapshot();
  });
}

/**
 * Analyzes a still, opaque sRGB `image` on the CPU, so any thread or `<Canvas>`
 * can draw with the result. The caller disposes its `lightMap`.
 */
export function analyzeImage(
  effects: StyleEffects,
  image: SkImage,
): ImageAnalysis {
  "worklet";
  return runWithDisposal((deferDisposal) => {
    const analyzed =
      Math.max(image.width(), image.height()) > ANALYZED_LONG_EDGE
        ? deferDisposal(reduceImage(image, ANALYZED_LONG_EDGE))
        : image;
    const measured = deferDisposal(reduceImage(analyzed, MEASURED_LONG_EDGE));
    const size = getSkiaSize(measured);
    return {
      statistics: measureImage(readOpaquePixels(measured, size), size),
      lightMap: createLightMap(effects, deferDisposal(createCpuSurface(size)), {
        image: analyzed,
        imageMatrix: IDENTITY_MATRIX,
        outputSize: getSkiaSize(analyzed),
      }),
    };
  });
}
