import { DEFAULT_SCENE_ID, type SceneId } from "../catalog/scenes";
import type { SceneClassifier } from "../detection/sceneClassifier";
import { logger } from "../logger";
import { loadStill, type StillServices } from "../rendering/loadStill";
import { disposeStill } from "../rendering/renderStill";
import type { FileUri } from "../storage/fileStore";

/** Classifies an image file. Resolves to `DEFAULT_SCENE_ID` on any failure. */
export type DetectPhotoScene = (uri: FileUri) => Promise<SceneId>;

export function createPhotoSceneDetector(
  services: StillServices,
  sceneClassifier: SceneClassifier,
): DetectPhotoScene {
  return async (uri) => {
    try {
      const still = await loadStill(uri, null, services);
      const sceneId = await sceneClassifier.classifyImage(still.image);
      disposeStill(still);
      return sceneId ?? DEFAULT_SCENE_ID;
    } catch (error) {
      logger.error("Failed to detect the scene of a file", { uri, error });
      return DEFAULT_SCENE_ID;
    }
  };
}
