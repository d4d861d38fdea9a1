// Formats evaluation results as Markdown tables.
import { SCENE_IDS } from "../../../lib/catalog/scenes";
import type { ModelSpeed } from "./measureModelSpeed";
import {
  computeMetrics,
  groupByExpectedScene,
  type LabeledPrediction,
  type Metrics,
} from "./metrics";
import type { SequenceScore } from "./scoreSequence";

type MeasureRow = [measure: string, result: string];

function formatPercentage(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`;
}

function formatTable(header: string[], rows: (string | number)[][]): string {
  return [header, header.map(() => "---"), ...rows]
    .map((cells) => `| ${cells.join(" | ")} |\n`)
    .join("");
}

export function formatMeasureTable(rows: MeasureRow[]): string {
  return formatTable(["Measure", "Result"], rows);
}

export function listAccuracyRows(
  { recalls, macroRecall }: Metrics,
  score: SequenceScore,
): MeasureRow[] {
  const lowestRecall = Math.min(...recalls);
  const lowestSceneId = SCENE_IDS[recalls.indexOf(lowestRecall)];
  return [
    ["Macro recall", formatPercentage(macroRecall)],
    [
      "Lowest recall of a scene",
      `${formatPercentage(lowestRecall)} (${lowestSceneId})`,
    ],
    [
      "The right scene 1 s after a cut",
      formatPercentage(score.earlyCorrectRate),
    ],
    ["The right scene 2 s after a cut", formatPercentage(score.correctRate)],
    [
      "The previous, now wrong, scene still showing 3 s after a cut",
      formatPercentage(score.staleRate),
    ],
    [
      "Wrong switches a minute on a steady subject",
      score.wrongSwitchesPerMinute.toFixed(2),
    ],
  ];
}

export function formatSpeed({ bundledMs, baselineMs }: ModelSpeed): string {
  const duration = `${bundledMs.toFixed(1)} ms`;
  return baselineMs === null
    ? `${duration}; pass baseline.tflite to compare`
    : `${(baselineMs / bundledMs).toFixed(2)}× (${duration} against ${baselineMs.toFixed(1)} ms)`;
}

export function formatConditionTable(
  conditions: { name: string; predictions: LabeledPrediction[] }[],
): string {
  return formatTable(
    ["Frame", "Macro recall", "Confident", "Precision when confident"],
    conditions.map(({ name, predictions }) => {
      const { macroRecall, confidentRate, confidentPrecision } =
        computeMetrics(predictions);
      return [
        name,
        ...[macroRecall, confidentRate, confidentPrecision].map(
          formatPercentage,
        ),
      ];
    }),
  );
}

/** Has a row per expected scene and a column per predicted scene. */
export function formatConfusionMatrix(
  predictions: LabeledPrediction[],
): string {
  const { recalls } = computeMetrics(predictions);
  return formatTable(
    ["Label", ...SCENE_IDS, "Recall"],
    groupByExpectedScene(predictions).map((group, index) => [
      SCENE_IDS[index],
      ...SCENE_IDS.map(
        (id) => group.filter(({ sceneId }) => sceneId === id).length,
      ),
      formatPercentage(recalls[index]),
    ]),
  );
}
