import * as statistics from "simple-statistics";

import { SCENE_IDS, type SceneId } from "../../lib/catalog/scenes";
import {
  MINIMUM_CONFIDENCE,
  type ScenePrediction,
} from "../../lib/detection/scenePrediction";

export interface LabelledPrediction extends ScenePrediction {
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

function isCorrect(prediction: LabelledPrediction): boolean {
  return prediction.sceneId === prediction.expectedSceneId;
}

function isConfident(prediction: LabelledPrediction): boolean {
  return prediction.confidence >= MINIMUM_CONFIDENCE;
}

function groupByExpectedScene(
  predictions: LabelledPrediction[],
): LabelledPrediction[][] {
  return SCENE_IDS.map((sceneId) =>
    predictions.filter(({ expectedSceneId }) => expectedSceneId === sceneId),
  );
}

export function computeMetrics(predictions: LabelledPrediction[]): Metrics {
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

export function formatPercentage(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`;
}

export function formatMetrics(predictions: LabelledPrediction[]): string {
  const metrics = computeMetrics(predictions);
  return [
    `macro recall ${formatPercentage(metrics.macroRecall)}`,
    `confident ${formatPercentage(metrics.confidentRate)}`,
    `precision when confident ${formatPercentage(metrics.confidentPrecision)}`,
  ].join(", ");
}

/** Has a row per expected scene and a column per predicted scene. */
export function formatConfusionMatrix(
  predictions: LabelledPrediction[],
): string {
  const { recalls } = computeMetrics(predictions);
  const rows = groupByExpectedScene(predictions).map((group, index) => [
    SCENE_IDS[index],
    ...SCENE_IDS.map(
      (id) => group.filter(({ sceneId }) => sceneId === id).length,
    ),
    formatPercentage(recalls[index]),
  ]);
  return [["expected", ...SCENE_IDS, "recall"], ...rows]
    .map((row) => row.map((cell) => String(cell).padStart(9)).join(""))
    .join("\n");
}
