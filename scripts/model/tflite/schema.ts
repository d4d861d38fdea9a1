// The parts of TensorFlow Lite's schema.fbs that the scene classifier uses.

export const FILE_IDENTIFIER = "TFL3";
export const SCHEMA_VERSION = 3;

export const MODEL_FIELDS = {
  version: 0,
  operatorCodes: 1,
  subgraphs: 2,
  buffers: 4,
};
export const OPERATOR_CODE_FIELDS = { deprecatedCode: 0, version: 2, code: 3 };
export const SUBGRAPH_FIELDS = {
  tensors: 0,
  inputs: 1,
  outputs: 2,
  operators: 3,
};
export const TENSOR_FIELDS = {
  shape: 0,
  type: 1,
  buffer: 2,
  name: 3,
  quantization: 4,
};
export const QUANTIZATION_FIELDS = { scales: 2, zeroPoints: 3, axis: 6 };
export const OPERATOR_FIELDS = {
  codeIndex: 0,
  inputs: 1,
  outputs: 2,
  optionsType: 3,
  options: 4,
};
export const BUFFER_FIELDS = { data: 0 };

export const TENSOR_TYPES = { float32: 0, int32: 2, uint8: 3, int8: 9 };
export const ACTIVATIONS = { none: 0, relu6: 3 };

export type ScalarType = "int8" | "int32" | "float32";

export interface OperatorDefinition {
  code: number;
  /** The lowest kernel version that accepts this model's tensor types. */
  version: number;
  /** The member of the BuiltinOptions union. 0 means no options. */
  optionsType: number;
  optionFields: Record<string, [index: number, type: ScalarType]>;
}

// A convolution's padding field is omitted, which selects SAME.
export const OPERATORS = {
  ADD: { code: 0, version: 2, optionsType: 11, optionFields: {} },
  CONCATENATION: {
    code: 2,
    version: 1,
    optionsType: 10,
    optionFields: { axis: [0, "int32"] },
  },
  CONV_2D: {
    code: 3,
    version: 3,
    optionsType: 1,
    optionFields: {
      strideX: [1, "int32"],
      strideY: [2, "int32"],
      activation: [3, "int8"],
    },
  },
  DEPTHWISE_CONV_2D: {
    code: 4,
    version: 3,
    optionsType: 2,
    optionFields: {
      strideX: [1, "int32"],
      strideY: [2, "int32"],
      depthMultiplier: [3, "int32"],
      activation: [4, "int8"],
    },
  },
  DEQUANTIZE: { code: 6, version: 2, optionsType: 0, optionFields: {} },
  FULLY_CONNECTED: { code: 9, version: 1, optionsType: 8, optionFields: {} },
  RESIZE_BILINEAR: {
    code: 23,
    version: 3,
    optionsType: 15,
    optionFields: { halfPixelCenters: [3, "int8"] },
  },
  SOFTMAX: {
    code: 25,
    version: 1,
    optionsType: 9,
    optionFields: { beta: [0, "float32"] },
  },
  MEAN: { code: 40, version: 1, optionsType: 27, optionFields: {} },
  QUANTIZE: { code: 114, version: 1, optionsType: 0, optionFields: {} },
} satisfies Record<string, OperatorDefinition>;

export type OperatorName = keyof typeof OPERATORS;
