import type { SkSurface } from "@shopify/react-native-skia";
import { randomLcg } from "d3-random";
import { statSync } from "node:fs";
import * as statistics from "simple-statistics";

import {
  BUNDLED_MODEL_PATH,
  nodeModelRuntime,
} from "../../dev/nodeModelRuntime";
import { DEFAULT_SCENE_ID } from "../../lib/catalog/scenes";
import { createClassifierSurface } from "../../lib/detection/classifierInput";
import type { SceneModel } from "../../lib/detection/modelRuntime";
import {
  getScenePrediction,
  MINIMUM_CONFIDENCE,
} from "../../lib/detection/scenePrediction";
import { loadSkia } from "../headless/skia";
import { createBlankFrame } from "./blankFrame";
import {
  listPhotos,
  resolveSplitDirectory,
  type LabelledPhoto,
} from "./dataset";
import { applyExposure, applyMotionBlur } from "./degradation";
import { preprocessFrame, readCameraFrame } from "./evaluation/cameraFrame";
import { simulateHandHeldShot } from "./evaluation/handHeldShot";
import { measureModelSpeed } from "./evaluation/measureModelSpeed";
import {
  RUNS_PER_SECOND,
  scoreSequence,
  type Shot,
} from "./evaluation/scoreSequence";
import {
  formatConfusionMatrix,
  formatMetrics,
  formatPercentage,
  type LabelledPrediction,
} from "./metrics";

/** Differs from the training seed, so that the blank frames are unseen. */
const SEED = 20_011;
const CAMERA_SHORT_EDGE = 1440;
const BLANK_FRAME_COUNT = 200;

async function reportSizeAndSpeed(baselinePath?: string): Promise<void> {
  const { bundledMs, baselineMs } = await measureModelSpeed(baselinePath);
  console.log(`Size: ${statSync(BUNDLED_MODEL_PATH).size} bytes`);
  console.log(`Median inference time: ${bundledMs.toFixed(1)} ms`);
  if (baselineMs !== null) {
    const speedup = (baselineMs / bundledMs).toFixed(2);
    console.log(`Baseline: ${baselineMs.toFixed(1)} ms, speedup ${speedup}×`);
  }
}

async function reportAccuracy(
  model: SceneModel,
  surface: SkSurface,
  photos: LabelledPhoto[],
): Promise<void> {
  const inputs: Uint8Array[] = [];
  for (const { filePath } of photos) {
    const frame = await readCameraFrame(filePath, CAMERA_SHORT_EDGE);
    inputs.push(preprocessFrame(surface, frame));
  }

  async function predictScenes(
    transformInput: (rgbBytes: Uint8Array) => Uint8Array,
  ): Promise<LabelledPrediction[]> {
    const predictions: LabelledPrediction[] = [];
    for (const [index, input] of inputs.entries()) {
      const output = await model.runInference(transformInput(input));
      predictions.push({
        ...getScenePrediction(output),
        expectedSceneId: photos[index].sceneId,
      });
    }
    return predictions;
  }

  const unaltered = await predictScenes((input) => input);
  const blurred = await predictScenes((input) => applyMotionBlur(input, 9, 0));
  const darkened = await predictScenes((input) => applyExposure(input, -1));
  console.log(`\n${formatConfusionMatrix(unaltered)}\n`);
  console.log(`${photos.length} photos: ${formatMetrics(unaltered)}`);
  console.log(`9 px of motion blur: ${formatMetrics(blurred)}`);
  console.log(`One stop less light: ${formatMetrics(darkened)}`);
}

async function reportBlankFrames(model: SceneModel): Promise<void> {
  const randomSource = randomLcg(SEED);
  let generalCount = 0;
  for (let index = 0; index < BLANK_FRAME_COUNT; index++) {
    const output = await model.runInference(createBlankFrame(randomSource));
    const { sceneId, confidence } = getScenePrediction(output);
    if (sceneId === DEFAULT_SCENE_ID && confidence >= MINIMUM_CONFIDENCE) {
      generalCount += 1;
    }
  }
  console.log(
    `Blank frames confidently General: ${generalCount} of ${BLANK_FRAME_COUNT}`,
  );
}

async function reportHandHeldSequence(
  model: SceneModel,
  surface: SkSurface,
  photos: LabelledPhoto[],
): Promise<void> {
  console.log(`\nSimulating ${photos.length} hand-held shots`);
  const randomSource = randomLcg(SEED);
  const shots: Shot[] = [];
  for (const { filePath, sceneId } of statistics.shuffle(
    photos,
    randomSource,
  )) {
    const predictions = [];
    for await (const input of simulateHandHeldShot(
      surface,
      filePath,
      randomSource,
    )) {
      predictions.push(getScenePrediction(await model.runInference(input)));
    }
    shots.push({ expectedSceneId: sceneId, predictions });
  }
  const score = scoreSequence(shots);
  const detectedRate = formatPercentage(
    score.detectedCutCount / score.cutCount,
  );
  const steadyMinutes = score.steadyRunCount / RUNS_PER_SECOND / 60;
  const switchRate = (score.steadyWrongSwitchCount / steadyMinutes).toFixed(2);
  console.log(`Correct within 1 s: ${detectedRate} of ${score.cutCount} cuts`);
  console.log(
    `Wrong switches while steady: ${score.steadyWrongSwitchCount} in ${steadyMinutes.toFixed(1)} min, ${switchRate} a minute`,
  );
  console.log(`Wrong switches in total: ${score.wrongSwitchCount}`);
}

async function main(): Promise<void> {
  const [directory, baselinePath] = process.argv.slice(2);
  if (!directory) {
    throw new Error(
      "Usage: npm run evaluate:model -- <directory> [baseline.tflite]",
    );
  }
  const photos = listPhotos(resolveSplitDirectory(directory, "validation"));
  await loadSkia();
  const surface = createClassifierSurface();
  const model = await nodeModelRuntime.loadModel();
  await reportSizeAndSpeed(baselinePath);
  await reportAccuracy(model, surface, photos);
  await reportBlankFrames(model);
  await reportHandHeldSequence(model, surface, photos);
}

void main();
