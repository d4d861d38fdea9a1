import type { SceneId } from "../../../../lib/catalog/scenes";
import { scoreSequence, scoreShuffledSequences } from "../scoreSequence";

function createRuns(sceneId: SceneId, length: number, confidence = 0.9) {
  return Array.from({ length }, () => ({ sceneId, confidence }));
}

function createShot(
  expectedSceneId: SceneId,
  ...runs: ReturnType<typeof createRuns>[]
) {
  return { expectedSceneId, predictions: runs.flat() };
}

const FOOD_SHOT = createShot("food", createRuns("food", 20));

/** Returns a shot of a pet whose third confident run is run `runCount`. */
function createLatePetShot(runCount: number) {
  return createShot(
    "pet",
    createRuns("pet", runCount - 3, 0.5),
    createRuns("pet", 23 - runCount),
  );
}

it.each([
  { measure: "earlyCorrectRate", runCount: 5, expected: 1 },
  { measure: "earlyCorrectRate", runCount: 6, expected: 0.5 },
  { measure: "correctRate", runCount: 10, expected: 1 },
  { measure: "correctRate", runCount: 11, expected: 0.5 },
  { measure: "staleRate", runCount: 15, expected: 0 },
  { measure: "staleRate", runCount: 16, expected: 0.5 },
] as const)(
  "$measure is $expected when one of two cuts is confirmed on run $runCount",
  ({ measure, runCount, expected }) => {
    const score = scoreSequence([FOOD_SHOT, createLatePetShot(runCount)]);
    expect(score[measure]).toBe(expected);
  },
);

it("a second shot of the same scene is not a cut", () => {
  const shots = [FOOD_SHOT, FOOD_SHOT, createLatePetShot(11)];
  expect(scoreSequence(shots).correctRate).toBe(0.5);
});

it("a wrong scene that replaced the earlier one is not stale", () => {
  const shots = [FOOD_SHOT, createShot("pet", createRuns("night", 20))];
  expect(scoreSequence(shots).staleRate).toBe(0);
});

it("an earlier scene that the cut makes correct is not stale", () => {
  const shots = [createShot("pet", createRuns("food", 20)), FOOD_SHOT];
  expect(scoreSequence(shots).staleRate).toBe(0);
});

it("a switch away and back in 3 steady seconds is 20 wrong switches a minute", () => {
  const shot = createShot(
    "food",
    createRuns("food", 3),
    createRuns("pet", 3),
    createRuns("food", 14),
  );
  expect(scoreSequence([shot]).wrongSwitchesPerMinute).toBeCloseTo(20);
});

it("a wrong switch within the first second is not counted", () => {
  const shot = createShot("food", createRuns("food", 2), createRuns("pet", 18));
  expect(scoreSequence([shot]).wrongSwitchesPerMinute).toBe(0);
});

it("shuffling finds a stale scene that the given order hides", () => {
  const shots = [
    createShot("pet", createRuns("food", 20)),
    createShot("night", createRuns("night", 20)),
    FOOD_SHOT,
  ];
  expect(scoreSequence(shots).staleRate).toBe(0);
  expect(scoreShuffledSequences(shots).staleRate).toBeGreaterThan(0);
});
