import {
  easeStatistics,
  type ImageStatistics,
} from "../../../lib/correction/imageStatistics";
import { measureImage } from "../../../lib/correction/measureImage";
import type { Bitmap } from "../../../test/bitmap";
import { measureMeanDistance } from "../../styles/quality/oklabPixels";
import type { ScenePhoto } from "../../styles/scenePhotos";
import { sampleProbe, type CorrectProbe } from "./corrector";

const FRAME_INTERVAL_MS = 1000 / 30;
const FRAMES_PER_SAMPLE = 6;
/** The range of a hand's movement, as a fraction of the width and height. */
const SHAKE_FRACTION = 0.02;
/** The position of each sample within that range. */
// prettier-ignore
const SHAKE_PATH = [[1, 0.3], [0.4, 1], [0, 0.6], [0.8, 0], [0.5, 0.5]];
/** In OKLab, below the threshold of visibility. */
const NEGLIGIBLE_DISTANCE = 0.002;

function measureShakenView(
  { pixels, width, height }: Bitmap,
  position: number[],
): ImageStatistics {
  const [left, top] = [width, height].map((length, axis) =>
    Math.floor(position[axis] * SHAKE_FRACTION * length),
  );
  const size = {
    width: Math.floor((1 - SHAKE_FRACTION) * width),
    height: Math.floor((1 - SHAKE_FRACTION) * height),
  };
  const view = new Uint8Array(size.width * size.height * 4);
  for (let y = 0; y < size.height; y++) {
    const offset = ((top + y) * width + left) * 4;
    view.set(
      pixels.subarray(offset, offset + size.width * 4),
      y * size.width * 4,
    );
  }
  return measureImage(view, size);
}

/** Returns the largest distance that the correction adds between two frames while a hand-held camera views `bitmap`. */
export function measureFrameChange(
  correctProbe: CorrectProbe,
  { bitmap, sceneId }: ScenePhoto,
): number {
  const probe = sampleProbe(bitmap);
  let statistics = measureShakenView(bitmap, [0, 0]);
  let previousFrame = correctProbe(probe, statistics, sceneId);
  let largestChange = 0;
  for (const position of SHAKE_PATH) {
    const target = measureShakenView(bitmap, position);
    for (let frameIndex = 0; frameIndex < FRAMES_PER_SAMPLE; frameIndex++) {
      statistics = easeStatistics(statistics, target, FRAME_INTERVAL_MS);
      const frame = correctProbe(probe, statistics, sceneId);
      largestChange = Math.max(
        largestChange,
        measureMeanDistance(previousFrame, frame),
      );
      previousFrame = frame;
    }
  }
  return largestChange;
}

/** Returns the ms from a cut, just after a sample of `previous`, until 90% of the new correction shows. */
export function measureSettlingTime(
  correctProbe: CorrectProbe,
  previous: Bitmap,
  { bitmap, sceneId }: ScenePhoto,
): number {
  const probe = sampleProbe(bitmap);
  const target = measureImage(bitmap.pixels, bitmap);
  const settled = correctProbe(probe, target, sceneId);
  let statistics = measureImage(previous.pixels, previous);
  const getDistance = (): number =>
    measureMeanDistance(correctProbe(probe, statistics, sceneId), settled);
  const tolerance = Math.max(0.1 * getDistance(), NEGLIGIBLE_DISTANCE);
  let elapsedMs = FRAMES_PER_SAMPLE * FRAME_INTERVAL_MS;
  while (getDistance() > tolerance) {
    statistics = easeStatistics(statistics, target, FRAME_INTERVAL_MS);
    elapsedMs += FRAME_INTERVAL_MS;
  }
  return elapsedMs;
}
