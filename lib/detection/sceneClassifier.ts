import type { SkImage } from "@shopify/react-native-skia";
import pLimit from "p-limit";

import { DEFAULT_SCENE_ID, type SceneId } from "../catalog/scenes";
import { runWithDisposal } from "../imaging/disposal";
import { createCpuSurface } from "../imaging/skiaFactories";
import { logger } from "../logger";
import {
  CLASSIFIER_INPUT_SIZE,
  readClassifierPixels,
  removeAlphaChannel,
} from "./classifierInput";
import type { ModelRuntime, SceneModel } from "./modelRuntime";
import {
  getScenePrediction,
  MINIMUM_CONFIDENCE,
  type ScenePrediction,
} from "./scenePrediction";

export class ModelLoadError extends Error {}

export interface SceneClassifier {
  /**
   * Classifies the result of `readClassifierPixels`. Rejects if the model returns
   * NaN, and with `ModelLoadError` if it fails to load; the next call loads it again.
   */
  classifyPixels(rgbaPixels: Uint8Array): Promise<ScenePrediction>;
  /**
   * Classifies an upright sRGB image on the JS thread, and needs it only during the
   * call. Resolves to General below `MINIMUM_CONFIDENCE`, and to null on any failure.
   */
  classifyImage(image: SkImage): Promise<SceneId | null>;
}

/** Draws on the CPU, since iOS refuses GPU work while the app is in the background. */
function readImagePixels(image: SkImage): Uint8Array {
  return runWithDisposal((deferDisposal) =>
    readClassifierPixels(
      deferDisposal(createCpuSurface(CLASSIFIER_INPUT_SIZE)),
      { image, orientation: "up", isMirrored: false },
    ),
  );
}

/** Loads the model on first use, and runs one inference at a time. */
export function createSceneClassifier(
  modelRuntime: ModelRuntime,
): SceneClassifier {
  const runExclusively = pLimit(1);
  let model: SceneModel | undefined;

  function classifyPixels(rgbaPixels: Uint8Array): Promise<ScenePrediction> {
    return runExclusively(async () => {
      model ??= await modelRuntime.loadModel().catch((error: unknown) => {
        throw new ModelLoadError(`loadModel failed with ${String(error)}`);
      });
      const rgbBytes = removeAlphaChannel(rgbaPixels);
      return getScenePrediction(await model.runInference(rgbBytes));
    });
  }

  async function classifyImage(image: SkImage): Promise<SceneId | null> {
    try {
      const { sceneId, confidence } = await classifyPixels(
        readImagePixels(image),
      );
      return confidence >= MINIMUM_CONFIDENCE ? sceneId : DEFAULT_SCENE_ID;
    } catch (error) {
      logger.error("classifyImage failed", { error });
      return null;
    }
  }

  return { classifyPixels, classifyImage };
}
