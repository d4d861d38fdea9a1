import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { SceneId } from "../catalog/scenes";
import { getFreeStyle, getSceneStyles, type Style } from "../catalog/styles";
import {
  debounceScene,
  INITIAL_DEBOUNCE_STATE,
} from "../detection/debounceScene";
import {
  ModelLoadError,
  type SceneClassifier,
} from "../detection/sceneClassifier";
import type { ScenePrediction } from "../detection/scenePrediction";
import { logger } from "../logger";

/** A scene is current until this many runs in a row have not predicted it. */
const STALE_RUN_COUNT = 3;

interface SceneSelection {
  detectedSceneId: SceneId;
  /** Whether one of the last `STALE_RUN_COUNT` runs predicted `detectedSceneId`. */
  isDetectionCurrent: boolean;
  lockedSceneId: SceneId | null;
  chosenStyles: Partial<Record<SceneId, Style>>;
}

/** The camera's scene and style. They are not persisted. */
export interface SceneSelector {
  state: StoreApi<SceneSelection>;
  /** Drops the sample while the model is busy, and after it has failed to load. */
  classifySample(classifierPixels: Uint8Array): Promise<void>;
  /** Call it when the frame stream stops. The next sample retries a failed model load. */
  resetDetection(): void;
  /** Null returns to automatic detection. */
  lockScene(sceneId: SceneId | null): void;
  chooseStyle(style: Style): void;
  /** Returns the style last chosen for `sceneId`, or else its free style. */
  getSceneStyle(sceneId: SceneId): Style;
  /** Cycles through the styles of the active scene. */
  chooseAdjacentStyle(offset: 1 | -1): void;
  /** While frozen, neither detection nor the user changes the selection. */
  setFrozen(isFrozen: boolean): void;
}

export function getActiveStyle({
  detectedSceneId,
  lockedSceneId,
  chosenStyles,
}: SceneSelection): Style {
  const sceneId = lockedSceneId ?? detectedSceneId;
  return chosenStyles[sceneId] ?? getFreeStyle(sceneId);
}

/**
 * Whether the scene is detected in the captured photo. The plain preview has no
 * frames to classify, but a locked scene or a chosen style still applies.
 */
export function isSceneDeferred(
  { detectedSceneId, lockedSceneId, chosenStyles }: SceneSelection,
  usesPlainPreview: boolean,
): boolean {
  return (
    usesPlainPreview &&
    lockedSceneId === null &&
    !(detectedSceneId in chosenStyles)
  );
}

export function createSceneSelector(
  sceneClassifier: Pick<SceneClassifier, "classifyPixels">,
): SceneSelector {
  let debounceState = INITIAL_DEBOUNCE_STATE;
  let missedRunCount = STALE_RUN_COUNT;
  let isClassifying = false;
  let isFrozen = false;
  let latestError: unknown = null;
  const state = createStore<SceneSelection>(() => ({
    detectedSceneId: debounceState.sceneId,
    isDetectionCurrent: false,
    lockedSceneId: null,
    chosenStyles: {},
  }));

  function updateSelection(changes: Partial<SceneSelection>): void {
    const selection = { ...state.getState(), ...changes };
    if (!isFrozen && !shallow(selection, state.getState()))
      state.setState(selection);
  }

  function applyPrediction(prediction: ScenePrediction): void {
    debounceState = debounceScene(debounceState, prediction);
    const { sceneId, candidateSceneId } = debounceState;
    missedRunCount = candidateSceneId === sceneId ? 0 : missedRunCount + 1;
    updateSelection({
      detectedSceneId: sceneId,
      isDetectionCurrent: missedRunCount < STALE_RUN_COUNT,
    });
  }

  async function classifySample(classifierPixels: Uint8Array): Promise<void> {
    if (isClassifying || latestError instanceof ModelLoadError) return;
    isClassifying = true;
    try {
      applyPrediction(await sceneClassifier.classifyPixels(classifierPixels));
    } catch (error) {
      if (latestError === null)
        logger.error("Failed to classify a camera frame", { error });
      latestError = error;
    } finally {
      isClassifying = false;
    }
  }

  function resetDetection(): void {
    latestError = null;
    missedRunCount = STALE_RUN_COUNT;
    state.setState({ isDetectionCurrent: false });
  }

  function chooseStyle(style: Style): void {
    const { chosenStyles } = state.getState();
    updateSelection({
      chosenStyles: { ...chosenStyles, [style.sceneId]: style },
    });
  }

  function chooseAdjacentStyle(offset: 1 | -1): void {
    const { sceneId, order } = getActiveStyle(state.getState());
    const styles = getSceneStyles(sceneId);
    chooseStyle(styles[(order - 1 + offset + styles.length) % styles.length]);
  }

  return {
    state,
    classifySample,
    resetDetection,
    lockScene: (lockedSceneId) => updateSelection({ lockedSceneId }),
    chooseStyle,
    getSceneStyle: (lockedSceneId) =>
      getActiveStyle({ ...state.getState(), lockedSceneId }),
    chooseAdjacentStyle,
    setFrozen(nextIsFrozen) {
      isFrozen = nextIsFrozen;
    },
  };
}
