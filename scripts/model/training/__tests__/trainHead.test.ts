import { createRange } from "../../createRange";
import { computeDotProduct } from "../linearAlgebra";
import { trainHead } from "../trainHead";

/** Feature `activeIndex` is 11 and the other eight are 10. */
function createExample(
  classIndex: number,
  foldIndex: number,
  activeIndex = classIndex,
) {
  const features = new Float32Array(9).fill(10).with(activeIndex, 11);
  return { features, classIndex, foldIndex, isOriginal: true };
}

const EXAMPLES = createRange(5).flatMap((foldIndex) =>
  createRange(8).map((classIndex) => createExample(classIndex, foldIndex)),
);

it("the head classifies features that are not standardized", () => {
  const { head } = trainHead(EXAMPLES);
  const features = new Float64Array(createExample(3, 0).features);
  const logits = head.weights.map(
    (row, index) => computeDotProduct(row, features) + head.biases[index],
  );
  expect(logits.indexOf(Math.max(...logits))).toBe(3);
});

it("cross-validation scores no augmented view", () => {
  const augmentedView = { ...createExample(0, 0), isOriginal: false };
  const { heldOutPredictions } = trainHead([...EXAMPLES, augmentedView]);
  expect(heldOutPredictions).toHaveLength(EXAMPLES.length);
});

it("cross-validation learns nothing from the held-out fold", () => {
  // Only feature 8, which no other example has, separates this one from Food.
  const petExample = createExample(4, 0, 1);
  petExample.features[8] = 11;
  const { heldOutPredictions } = trainHead([...EXAMPLES, petExample]);
  expect(heldOutPredictions).toContainEqual(
    expect.objectContaining({ expectedSceneId: "pet", sceneId: "food" }),
  );
});

it("confidence is scaled to just above the 0.6 threshold", () => {
  const [{ confidence }] = trainHead(EXAMPLES).heldOutPredictions;
  expect(confidence).toBeGreaterThanOrEqual(0.6);
  expect(confidence).toBeLessThan(0.7);
});
