import { randomLcg } from "d3-random";
import { writeFileSync } from "node:fs";
import * as statistics from "simple-statistics";

import { BUNDLED_MODEL_PATH } from "../../dev/nodeModelRuntime";
import {
  listPhotos,
  readPhotoSources,
  resolveSplitDirectory,
  type LabelledPhoto,
} from "./dataset";
import { formatConfusionMatrix, formatMetrics } from "./metrics";
import { compileGraph } from "./tflite/compileGraph";
import type { GraphTensor } from "./tflite/graph";
import { writeModel } from "./tflite/writeModel";
import { readOriginalView } from "./training/augmentation";
import { readBackbone } from "./training/backbone";
import { buildBackboneGraph } from "./training/backboneGraph";
import { measureActivations } from "./training/calibration";
import { buildFeatures, buildProbabilities } from "./training/classifierGraph";
import { extractExamples } from "./training/examples";
import { assignFolds } from "./training/folds";
import { pruneBlock } from "./training/pruneBlock";
import { trainHead } from "./training/trainHead";

const SEED = 1;
const CALIBRATION_PHOTO_COUNT = 64;
const FIRST_POOLED_BLOCK_INDEX = 3;

/** Prunes and quantizes the backbone on a sample of `photos`. */
async function buildFeatureExtractor(
  photos: LabelledPhoto[],
  randomSource: () => number,
): Promise<GraphTensor> {
  const sample = statistics.sample(
    photos,
    CALIBRATION_PHOTO_COUNT,
    randomSource,
  );
  const images = await Promise.all(
    sample.map(({ filePath }) => readOriginalView(filePath)),
  );
  const blocks = readBackbone();
  const activations = await measureActivations(blocks, images);
  const prunedBlocks = blocks.map((block) =>
    pruneBlock(block, activations[block.depthwise.name].channels),
  );
  const ranges = await measureActivations(prunedBlocks, images);
  const layerOutputs = buildBackboneGraph(prunedBlocks, ranges);
  return buildFeatures(
    prunedBlocks
      .slice(FIRST_POOLED_BLOCK_INDEX)
      .map(({ depthwise }) => layerOutputs[depthwise.name]),
  );
}

async function main(): Promise<void> {
  const [directory] = process.argv.slice(2);
  if (!directory) {
    throw new Error("Usage: npm run train:model -- <directory>");
  }
  const splitDirectory = resolveSplitDirectory(directory, "train");
  const photos = listPhotos(splitDirectory);
  const foldIndices = assignFolds(readPhotoSources(splitDirectory, photos));
  const randomSource = randomLcg(SEED);

  console.log("Pruning and quantizing the backbone");
  const features = await buildFeatureExtractor(photos, randomSource);

  console.log(
    `Extracting ${features.shape[1]} features from ${photos.length} photos`,
  );
  const runBackbone = await compileGraph([features]);
  const examples = await extractExamples(
    runBackbone,
    photos,
    foldIndices,
    randomSource,
  );

  console.log(`Fitting the head to ${examples.length} examples`);
  const { head, heldOutPredictions } = trainHead(examples);
  console.log(`\n${formatConfusionMatrix(heldOutPredictions)}\n`);
  console.log(`Held-out sources: ${formatMetrics(heldOutPredictions)}`);

  const modelBytes = writeModel([buildProbabilities(features, head)]);
  writeFileSync(BUNDLED_MODEL_PATH, modelBytes);
  console.log(`Wrote ${modelBytes.length} bytes to ${BUNDLED_MODEL_PATH}`);
}

void main();
