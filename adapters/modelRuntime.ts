import { Asset } from "expo-asset";
import { loadTensorflowModel } from "react-native-fast-tflite";

import modelAssetId from "../assets/models/scene-classifier.tflite";
import type { ModelRuntime, SceneModel } from "../lib/detection/modelRuntime";

async function loadModel(): Promise<SceneModel> {
  // In an Android release build an asset id resolves to a resource name, which
  // loadTensorflowModel cannot open. downloadAsync copies it to a local file.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) {
    throw new Error("scene-classifier.tflite has no localUri");
  }
  const model = await loadTensorflowModel({ url: localUri }, []);
  const inputByteLength = model.inputs[0].shape.reduce(
    (product, dimension) => product * dimension,
  );

  return {
    async runInference(rgbBytes) {
      // `model.run` silently reuses its previous input if the length differs.
      if (rgbBytes.length !== inputByteLength) {
        throw new Error(
          `rgbBytes.length must be ${inputByteLength}, received ${rgbBytes.length}`,
        );
      }
      // `rgbBytes` may be a view of a larger buffer, and the next `model.run`
      // overwrites `output`, so each is copied.
      const [output] = await model.run([rgbBytes.slice().buffer]);
      return new Float32Array(output).slice();
    },
  };
}

export const modelRuntime: ModelRuntime = { loadModel };
