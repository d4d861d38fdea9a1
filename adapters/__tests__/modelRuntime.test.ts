import { loadTensorflowModel } from "react-native-fast-tflite";

import { modelRuntime } from "../modelRuntime";

const INPUT_BYTE_LENGTH = 224 * 224 * 3;
const LOCAL_URI = "file:///cache/scene-classifier.tflite";

const mockDownloadAsync = jest.fn();
const mockRun = jest.fn<Promise<ArrayBuffer[]>, [ArrayBuffer[]]>();

jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsync }) },
}));

jest.mock("react-native-fast-tflite", () => ({
  loadTensorflowModel: jest.fn(async () => ({
    inputs: [{ name: "image", dataType: "uint8", shape: [1, 224, 224, 3] }],
    run: mockRun,
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockDownloadAsync.mockResolvedValue({ localUri: LOCAL_URI });
  mockRun.mockResolvedValue([new Float32Array(8).buffer]);
});

it("loads the model from a file, since a resource name cannot be opened", async () => {
  await modelRuntime.loadModel();
  const [source] = jest.mocked(loadTensorflowModel).mock.lastCall!;
  expect(source).toEqual({ url: LOCAL_URI });
});

it("rejects if the asset has no local file", async () => {
  mockDownloadAsync.mockResolvedValue({ localUri: null });
  await expect(modelRuntime.loadModel()).rejects.toThrow("no localUri");
});

it("passes only the viewed bytes of a larger buffer", async () => {
  const model = await modelRuntime.loadModel();
  const rgbBytes = new Uint8Array(INPUT_BYTE_LENGTH + 4).subarray(4).fill(7);
  await model.runInference(rgbBytes);
  const [[inputBuffer]] = mockRun.mock.calls[0];
  expect(Buffer.from(inputBuffer).equals(rgbBytes)).toBe(true);
});

it("rejects an input of the wrong length", async () => {
  const model = await modelRuntime.loadModel();
  await expect(model.runInference(new Uint8Array(3))).rejects.toThrow(
    "must be 150528, received 3",
  );
});

it("returns a copy of the reused output buffer", async () => {
  const nativeOutput = Float32Array.of(0.25, 0.75);
  mockRun.mockResolvedValue([nativeOutput.buffer]);
  const model = await modelRuntime.loadModel();
  const output = await model.runInference(new Uint8Array(INPUT_BYTE_LENGTH));
  nativeOutput.fill(0);
  expect([...output]).toEqual([0.25, 0.75]);
});
