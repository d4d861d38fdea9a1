import { randomUniform } from "d3-random";
import type { Region } from "sharp";

import type { Size } from "../../../lib/imaging/size";
import { RUNS_PER_SECOND } from "../evaluation/scoreSequence";
import { readCameraFrame } from "./cameraFrame";
import { applyLighting, applyMotionBlur } from "./degradation";
import { resampleRegion } from "./resampleRegion";

const SHOT_SECONDS = 4;
const PHOTO_SHORT_EDGE = 480;

/** The fraction of the photo's width and height that one frame shows. */
const VIEW_FRACTION = 0.88;

/** The blur of the first frames, in model input pixels, as the pan ends. */
const INITIAL_BLUR_LENGTHS = [21, 9];
const MAXIMUM_STEADY_BLUR_LENGTH = 5;
const EXPOSURE_JITTER_STOPS = 0.2;

/** Returns a sine wave from 0 to 1 with a period of 2 to 5 seconds. */
function createDrift(randomSource: () => number): (seconds: number) => number {
  const createUniform = randomUniform.source(randomSource);
  const period = createUniform(2, 5)();
  const phase = createUniform(0, 1)();
  return (seconds) =>
    (1 + Math.sin(2 * Math.PI * (seconds / period + phase))) / 2;
}

/** `x` and `y` run from 0, at the photo's top left, to 1. */
function getViewRegion({ width, height }: Size, x: number, y: number): Region {
  return {
    left: Math.floor(x * width * (1 - VIEW_FRACTION)),
    top: Math.floor(y * height * (1 - VIEW_FRACTION)),
    width: Math.floor(width * VIEW_FRACTION),
    height: Math.floor(height * VIEW_FRACTION),
  };
}

/** Yields the model's input for each run while a hand-held camera views a photo. */
export async function* generateHandHeldViews(
  filePath: string,
  randomSource: () => number,
): AsyncGenerator<Uint8Array> {
  const createUniform = randomUniform.source(randomSource);
  const photo = await readCameraFrame(filePath, PHOTO_SHORT_EDGE);
  const getDriftX = createDrift(randomSource);
  const getDriftY = createDrift(randomSource);
  for (let index = 0; index < SHOT_SECONDS * RUNS_PER_SECOND; index++) {
    const seconds = index / RUNS_PER_SECOND;
    const region = getViewRegion(photo, getDriftX(seconds), getDriftY(seconds));
    const blurLength =
      INITIAL_BLUR_LENGTHS.at(index) ??
      Math.round(createUniform(1, MAXIMUM_STEADY_BLUR_LENGTH)());
    const blurredBytes = applyMotionBlur(
      resampleRegion(photo, region),
      blurLength,
      createUniform(0, Math.PI)(),
    );
    const exposureStops = createUniform(
      -EXPOSURE_JITTER_STOPS,
      EXPOSURE_JITTER_STOPS,
    )();
    yield applyLighting(blurredBytes, { exposureStops });
  }
}
