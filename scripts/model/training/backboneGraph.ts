import { isDeepStrictEqual } from "node:util";

import { CLASSIFIER_INPUT_SIDE } from "../../../lib/detection/classifierInput";
import {
  createFloat32Constant,
  createInt32Constant,
  type GraphTensor,
} from "../tflite/graph";
import { ACTIVATIONS } from "../tflite/schema";
import type { Block, Convolution } from "./backbone";
import {
  getActivationQuantization,
  quantizeWeights,
  type ValueRange,
} from "./quantization";

/** The range of each layer's output, by layer name. */
type ActivationRanges = Record<string, ValueRange>;

/** The output tensor of each layer, by layer name. */
type LayerOutputs = Record<string, GraphTensor>;

type TensorFormat = Pick<GraphTensor, "type" | "quantization">;

/** The side to which the graph resizes its input before the first layer. */
const WORKING_SIDE = 176;

/** Maps the bytes 0 to 255 to the range −1 to 1 that the backbone expects. */
const INPUT_QUANTIZATION = { scales: [1 / 128], zeroPoint: 128 };

function getOutputFormat(
  name: string,
  ranges: ActivationRanges | null,
): TensorFormat {
  return ranges
    ? { type: "int8", quantization: getActivationQuantization(ranges[name]) }
    : { type: "float32" };
}

function buildResizedInput(isQuantized: boolean): GraphTensor {
  const shape = [1, CLASSIFIER_INPUT_SIDE, CLASSIFIER_INPUT_SIDE, 3];
  const image: GraphTensor = {
    name: "image",
    type: "uint8",
    shape,
    quantization: INPUT_QUANTIZATION,
  };
  const format: TensorFormat = isQuantized
    ? { type: "int8", quantization: { ...INPUT_QUANTIZATION, zeroPoint: 0 } }
    : { type: "float32" };
  const normalized: GraphTensor = {
    ...format,
    name: "normalized",
    shape,
    operator: {
      name: isQuantized ? "QUANTIZE" : "DEQUANTIZE",
      inputs: [image],
    },
  };
  const size = createInt32Constant("size", [WORKING_SIDE, WORKING_SIDE]);
  return {
    ...format,
    name: "resized",
    shape: [1, WORKING_SIDE, WORKING_SIDE, 3],
    operator: {
      name: "RESIZE_BILINEAR",
      inputs: [normalized, size],
      options: { halfPixelCenters: 1 },
    },
  };
}

/** Puts the output channel on the last axis if `isDepthwise`, else the first. */
function flattenFilters(filters: number[][], isDepthwise: boolean): number[] {
  return isDepthwise
    ? filters[0].flatMap((_, index) => filters.map((filter) => filter[index]))
    : filters.flat();
}

/** Returns the weight and bias constants, quantized if `input` is. */
function buildParameters(
  layer: Convolution,
  input: GraphTensor,
): GraphTensor[] {
  const { name, kernelSide, isDepthwise } = layer;
  const channelCount = layer.biases.length;
  const shape = [
    isDepthwise ? 1 : channelCount,
    kernelSide,
    kernelSide,
    input.shape[3],
  ];
  if (!input.quantization) {
    return [
      createFloat32Constant(
        `${name}/weights`,
        shape,
        flattenFilters(layer.filters, isDepthwise),
      ),
      createFloat32Constant(`${name}/biases`, [channelCount], layer.biases),
    ];
  }
  const [inputScale] = input.quantization.scales;
  const { filters, biases, scales } = quantizeWeights(layer, inputScale);
  const biasScales = scales.map((scale) => scale * inputScale);
  return [
    {
      name: `${name}/weights`,
      type: "int8",
      shape,
      data: Int8Array.from(flattenFilters(filters, isDepthwise)),
      quantization: { scales, zeroPoint: 0, axis: isDepthwise ? 3 : 0 },
    },
    {
      name: `${name}/biases`,
      type: "int32",
      shape: [channelCount],
      data: Int32Array.from(biases),
      quantization: { scales: biasScales, zeroPoint: 0 },
    },
  ];
}

function buildConvolution(
  layer: Convolution,
  input: GraphTensor,
  format: TensorFormat,
): GraphTensor {
  const side = Math.ceil(input.shape[1] / layer.stride);
  const inputs = [input, ...buildParameters(layer, input)];
  const options = {
    strideX: layer.stride,
    strideY: layer.stride,
    activation: layer.hasActivation ? ACTIVATIONS.relu6 : ACTIVATIONS.none,
  };
  return {
    ...format,
    name: layer.name,
    shape: [1, side, side, layer.biases.length],
    operator: layer.isDepthwise
      ? {
          name: "DEPTHWISE_CONV_2D",
          inputs,
          options: { ...options, depthMultiplier: 1 },
        }
      : { name: "CONV_2D", inputs, options },
  };
}

/** Builds `blocks` in int8, or in float32 if `ranges` is null. */
export function buildBackboneGraph(
  blocks: Block[],
  ranges: ActivationRanges | null,
): LayerOutputs {
  const outputs: LayerOutputs = {};
  let tensor = buildResizedInput(ranges !== null);
  for (const { expansion, depthwise, projection } of blocks) {
    const blockInput = tensor;
    for (const layer of [expansion, depthwise, projection]) {
      tensor = buildConvolution(
        layer,
        tensor,
        getOutputFormat(layer.name, ranges),
      );
      outputs[layer.name] = tensor;
    }
    if (isDeepStrictEqual(tensor.shape, blockInput.shape)) {
      const name = `${projection.name}/residual`;
      tensor = {
        ...getOutputFormat(name, ranges),
        name,
        shape: tensor.shape,
        operator: { name: "ADD", inputs: [tensor, blockInput] },
      };
      outputs[name] = tensor;
    }
  }
  return outputs;
}
