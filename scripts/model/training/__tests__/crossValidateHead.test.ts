import { randomLcg } from "d3-random";

import { crossValidateHead } from "../crossValidateHead";
import { predictScene } from "../logitScale";
import {
  createExamples,
  createFeatures,
  EXAMPLES,
  UNUSED_FEATURE_INDEX,
} from "./exampleFixtures";

const FEATURES = createFeatures(UNUSED_FEATURE_INDEX);

/** `FEATURES` mean Pet to a head that has seen fold 2, and Food to any other. */
const CONFLICTING_EXAMPLES = [
  ...createExamples("pet", 40, { features: FEATURES, foldIndex: 2 }),
  ...createExamples("food", 5, { features: FEATURES, foldIndex: 0 }),
  ...EXAMPLES,
];

it("a photo is scored by a head that has not seen its fold", () => {
  const { photos } = crossValidateHead(CONFLICTING_EXAMPLES, [], randomLcg(1));
  expect(predictScene(photos[0].logits, 1).sceneId).toBe("food");
});

it("a shot is scored by a head that has not seen its fold", () => {
  const { shots } = crossValidateHead(
    CONFLICTING_EXAMPLES,
    [{ featuresByRun: [FEATURES], sceneId: "pet", foldIndex: 2 }],
    randomLcg(1),
  );
  expect(predictScene(shots[0].logitsByRun[0], 1).sceneId).toBe("food");
});

it("an augmented view is not scored", () => {
  const examples = [
    ...EXAMPLES,
    ...createExamples("pet", 1, { isOriginal: false }),
  ];
  expect(crossValidateHead(examples, [], randomLcg(1)).photos).toHaveLength(
    EXAMPLES.length,
  );
});
