import { Worker, type JestWorkerFarm } from "jest-worker";
import { availableParallelism } from "node:os";

import type * as InferenceWorker from "./inferenceWorker";

/**
 * Runs a .tflite model on every view of `photos`, in one process per core.
 * Returns the outputs by photo and then by view.
 */
export async function runModelOnPhotos(
  modelBytes: Uint8Array,
  photos: { filePath: string }[],
  viewKind: InferenceWorker.ViewKind,
): Promise<Float32Array[][]> {
  const pool = new Worker(require.resolve("./inferenceWorker"), {
    numWorkers: availableParallelism(),
    exposedMethods: ["runModelOnViews"],
    setupArgs: [modelBytes],
  }) as JestWorkerFarm<typeof InferenceWorker>;
  pool.getStderr().pipe(process.stderr);
  try {
    return await Promise.all(
      photos.map(({ filePath }) => pool.runModelOnViews(filePath, viewKind)),
    );
  } finally {
    await pool.end();
  }
}
