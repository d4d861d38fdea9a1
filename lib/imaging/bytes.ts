/** Whether `bytes` contains the single-byte characters of `text` at `offset`. */
export function hasTextAt(
  bytes: Uint8Array,
  offset: number,
  text: string,
): boolean {
  "worklet";
  return text
    .split("")
    .every(
      (character, index) => bytes[offset + index] === character.charCodeAt(0),
    );
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function concatenateBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Big-endian. */
export function encodeInt16(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

/** Big-endian, in two's complement if `value` is negative. */
export function encodeInt32(value: number): number[] {
  return [...encodeInt16(value >> 16), ...encodeInt16(value)];
}

export function encodeUtf8(text: string): number[] {
  return Array.from(new TextEncoder().encode(text));
}
