import * as statistics from "simple-statistics";

import { SCENE_IDS, type SceneId } from "../../../lib/catalog/scenes";
import {
  MINIMUM_CONFIDENCE,
  type ScenePrediction,
} from "../../../lib/detection/scenePrediction";

export interface LabeledPrediction extends ScenePrediction {
  expectedSceneId: SceneId;
}

/** Every figure weights the scenes equally, whatever their photo counts. */
export interface Metrics {
  /** In the order of `SCENE_IDS`. */
  recalls: number[];
  macroRecall: number;
  /** The fraction of predictions that reach `MINIMUM_CONFIDENCE`. */
  confidentRate: number;
  /** The fraction of those that are correct. */
  confidentPrecision: number;
}

function isCorrect(prediction: LabeledPrediction): boolean {
  return prediction.sceneId === prediction.expectedSceneId;
}

export function isConfident(prediction: ScenePrediction): boolean {
  return prediction.confidence >= MINIMUM_CONFIDENCE;
}

export function groupByExpectedScene(
  predictions: LabeledPrediction[],
): LabeledPrediction[][] {
  return SCENE_IDS.map((sceneId) =>
    predictions.filter(({ expectedSceneId }) => expectedSceneId === sceneId),
  );
}

export function computeMetrics(predictions: LabeledPrediction[]): Metrics {
  const groups = groupByExpectedScene(predictions);
  function computeRates(predicate: typeof isCorrect): number[] {
    return groups.map((group) => group.filter(predicate).length / group.length);
  }
  const recalls = computeRates(isCorrect);
  const confidentRate = statistics.mean(computeRates(isConfident));
  const confidentCorrectRate = statistics.mean(
    computeRates((item) => isConfident(item) && isCorrect(item)),
  );
  return {
    recalls,
    macroRecall: statistics.mean(recalls),
    confidentRate,
    confidentPrecision: confidentCorrectRate / confidentRate,
  };
}
