import { randomLcg } from "d3-random";
import { readFileSync } from "node:fs";

import { BUNDLED_MODEL_PATH } from "../../dev/nodeModelRuntime";
import { DEFAULT_SCENE_ID } from "../../lib/catalog/scenes";
import { getScenePrediction } from "../../lib/detection/scenePrediction";
import { listPhotos, type LabeledPhoto } from "./dataset/manifest";
import { measureModelSpeed } from "./evaluation/measureModelSpeed";
import {
  computeMetrics,
  isConfident,
  type LabeledPrediction,
} from "./evaluation/metrics";
import {
  formatConditionTable,
  formatConfusionMatrix,
  formatMeasureTable,
  formatSpeed,
  listAccuracyRows,
} from "./evaluation/report";
import { scoreShuffledSequences, type Shot } from "./evaluation/scoreSequence";
import { runModelOnBlankFrames } from "./inference/runModelOnBlankFrames";
import { runModelOnPhotos } from "./inference/runModelOnPhotos";
import { STILL_CONDITIONS } from "./views/stillViews";

/** Differs from the training seed, so that the blank frames are unseen. */
const SEED = 20_011;
const BLANK_FRAME_COUNT = 200;

async function predictStills(
  modelBytes: Uint8Array,
  photos: LabeledPhoto[],
): Promise<{ name: string; predictions: LabeledPrediction[] }[]> {
  const outputs = await runModelOnPhotos(modelBytes, photos, "still");
  return STILL_CONDITIONS.map(({ name }, viewIndex) => ({
    name,
    predictions: photos.map(({ sceneId }, photoIndex) => ({
      ...getScenePrediction(outputs[photoIndex][viewIndex]),
      expectedSceneId: sceneId,
    })),
  }));
}

async function predictShots(
  modelBytes: Uint8Array,
  photos: LabeledPhoto[],
): Promise<Shot[]> {
  const outputs = await runModelOnPhotos(modelBytes, photos, "handHeld");
  return photos.map(({ sceneId }, index) => ({
    expectedSceneId: sceneId,
    predictions: outputs[index].map(getScenePrediction),
  }));
}

async function countGeneralBlankFrames(
  modelBytes: Uint8Array,
): Promise<number> {
  const outputs = await runModelOnBlankFrames(
    modelBytes,
    BLANK_FRAME_COUNT,
    randomLcg(SEED),
  );
  return outputs
    .map(getScenePrediction)
    .filter(isConfident)
    .filter(({ sceneId }) => sceneId === DEFAULT_SCENE_ID).length;
}

async function main(): Promise<void> {
  const [directory, baselinePath] = process.argv.slice(2);
  if (!directory) {
    throw new Error(
      "Usage: npm run evaluate:model -- <directory> [baseline.tflite]",
    );
  }
  const photos = listPhotos(directory, "validation");
  const modelBytes = new Uint8Array(readFileSync(BUNDLED_MODEL_PATH));
  console.log(`Evaluating the bundled model on ${photos.length} photos\n`);

  const speed = await measureModelSpeed(baselinePath);
  const conditions = await predictStills(modelBytes, photos);
  const shots = await predictShots(modelBytes, photos);
  const generalCount = await countGeneralBlankFrames(modelBytes);

  const [unaltered] = conditions;
  console.log(
    formatMeasureTable([
      ...listAccuracyRows(
        computeMetrics(unaltered.predictions),
        scoreShuffledSequences(shots),
      ),
      [
        "Blank frames that are confidently General",
        `${generalCount} of ${BLANK_FRAME_COUNT}`,
      ],
      ["Speed against the stock MobileNetV2", formatSpeed(speed)],
      ["Size", `${(modelBytes.length / 1e6).toFixed(2)} MB`],
    ]),
  );
  console.log(formatConditionTable(conditions));
  console.log(formatConfusionMatrix(unaltered.predictions));
}

void main();
