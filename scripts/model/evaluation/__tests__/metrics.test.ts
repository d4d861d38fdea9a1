import { SCENE_IDS } from "../../../../lib/catalog/scenes";
import { computeMetrics, type LabeledPrediction } from "../metrics";

const CORRECT_PREDICTIONS: LabeledPrediction[] = SCENE_IDS.map((sceneId) => ({
  sceneId,
  expectedSceneId: sceneId,
  confidence: 0.9,
}));
const FOOD_AS_PET: LabeledPrediction = {
  sceneId: "pet",
  expectedSceneId: "food",
  confidence: 0.9,
};

it("macro recall weights scenes equally, whatever their photo counts", () => {
  const metrics = computeMetrics([...CORRECT_PREDICTIONS, FOOD_AS_PET]);
  expect(metrics.macroRecall).toBe(7.5 / 8);
});

it("a confident error lowers the precision, not the confident rate", () => {
  const metrics = computeMetrics([...CORRECT_PREDICTIONS, FOOD_AS_PET]);
  expect(metrics).toMatchObject({
    confidentRate: 1,
    confidentPrecision: 7.5 / 8,
  });
});

it("an error below 0.6 lowers the confident rate, not the precision", () => {
  const metrics = computeMetrics([
    ...CORRECT_PREDICTIONS,
    { ...FOOD_AS_PET, confidence: 0.5 },
  ]);
  expect(metrics).toMatchObject({
    confidentRate: 7.5 / 8,
    confidentPrecision: 1,
  });
});
