import { writeFileSync } from "node:fs";
import path from "node:path";

import { DEFAULT_SCENE_ID, SCENE_IDS } from "../../lib/detection/scenes";
import { listPhotos, type LabelledPhoto } from "./dataset";
import { BUNDLED_MODEL_PATH } from "./nodeModelRuntime";
import { createRandom, type Random } from "./random";
import { compileGraph } from "./tflite/compileGraph";
import type { GraphTensor } from "./tflite/graph";
import { writeModel } from "./tflite/writeModel";
import {
  createBlankFrame,
  readAugmentedView,
  readPlainView,
} from "./training/augmentation";
import { readBackbone } from "./training/backbone";
import { buildBackboneGraph } from "./training/backboneGraph";
import { measureActivations } from "./training/calibration";
import { buildFeatures, buildProbabilities } from "./training/classifierGraph";
import { pruneBlock } from "./training/pruneBlock";
import {
  trainSoftmaxRegression,
  type Example,
} from "./training/softmaxRegression";

const SEED = 1;
const CALIBRATION_PHOTO_COUNT = 64;
const AUGMENTED_VIEW_COUNT = 1;
const BLANK_FRAME_COUNT = 300;

/** Prunes and quantizes the backbone on a sample of `photos`. */
async function buildFeatureExtractor(
  photos: LabelledPhoto[],
  random: Random,
): Promise<GraphTensor> {
  const sample = random.shuffleItems(photos).slice(0, CALIBRATION_PHOTO_COUNT);
  const images = await Promise.all(
    sample.map(({ filePath }) => readPlainView(filePath)),
  );
  const blocks = readBackbone();
  const statistics = await measureActivations(blocks, images);
  const prunedBlocks = blocks.map((block, index) =>
    index === 13
      ? block
      : pruneBlock(block, statistics[block.depthwise.name].channels),
  );
  const ranges = await measureActivations(prunedBlocks, images);
  return buildFeatures(buildBackboneGraph(prunedBlocks, ranges));
}

async function extractExamples(
  featureTensor: GraphTensor,
  photos: LabelledPhoto[],
  random: Random,
): Promise<Example[]> {
  const runGraph = await compileGraph([featureTensor]);
  const examples: Example[] = [];
  for (const { filePath, sceneId } of photos) {
    const views = [await readPlainView(filePath)];
    for (let index = 0; index < AUGMENTED_VIEW_COUNT; index++) {
      views.push(await readAugmentedView(filePath, random));
    }
    for (const view of views) {
      const [features] = await runGraph(view);
      examples.push({ features, classIndex: SCENE_IDS.indexOf(sceneId) });
    }
  }
  for (let index = 0; index < BLANK_FRAME_COUNT; index++) {
    const [features] = await runGraph(createBlankFrame(random));
    examples.push({
      features,
      classIndex: SCENE_IDS.indexOf(DEFAULT_SCENE_ID),
    });
  }
  return examples;
}

async function main(): Promise<void> {
  const datasetDirectory = process.argv[2];
  if (!datasetDirectory) {
    throw new Error("Usage: npm run train:model -- <dataset directory>");
  }
  const photos = listPhotos(path.join(datasetDirectory, "train"));
  const random = createRandom(SEED);
  console.log("Pruning and quantizing the backbone");
  const features = await buildFeatureExtractor(photos, random);
  console.log(
    `Extracting ${features.shape[1]} features from ${photos.length} photos`,
  );
  const examples = await extractExamples(features, photos, random);
  console.log(`Training on ${examples.length} examples`);
  const head = trainSoftmaxRegression(examples, SCENE_IDS.length, random);
  const modelBytes = writeModel([buildProbabilities(features, head)]);
  writeFileSync(BUNDLED_MODEL_PATH, modelBytes);
  console.log(`Wrote ${modelBytes.length} bytes to ${BUNDLED_MODEL_PATH}`);
}

void main();
