import { randomLcg, randomUniform } from "d3-random";

import { easeStatistics, type ImageStatistics } from "../../../lib/correction/imageStatistics";
import { measureImage } from "../../../lib/correction/measureImage";
import type { Bitmap } from "../../../test/bitmap";
import { measureMeanDistance } from "../../styles/quality/oklabPixels";
import type { ScenePhoto } from "../../styles/scenePhotos";
import { pickProbe, type CorrectProbe } from "./corrector";

const FRAME_INTERVAL_MS = 1000 / 30;
const SAMPLE_INTERVAL_MS = 200;
const SHAKEN_SAMPLE_COUNT = 10;
/** The range of a hand's movement, as a fraction of the width and height. */
const SHAKE_FRACTION = 0.02;
/** An OKLab distance that nobody notices. */
const NEGLIGIBLE_DISTANCE = 0.002;

/** Measures a view of `bitmap` at a random offset. */
function measureShakenView({ pixels, width, height }: Bitmap, getRandom: () => number): ImageStatistics {
  const [left, top] = [width, height].map((length) => Math.floor(getRandom() * SHAKE_FRACTION * length));
  const size = { width: Math.floor((1 - SHAKE_FRACTION) * width), height: Math.floor((1 - SHAKE_FRACTION) * height) };
  const view = new Uint8Array(size.width * size.height * 4);
  for (let y = 0; y < size.height; y++) {
    const offset = ((top + y) * width + left) * 4;
    view.set(pixels.subarray(offset, offset + size.width * 4), y * size.width * 4);
  }
  return measureImage(view, size);
}

/** Returns the largest distance that the correction adds between two frames while a hand-held camera views `bitmap`. */
export function measureFrameChange(correctProbe: CorrectProbe, { bitmap, sceneId }: ScenePhoto): number {
  const getRandom = randomUniform.source(randomLcg(0))();
  const probe = pickProbe(bitmap);
  let statistics = measureShakenView(bitmap, getRandom);
  let largestChange = 0;
  for (let sampleIndex = 0; sampleIndex < SHAKEN_SAMPLE_COUNT; sampleIndex++) {
    const target = measureShakenView(bitmap, getRandom);
    // The first frame after a sample takes the largest step.
    const next = easeStatistics(statistics, target, FRAME_INTERVAL_MS);
    largestChange = Math.max(
      largestChange,
      measureMeanDistance(correctProbe(probe, statistics, sceneId), correctProbe(probe, next, sceneId)),
    );
    statistics = easeStatistics(statistics, target, SAMPLE_INTERVAL_MS);
  }
  return largestChange;
}

/** Returns the ms from a cut, just after a sample of `previous`, until 90% of the new correction shows. */
export function measureSettlingTime(correctProbe: CorrectProbe, previous: Bitmap, { bitmap, sceneId }: ScenePhoto): number {
  const probe = pickProbe(bitmap);
  const target = measureImage(bitmap.pixels, bitmap);
  const settled = correctProbe(probe, target, sceneId);
  let statistics = measureImage(previous.pixels, previous);
  const getDistance = (): number => measureMeanDistance(correctProbe(probe, statistics, sceneId), settled);
  const tolerance = Math.max(0.1 * getDistance(), NEGLIGIBLE_DISTANCE);
  let elapsedMs = SAMPLE_INTERVAL_MS;
  while (getDistance() > tolerance) {
    statistics = easeStatistics(statistics, target, FRAME_INTERVAL_MS);
    elapsedMs += FRAME_INTERVAL_MS;
  }
  return elapsedMs;
}
