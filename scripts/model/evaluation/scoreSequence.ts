import { DEFAULT_SCENE_ID, type SceneId } from "../../../lib/catalog/scenes";
import {
  debounceScene,
  INITIAL_DEBOUNCE_STATE,
} from "../../../lib/detection/debounceScene";
import type { ScenePrediction } from "../../../lib/detection/scenePrediction";

export const RUNS_PER_SECOND = 5;

/** The consecutive predictions for one subject. */
export interface Shot {
  expectedSceneId: SceneId;
  predictions: ScenePrediction[];
}

/** A shot is steady after its first second. */
export interface SequenceScore {
  /** Shots whose expected scene differs from that of the previous shot. */
  cutCount: number;
  /** Cuts that show the expected scene after one second. */
  detectedCutCount: number;
  steadyRunCount: number;
  /** Changes to a scene other than the expected one, at any time. */
  wrongSwitchCount: number;
  steadyWrongSwitchCount: number;
}

/** Passes `shots` through the app's debounce rule as one continuous sequence. */
export function scoreSequence(shots: Shot[]): SequenceScore {
  const score: SequenceScore = {
    cutCount: 0,
    detectedCutCount: 0,
    steadyRunCount: 0,
    wrongSwitchCount: 0,
    steadyWrongSwitchCount: 0,
  };
  let state = INITIAL_DEBOUNCE_STATE;
  let previousExpectedSceneId = DEFAULT_SCENE_ID;
  for (const { expectedSceneId, predictions } of shots) {
    const isCut = expectedSceneId !== previousExpectedSceneId;
    for (const [index, prediction] of predictions.entries()) {
      const previousSceneId = state.sceneId;
      state = debounceScene(state, prediction);
      const isCorrect = state.sceneId === expectedSceneId;
      const isWrongSwitch = !isCorrect && state.sceneId !== previousSceneId;
      score.wrongSwitchCount += Number(isWrongSwitch);
      if (isCut && index === RUNS_PER_SECOND - 1) {
        score.cutCount += 1;
        score.detectedCutCount += Number(isCorrect);
      }
      if (index >= RUNS_PER_SECOND) {
        score.steadyRunCount += 1;
        score.steadyWrongSwitchCount += Number(isWrongSwitch);
      }
    }
    previousExpectedSceneId = expectedSceneId;
  }
  return score;
}
