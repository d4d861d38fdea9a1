import type { SceneId } from "../../../../lib/catalog/scenes";
import { scoreSequence } from "../scoreSequence";

function createRuns(sceneId: SceneId, length: number) {
  return Array.from({ length }, () => ({ sceneId, confidence: 0.9 }));
}

it("counts a cut that is confirmed on the fifth run as detected", () => {
  const predictions = [...createRuns("pet", 2), ...createRuns("food", 8)];
  expect(
    scoreSequence([{ expectedSceneId: "food", predictions }]),
  ).toMatchObject({ cutCount: 1, detectedCutCount: 1 });
});

it("counts a cut that is confirmed on the sixth run as missed", () => {
  const predictions = [...createRuns("general", 3), ...createRuns("food", 7)];
  expect(
    scoreSequence([{ expectedSceneId: "food", predictions }]),
  ).toMatchObject({ cutCount: 1, detectedCutCount: 0 });
});

it("counts no cut between two shots of the same scene", () => {
  const shot = {
    expectedSceneId: "food" as const,
    predictions: createRuns("food", 10),
  };
  expect(scoreSequence([shot, shot]).cutCount).toBe(1);
});

it("counts a wrong switch, but not the switch back", () => {
  const predictions = [
    ...createRuns("food", 5),
    ...createRuns("pet", 4),
    ...createRuns("food", 3),
  ];
  expect(
    scoreSequence([{ expectedSceneId: "food", predictions }])
      .steadyWrongSwitchCount,
  ).toBe(1);
});

it("counts a wrong switch in the first second only in the total", () => {
  const predictions = createRuns("pet", 10);
  expect(
    scoreSequence([{ expectedSceneId: "food", predictions }]),
  ).toMatchObject({ wrongSwitchCount: 1, steadyWrongSwitchCount: 0 });
});
