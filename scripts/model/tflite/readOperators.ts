import { ByteBuffer } from "flatbuffers";

import {
  BUFFER_FIELDS,
  MODEL_FIELDS,
  OPERATOR_FIELDS,
  SUBGRAPH_FIELDS,
  TENSOR_FIELDS,
} from "./schema";

export interface StoredTensor {
  name: string;
  shape: number[];
  /** Empty unless the tensor is a constant. */
  bytes: Buffer;
}

export interface StoredOperator {
  inputs: StoredTensor[];
  output: StoredTensor;
}

const VTABLE_HEADER_BYTE_LENGTH = 4;
const VTABLE_ENTRY_BYTE_LENGTH = 2;
const INT32_BYTE_LENGTH = 4;

/** Returns the tensors of each operator in the first subgraph of a .tflite file. */
export function readOperators(modelBytes: Buffer): StoredOperator[] {
  const reader = new ByteBuffer(modelBytes);

  /** Returns the position of a field's value, or null if the field is omitted. */
  function locateField(table: number, fieldIndex: number): number | null {
    const offset = reader.__offset(
      table,
      VTABLE_HEADER_BYTE_LENGTH + fieldIndex * VTABLE_ENTRY_BYTE_LENGTH,
    );
    return offset === 0 ? null : table + offset;
  }

  function locateVector(
    table: number,
    fieldIndex: number,
  ): { start: number; length: number } {
    const position = locateField(table, fieldIndex);
    return position === null
      ? { start: 0, length: 0 }
      : {
          start: reader.__vector(position),
          length: reader.__vector_len(position),
        };
  }

  function readInteger(table: number, fieldIndex: number): number {
    const position = locateField(table, fieldIndex);
    return position === null ? 0 : reader.readInt32(position);
  }

  function readBytes(table: number, fieldIndex: number): Buffer {
    const { start, length } = locateVector(table, fieldIndex);
    return modelBytes.subarray(start, start + length);
  }

  function readIntegers(table: number, fieldIndex: number): number[] {
    const { start, length } = locateVector(table, fieldIndex);
    return Array.from({ length }, (_, index) =>
      reader.readInt32(start + index * INT32_BYTE_LENGTH),
    );
  }

  function readTables(table: number, fieldIndex: number): number[] {
    const { start, length } = locateVector(table, fieldIndex);
    return Array.from({ length }, (_, index) =>
      reader.__indirect(start + index * INT32_BYTE_LENGTH),
    );
  }

  const model = reader.__indirect(0);
  const buffers = readTables(model, MODEL_FIELDS.buffers);
  const [subgraph] = readTables(model, MODEL_FIELDS.subgraphs);
  const tensors = readTables(subgraph, SUBGRAPH_FIELDS.tensors).map(
    (table) => ({
      name: readBytes(table, TENSOR_FIELDS.name).toString(),
      shape: readIntegers(table, TENSOR_FIELDS.shape),
      bytes: readBytes(
        buffers[readInteger(table, TENSOR_FIELDS.buffer)],
        BUFFER_FIELDS.data,
      ),
    }),
  );
  return readTables(subgraph, SUBGRAPH_FIELDS.operators).map((table) => ({
    inputs: readIntegers(table, OPERATOR_FIELDS.inputs).map(
      (index) => tensors[index],
    ),
    output: tensors[readIntegers(table, OPERATOR_FIELDS.outputs)[0]],
  }));
}
