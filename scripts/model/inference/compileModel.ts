import { compileLiteRtModel } from "../../../dev/liteRtModel";
import { loadLiteRtInNode } from "../../../dev/nodeModelRuntime";
import type { SceneModel } from "../../../lib/detection/modelRuntime";

/** Compiles a .tflite file that has a uint8 [1, 224, 224, 3] input. */
export async function compileModel(
  modelBytes: Uint8Array,
): Promise<SceneModel> {
  await loadLiteRtInNode();
  return compileLiteRtModel(modelBytes);
}
