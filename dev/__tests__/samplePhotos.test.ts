import { readFileSync } from "node:fs";

import { createSceneClassifier } from "../../lib/detection/sceneClassifier";
import { decodeImage } from "../../test/skiaFixtures";
import { nodeModelRuntime } from "../nodeModelRuntime";
import { getSampleSceneId, SAMPLE_NAMES } from "../samplePhotos";

const classifier = createSceneClassifier(nodeModelRuntime);

it.each(SAMPLE_NAMES)("detects %s as the scene in its name", async (name) => {
  const bytes = new Uint8Array(readFileSync(`dev/sample-photos/${name}.jpg`));
  expect(await classifier.classifyImage(decodeImage(bytes))).toBe(
    getSampleSceneId(name),
  );
});

it("credits every sample", () => {
  const credits = readFileSync("dev/sample-photos/CREDITS.md", "utf8");
  expect(
    SAMPLE_NAMES.filter((name) => !credits.includes(`${name}.jpg`)),
  ).toEqual([]);
});
