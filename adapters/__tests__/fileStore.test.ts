// jest-expo backs expo-file-system's real classes with an in-memory native module.
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { logger } from "../../lib/logger";
import type { FileStore } from "../../lib/storage/fileStore";
import { DeviceUtilities } from "../../modules/device-utilities";
import { createFileStore } from "../fileStore";

jest.mock("../../modules/device-utilities", () => ({
  DeviceUtilities: { excludeFromBackup: jest.fn(async () => {}) },
}));
jest.mock("../../lib/logger");

const BYTES = new Uint8Array([1, 2, 3]);
const PATH = "photos/a.jpg";

let fileStore: FileStore;

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file;
}

function readPath(path: string) {
  return fileStore.readBytes(fileStore.resolveUri(path));
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
  fileStore = createFileStore();
});

describe("createFileStore", () => {
  test("excludes the documents directory from backup on iOS only", () => {
    const expectedCalls = Platform.OS === "ios" ? [[Paths.document.uri]] : [];

    expect(jest.mocked(DeviceUtilities.excludeFromBackup).mock.calls).toEqual(
      expectedCalls,
    );
  });

  test.each([
    "ImagePicker/a.heic",
    "ImageManipulator/a.jpg",
    "VisionCamera_1.jpg",
  ])("deletes the temporary file %s", (path) => {
    const file = createCacheFile(path);

    createFileStore();

    expect(file.exists).toBe(false);
  });

  test("keeps other cache files", () => {
    const file = createCacheFile("ExponentAsset-c0ffee.png");

    createFileStore();

    expect(file.exists).toBe(true);
  });

  test("logs a failed deletion instead of throwing", () => {
    createCacheFile("VisionCamera_1.jpg");
    jest.spyOn(File.prototype, "delete").mockImplementationOnce(() => {
      throw new Error("EACCES");
    });

    createFileStore();

    expect(logger.error).toHaveBeenCalledTimes(1);
  });
});

describe("writeBytes", () => {
  test("creates the parent directories", async () => {
    await fileStore.writeBytes("a/b/c.jpg", BYTES);

    expect(await readPath("a/b/c.jpg")).toEqual(BYTES);
  });

  test("replaces an existing file", async () => {
    await fileStore.writeBytes(PATH, new Uint8Array(10));

    await fileStore.writeBytes(PATH, BYTES);

    expect(await readPath(PATH)).toEqual(BYTES);
  });

  test("rejects after a short write", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {});

    await expect(fileStore.writeBytes(PATH, BYTES)).rejects.toThrow(
      "Wrote 0 of 3 bytes",
    );
  });
});

describe.each([
  { method: "moveFile", keepsSource: false },
  { method: "copyFile", keepsSource: true },
] as const)("$method", ({ method, keepsSource }) => {
  test("creates the parent directories", async () => {
    await fileStore[method](createCacheFile("source.jpg").uri, PATH);

    expect(await readPath(PATH)).toEqual(BYTES);
  });

  test("replaces an existing file", async () => {
    await fileStore.writeBytes(PATH, new Uint8Array(10));

    await fileStore[method](createCacheFile("source.jpg").uri, PATH);

    expect(await readPath(PATH)).toEqual(BYTES);
  });

  test(`${keepsSource ? "keeps" : "removes"} the source`, async () => {
    const source = createCacheFile("source.jpg");

    await fileStore[method](source.uri, PATH);

    expect(source.exists).toBe(keepsSource);
  });
});

describe.each([
  "my photo.jpg",
  "#1?.jpg",
  "100%.jpg",
  "a%20b.jpg",
  "été写真.jpg",
])("the file name %s", (name) => {
  test("is percent-encoded by resolveUri", () => {
    expect(fileStore.resolveUri(name)).toBe(
      Paths.document.uri + encodeURIComponent(name),
    );
  });

  test("is read from its encoded URI", async () => {
    createCacheFile(name);

    expect(
      await fileStore.readBytes(Paths.cache.uri + encodeURIComponent(name)),
    ).toEqual(BYTES);
  });

  test("is decoded by listPaths", async () => {
    await fileStore.writeBytes(`photos/${name}`, BYTES);

    expect(await fileStore.listPaths("photos")).toEqual([`photos/${name}`]);
  });
});

test.each([0, 3])(
  "getByteCount returns %i for a file of that size",
  async (byteCount) => {
    await fileStore.writeBytes(PATH, new Uint8Array(byteCount));

    expect(fileStore.getByteCount(fileStore.resolveUri(PATH))).toBe(byteCount);
  },
);

test("getByteCount returns null for a missing file", () => {
  expect(fileStore.getByteCount(fileStore.resolveUri(PATH))).toBeNull();
});

test("deleteFile removes the file", async () => {
  const file = createCacheFile("a.jpg");

  await fileStore.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

test("deleteFile resolves for a missing file", async () => {
  await expect(
    fileStore.deleteFile(fileStore.resolveUri(PATH)),
  ).resolves.toBeUndefined();
});

test("listPaths omits subdirectories", async () => {
  await fileStore.writeBytes(PATH, BYTES);
  await fileStore.writeBytes("photos/nested/b.jpg", BYTES);

  expect(await fileStore.listPaths("photos")).toEqual([PATH]);
});

test("listPaths returns no paths for a missing directory", async () => {
  expect(await fileStore.listPaths("photos")).toEqual([]);
});
