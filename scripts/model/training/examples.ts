import * as statistics from "simple-statistics";

import {
  DEFAULT_SCENE_ID,
  SCENE_IDS,
  type SceneId,
} from "../../../lib/catalog/scenes";
import { runModelOnBlankFrames } from "../inference/runModelOnBlankFrames";
import { runModelOnPhotos } from "../inference/runModelOnPhotos";
import { FOLD_COUNT, type TrainingPhoto } from "./folds";

export interface Example {
  features: Float32Array;
  sceneId: SceneId;
  foldIndex: number;
  /** False for an augmented view or a blank frame. */
  isOriginal: boolean;
}

/** A hand-held shot of a training photo. No head is fitted to these features. */
export interface CalibrationShot {
  featuresByRun: Float32Array[];
  sceneId: SceneId;
  foldIndex: number;
}

const BLANK_FRAME_COUNT = 400;
const SHOT_COUNT_PER_SCENE = 100;

/** Extracts the features of every view of `photos`, and of blank frames. */
export async function extractExamples(
  backboneBytes: Uint8Array,
  photos: TrainingPhoto[],
  randomSource: () => number,
): Promise<Example[]> {
  const photoFeatures = await runModelOnPhotos(
    backboneBytes,
    photos,
    "training",
  );
  const blankFeatures = await runModelOnBlankFrames(
    backboneBytes,
    BLANK_FRAME_COUNT,
    randomSource,
  );
  return [
    ...photos.flatMap(({ sceneId, foldIndex }, photoIndex) =>
      photoFeatures[photoIndex].map((features, viewIndex) => ({
        features,
        sceneId,
        foldIndex,
        isOriginal: viewIndex === 0,
      })),
    ),
    ...blankFeatures.map((features, index) => ({
      features,
      sceneId: DEFAULT_SCENE_ID,
      foldIndex: index % FOLD_COUNT,
      isOriginal: false,
    })),
  ];
}

/** Extracts the features of hand-held shots of a balanced sample of `photos`. */
export async function extractCalibrationShots(
  backboneBytes: Uint8Array,
  photos: TrainingPhoto[],
  randomSource: () => number,
): Promise<CalibrationShot[]> {
  const sample = SCENE_IDS.flatMap((id) =>
    statistics.sample(
      photos.filter(({ sceneId }) => sceneId === id),
      SHOT_COUNT_PER_SCENE,
      randomSource,
    ),
  );
  const features = await runModelOnPhotos(backboneBytes, sample, "handHeld");
  return sample.map(({ sceneId, foldIndex }, index) => ({
    featuresByRun: features[index],
    sceneId,
    foldIndex,
  }));
}
