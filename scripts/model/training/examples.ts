import { DEFAULT_SCENE_ID, SCENE_IDS } from "../../../lib/catalog/scenes";
import { createBlankFrame } from "../blankFrame";
import type { LabelledPhoto } from "../dataset";
import type { GraphRunner } from "../tflite/compileGraph";
import { readAugmentedViews, readOriginalView } from "./augmentation";
import { FOLD_COUNT } from "./folds";

export interface Example {
  features: Float32Array;
  classIndex: number;
  foldIndex: number;
  /** False for an augmented view or a blank frame. */
  isOriginal: boolean;
}

const BLANK_FRAME_COUNT = 400;

/** Extracts the features of every view of `photos`, and of blank frames. */
export async function extractExamples(
  runBackbone: GraphRunner,
  photos: LabelledPhoto[],
  foldIndices: number[],
  randomSource: () => number,
): Promise<Example[]> {
  const examples: Example[] = [];
  for (const [photoIndex, { filePath, sceneId }] of photos.entries()) {
    const originalView = await readOriginalView(filePath);
    const augmentedViews = await readAugmentedViews(filePath, randomSource);
    for (const view of [originalView, ...augmentedViews]) {
      const [features] = await runBackbone(view);
      examples.push({
        features,
        classIndex: SCENE_IDS.indexOf(sceneId),
        foldIndex: foldIndices[photoIndex],
        isOriginal: view === originalView,
      });
    }
  }
  for (let index = 0; index < BLANK_FRAME_COUNT; index++) {
    const [features] = await runBackbone(createBlankFrame(randomSource));
    examples.push({
      features,
      classIndex: SCENE_IDS.indexOf(DEFAULT_SCENE_ID),
      foldIndex: index % FOLD_COUNT,
      isOriginal: false,
    });
  }
  return examples;
}
