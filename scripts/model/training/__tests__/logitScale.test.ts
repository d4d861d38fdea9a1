import { SCENE_IDS, type SceneId } from "../../../../lib/catalog/scenes";
import { createRange } from "../../createRange";
import { fitLogitScale } from "../logitScale";

/** In every run, the expected scene has `logit` and the other seven have 0. */
function createShot(expectedSceneId: SceneId, logit: number) {
  const logits = SCENE_IDS.map((id) => (id === expectedSceneId ? logit : 0));
  return { expectedSceneId, logitsByRun: createRange(20).map(() => logits) };
}

it("logits that leave no stale scene are not scaled", () => {
  expect(fitLogitScale([createShot("food", 5), createShot("pet", 5)])).toBe(1);
});

it("the scale is the lowest that lets a low-confidence shot replace the previous scene", () => {
  // A confidence of 0.6 requires a logit of ln(10.5) = 2.35.
  expect(fitLogitScale([createShot("food", 5), createShot("pet", 1)])).toBe(
    2.5,
  );
});

it("shots that stay stale at every scale are rejected", () => {
  expect(() =>
    fitLogitScale([createShot("food", 5), createShot("pet", 0)]),
  ).toThrow("staleRate of at most 0.02");
});
