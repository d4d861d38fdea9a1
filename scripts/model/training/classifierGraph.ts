import * as statistics from "simple-statistics";

import {
  createFloat32Constant,
  createInt32Constant,
  type GraphTensor,
} from "../tflite/graph";
import type { LinearLayer } from "./linearLayer";

const SPATIAL_AXES = createInt32Constant("spatial_axes", [1, 2]);

function buildMeanPooling(input: GraphTensor): GraphTensor {
  const dequantized: GraphTensor = {
    name: `${input.name}/dequantized`,
    type: "float32",
    shape: input.shape,
    operator: { name: "DEQUANTIZE", inputs: [input] },
  };
  return {
    name: `${input.name}/mean`,
    type: "float32",
    shape: [1, input.shape[3]],
    operator: { name: "MEAN", inputs: [dequantized, SPATIAL_AXES] },
  };
}

/** Concatenates the spatial mean of every channel of `layerOutputs`. */
export function buildFeatures(layerOutputs: GraphTensor[]): GraphTensor {
  const inputs = layerOutputs.map(buildMeanPooling);
  return {
    name: "features",
    type: "float32",
    shape: [1, statistics.sum(inputs.map(({ shape }) => shape[1]))],
    operator: { name: "CONCATENATION", inputs, options: { axis: 1 } },
  };
}

/** Maps `features` to one probability per row of `head.weights`. */
export function buildProbabilities(
  features: GraphTensor,
  head: LinearLayer,
): GraphTensor {
  const classCount = head.biases.length;
  const weights = createFloat32Constant(
    "head/weights",
    [classCount, features.shape[1]],
    head.weights.flatMap((row) => [...row]),
  );
  const biases = createFloat32Constant(
    "head/biases",
    [classCount],
    head.biases,
  );
  const logits: GraphTensor = {
    name: "logits",
    type: "float32",
    shape: [1, classCount],
    operator: { name: "FULLY_CONNECTED", inputs: [features, weights, biases] },
  };
  return {
    name: "probabilities",
    type: "float32",
    shape: [1, classCount],
    operator: { name: "SOFTMAX", inputs: [logits], options: { beta: 1 } },
  };
}
