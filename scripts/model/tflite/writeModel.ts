import { Builder, type Offset } from "flatbuffers";

import {
  sortTensors,
  type GraphOperator,
  type GraphTensor,
  type Quantization,
} from "./graph";
import {
  BUFFER_FIELDS,
  FILE_IDENTIFIER,
  MODEL_FIELDS,
  OPERATOR_CODE_FIELDS,
  OPERATOR_FIELDS,
  OPERATORS,
  QUANTIZATION_FIELDS,
  SCHEMA_VERSION,
  SUBGRAPH_FIELDS,
  TENSOR_FIELDS,
  TENSOR_TYPES,
  type OperatorDefinition,
  type OperatorName,
} from "./schema";
import {
  writeScalarVector,
  writeTable,
  writeTableVector,
  type Field,
} from "./writeTable";

/** The builder omits a field with this offset. */
const NULL_OFFSET = 0;

function writeQuantization(
  builder: Builder,
  quantization: Quantization,
): Offset {
  const { scales, zeroPoint, axis = 0 } = quantization;
  const zeroPoints = BigInt64Array.from(scales, () => BigInt(zeroPoint));
  const scalesOffset = writeScalarVector(builder, Float32Array.from(scales));
  const zeroPointsOffset = writeScalarVector(builder, zeroPoints);
  return writeTable(builder, [
    [QUANTIZATION_FIELDS.scales, "offset", scalesOffset],
    [QUANTIZATION_FIELDS.zeroPoints, "offset", zeroPointsOffset],
    [QUANTIZATION_FIELDS.axis, "int32", axis],
  ]);
}

function writeTensor(
  builder: Builder,
  tensor: GraphTensor,
  bufferIndex: number,
): Offset {
  const shapeOffset = writeScalarVector(builder, Int32Array.from(tensor.shape));
  const quantizationOffset = tensor.quantization
    ? writeQuantization(builder, tensor.quantization)
    : NULL_OFFSET;
  return writeTable(builder, [
    [TENSOR_FIELDS.shape, "offset", shapeOffset],
    [TENSOR_FIELDS.type, "int8", TENSOR_TYPES[tensor.type]],
    [TENSOR_FIELDS.buffer, "int32", bufferIndex],
    [TENSOR_FIELDS.name, "offset", builder.createString(tensor.name)],
    [TENSOR_FIELDS.quantization, "offset", quantizationOffset],
  ]);
}

function writeOptions(builder: Builder, operator: GraphOperator): Offset {
  const definition: OperatorDefinition = OPERATORS[operator.name];
  const fields = Object.entries(operator.options ?? {}).map(
    ([name, value]): Field => [...definition.optionFields[name], value],
  );
  return definition.optionsType ? writeTable(builder, fields) : NULL_OFFSET;
}

function writeOperatorCode(builder: Builder, name: OperatorName): Offset {
  const { code, version } = OPERATORS[name];
  return writeTable(builder, [
    [OPERATOR_CODE_FIELDS.deprecatedCode, "int8", code],
    [OPERATOR_CODE_FIELDS.version, "int32", version],
    [OPERATOR_CODE_FIELDS.code, "int32", code],
  ]);
}

function writeBuffer(builder: Builder, data: GraphTensor["data"]): Offset {
  const dataOffset = data
    ? writeScalarVector(builder, new Int8Array(data.slice().buffer))
    : NULL_OFFSET;
  return writeTable(builder, [[BUFFER_FIELDS.data, "offset", dataOffset]]);
}

/** Serializes the graph that computes `outputs` as a .tflite file. */
export function writeModel(outputs: GraphTensor[]): Uint8Array {
  const builder = new Builder();
  const tensors = sortTensors(outputs);
  const inputs = tensors.filter((tensor) => !tensor.data && !tensor.operator);
  const operatorNames = [
    ...new Set(tensors.flatMap((tensor) => tensor.operator?.name ?? [])),
  ];
  // Buffer 0 is empty, and shared by all tensors that are not constants.
  const buffers = [...new Set([undefined, ...tensors.map(({ data }) => data)])];

  function writeIndices(subset: GraphTensor[]): Offset {
    const indices = Int32Array.from(subset, (item) => tensors.indexOf(item));
    return writeScalarVector(builder, indices);
  }

  function writeOperator(operator: GraphOperator, output: GraphTensor): Offset {
    const { name } = operator;
    return writeTable(builder, [
      [OPERATOR_FIELDS.codeIndex, "int32", operatorNames.indexOf(name)],
      [OPERATOR_FIELDS.inputs, "offset", writeIndices(operator.inputs)],
      [OPERATOR_FIELDS.outputs, "offset", writeIndices([output])],
      [OPERATOR_FIELDS.optionsType, "int8", OPERATORS[name].optionsType],
      [OPERATOR_FIELDS.options, "offset", writeOptions(builder, operator)],
    ]);
  }

  const tensorsOffset = writeTableVector(
    builder,
    tensors.map((tensor) =>
      writeTensor(builder, tensor, buffers.indexOf(tensor.data)),
    ),
  );
  const operatorsOffset = writeTableVector(
    builder,
    tensors.flatMap((tensor) =>
      tensor.operator ? writeOperator(tensor.operator, tensor) : [],
    ),
  );
  const codesOffset = writeTableVector(
    builder,
    operatorNames.map((name) => writeOperatorCode(builder, name)),
  );
  const buffersOffset = writeTableVector(
    builder,
    buffers.map((data) => writeBuffer(builder, data)),
  );
  const subgraphsOffset = writeTableVector(builder, [
    writeTable(builder, [
      [SUBGRAPH_FIELDS.tensors, "offset", tensorsOffset],
      [SUBGRAPH_FIELDS.inputs, "offset", writeIndices(inputs)],
      [SUBGRAPH_FIELDS.outputs, "offset", writeIndices(outputs)],
      [SUBGRAPH_FIELDS.operators, "offset", operatorsOffset],
    ]),
  ]);
  const modelOffset = writeTable(builder, [
    [MODEL_FIELDS.version, "int32", SCHEMA_VERSION],
    [MODEL_FIELDS.operatorCodes, "offset", codesOffset],
    [MODEL_FIELDS.subgraphs, "offset", subgraphsOffset],
    [MODEL_FIELDS.buffers, "offset", buffersOffset],
  ]);
  builder.finish(modelOffset, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
