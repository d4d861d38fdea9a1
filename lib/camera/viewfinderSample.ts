import type { ImageStatistics } from "../correction/imageStatistics";
import { measureImage } from "../correction/measureImage";
import {
  CLASSIFIER_INPUT_SIDE,
  CLASSIFIER_INPUT_SIZE,
  readClassifierPixels,
} from "../detection/classifierInput";
import {
  ORIENTATIONS,
  swapsDimensions,
  type Orientation,
  type OrientedImage,
} from "../imaging/orientation";
import type { Size } from "../imaging/size";
import { getSkiaSize } from "../imaging/skiaFactories";
import type { SurfaceOutput } from "./surfaceOutput";

/** The frame stream's only readback, which serves detection and the correction. */
export interface ViewfinderSample {
  classifierPixels: Uint8Array;
  /** The centered part of `classifierPixels` that the viewfinder shows. */
  visibleSize: Size;
}

/** Returns `frame` as it is upright in the world, not on the portrait screen. */
function applyDeviceOrientation(
  frame: OrientedImage,
  deviceOrientation: Orientation,
): OrientedImage {
  "worklet";
  // Mirroring comes after rotation, which reverses the direction of a turn.
  const deviceTurnCount =
    ORIENTATIONS.indexOf(deviceOrientation) * (frame.isMirrored ? 3 : 1);
  const turnCount = ORIENTATIONS.indexOf(frame.orientation) + deviceTurnCount;
  return { ...frame, orientation: ORIENTATIONS[turnCount % 4] };
}

/** Returns the width divided by the height, after turning `size` upright. */
function getUprightRatio(
  { width, height }: Size,
  orientation: Orientation,
): number {
  "worklet";
  return swapsDimensions(orientation) ? height / width : width / height;
}

/** Overwrites the top left corner of `surface`. */
export function readSample(
  { surface, size }: SurfaceOutput,
  frame: OrientedImage,
  deviceOrientation: Orientation,
): ViewfinderSample {
  "worklet";
  const source = applyDeviceOrientation(frame, deviceOrientation);
  const relativeRatio =
    getUprightRatio(size, deviceOrientation) /
    getUprightRatio(getSkiaSize(source.image), source.orientation);
  return {
    classifierPixels: readClassifierPixels(surface, source),
    visibleSize: {
      width: CLASSIFIER_INPUT_SIDE * Math.min(1, relativeRatio),
      height: CLASSIFIER_INPUT_SIDE * Math.min(1, 1 / relativeRatio),
    },
  };
}

/** Not a worklet: it takes several milliseconds, so it runs on the JS thread. */
export function measureSample({
  classifierPixels,
  visibleSize,
}: ViewfinderSample): ImageStatistics {
  return measureImage(classifierPixels, CLASSIFIER_INPUT_SIZE, visibleSize);
}
