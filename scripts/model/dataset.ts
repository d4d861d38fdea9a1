import { readdirSync } from "node:fs";
import path from "node:path";

import { SCENE_IDS, type SceneId } from "../../lib/detection/scenes";

export interface LabelledPhoto {
  filePath: string;
  sceneId: SceneId;
}

/** Lists the JPEG files in `<directory>/<sceneId>/` for every scene. */
export function listPhotos(directory: string): LabelledPhoto[] {
  return SCENE_IDS.flatMap((sceneId) => {
    const sceneDirectory = path.join(directory, sceneId);
    const fileNames = readdirSync(sceneDirectory).filter((name) =>
      /\.jpe?g$/i.test(name),
    );
    if (fileNames.length === 0) {
      throw new Error(`${sceneDirectory} contains no JPEG file`);
    }
    return fileNames
      .sort()
      .map((name) => ({ filePath: path.join(sceneDirectory, name), sceneId }));
  });
}
