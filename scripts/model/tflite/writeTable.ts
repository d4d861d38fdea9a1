import type { Builder, Offset } from "flatbuffers";

import type { ScalarType } from "./schema";

export type Field = [index: number, type: ScalarType | "offset", value: number];

const OFFSET_BYTE_LENGTH = 4;

/** TensorFlow Lite maps constants in place and requires this alignment. */
const VECTOR_ALIGNMENT = 16;

const FIELD_METHODS = {
  int8: "addFieldInt8",
  int32: "addFieldInt32",
  float32: "addFieldFloat32",
  offset: "addFieldOffset",
} as const;

/** Writes a FlatBuffers table, omitting each field whose value is 0. */
export function writeTable(builder: Builder, fields: Field[]): Offset {
  builder.startObject(Math.max(0, ...fields.map(([index]) => index + 1)));
  for (const [index, type, value] of fields) {
    builder[FIELD_METHODS[type]](index, value, 0);
  }
  return builder.endObject();
}

export function writeScalarVector(
  builder: Builder,
  values: Float32Array | Int8Array | Int32Array | BigInt64Array,
): Offset {
  const bytes = new Int8Array(values.slice().buffer);
  builder.startVector(
    values.BYTES_PER_ELEMENT,
    values.length,
    VECTOR_ALIGNMENT,
  );
  // The builder fills its buffer from the end.
  bytes.reverse().forEach((byte) => builder.writeInt8(byte));
  return builder.endVector();
}

export function writeTableVector(builder: Builder, offsets: Offset[]): Offset {
  builder.startVector(OFFSET_BYTE_LENGTH, offsets.length, OFFSET_BYTE_LENGTH);
  offsets.toReversed().forEach((offset) => builder.addOffset(offset));
  return builder.endVector();
}
