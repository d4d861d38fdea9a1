import { randomLcg } from "d3-random";

import { SCENE_IDS } from "../../../../lib/catalog/scenes";
import type { Example } from "../examples";
import { computeLogits } from "../linearLayer";
import { predictScene } from "../logitScale";
import { trainHead } from "../trainHead";
import {
  createExamples,
  createFeatures,
  EXAMPLES,
  UNUSED_FEATURE_INDEX,
} from "./exampleFixtures";

function predictAfterTraining(examples: Example[], features: Float32Array) {
  const head = trainHead(examples, randomLcg(1));
  return predictScene(computeLogits(head, features), 1).sceneId;
}

it("the head classifies features that are not standardized", () => {
  const sceneIds = SCENE_IDS.map((_, index) =>
    predictAfterTraining(EXAMPLES, createFeatures(index)),
  );
  expect(sceneIds).toEqual(SCENE_IDS);
});

it("a scene with more examples does not outweigh one with fewer", () => {
  // These features describe 50% of Pet's examples and 10% of Food's.
  const features = createFeatures(UNUSED_FEATURE_INDEX);
  const examples = [
    ...EXAMPLES,
    ...createExamples("pet", 20, { features }),
    ...createExamples("food", 40, { features }),
    ...createExamples("food", 340),
  ];
  expect(predictAfterTraining(examples, features)).toBe("pet");
});

it("the same seed gives the same head", () => {
  expect(trainHead(EXAMPLES, randomLcg(1))).toEqual(
    trainHead(EXAMPLES, randomLcg(1)),
  );
});
