import { encodeInt16, encodeInt32, encodeUtf8 } from "./bytes";
import {
  FIXED_POINT_ONE,
  HEADER_BYTE_COUNT,
  TAG_ENTRY_BYTE_COUNT,
  TAG_TABLE_OFFSET,
} from "./iccLayout";

/** CIE XYZ. ICC profiles adapt their primaries to this white point. */
const D50 = [0.9642, 1, 0.82491];
const RED_PRIMARY = [0.60974, 0.31111, 0.01947];
const GREEN_PRIMARY = [0.20528, 0.62567, 0.06087];
const BLUE_PRIMARY = [0.14919, 0.06322, 0.74457];
const GAMMA = 563 / 256;

const DESCRIPTION = "Compatible with Adobe RGB (1998)\0";

function createZeros(count: number): number[] {
  return Array<number>(count).fill(0);
}

function encodeXyz(xyz: number[]): number[] {
  return xyz.flatMap((value) =>
    encodeInt32(Math.round(value * FIXED_POINT_ONE)),
  );
}

/** Returns a tag's data, padded to a multiple of 4 bytes. */
function encodeTagData(type: string, ...content: number[][]): number[] {
  const data = [encodeUtf8(type), createZeros(4), ...content].flat();
  return [...data, ...createZeros((4 - (data.length % 4)) % 4)];
}

function encodeHeader(profileByteCount: number): number[] {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  header.set(encodeInt32(profileByteCount), 0);
  header.set([2, 0x10], 8); // Version 2.1.
  header.set(encodeUtf8("mntrRGB XYZ "), 12); // Class, input and output spaces.
  header.set([1998, 1, 1].flatMap(encodeInt16), 24); // Creation date.
  header.set(encodeUtf8("acsp"), 36); // File signature.
  header.set(encodeXyz(D50), 68);
  return Array.from(header);
}

/** Returns an ICC matrix profile of the Adobe RGB (1998) color space. */
export function createAdobeRgbProfile(): number[] {
  const curve = encodeTagData("curv", encodeInt32(1), encodeInt16(GAMMA * 256));
  const tags = Object.entries({
    desc: encodeTagData(
      "desc",
      encodeInt32(DESCRIPTION.length),
      encodeUtf8(DESCRIPTION),
      createZeros(78), // Empty Unicode and ScriptCode descriptions.
    ),
    cprt: encodeTagData("text", encodeUtf8("No copyright\0")),
    wtpt: encodeTagData("XYZ ", encodeXyz(D50)),
    rXYZ: encodeTagData("XYZ ", encodeXyz(RED_PRIMARY)),
    gXYZ: encodeTagData("XYZ ", encodeXyz(GREEN_PRIMARY)),
    bXYZ: encodeTagData("XYZ ", encodeXyz(BLUE_PRIMARY)),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
  const table = encodeInt32(tags.length);
  let offset = TAG_TABLE_OFFSET + tags.length * TAG_ENTRY_BYTE_COUNT;
  for (const [signature, data] of tags) {
    table.push(...encodeUtf8(signature));
    table.push(...encodeInt32(offset), ...encodeInt32(data.length));
    offset += data.length;
  }
  return [encodeHeader(offset), table, ...tags.map(([, data]) => data)].flat();
}
