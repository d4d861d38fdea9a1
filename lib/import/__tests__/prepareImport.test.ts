import { createInlineExportRunner } from "../../../dev/inlineExportRunner";
import {
  CAMERA_EXIF,
  createFileWithExif,
  insertSegment,
  readExifTags,
} from "../../../test/metadataFixtures";
import { createGrayJpeg, getImageSize } from "../../../test/skiaFixtures";
import { concatenateBytes } from "../../imaging/bytes";
import type { FileStore } from "../../storage/fileStore";
import { prepareImport, type ImportError } from "../prepareImport";
import {
  CHECKED_FORMATS,
  createFile,
  createJpegWithDeclaredSize,
  createTiff,
  SKIA_FORMATS,
} from "./fileFixtures";

const PICKED_URI = "file:///cache/picked.jpg";
const CONVERTED_URI = "file:///cache/converted.jpg";
const REPLACEMENT_URI = "file:///cache/replacement.jpg";

const files = new Map<string, Uint8Array>();
let availableByteCount: number;

function writeFile<Uri extends string>(uri: Uri, bytes: Uint8Array) {
  if (bytes.length > availableByteCount) throw new Error(`ENOSPC: ${uri}`);
  files.set(uri, bytes);
  return uri;
}

const fileStore = {
  getByteCount: (uri) => files.get(uri)?.length ?? null,
  getAvailableByteCount: () => availableByteCount,
  readBytes: async (uri) => files.get(uri)!,
  writeTemporaryFile: async (bytes) => writeFile(REPLACEMENT_URI, bytes),
  deleteFile: async (uri) => void files.delete(uri),
} as Partial<FileStore> as FileStore;
const exportRunner = createInlineExportRunner();
const convertImage = jest.fn();

function mockConversion(width: number, height: number) {
  convertImage.mockImplementation(async () => ({
    uri: writeFile(CONVERTED_URI, createGrayJpeg()),
    width,
    height,
  }));
}

function importBytes(bytes: Uint8Array) {
  files.set(PICKED_URI, bytes);
  return prepareImport(PICKED_URI, {
    exportRunner,
    fileStore,
    imageConverter: { convertImage },
  });
}

/** Resolves to null if the import succeeds. */
function getRejectionReason(bytes: Uint8Array) {
  return importBytes(bytes).then(
    () => null,
    (error: ImportError) => error.reason,
  );
}

beforeEach(() => {
  files.clear();
  availableByteCount = 64e9;
  mockConversion(48, 64);
});

describe("an accepted import", () => {
  it.each(SKIA_FORMATS)(
    "keeps a %s file, whatever its extension",
    async (format) => {
      await expect(importBytes(await createFile(format))).resolves.toBe(
        PICKED_URI,
      );
      expect([...files.keys()]).toEqual([PICKED_URI]);
    },
  );

  it.each([
    ["an AVIF", () => createFile("avif")],
    ["a TIFF", () => createFile("tiff")],
    [
      "a RAW with its strips in a SubIFD",
      async () => createTiff({ 0x14a: 100 }),
    ],
    [
      "a RAW with only its size in the first directory",
      async () => createTiff({ 0x100: 10, 0x101: 10, 0x14a: 100 }),
    ],
    ["a JPEG XL", async () => Uint8Array.of(0xff, 0x0a, 0x41, 0x06, 0, 0)],
    ["a file of an unknown format", async () => Buffer.from("FUJIFILMCCD-RAW")],
  ])(
    "replaces %s with a copy from the system's codec",
    async (_name, createBytes) => {
      await expect(importBytes(await createBytes())).resolves.toBe(
        REPLACEMENT_URI,
      );
      expect([...files.keys()]).toEqual([REPLACEMENT_URI]);
    },
  );

  it("passes the capture date and camera on to a converted copy", async () => {
    const uri = await importBytes(
      await createFileWithExif(CAMERA_EXIF, "avif"),
    );

    expect(readExifTags(files.get(uri))).toMatchObject({
      DateTimeOriginal: "2019:07:14 18:30:05",
      Model: "Camera 1",
    });
  });

  it("does not rotate a converted copy, which is already upright", async () => {
    const uri = await importBytes(
      createTiff({ 0x100: 10, 0x101: 10, 0x112: 6 }),
    );

    expect(readExifTags(files.get(uri)).Orientation).toBe(1);
  });

  it.each(CHECKED_FORMATS)(
    "can be a %s file with trailing data",
    async (format) => {
      const bytes = concatenateBytes([
        await createFile(format),
        Buffer.from("a motion photo's video"),
      ]);

      expect(await getRejectionReason(bytes)).toBeNull();
    },
  );

  it("can be a GIF without its trailer", async () => {
    const bytes = (await createFile("gif")).slice(0, -1);

    expect(await getRejectionReason(bytes)).toBeNull();
    expect(getImageSize(bytes)).toEqual({ width: 48, height: 64 });
  });

  it("can be a JPEG with malformed EXIF data", async () => {
    const bytes = insertSegment(
      await createFile("jpeg"),
      0xe1,
      "Exif\0\0MM\0*",
    );

    expect(await getRejectionReason(bytes)).toBeNull();
  });

  it("can have exactly 70 MP", async () => {
    expect(
      await getRejectionReason(await createJpegWithDeclaredSize(10_000, 7000)),
    ).toBeNull();
  });
});

describe("the reason for a rejected import", () => {
  it.each(CHECKED_FORMATS)(
    "is truncated for a %s file without its last 8 bytes",
    async (format) => {
      const bytes = (await createFile(format)).slice(0, -8);

      expect(await getRejectionReason(bytes)).toBe("truncated");
    },
  );

  it("is truncated for a JPEG that ends inside its header", async () => {
    const bytes = createGrayJpeg().slice(0, 100);

    expect(await getRejectionReason(bytes)).toBe("truncated");
  });

  it("is truncated for a JPEG whose only end marker is that of its thumbnail", async () => {
    const jpeg = await createFile("jpeg");
    const thumbnail = Buffer.from(jpeg).toString("latin1");

    expect(
      await getRejectionReason(
        insertSegment(jpeg.subarray(0, -10), 0xe1, thumbnail),
      ),
    ).toBe("truncated");
  });

  it("is unreadable for a JPEG with five million empty segments", async () => {
    const jpeg = await createFile("jpeg");
    const segments = Buffer.alloc(4 * 5e6, Buffer.of(0xff, 0xe1, 0, 2));
    const bytes = concatenateBytes([
      jpeg.subarray(0, 2),
      segments,
      jpeg.subarray(2),
    ]);

    expect(await getRejectionReason(bytes)).toBe("unreadable");
  });

  it("is empty for a file of 0 bytes", async () => {
    expect(await getRejectionReason(new Uint8Array())).toBe("empty");
  });

  it("is fileTooLarge above 100 MB", async () => {
    expect(await getRejectionReason(new Uint8Array(100e6 + 1))).toBe(
      "fileTooLarge",
    );
  });

  it("is tooManyPixels if the header declares more than 70 MP", async () => {
    expect(
      await getRejectionReason(await createJpegWithDeclaredSize(10_001, 7000)),
    ).toBe("tooManyPixels");
  });

  it("is tooManyPixels if the converted copy exceeds 70 MP", async () => {
    mockConversion(12_000, 9000);

    expect(await getRejectionReason(await createFile("tiff"))).toBe(
      "tooManyPixels",
    );
  });

  it("is unsupportedFormat if the system has no codec for a known format", async () => {
    convertImage.mockRejectedValue(new Error("No decoder"));

    expect(await getRejectionReason(await createFile("avif"))).toBe(
      "unsupportedFormat",
    );
  });

  it("is notAnImage if the system has no codec for unknown content", async () => {
    convertImage.mockRejectedValue(new Error("No decoder"));

    expect(await getRejectionReason(Buffer.from("Plain text"))).toBe(
      "notAnImage",
    );
  });

  it("is diskFull if the system cannot write its copy", async () => {
    availableByteCount = 0;

    expect(await getRejectionReason(await createFile("avif"))).toBe("diskFull");
  });

  it("is diskFull if the copy with metadata does not fit", async () => {
    availableByteCount = createGrayJpeg().length;

    expect(await getRejectionReason(await createFile("avif"))).toBe("diskFull");
  });
});

it("deletes the picked file and its converted copy after a rejection", async () => {
  mockConversion(12_000, 9000);

  await expect(importBytes(await createFile("tiff"))).rejects.toThrow();

  expect(files.size).toBe(0);
});
