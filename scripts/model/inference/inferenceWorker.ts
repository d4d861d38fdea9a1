// Runs in each child process that `runModelOnPhotos` starts.
import { randomLcg } from "d3-random";
import { createHash } from "node:crypto";
import path from "node:path";
import sharp from "sharp";

import type { SceneModel } from "../../../lib/detection/modelRuntime";
import { loadSkia } from "../../headless/skia";
import { generateHandHeldViews } from "../views/handHeldViews";
import { generateStillViews } from "../views/stillViews";
import { generateTrainingViews } from "../views/trainingViews";
import { compileModel } from "./compileModel";

const VIEW_GENERATORS = {
  training: generateTrainingViews,
  still: generateStillViews,
  handHeld: generateHandHeldViews,
};

export type ViewKind = keyof typeof VIEW_GENERATORS;

let model: SceneModel;

async function initializeWorker(modelBytes: Uint8Array): Promise<void> {
  // There is already one process per core.
  sharp.concurrency(1);
  await loadSkia();
  model = await compileModel(modelBytes);
}

// jest-worker calls the export named `setup` before the first job.
export { initializeWorker as setup };

/** Depends only on the file's name, so results do not vary with the core count. */
function computeSeed(filePath: string): number {
  return createHash("sha256")
    .update(path.basename(filePath))
    .digest()
    .readUInt32BE();
}

/** Returns the model's output for each view of a photo. */
export async function runModelOnViews(
  filePath: string,
  viewKind: ViewKind,
): Promise<Float32Array[]> {
  const randomSource = randomLcg(computeSeed(filePath));
  const outputs: Float32Array[] = [];
  for await (const view of VIEW_GENERATORS[viewKind](filePath, randomSource)) {
    outputs.push(await model.runInference(view));
  }
  return outputs;
}
