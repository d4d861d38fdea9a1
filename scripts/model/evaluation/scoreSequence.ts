import { randomLcg } from "d3-random";
import * as statistics from "simple-statistics";

import { DEFAULT_SCENE_ID, type SceneId } from "../../../lib/catalog/scenes";
import {
  debounceScene,
  INITIAL_DEBOUNCE_STATE,
} from "../../../lib/detection/debounceScene";
import type { ScenePrediction } from "../../../lib/detection/scenePrediction";
import { createRange } from "../createRange";

export const RUNS_PER_SECOND = 5;

/** The consecutive predictions for one subject, over at least 3 s. */
export interface Shot {
  expectedSceneId: SceneId;
  predictions: ScenePrediction[];
}

/** A cut is a shot whose expected scene differs from the previous shot's. */
export interface SequenceScore {
  /** The fraction of cuts that show the expected scene after 1 s. */
  earlyCorrectRate: number;
  /** The fraction of cuts that show the expected scene after 2 s. */
  correctRate: number;
  /** The fraction of cuts that wrongly show the earlier scene after 3 s. */
  staleRate: number;
  /** Changes to a scene other than the expected one, after a shot's first second. */
  wrongSwitchesPerMinute: number;
}

interface DebouncedShot {
  expectedSceneId: SceneId;
  /** Index n holds the scene shown after n runs. */
  shownSceneIds: SceneId[];
}

const ORDER_COUNT = 20;
const ORDER_SEED = 1;

function debounceShots(shots: Shot[]): DebouncedShot[] {
  let state = INITIAL_DEBOUNCE_STATE;
  return shots.map(({ expectedSceneId, predictions }) => {
    const shownSceneIds = [state.sceneId];
    for (const prediction of predictions) {
      state = debounceScene(state, prediction);
      shownSceneIds.push(state.sceneId);
    }
    return { expectedSceneId, shownSceneIds };
  });
}

function getShownScene(shot: DebouncedShot, seconds: number): SceneId {
  return shot.shownSceneIds[seconds * RUNS_PER_SECOND];
}

function isCorrectAfter(shot: DebouncedShot, seconds: number): boolean {
  return getShownScene(shot, seconds) === shot.expectedSceneId;
}

function isStaleAfter(shot: DebouncedShot, seconds: number): boolean {
  return (
    !isCorrectAfter(shot, seconds) &&
    getShownScene(shot, seconds) === getShownScene(shot, 0)
  );
}

/** Returns, for each run after the first second, whether it switched wrongly. */
function listWrongSwitches(shot: DebouncedShot): boolean[] {
  const sceneIds = shot.shownSceneIds.slice(RUNS_PER_SECOND);
  return sceneIds
    .slice(1)
    .map((id, index) => id !== sceneIds[index] && id !== shot.expectedSceneId);
}

function computeRate(outcomes: boolean[]): number {
  return outcomes.filter(Boolean).length / outcomes.length;
}

/** Passes `shots` through the app's debounce rule as one continuous sequence. */
export function scoreSequence(shots: Shot[]): SequenceScore {
  const debouncedShots = debounceShots(shots);
  const cuts = debouncedShots.filter(
    ({ expectedSceneId }, index) =>
      expectedSceneId !==
      (shots[index - 1]?.expectedSceneId ?? DEFAULT_SCENE_ID),
  );
  const wrongSwitchRate = computeRate(
    debouncedShots.flatMap(listWrongSwitches),
  );
  return {
    earlyCorrectRate: computeRate(cuts.map((cut) => isCorrectAfter(cut, 1))),
    correctRate: computeRate(cuts.map((cut) => isCorrectAfter(cut, 2))),
    staleRate: computeRate(cuts.map((cut) => isStaleAfter(cut, 3))),
    wrongSwitchesPerMinute: wrongSwitchRate * RUNS_PER_SECOND * 60,
  };
}

/**
 * Scores `shots` in `ORDER_COUNT` random orders, because the `staleRate` of a
 * single order depends on which scene precedes each misclassified photo.
 */
export function scoreShuffledSequences(shots: Shot[]): SequenceScore {
  const randomSource = randomLcg(ORDER_SEED);
  return scoreSequence(
    createRange(ORDER_COUNT).flatMap(() =>
      statistics.shuffle(shots, randomSource),
    ),
  );
}
