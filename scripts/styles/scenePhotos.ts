import path from "node:path";
import type { ResizeOptions } from "sharp";

import { SCENE_IDS, type SceneId } from "../../lib/catalog/scenes";
import type { Bitmap } from "../../test/bitmap";
import { listPhotoPaths, readPhoto } from "../photos/photoFiles";

export interface ScenePhoto {
  sceneId: SceneId;
  bitmap: Bitmap;
}

function parseSceneId(photoPath: string): SceneId {
  const [firstWord] = photoPath.toLowerCase().split(/[^a-z]/);
  const sceneId = SCENE_IDS.find((id) => id === firstWord);
  if (sceneId === undefined) {
    throw new Error(
      `Path "${photoPath}" must start with one of ${SCENE_IDS.join(", ")}`,
    );
  }
  return sceneId;
}

/**
 * Reads the photos under `directory`, in the order of `SCENE_IDS`. Each path
 * starts with its scene, as in `food-1.jpg` or `food/soup.jpg`.
 */
export async function readScenePhotos(
  directory: string,
  resizeOptions: ResizeOptions,
): Promise<ScenePhoto[]> {
  const photoPaths = await listPhotoPaths(directory);
  const photos: ScenePhoto[] = [];
  for (const sceneId of SCENE_IDS) {
    const scenePaths = photoPaths.filter(
      (photoPath) => parseSceneId(photoPath) === sceneId,
    );
    if (scenePaths.length === 0) {
      throw new Error(`Directory "${directory}" has no ${sceneId} photo`);
    }
    for (const photoPath of scenePaths) {
      const bitmap = await readPhoto(
        path.join(directory, photoPath),
        resizeOptions,
      ).catch((error: Error) => {
        throw new Error(`${photoPath}: ${error.message}`);
      });
      photos.push({ sceneId, bitmap });
    }
  }
  return photos;
}
