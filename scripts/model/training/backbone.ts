import { Float16Array } from "@petamoriken/float16";
import assert from "node:assert";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { createRange } from "../createRange";
import {
  readOperators,
  type StoredOperator,
  type StoredTensor,
} from "../tflite/readOperators";

/** A convolution with SAME padding and its batch normalization folded in. */
export interface Convolution {
  name: string;
  isDepthwise: boolean;
  hasActivation: boolean;
  kernelSide: number;
  stride: number;
  /** Per output channel, the weights ordered by row, column and input channel. */
  filters: number[][];
  biases: number[];
}

/** An inverted residual block of MobileNetV2. */
export interface Block {
  expansion: Convolution;
  depthwise: Convolution;
  projection: Convolution;
}

// The package's data file ends with
// object_detection_ssd_mobilenetv2_oidv4_fp16.tflite.
const SOURCE_FILE =
  "@mediapipe/objectron/objectron_solution_packed_assets.data";
const SOURCE_BYTE_OFFSET = 184;
const SOURCE_SHA256 =
  "d0a5255bf8c4f5a0bc4240741a76c41d5e939f7655078f945f50ab53a9375da6";
const LAYER_NAME_PREFIX = "FeatureExtractor/MobilenetV2/";
const CONVOLUTION_INPUT_COUNT = 3;

const BLOCK_COUNT = 15;
const DOWNSAMPLING_BLOCK_INDICES = [1, 3, 6, 13];

function readSourceModel(): Buffer {
  const bytes = readFileSync(require.resolve(SOURCE_FILE)).subarray(
    SOURCE_BYTE_OFFSET,
  );
  const digest = createHash("sha256").update(bytes).digest("hex");
  if (digest !== SOURCE_SHA256) {
    throw new Error(
      `The model in ${SOURCE_FILE} has SHA-256 ${digest}, expected ${SOURCE_SHA256}`,
    );
  }
  return bytes;
}

/** Reads the float16 constant that a DEQUANTIZE operator converts to `tensor`. */
function readWeights(
  operators: StoredOperator[],
  tensor: StoredTensor,
): number[] {
  const operator = operators.find(({ output }) => output === tensor);
  assert(operator, `No operator outputs tensor ${tensor.name}`);
  const [{ bytes }] = operator.inputs;
  return [...new Float16Array(new Uint8Array(bytes).buffer)];
}

function readConvolution(
  operators: StoredOperator[],
  name: string,
  stride: number,
): Convolution {
  const operator = operators.find(
    ({ inputs, output }) =>
      inputs.length === CONVOLUTION_INPUT_COUNT &&
      output.name.startsWith(`${LAYER_NAME_PREFIX}${name}/`),
  );
  assert(operator, `The source model has no convolution named ${name}`);
  const [, weightTensor, biasTensor] = operator.inputs;
  const weights = readWeights(operators, weightTensor);
  const biases = readWeights(operators, biasTensor);
  const isDepthwise = name.endsWith("/depthwise");
  const filterLength = weights.length / biases.length;
  // The output channel is the last axis of depthwise weights, else the first.
  const filters = biases.map((_, channel) =>
    createRange(filterLength).map((index) =>
      isDepthwise
        ? weights[index * biases.length + channel]
        : weights[channel * filterLength + index],
    ),
  );
  return {
    name,
    isDepthwise,
    hasActivation: !name.endsWith("/project"),
    kernelSide: weightTensor.shape[1],
    stride,
    filters,
    biases,
  };
}

/** Reads the first blocks of Google's MobileNetV2, trained on Open Images. */
export function readBackbone(): Block[] {
  const operators = readOperators(readSourceModel());
  return createRange(BLOCK_COUNT).map((index) => {
    const name = index === 0 ? "expanded_conv" : `expanded_conv_${index}`;
    const stride = DOWNSAMPLING_BLOCK_INDICES.includes(index) ? 2 : 1;
    return {
      // Block 0 has no expansion of its own; the stem convolution serves as one.
      expansion:
        index === 0
          ? readConvolution(operators, "Conv", 2)
          : readConvolution(operators, `${name}/expand`, 1),
      depthwise: readConvolution(operators, `${name}/depthwise`, stride),
      projection: readConvolution(operators, `${name}/project`, 1),
    };
  });
}
