import { debounceScene, INITIAL_DEBOUNCE_STATE } from "../debounceScene";
import type { ScenePrediction } from "../scenePrediction";

const FOOD: ScenePrediction = { sceneId: "food", confidence: 0.9 };
const PET: ScenePrediction = { sceneId: "pet", confidence: 0.9 };
const UNCERTAIN_FOOD: ScenePrediction = { sceneId: "food", confidence: 0.59 };

function getSceneAfter(predictions: ScenePrediction[]) {
  return predictions.reduce(debounceScene, INITIAL_DEBOUNCE_STATE).sceneId;
}

it("starts on General", () => {
  expect(getSceneAfter([])).toBe("general");
});

it("keeps the scene after two confident runs", () => {
  expect(getSceneAfter([FOOD, FOOD])).toBe("general");
});

it("changes the scene after three confident runs", () => {
  expect(getSceneAfter([FOOD, FOOD, FOOD])).toBe("food");
});

it("counts a confidence of exactly 0.6", () => {
  const prediction = { ...FOOD, confidence: 0.6 };
  expect(getSceneAfter([prediction, prediction, prediction])).toBe("food");
});

it("restarts the count after a run below 0.6", () => {
  expect(getSceneAfter([FOOD, FOOD, UNCERTAIN_FOOD, FOOD, FOOD])).toBe(
    "general",
  );
});

it("restarts the count after a run of another scene", () => {
  expect(getSceneAfter([FOOD, FOOD, PET, FOOD, FOOD])).toBe("general");
});

it("keeps the last scene while no run is confident", () => {
  const uncertainRuns = [UNCERTAIN_FOOD, UNCERTAIN_FOOD, UNCERTAIN_FOOD];
  expect(getSceneAfter([PET, PET, PET, ...uncertainRuns])).toBe("pet");
});

it("changes from one detected scene to another", () => {
  expect(getSceneAfter([PET, PET, PET, FOOD, FOOD, FOOD])).toBe("food");
});
