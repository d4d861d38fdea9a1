import { parse } from "csv-parse/sync";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

import { SCENE_IDS, type SceneId } from "../../../lib/catalog/scenes";

const manifestRowSchema = z.object({
  split: z.enum(["train", "validation"]),
  label: z.enum(SCENE_IDS),
  name: z.string().endsWith(".jpg"),
  width: z.coerce.number().int().positive(),
  height: z.coerce.number().int().positive(),
  source: z.string().min(1),
  repository: z.string().min(1),
  commit: z.hash("sha1"),
  path: z.string().min(1),
  license: z.string().min(1),
});

export type ManifestRow = z.infer<typeof manifestRowSchema>;

export interface LabeledPhoto {
  filePath: string;
  sceneId: SceneId;
  /** The collection that published the photo. */
  source: string;
}

const MANIFEST_PATH = path.join(__dirname, "manifest.csv");

export function readManifest(): ManifestRow[] {
  return manifestRowSchema
    .array()
    .parse(parse(readFileSync(MANIFEST_PATH), { columns: true }));
}

export function getPhotoPath(directory: string, row: ManifestRow): string {
  return path.join(directory, row.split, row.label, row.name);
}

/** Lists the photos of `split`. Throws if one is missing from `directory`. */
export function listPhotos(
  directory: string,
  split: ManifestRow["split"],
): LabeledPhoto[] {
  const photos = readManifest()
    .filter((row) => row.split === split)
    .map((row) => ({
      filePath: getPhotoPath(directory, row),
      sceneId: row.label,
      source: row.source,
    }));
  const missingPhotos = photos.filter(({ filePath }) => !existsSync(filePath));
  if (missingPhotos.length > 0) {
    throw new Error(
      `${missingPhotos.length} of ${photos.length} ${split} photos are missing, such as ${missingPhotos[0].filePath}. Run build:dataset, or delete their rows from ${MANIFEST_PATH}`,
    );
  }
  return photos;
}
