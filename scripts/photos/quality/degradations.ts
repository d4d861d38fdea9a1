import { convertLrgbToRgb, convertRgbToLrgb } from "culori";

import { measureImage } from "../../../lib/correction/measureImage";
import type { Bitmap } from "../../../test/bitmap";
import {
  getOklabPixels,
  measureMeanDistance,
  type OklabPixels,
} from "../../styles/quality/oklabPixels";
import type { ScenePhoto } from "../../styles/scenePhotos";
import { sampleProbe, type CorrectProbe } from "./corrector";

interface Degradation {
  /** Maps an sRGB value from 0 to 1. */
  mapChannel: (value: number, channelIndex: number) => number;
  /** Whether distances ignore lightness. */
  isColorOnly?: boolean;
}

function multiplyLight(gains: number[]): Degradation["mapChannel"] {
  return (value, channelIndex) => {
    const linear = convertRgbToLrgb({ r: value, g: 0, b: 0 });
    return convertLrgbToRgb({ ...linear, r: linear.r * gains[channelIndex] }).r;
  };
}

export const DEGRADATIONS = {
  "one stop too dark": { mapChannel: multiplyLight([0.5, 0.5, 0.5]) },
  "two stops too dark": { mapChannel: multiplyLight([0.25, 0.25, 0.25]) },
  haze: { mapChannel: (value) => 0.8 * value + 0.1 },
  "warm light": {
    mapChannel: multiplyLight([1, 0.72, 0.36]),
    isColorOnly: true,
  },
} satisfies Record<string, Degradation>;

export function applyDegradation(
  bitmap: Bitmap,
  { mapChannel }: Degradation,
): Bitmap {
  const pixels = new Uint8Array(bitmap.pixels);
  for (const channelIndex of [0, 1, 2]) {
    const codes = Uint8ClampedArray.from(
      { length: 256 },
      (_, code) => 255 * mapChannel(code / 255, channelIndex),
    );
    for (let offset = channelIndex; offset < pixels.length; offset += 4) {
      pixels[offset] = codes[pixels[offset]];
    }
  }
  return { ...bitmap, pixels };
}

interface CorrectedPhoto {
  before: OklabPixels;
  after: OklabPixels;
}

export function correctPhoto(
  correctProbe: CorrectProbe,
  { bitmap, sceneId }: ScenePhoto,
): CorrectedPhoto {
  const probe = sampleProbe(bitmap);
  return {
    before: getOklabPixels(probe.pixels),
    after: correctProbe(probe, measureImage(bitmap.pixels, bitmap), sceneId),
  };
}

/** Returns the fraction of the distance between a photo and its degraded copy that the correction removes. */
export function measureRemoval(
  original: CorrectedPhoto,
  degraded: CorrectedPhoto,
  { isColorOnly }: Degradation,
): number {
  const selectAxes = (pixels: OklabPixels): OklabPixels =>
    isColorOnly
      ? pixels.map((value, index) => (index % 3 === 0 ? 0 : value))
      : pixels;
  const getDistance = (stage: keyof CorrectedPhoto): number =>
    measureMeanDistance(
      selectAxes(original[stage]),
      selectAxes(degraded[stage]),
    );
  return 1 - getDistance("after") / getDistance("before");
}
