import { createBlankFrame } from "../views/blankFrame";
import { compileModel } from "./compileModel";

/** Returns the outputs of a .tflite model for `frameCount` random blank frames. */
export async function runModelOnBlankFrames(
  modelBytes: Uint8Array,
  frameCount: number,
  randomSource: () => number,
): Promise<Float32Array[]> {
  const model = await compileModel(modelBytes);
  const outputs: Float32Array[] = [];
  for (let index = 0; index < frameCount; index++) {
    outputs.push(await model.runInference(createBlankFrame(randomSource)));
  }
  return outputs;
}
