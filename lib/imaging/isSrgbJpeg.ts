import { hasTextAt } from "./bytes";
import {
  FIXED_POINT_ONE,
  TAG_COUNT_OFFSET,
  TAG_ENTRY_BYTE_COUNT,
  TAG_TABLE_OFFSET,
} from "./iccLayout";
import {
  isIccProfileSegment,
  PAYLOAD_OFFSET,
  readJpegHeader,
} from "./jpegSegments";

/** "ICC_PROFILE", a zero byte, the chunk's index and the chunk count precede the profile. */
const PROFILE_OFFSET = PAYLOAD_OFFSET + 14;
/** A tag's data starts with its type and 4 reserved bytes. */
const TAG_CONTENT_OFFSET = 8;
/** A curve's values follow its entry count, or its 16-bit function type and padding. */
const CURVE_VALUES_OFFSET = TAG_CONTENT_OFFSET + 4;
/** This "para" function type and the next have a linear segment. */
const FIRST_PIECEWISE_FUNCTION_TYPE = 3;
const TOLERANCE = 0.002;

const SRGB_GAMMA = 2.4;
const SRGB_OFFSET = 0.055;
/** CIE XYZ, adapted to D50, by the first letter of the channel's tags. */
const SRGB_PRIMARIES = {
  r: [0.4361, 0.2225, 0.0139],
  g: [0.3851, 0.7169, 0.0971],
  b: [0.1431, 0.0606, 0.7141],
};

/** Big-endian. Unlike a `DataView`, it reads zeros past the end of a malformed profile. */
function readUint32(bytes: Uint8Array, offset: number): number {
  "worklet";
  return [0, 1, 2, 3].reduce(
    (value, index) => value * 0x100 + (bytes[offset + index] ?? 0),
    0,
  );
}

/** Returns the data of the tag with `signature`, which is empty if there is none. */
function readTag(profile: Uint8Array, signature: string): Uint8Array {
  "worklet";
  const byteCount =
    TAG_ENTRY_BYTE_COUNT * readUint32(profile, TAG_COUNT_OFFSET);
  const table = profile.subarray(
    TAG_TABLE_OFFSET,
    TAG_TABLE_OFFSET + byteCount,
  );
  for (let offset = 0; offset < table.length; offset += TAG_ENTRY_BYTE_COUNT) {
    if (hasTextAt(table, offset, signature))
      return profile.subarray(readUint32(table, offset + 4));
  }
  return new Uint8Array(0);
}

function hasFixedPointAt(
  tag: Uint8Array,
  offset: number,
  expected: number,
): boolean {
  "worklet";
  return (
    Math.abs(readUint32(tag, offset) / FIXED_POINT_ONE - expected) < TOLERANCE
  );
}

/** Checks the exponent of a piecewise "para" curve, or a dark entry of a "curv" table. */
function isSrgbCurve(tag: Uint8Array): boolean {
  "worklet";
  if (hasTextAt(tag, 0, "para")) {
    const hasLinearSegment =
      tag[TAG_CONTENT_OFFSET + 1] >= FIRST_PIECEWISE_FUNCTION_TYPE;
    return (
      hasLinearSegment && hasFixedPointAt(tag, CURVE_VALUES_OFFSET, SRGB_GAMMA)
    );
  }
  const entryCount = readUint32(tag, TAG_CONTENT_OFFSET);
  const index = Math.floor(entryCount / 4);
  const entry =
    (readUint32(tag, CURVE_VALUES_OFFSET + 2 * index) >>> 16) / 0xffff;
  const expected =
    ((index / (entryCount - 1) + SRGB_OFFSET) / (1 + SRGB_OFFSET)) **
    SRGB_GAMMA;
  return index > 0 && Math.abs(entry - expected) < TOLERANCE;
}

/** Whether `bytes` is a JPEG that has no ICC profile, or one that describes sRGB. */
export function isSrgbJpeg(bytes: Uint8Array): boolean {
  "worklet";
  const header = readJpegHeader(bytes);
  if (header === undefined) return false;
  const profile = header
    .find(isIccProfileSegment)
    ?.bytes.subarray(PROFILE_OFFSET);
  if (profile === undefined) return true;
  return Object.entries(SRGB_PRIMARIES).every(([channel, xyz]) => {
    const primary = readTag(profile, `${channel}XYZ`);
    return (
      xyz.every((value, index) =>
        hasFixedPointAt(primary, TAG_CONTENT_OFFSET + 4 * index, value),
      ) && isSrgbCurve(readTag(profile, `${channel}TRC`))
    );
  });
}
