import { parse } from "csv-parse/sync";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

import { SCENE_IDS, type SceneId } from "../../lib/catalog/scenes";

export interface LabelledPhoto {
  filePath: string;
  sceneId: SceneId;
}

const manifestSchema = z.array(
  z.object({ file: z.string(), source_dataset: z.string() }),
);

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
  const rows = manifestSchema.parse(
    parse(readFileSync(manifestPath), { columns: true }),
  );
  const sources = new Map(
    rows.map((row) => [
      path.join(splitDirectory, row.file),
      row.source_dataset,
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
