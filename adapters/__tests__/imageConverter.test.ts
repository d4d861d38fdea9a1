import { imageConverter } from "../imageConverter";

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  resize: jest.fn(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

const SOURCE_URI = "file:///cache/photo.heic";
const SAVED_FILE = { uri: "file:///cache/copy.jpg", width: 30, height: 40 };
const OPTIONS = { size: null, quality: 0.8 } as const;

beforeEach(() => {
  jest.clearAllMocks();
  mockImage.saveAsync.mockResolvedValue({ ...SAVED_FILE, base64: null });
});

describe("imageConverter", () => {
  it("saves a JPEG copy at the requested quality", async () => {
    await expect(
      imageConverter.convertImage(SOURCE_URI, OPTIONS),
    ).resolves.toEqual(SAVED_FILE);
    expect(mockImage.saveAsync).toHaveBeenCalledWith({
      format: "jpeg",
      compress: 0.8,
    });
  });

  it("does not resize if size is null", async () => {
    await imageConverter.convertImage(SOURCE_URI, OPTIONS);

    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  it("passes both edges when resizing", async () => {
    const size = { width: 30, height: 40 };

    await imageConverter.convertImage(SOURCE_URI, { ...OPTIONS, size });

    expect(mockContext.resize).toHaveBeenCalledWith(size);
  });

  it("releases the native bitmaps if saving fails", async () => {
    mockImage.saveAsync.mockRejectedValue(new Error("ENOSPC"));

    await expect(
      imageConverter.convertImage(SOURCE_URI, OPTIONS),
    ).rejects.toThrow("ENOSPC");
    expect(mockImage.release).toHaveBeenCalled();
    expect(mockContext.release).toHaveBeenCalled();
  });
});
