import { clampValue } from "../correction/interpolation";
import { limitLongEdge, type Size } from "../imaging/size";

/** A double tap zooms at least this far, also where that exceeds the photo's resolution. */
const MINIMUM_ZOOM_LIMIT = 3;
/** A comparison decodes two files. Every camera photo is within this limit. */
const MAXIMUM_COMPARED_PIXEL_COUNT = 25_000_000;
/** The largest texture of current GPUs. */
const MAXIMUM_LONG_EDGE = 16_384;

export interface Zoom {
  scale: number;
  translateX: number;
  translateY: number;
}

/** Returns a scale at which each pixel of `photoSize` covers a pixel of the screen. */
export function getZoomLimit(
  photoSize: Size,
  displaySize: Size,
  pixelRatio: number,
): number {
  return Math.max(
    MINIMUM_ZOOM_LIMIT,
    photoSize.width / (displaySize.width * pixelRatio),
    photoSize.height / (displaySize.height * pixelRatio),
  );
}

/** Returns the size at which the files of a zoomed photo are decoded. */
export function getZoomedResolution(
  photoSize: Size,
  isComparing: boolean,
  maximumDrawablePixelCount: number,
): Size {
  const { width, height } = photoSize;
  const maximumPixelCount = Math.min(
    maximumDrawablePixelCount,
    isComparing ? MAXIMUM_COMPARED_PIXEL_COUNT : Infinity,
  );
  const scale = Math.sqrt(maximumPixelCount / (width * height));
  const longEdge = Math.floor(Math.max(width, height) * scale);
  return limitLongEdge(photoSize, Math.min(longEdge, MAXIMUM_LONG_EDGE));
}

/** Converts `screenOffset`, from the screen's center, to a fraction of the photo's width. */
export function getPhotoFraction(
  screenOffset: number,
  unzoomedWidth: number,
  { scale, translateX }: Zoom,
): number {
  "worklet";
  const fraction = 0.5 + (screenOffset - translateX) / (scale * unzoomedWidth);
  return clampValue(fraction, 0, 1);
}
