// jest-expo backs expo-file-system's real classes with an in-memory native module.
import { Directory, File, Paths } from "expo-file-system";

import { logger } from "../../lib/logger";
import type { DocumentPath, FileUri } from "../../lib/storage/fileStore";
import { deleteTemporaryFiles, fileStore } from "../fileStore";

jest.mock("../../lib/logger");

const BYTES = new Uint8Array([1, 2, 3]);
const PATH = "photos/a.jpg";

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file as File & { uri: FileUri };
}

function readPath(path: DocumentPath) {
  return fileStore.readBytes(fileStore.resolveUri(path));
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
});

describe("deleteTemporaryFiles", () => {
  it.each([
    "ImagePicker/a.heic",
    "ImageManipulator/a.jpg",
    "VisionCamera_1.jpg",
  ])("deletes the temporary file %s", (path) => {
    const file = createCacheFile(path);

    deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });

  it("keeps other cache files", () => {
    const file = createCacheFile("ExponentAsset-c0ffee.png");

    deleteTemporaryFiles();

    expect(file.exists).toBe(true);
  });

  it("logs a failed deletion instead of throwing", () => {
    createCacheFile("VisionCamera_1.jpg");
    jest.spyOn(File.prototype, "delete").mockImplementationOnce(() => {
      throw new Error("EACCES");
    });

    deleteTemporaryFiles();

    expect(logger.error).toHaveBeenCalledTimes(1);
  });
});

describe("writeBytes", () => {
  it("creates the parent directories", async () => {
    await fileStore.writeBytes("a/b/c.jpg", BYTES);

    expect(await readPath("a/b/c.jpg")).toEqual(BYTES);
  });

  it("replaces an existing file", async () => {
    await fileStore.writeBytes(PATH, new Uint8Array(10));

    await fileStore.writeBytes(PATH, BYTES);

    expect(await readPath(PATH)).toEqual(BYTES);
  });

  it("rejects after a short write", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {});

    await expect(fileStore.writeBytes(PATH, BYTES)).rejects.toThrow(
      "Wrote 0 of 3 bytes",
    );
  });
});

describe("moveFile", () => {
  it("creates the parent directories", async () => {
    await fileStore.moveFile(createCacheFile("source.jpg").uri, PATH);

    expect(await readPath(PATH)).toEqual(BYTES);
  });

  it("replaces an existing file", async () => {
    await fileStore.writeBytes(PATH, new Uint8Array(10));

    await fileStore.moveFile(createCacheFile("source.jpg").uri, PATH);

    expect(await readPath(PATH)).toEqual(BYTES);
  });

  it("removes the source", async () => {
    const source = createCacheFile("source.jpg");

    await fileStore.moveFile(source.uri, PATH);

    expect(source.exists).toBe(false);
  });
});

describe("a temporary file", () => {
  it("is a copy under the requested name", async () => {
    const source = createCacheFile("source.jpg");

    const uri = await fileStore.copyToTemporaryFile(source.uri, "copy.jpg");

    expect(uri).toMatch(/\/copy\.jpg$/);
    expect(await fileStore.readBytes(uri)).toEqual(await source.bytes());
  });

  it("does not replace another of the same name", async () => {
    const uri = await fileStore.writeTemporaryFile(BYTES, "a.jpg");

    await fileStore.writeTemporaryFile(new Uint8Array(10), "a.jpg");

    expect(await fileStore.readBytes(uri)).toEqual(BYTES);
  });

  it("is deleted after a short write", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {});

    await expect(fileStore.writeTemporaryFile(BYTES, "a.jpg")).rejects.toThrow(
      "Wrote 0 of 3 bytes",
    );

    expect(new Directory(Paths.cache, "Temporary").list()).toEqual([]);
  });

  it("is deleted by deleteTemporaryFiles", async () => {
    const uri = await fileStore.writeTemporaryFile(BYTES, "a.jpg");

    deleteTemporaryFiles();

    expect(fileStore.getByteCount(uri)).toBeNull();
  });
});

describe.each([
  "my photo.jpg",
  "#1?.jpg",
  "100%.jpg",
  "a%20b.jpg",
  "été写真.jpg",
])("the file name %s", (name) => {
  it("is percent-encoded by resolveUri", () => {
    expect(fileStore.resolveUri(`photos/${name}`)).toBe(
      `${Paths.document.uri}photos/${encodeURIComponent(name)}`,
    );
  });

  it("is read from its encoded URI", async () => {
    createCacheFile(name);

    expect(
      await fileStore.readBytes(
        (Paths.cache.uri + encodeURIComponent(name)) as FileUri,
      ),
    ).toEqual(BYTES);
  });

  it("is decoded by listPaths", async () => {
    await fileStore.writeBytes(`photos/${name}`, BYTES);

    expect(await fileStore.listPaths("photos")).toEqual([`photos/${name}`]);
  });
});

it.each([0, 3])(
  "getByteCount returns %i for a file of that size",
  async (byteCount) => {
    await fileStore.writeBytes(PATH, new Uint8Array(byteCount));

    expect(fileStore.getByteCount(fileStore.resolveUri(PATH))).toBe(byteCount);
  },
);

it("getByteCount returns null for a missing file", () => {
  expect(fileStore.getByteCount(fileStore.resolveUri(PATH))).toBeNull();
});

it("deleteFile removes the file", async () => {
  const file = createCacheFile("a.jpg");

  await fileStore.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

it("deleteFile resolves for a missing file", async () => {
  await expect(
    fileStore.deleteFile(fileStore.resolveUri(PATH)),
  ).resolves.toBeUndefined();
});

it("listPaths omits subdirectories", async () => {
  await fileStore.writeBytes(PATH, BYTES);
  await fileStore.writeBytes("photos/nested/b.jpg", BYTES);

  expect(await fileStore.listPaths("photos")).toEqual([PATH]);
});

it("listPaths returns no paths for a missing directory", async () => {
  expect(await fileStore.listPaths("photos")).toEqual([]);
});
