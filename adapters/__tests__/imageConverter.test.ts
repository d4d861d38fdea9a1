import type { Size } from "../../lib/imaging/size";
import { imageConverter } from "../imageConverter";

const SOURCE_URI = "file:///cache/photo.heic";
const SOURCE_SIZE = { width: 300, height: 400 };

const retainedObjects = new Set<FakeSharedObject>();
let isDiskFull = false;

class FakeSharedObject {
  constructor(protected size: Size) {
    retainedObjects.add(this);
  }

  release() {
    retainedObjects.delete(this);
  }
}

class FakeImage extends FakeSharedObject {
  async saveAsync({ format = "png", compress = 1 }) {
    if (isDiskFull) throw new Error("ENOSPC");
    return { ...this.size, uri: `file:///cache/${compress}.${format}` };
  }
}

class FakeContext extends FakeSharedObject {
  async renderAsync() {
    return new FakeImage(this.size);
  }
}

const mockCreateContext = () => new FakeContext(SOURCE_SIZE);

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockCreateContext() },
  SaveFormat: { JPEG: "jpeg" },
}));

beforeEach(() => {
  retainedObjects.clear();
  isDiskFull = false;
});

it("saves a JPEG copy at the highest quality", async () => {
  const { uri } = await imageConverter.convertImage(SOURCE_URI);

  expect(uri).toBe("file:///cache/1.jpeg");
});

it("reports the source's size", async () => {
  const copy = await imageConverter.convertImage(SOURCE_URI);

  expect(copy).toMatchObject(SOURCE_SIZE);
});

it("releases the native bitmaps after saving", async () => {
  await imageConverter.convertImage(SOURCE_URI);

  expect(retainedObjects.size).toBe(0);
});

it("releases the native bitmaps if saving fails", async () => {
  isDiskFull = true;

  await expect(imageConverter.convertImage(SOURCE_URI)).rejects.toThrow(
    "ENOSPC",
  );

  expect(retainedObjects.size).toBe(0);
});
