import {
  getScenePrediction,
  type ScenePrediction,
} from "../../../lib/detection/scenePrediction";
import { createRange } from "../createRange";
import {
  scoreShuffledSequences,
  type SequenceScore,
} from "../evaluation/scoreSequence";
import type { HeldOutShot } from "./crossValidateHead";
import { computeSoftmax } from "./linearLayer";

const MAXIMUM_STALE_RATE = 0.02;

/** From 1 to 10.75, ascending. */
const CANDIDATE_SCALES = createRange(40).map((index) => 1 + index / 4);

export function predictScene(
  logits: number[],
  logitScale: number,
): ScenePrediction {
  const probabilities = computeSoftmax(
    logits.map((logit) => logit * logitScale),
  );
  return getScenePrediction(Float32Array.from(probabilities));
}

export function scoreLogitScale(
  shots: HeldOutShot[],
  logitScale: number,
): SequenceScore {
  return scoreShuffledSequences(
    shots.map(({ expectedSceneId, logitsByRun }) => ({
      expectedSceneId,
      predictions: logitsByRun.map((logits) =>
        predictScene(logits, logitScale),
      ),
    })),
  );
}

/**
 * Returns the lowest scale at which `shots` stay within `MAXIMUM_STALE_RATE`.
 * A higher scale lifts more runs over `MINIMUM_CONFIDENCE`, which leaves fewer
 * stale scenes and causes more wrong switches.
 */
export function fitLogitScale(shots: HeldOutShot[]): number {
  const logitScale = CANDIDATE_SCALES.find(
    (scale) => scoreLogitScale(shots, scale).staleRate <= MAXIMUM_STALE_RATE,
  );
  if (logitScale === undefined) {
    throw new Error(
      `No logitScale gives a staleRate of at most ${MAXIMUM_STALE_RATE}`,
    );
  }
  return logitScale;
}
