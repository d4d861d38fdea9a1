import { randomLcg } from "d3-random";
import { readFileSync } from "node:fs";
import * as statistics from "simple-statistics";

import { compileLiteRtModel } from "../../../dev/liteRtModel";
import { nodeModelRuntime } from "../../../dev/nodeModelRuntime";
import type { SceneModel } from "../../../lib/detection/modelRuntime";
import { createBlankFrame } from "../views/blankFrame";

/** Median times of one inference in LiteRT's WebAssembly build, on one thread. */
export interface ModelSpeed {
  bundledMs: number;
  /** Null if no baseline model was given. */
  baselineMs: number | null;
}

const RUN_COUNT = 200;

/** Alternates the models, so that a change in system load affects all alike. */
async function measureMedianTimes(models: SceneModel[]): Promise<number[]> {
  const rgbBytes = createBlankFrame(randomLcg(1));
  const durations = models.map((): number[] => []);
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
    for (const [modelIndex, model] of models.entries()) {
      const startTime = performance.now();
      await model.runInference(rgbBytes);
      durations[modelIndex].push(performance.now() - startTime);
    }
  }
  return durations.map(statistics.median);
}

/** `baselinePath` names a .tflite file with a uint8 [1, 224, 224, 3] input. */
export async function measureModelSpeed(
  baselinePath?: string,
): Promise<ModelSpeed> {
  const models = [await nodeModelRuntime.loadModel()];
  if (baselinePath) {
    models.push(
      await compileLiteRtModel(new Uint8Array(readFileSync(baselinePath))),
    );
  }
  const [bundledMs, baselineMs = null] = await measureMedianTimes(models);
  return { bundledMs, baselineMs };
}
