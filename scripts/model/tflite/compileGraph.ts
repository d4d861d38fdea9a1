import { loadAndCompile } from "@litertjs/core";

import { runLiteRtModel } from "../../../dev/liteRtModel";
import { loadLiteRtInNode } from "../../../dev/nodeModelRuntime";
import type { GraphTensor } from "./graph";
import { writeModel } from "./writeModel";

/** Maps the bytes of a graph's input to the values of each of its outputs. */
type GraphRunner = (inputBytes: Uint8Array) => Promise<Float32Array[]>;

export async function compileGraph(
  outputs: GraphTensor[],
): Promise<GraphRunner> {
  await loadLiteRtInNode();
  const model = await loadAndCompile(writeModel(outputs), {
    accelerator: "wasm",
  });
  return (inputBytes) => runLiteRtModel(model, inputBytes);
}
