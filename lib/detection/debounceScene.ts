import { DEFAULT_SCENE_ID, type SceneId } from "../catalog/scenes";
import { MINIMUM_CONFIDENCE, type ScenePrediction } from "./scenePrediction";

const REQUIRED_RUN_COUNT = 3;

interface SceneDebounceState {
  /** The scene to show. */
  sceneId: SceneId;
  /** The scene of the last `candidateRunCount` runs, all of them confident. */
  candidateSceneId: SceneId | null;
  candidateRunCount: number;
}

export const INITIAL_DEBOUNCE_STATE: SceneDebounceState = {
  sceneId: DEFAULT_SCENE_ID,
  candidateSceneId: null,
  candidateRunCount: 0,
};

/** Changes `sceneId` after three consecutive confident predictions of one scene. */
export function debounceScene(
  state: SceneDebounceState,
  prediction: ScenePrediction,
): SceneDebounceState {
  if (prediction.confidence < MINIMUM_CONFIDENCE) {
    return { ...state, candidateSceneId: null, candidateRunCount: 0 };
  }
  const candidateRunCount =
    prediction.sceneId === state.candidateSceneId
      ? state.candidateRunCount + 1
      : 1;
  const isConfirmed = candidateRunCount >= REQUIRED_RUN_COUNT;
  return {
    sceneId: isConfirmed ? prediction.sceneId : state.sceneId,
    candidateSceneId: prediction.sceneId,
    candidateRunCount,
  };
}
