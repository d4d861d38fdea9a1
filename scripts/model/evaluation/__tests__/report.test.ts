import { SCENE_IDS } from "../../../../lib/catalog/scenes";
import { computeMetrics, type LabeledPrediction } from "../metrics";
import {
  formatConfusionMatrix,
  formatSpeed,
  listAccuracyRows,
} from "../report";

/** One correct prediction per scene, and one of Pet for a Food photo. */
const PREDICTIONS: LabeledPrediction[] = [
  ...SCENE_IDS.map((id) => ({
    sceneId: id,
    expectedSceneId: id,
    confidence: 0.9,
  })),
  { sceneId: "pet", expectedSceneId: "food", confidence: 0.9 },
];

it("the confusion matrix counts an error in the expected scene's row", () => {
  expect(formatConfusionMatrix(PREDICTIONS)).toContain(
    "| food | 0 | 1 | 0 | 0 | 1 | 0 | 0 | 0 | 50.0% |",
  );
});

it("each accuracy figure is reported beside its own measure", () => {
  const score = {
    earlyCorrectRate: 0.8,
    correctRate: 0.9,
    staleRate: 0.012,
    wrongSwitchesPerMinute: 0.5,
  };
  expect(listAccuracyRows(computeMetrics(PREDICTIONS), score)).toEqual([
    ["Macro recall", "93.8%"],
    [expect.stringContaining("Lowest recall"), "50.0% (food)"],
    [expect.stringContaining("1 s after"), "80.0%"],
    [expect.stringContaining("2 s after"), "90.0%"],
    [expect.stringContaining("3 s after"), "1.2%"],
    [expect.stringContaining("Wrong switches"), "0.50"],
  ]);
});

it("the speedup is the baseline's time over the bundled model's", () => {
  expect(formatSpeed({ bundledMs: 8, baselineMs: 20 })).toMatch(/^2\.50×/);
});
