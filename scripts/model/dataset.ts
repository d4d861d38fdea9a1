import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { SCENE_IDS, type SceneId } from "../../lib/catalog/scenes";

export interface LabelledPhoto {
  filePath: string;
  sceneId: SceneId;
}

/** Matches a comma that an even number of quotes follows. */
const CSV_SEPARATOR_PATTERN = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/;

/** Accepts the root directory of a dataset or the split's own directory. */
export function resolveSplitDirectory(
  directory: string,
  splitName: "train" | "validation",
): string {
  const splitDirectory = path.join(directory, splitName);
  return existsSync(splitDirectory) ? splitDirectory : directory;
}

/** Lists the JPEG files in `<splitDirectory>/<sceneId>/` for every scene. */
export function listPhotos(splitDirectory: string): LabelledPhoto[] {
  return SCENE_IDS.flatMap((sceneId) => {
    const sceneDirectory = path.join(splitDirectory, sceneId);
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

/** Returns each photo's source_dataset from the split's manifest.csv. */
export function readPhotoSources(
  splitDirectory: string,
  photos: LabelledPhoto[],
): string[] {
  const manifestPath = path.join(splitDirectory, "manifest.csv");
  const [header, ...rows] = readFileSync(manifestPath, "utf8")
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(CSV_SEPARATOR_PATTERN));
  const fileColumn = header.indexOf("file");
  const sourceColumn = header.indexOf("source_dataset");
  if (fileColumn < 0 || sourceColumn < 0) {
    throw new Error(
      `${manifestPath} must have the columns file and source_dataset`,
    );
  }
  const sources = new Map(
    rows.map((row) => [
      path.join(splitDirectory, row[fileColumn]),
      row[sourceColumn],
    ]),
  );
  return photos.map(({ filePath }) => {
    const source = sources.get(filePath);
    if (!source) {
      throw new Error(`${manifestPath} has no source_dataset for ${filePath}`);
    }
    return source;
  });
}
