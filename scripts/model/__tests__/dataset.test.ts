import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  listPhotos,
  readPhotoSources,
  resolveSplitDirectory,
} from "../dataset";

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "dataset-"));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function readSourceFromManifest(manifest: string) {
  writeFileSync(path.join(directory, "manifest.csv"), manifest);
  const filePath = path.join(directory, "food/a.jpg");
  return readPhotoSources(directory, [{ filePath, sceneId: "food" }])[0];
}

it("resolves a dataset's root to the split inside it", () => {
  const splitDirectory = path.join(directory, "train");
  mkdirSync(splitDirectory);
  expect(resolveSplitDirectory(directory, "train")).toBe(splitDirectory);
});

it("resolves a split's own directory to itself", () => {
  expect(resolveSplitDirectory(directory, "train")).toBe(directory);
});

it("rejects a scene without photos", () => {
  mkdirSync(path.join(directory, "general"));
  expect(() => listPhotos(directory)).toThrow("general contains no JPEG file");
});

it("unquotes a source that contains a comma", () => {
  const manifest = 'file,source_dataset\r\nfood/a.jpg,"COCO, 2017"\r\n';
  expect(readSourceFromManifest(manifest)).toBe("COCO, 2017");
});

it("rejects a photo that the manifest omits", () => {
  expect(() => readSourceFromManifest("file,source_dataset\n")).toThrow(
    "has no source_dataset for",
  );
});
