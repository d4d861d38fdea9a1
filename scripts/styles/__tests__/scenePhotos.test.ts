import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";

import { SCENE_IDS } from "../../../lib/catalog/scenes";
import { readScenePhotos } from "../scenePhotos";

let directory: string;

async function writePhoto(photoPath: string) {
  const filePath = path.join(directory, photoPath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  await sharp({
    create: { width: 4, height: 4, channels: 3, background: "gray" },
  }).toFile(filePath);
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), "scene-photos-"));
  await Promise.all(SCENE_IDS.map((id) => writePhoto(`${id}-1.jpg`)));
});

afterEach(() => rmSync(directory, { recursive: true }));

it("takes the scene of a photo from its file name", async () => {
  const photos = await readScenePhotos(directory, {});

  expect(photos.map(({ sceneId }) => sceneId)).toEqual(SCENE_IDS);
});

it("takes the scene of a photo from its subdirectory", async () => {
  await writePhoto("Food/soup.png");

  const photos = await readScenePhotos(directory, {});

  expect(photos.filter(({ sceneId }) => sceneId === "food")).toHaveLength(2);
});

it("names a photo whose path starts with no scene", async () => {
  await writePhoto("petals.jpg");

  await expect(readScenePhotos(directory, {})).rejects.toThrow(
    'Path "petals.jpg" must start with one of',
  );
});

it("names a scene that has no photo", async () => {
  rmSync(path.join(directory, "night-1.jpg"));

  await expect(readScenePhotos(directory, {})).rejects.toThrow(
    "has no night photo",
  );
});

it("names a file that cannot be decoded", async () => {
  writeFileSync(path.join(directory, "pet-2.jpg"), "text");

  await expect(readScenePhotos(directory, {})).rejects.toThrow(/^pet-2\.jpg: /);
});
