import {
  createQuadrantBitmap,
  encodeBitmap,
} from "../../../test/imageFixtures";
import { concatenateBytes, createDataView } from "../../imaging/bytes";
import type { FileStore } from "../../storage/fileStore";
import { prepareImport } from "../prepareImport";

const PICKED_URI = "file:///cache/picked.jpg";
const CONVERTED_URI = "file:///cache/converted.jpg";
const SKIA_FORMATS = ["jpeg", "png", "webp", "gif", "bmp"] as const;
const SYSTEM_FORMATS = ["avif", "tiff"] as const;
const FORMATS = [...SKIA_FORMATS, ...SYSTEM_FORMATS];

const files = new Map<string, Uint8Array>();
const fileStore = {
  getByteCount: (uri) => files.get(uri)?.length ?? null,
  readBytes: async (uri) => files.get(uri),
  deleteFile: async (uri) => void files.delete(uri),
} as FileStore;
const convertImage = jest.fn();

function mockConversion(width: number, height: number) {
  convertImage.mockImplementation(async () => {
    files.set(CONVERTED_URI, new Uint8Array(1));
    return { uri: CONVERTED_URI, width, height };
  });
}

function importBytes(bytes: Uint8Array) {
  files.set(PICKED_URI, bytes);
  return prepareImport(PICKED_URI, {
    fileStore,
    imageConverter: { convertImage },
  });
}

/** One black pixel. */
function createBmp() {
  const bytes = Buffer.alloc(58);
  bytes.write("BM");
  [58, 0, 54, 40, 1, 1, (24 << 16) | 1].forEach((field, index) =>
    bytes.writeUInt32LE(field, 2 + 4 * index),
  );
  return new Uint8Array(bytes);
}

async function createFile(format: (typeof FORMATS)[number]) {
  if (format === "bmp") return createBmp();
  return encodeBitmap(createQuadrantBitmap(), (image) =>
    image.removeAlpha().toFormat(format),
  );
}

beforeEach(() => {
  files.clear();
  mockConversion(48, 64);
});

describe("prepareImport", () => {
  it.each(SKIA_FORMATS)(
    "keeps a %s file, whatever its extension",
    async (format) => {
      await expect(importBytes(await createFile(format))).resolves.toBe(
        PICKED_URI,
      );
      expect([...files.keys()]).toEqual([PICKED_URI]);
    },
  );

  it.each(SYSTEM_FORMATS)(
    "replaces a %s file with a converted copy",
    async (format) => {
      await expect(importBytes(await createFile(format))).resolves.toBe(
        CONVERTED_URI,
      );
      expect([...files.keys()]).toEqual([CONVERTED_URI]);
    },
  );

  it.each(FORMATS)("accepts a %s file with trailing data", async (format) => {
    const bytes = concatenateBytes([
      await createFile(format),
      Buffer.from("a motion photo's video"),
    ]);

    await expect(importBytes(bytes)).resolves.toBeDefined();
  });

  it.each(FORMATS)("rejects a truncated %s file", async (format) => {
    const bytes = await createFile(format);
    // sharp ends a TIFF file with tables that follow the image data.
    const longestLength = format === "tiff" ? 200 : bytes.length - 1;

    for (const length of [20, longestLength / 2, longestLength]) {
      await expect(importBytes(bytes.slice(0, length))).rejects.toMatchObject({
        reason: "truncated",
      });
    }
  });

  it("does not take the end of an EXIF thumbnail for the end of a JPEG", async () => {
    const jpeg = await createFile("jpeg");
    const length = jpeg.length + 2;
    const bytes = concatenateBytes([
      [0xff, 0xd8, 0xff, 0xe1, length >> 8, length & 0xff],
      jpeg,
      jpeg.subarray(2, -10),
    ]);

    await expect(importBytes(bytes)).rejects.toMatchObject({
      reason: "truncated",
    });
  });

  it("accepts a JPEG with malformed EXIF data", async () => {
    const jpeg = await createFile("jpeg");
    const bytes = concatenateBytes([
      [0xff, 0xd8, 0xff, 0xe1, 0, 12],
      Buffer.from("Exif\0\0MM\0*"),
      jpeg.subarray(2),
    ]);

    await expect(importBytes(bytes)).resolves.toBe(PICKED_URI);
  });

  it.each([
    { content: "", reason: "empty" },
    { content: "Plain text", reason: "notAnImage" },
    {
      content: '<svg width="4" height="4"></svg>',
      reason: "unsupportedFormat",
    },
  ])("rejects $content as $reason", async ({ content, reason }) => {
    await expect(importBytes(Buffer.from(content))).rejects.toMatchObject({
      reason,
    });
  });

  it("deletes a rejected file", async () => {
    await expect(importBytes(Buffer.from("text"))).rejects.toThrow();

    expect(files.size).toBe(0);
  });

  it("rejects a file over 100 MB", async () => {
    await expect(importBytes(new Uint8Array(100e6 + 1))).rejects.toMatchObject({
      reason: "fileTooLarge",
    });
  });

  it("limits the size that a header declares to 70 MP", async () => {
    const bytes = await createFile("jpeg");
    const frameOffset = Buffer.from(bytes).indexOf(Buffer.of(0xff, 0xc0));
    const view = createDataView(bytes);
    view.setUint16(frameOffset + 5, 7000);

    view.setUint16(frameOffset + 7, 10_000);
    await expect(importBytes(bytes)).resolves.toBe(PICKED_URI);
    view.setUint16(frameOffset + 7, 10_001);
    await expect(importBytes(bytes)).rejects.toMatchObject({
      reason: "tooManyPixels",
    });
  });

  it("deletes a converted copy that exceeds 70 MP", async () => {
    mockConversion(12_000, 9000);

    await expect(importBytes(await createFile("tiff"))).rejects.toMatchObject({
      reason: "tooManyPixels",
    });
    expect(files.size).toBe(0);
  });

  it("reports a missing system codec as an unsupported format", async () => {
    convertImage.mockRejectedValue(new Error("No decoder"));

    await expect(importBytes(await createFile("avif"))).rejects.toMatchObject({
      reason: "unsupportedFormat",
    });
  });
});
