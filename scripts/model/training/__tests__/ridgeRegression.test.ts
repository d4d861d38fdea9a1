import {
  accumulateNormalEquations,
  solveRidgeRegression,
} from "../ridgeRegression";

const EXAMPLES = [
  { features: Float32Array.of(2, 1), classIndex: 0, weight: 1 },
  { features: Float32Array.of(1, 1), classIndex: 1, weight: 1 },
];
const EXACT_WEIGHTS = [
  [expect.closeTo(1), expect.closeTo(-1)],
  [expect.closeTo(-1), expect.closeTo(2)],
];

it("fits independent examples exactly without a penalty", () => {
  const weights = solveRidgeRegression(
    [accumulateNormalEquations(EXAMPLES, 2)],
    0,
  );
  expect(weights.map((row) => [...row])).toEqual(EXACT_WEIGHTS);
});

it("fits examples split into parts as it fits their union", () => {
  const parts = EXAMPLES.map((example) =>
    accumulateNormalEquations([example], 2),
  );
  expect(solveRidgeRegression(parts, 0).map((row) => [...row])).toEqual(
    EXACT_WEIGHTS,
  );
});

it("weighs the penalty against the total weight of all batches", () => {
  const examples = Array.from({ length: 300 }, () => ({
    features: Float32Array.of(1),
    classIndex: 0,
    weight: 0.01,
  }));
  const [[weight]] = solveRidgeRegression(
    [accumulateNormalEquations(examples, 1)],
    1,
  );
  expect(weight).toBeCloseTo(3 / (3 + 1));
});
