import { DEFAULT_SCENE_ID, type SceneId } from "../catalog/scenes";
import type { SceneClassifier } from "../detection/sceneClassifier";
import { logger } from "../logger";
import type { PreviewRenderer } from "../rendering/previewRenderer";
import type { FileUri } from "../storage/fileStore";

const DETECTION_LONG_EDGE = 640;

/** Classifies an image file. Resolves to `DEFAULT_SCENE_ID` on any failure. */
export type DetectPhotoScene = (uri: FileUri) => Promise<SceneId>;

export function createPhotoSceneDetector(
  previewRenderer: PreviewRenderer,
  sceneClassifier: SceneClassifier,
): DetectPhotoScene {
  return async (uri) => {
    try {
      const { bytes } = await previewRenderer.renderUnstyledPreview(
        uri,
        DETECTION_LONG_EDGE,
      );
      return await sceneClassifier.classifyEncodedImage(bytes);
    } catch (error) {
      logger.error("Failed to detect the scene of a file", { uri, error });
      return DEFAULT_SCENE_ID;
    }
  };
}
