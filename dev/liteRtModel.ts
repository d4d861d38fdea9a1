import { loadAndCompile, Tensor, type CompiledModel } from "@litertjs/core";

import type { SceneModel } from "../lib/detection/modelRuntime";

/** Runs a model that has one uint8 input, and returns a copy of every output. */
export async function runLiteRtModel(
  model: CompiledModel,
  inputBytes: Uint8Array,
): Promise<Float32Array[]> {
  const [{ shape }] = model.getInputDetails();
  const input = new Tensor(new Uint8Array(inputBytes), shape);
  let outputs: Tensor[] = [];
  try {
    outputs = await model.run([input]);
    return outputs.map((output) => new Float32Array(output.toTypedArray()));
  } finally {
    [input, ...outputs].forEach((tensor) => tensor.delete());
  }
}

/** Compiles a .tflite file for the CPU. `loadLiteRt` must have resolved. */
export async function compileLiteRtModel(
  bytes: Uint8Array,
): Promise<SceneModel> {
  const model = await loadAndCompile(bytes, { accelerator: "wasm" });
  return {
    async runInference(rgbBytes) {
      const [output] = await runLiteRtModel(model, rgbBytes);
      return output;
    },
  };
}
