import { createStore, type StoreApi } from "zustand/vanilla";

import type { SceneId } from "../catalog/scenes";
import { getFreeStyle, type Style } from "../catalog/styles";
import {
  debounceScene,
  INITIAL_DEBOUNCE_STATE,
} from "../detection/debounceScene";
import type { SceneClassifier } from "../detection/sceneClassifier";
import { logger } from "../logger";

export interface SceneSelection {
  detectedSceneId: SceneId;
  lockedSceneId: SceneId | null;
  chosenStyles: Partial<Record<SceneId, Style>>;
}

/** The camera's scene and style. Nothing here outlasts a cold start. */
export interface SceneSelector {
  state: StoreApi<SceneSelection>;
  /** Drops the sample if the model is still busy with the previous one. */
  classifySample(classifierPixels: Uint8Array): Promise<void>;
  /** Null returns to automatic detection. */
  lockScene(sceneId: SceneId | null): void;
  chooseStyle(style: Style): void;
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

export function createSceneSelector(
  sceneClassifier: Pick<SceneClassifier, "classifyPixels">,
): SceneSelector {
  let debounceState = INITIAL_DEBOUNCE_STATE;
  let isClassifying = false;
  let isFrozen = false;
  let hasLoggedFailure = false;
  const state = createStore<SceneSelection>(() => ({
    detectedSceneId: debounceState.sceneId,
    lockedSceneId: null,
    chosenStyles: {},
  }));

  function updateSelection(changes: Partial<SceneSelection>): void {
    if (!isFrozen) state.setState(changes);
  }

  async function classifySample(classifierPixels: Uint8Array): Promise<void> {
    if (isClassifying) return;
    isClassifying = true;
    try {
      debounceState = debounceScene(
        debounceState,
        await sceneClassifier.classifyPixels(classifierPixels),
      );
      if (debounceState.sceneId !== state.getState().detectedSceneId) {
        updateSelection({ detectedSceneId: debounceState.sceneId });
      }
    } catch (error) {
      if (!hasLoggedFailure)
        logger.error("Failed to classify a camera frame", { error });
      hasLoggedFailure = true;
    } finally {
      isClassifying = false;
    }
  }

  return {
    state,
    classifySample,
    lockScene: (lockedSceneId) => updateSelection({ lockedSceneId }),
    chooseStyle: (style) =>
      updateSelection({
        chosenStyles: {
          ...state.getState().chosenStyles,
          [style.sceneId]: style,
        },
      }),
    setFrozen(value) {
      isFrozen = value;
    },
  };
}
