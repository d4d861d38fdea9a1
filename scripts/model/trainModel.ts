import { randomLcg } from "d3-random";
import { writeFileSync } from "node:fs";
import * as statistics from "simple-statistics";

import { BUNDLED_MODEL_PATH } from "../../dev/nodeModelRuntime";
import { listPhotos, type LabeledPhoto } from "./dataset/manifest";
import { computeMetrics } from "./evaluation/metrics";
import {
  formatConfusionMatrix,
  formatMeasureTable,
  listAccuracyRows,
} from "./evaluation/report";
import type { GraphTensor } from "./tflite/graph";
import { writeModel } from "./tflite/writeModel";
import { readBackbone } from "./training/backbone";
import { buildBackboneGraph } from "./training/backboneGraph";
import { buildFeatures, buildProbabilities } from "./training/classifierGraph";
import {
  crossValidateHead,
  type HeldOutLogits,
} from "./training/crossValidateHead";
import { extractCalibrationShots, extractExamples } from "./training/examples";
import { assignFolds } from "./training/folds";
import { scaleLayer } from "./training/linearLayer";
import {
  fitLogitScale,
  predictScene,
  scoreLogitScale,
} from "./training/logitScale";
import { measureActivations } from "./training/measureActivations";
import { pruneBlock } from "./training/pruneBlock";
import { trainHead } from "./training/trainHead";
import { readOriginalView } from "./views/trainingViews";

const SEED = 1;
const QUANTIZATION_PHOTO_COUNT = 64;
const FIRST_POOLED_BLOCK_INDEX = 3;

/** Prunes and quantizes the backbone on a sample of `photos`. */
async function buildFeatureExtractor(
  photos: LabeledPhoto[],
  randomSource: () => number,
): Promise<GraphTensor> {
  const sample = statistics.sample(
    photos,
    QUANTIZATION_PHOTO_COUNT,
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

function printHeldOutResults(heldOut: HeldOutLogits, logitScale: number): void {
  const predictions = heldOut.photos.map(({ logits, expectedSceneId }) => ({
    ...predictScene(logits, logitScale),
    expectedSceneId,
  }));
  const rows = listAccuracyRows(
    computeMetrics(predictions),
    scoreLogitScale(heldOut.shots, logitScale),
  );
  console.log(`\nHeld-out sources, at a logit scale of ${logitScale}:\n`);
  console.log(formatMeasureTable(rows));
  console.log(formatConfusionMatrix(predictions));
}

async function main(): Promise<void> {
  const [directory] = process.argv.slice(2);
  if (!directory) {
    throw new Error("Usage: npm run train:model -- <directory>");
  }
  const photos = assignFolds(listPhotos(directory, "train"));
  const randomSource = randomLcg(SEED);

  console.log("Pruning and quantizing the backbone");
  const features = await buildFeatureExtractor(photos, randomSource);

  console.log(
    `Extracting ${features.shape[1]} features from ${photos.length} photos`,
  );
  const backboneBytes = writeModel([features]);
  const examples = await extractExamples(backboneBytes, photos, randomSource);
  console.log("Extracting features from hand-held shots");
  const shots = await extractCalibrationShots(
    backboneBytes,
    photos,
    randomSource,
  );

  console.log("Cross-validating the head");
  const heldOut = crossValidateHead(examples, shots, randomSource);
  const logitScale = fitLogitScale(heldOut.shots);
  printHeldOutResults(heldOut, logitScale);

  console.log(`Fitting the head to all ${examples.length} examples`);
  const head = scaleLayer(trainHead(examples, randomSource), logitScale);
  const modelBytes = writeModel([buildProbabilities(features, head)]);
  writeFileSync(BUNDLED_MODEL_PATH, modelBytes);
  console.log(`Wrote ${modelBytes.length} bytes to ${BUNDLED_MODEL_PATH}`);
}

void main();
