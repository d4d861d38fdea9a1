import { SCENE_IDS } from "../../../../lib/catalog/scenes";
import { listPhotos, readManifest } from "../manifest";

const ROWS = readManifest();

it("no original is listed twice, within a split or across the two", () => {
  const originals = new Set(ROWS.map((row) => `${row.repository}/${row.path}`));
  expect(originals.size).toBe(ROWS.length);
});

it("validation has the same number of photos for every scene", () => {
  const rows = ROWS.filter(({ split }) => split === "validation");
  const counts = SCENE_IDS.map(
    (sceneId) => rows.filter(({ label }) => label === sceneId).length,
  );
  expect(new Set(counts)).toEqual(new Set([90]));
});

it("no license forbids commercial use or derivatives", () => {
  expect(ROWS.filter(({ license }) => /\b(NC|ND)\b/.test(license))).toEqual([]);
});

it("a quoted path that contains commas is read whole", () => {
  expect(ROWS.map((row) => row.path)).toContain(
    "coco/images/val2017/000000365385.jpg#xywh=0,0,230,230",
  );
});

it("listPhotos names a photo that the directory lacks", () => {
  expect(() => listPhotos("empty", "validation")).toThrow(
    /720 of 720 validation photos are missing, such as empty.validation/,
  );
});
