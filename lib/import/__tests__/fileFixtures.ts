import { createImageFile } from "../../../test/metadataFixtures";
import { createDataView, encodeInt16, encodeInt32 } from "../../imaging/bytes";

export const SKIA_FORMATS = ["jpeg", "png", "webp", "gif", "bmp"] as const;
export const CHECKED_FORMATS = [...SKIA_FORMATS, "avif", "tiff"] as const;

/** One black pixel. */
function createBmp() {
  const bytes = Buffer.alloc(58);
  bytes.write("BM");
  [58, 0, 54, 40, 1, 1, (24 << 16) | 1].forEach((field, index) =>
    bytes.writeUInt32LE(field, 2 + 4 * index),
  );
  return new Uint8Array(bytes);
}

/** Returns 200 bytes that start with a directory of 32-bit values by tag id. */
export function createTiff(values: Record<number, number>) {
  const entries = Object.entries(values).map(([id, value]) =>
    [
      encodeInt16(Number(id)),
      [0, 4],
      encodeInt32(1),
      encodeInt32(value),
    ].flat(),
  );
  const bytes = new Uint8Array(200);
  bytes.set([
    ...Buffer.from("MM\0*\0\0\0\x08\0"),
    entries.length,
    ...entries.flat(),
  ]);
  return bytes;
}

export async function createFile(format: (typeof CHECKED_FORMATS)[number]) {
  if (format === "bmp") return createBmp();
  // Width, height, strip offset and strip byte count.
  if (format === "tiff")
    return createTiff({ 0x100: 10, 0x101: 10, 0x111: 100, 0x117: 100 });
  return createImageFile((image) => image.removeAlpha().toFormat(format));
}

export async function createJpegWithDeclaredSize(
  width: number,
  height: number,
) {
  const bytes = await createFile("jpeg");
  const frameOffset = Buffer.from(bytes).indexOf(Buffer.of(0xff, 0xc0));
  createDataView(bytes).setUint16(frameOffset + 5, height);
  createDataView(bytes).setUint16(frameOffset + 7, width);
  return bytes;
}
