import { Skia } from "@shopify/react-native-skia";
import { readFileSync } from "node:fs";

import { nodeModelRuntime } from "../../../dev/nodeModelRuntime";
import { decodeImage } from "../../../test/skiaFixtures";
import { logger } from "../../logger";
import type { SceneModel } from "../modelRuntime";
import { createSceneClassifier, ModelLoadError } from "../sceneClassifier";

jest.mock("../../logger");

const BLACK_PIXELS = new Uint8Array(224 * 224 * 4);
const CONFIDENT_FOOD = Float32Array.of(0.25, 0.75, 0, 0, 0, 0, 0, 0);
const UNCERTAIN_FOOD = Float32Array.of(0, 0.55, 0.45, 0, 0, 0, 0, 0);

function readSamplePhoto(name: string) {
  return decodeImage(
    new Uint8Array(readFileSync(`dev/sample-photos/${name}.jpg`)),
  );
}

function createFakeRuntime(runInference: SceneModel["runInference"]) {
  return { loadModel: jest.fn(async () => ({ runInference })) };
}

function createFailingRuntime(error: Error) {
  return { loadModel: jest.fn().mockRejectedValue(error) };
}

afterEach(() => jest.restoreAllMocks());

describe("model loading", () => {
  it("does not start before the first classification", () => {
    const runtime = createFakeRuntime(async () => CONFIDENT_FOOD);
    createSceneClassifier(runtime);
    expect(runtime.loadModel).not.toHaveBeenCalled();
  });

  it("happens once", async () => {
    const runtime = createFakeRuntime(async () => CONFIDENT_FOOD);
    const classifier = createSceneClassifier(runtime);
    await classifier.classifyPixels(BLACK_PIXELS);
    await classifier.classifyPixels(BLACK_PIXELS);
    expect(runtime.loadModel).toHaveBeenCalledTimes(1);
  });

  it("is repeated after a failure", async () => {
    const runtime = createFakeRuntime(async () => CONFIDENT_FOOD);
    runtime.loadModel.mockRejectedValueOnce(new Error("Out of memory"));
    const classifier = createSceneClassifier(runtime);
    await expect(classifier.classifyPixels(BLACK_PIXELS)).rejects.toThrow(
      ModelLoadError,
    );
    expect((await classifier.classifyPixels(BLACK_PIXELS)).sceneId).toBe(
      "food",
    );
  });
});

describe("classifyPixels", () => {
  it("returns the most probable scene", async () => {
    const classifier = createSceneClassifier(
      createFakeRuntime(async () => CONFIDENT_FOOD),
    );
    expect(await classifier.classifyPixels(BLACK_PIXELS)).toEqual({
      sceneId: "food",
      confidence: 0.75,
    });
  });

  it("runs one inference at a time", async () => {
    const events: string[] = [];
    const classifier = createSceneClassifier(
      createFakeRuntime(async () => {
        events.push("start");
        await new Promise((resolve) => setTimeout(resolve));
        events.push("end");
        return CONFIDENT_FOOD;
      }),
    );
    await Promise.all([
      classifier.classifyPixels(BLACK_PIXELS),
      classifier.classifyPixels(BLACK_PIXELS),
    ]);
    expect(events).toEqual(["start", "end", "start", "end"]);
  });

  it("rejects if the model fails to load", async () => {
    const classifier = createSceneClassifier(
      createFailingRuntime(new Error("Invalid model")),
    );
    await expect(classifier.classifyPixels(BLACK_PIXELS)).rejects.toThrow(
      "Invalid model",
    );
  });

  it.each([
    ["NaN", Float32Array.of(0, 1, 0, 0, 0, 0, 0, NaN)],
    ["too few classes", Float32Array.of(0, 1)],
  ])("rejects if the model returns %s", async (_, output) => {
    const classifier = createSceneClassifier(
      createFakeRuntime(async () => output),
    );
    await expect(classifier.classifyPixels(BLACK_PIXELS)).rejects.toThrow(
      "a finite value per class",
    );
  });

  it("continues after a failed inference", async () => {
    const runInference = jest
      .fn()
      .mockRejectedValueOnce(new Error("Inference failed"))
      .mockResolvedValue(CONFIDENT_FOOD);
    const classifier = createSceneClassifier(createFakeRuntime(runInference));
    await expect(classifier.classifyPixels(BLACK_PIXELS)).rejects.toThrow();
    expect(await classifier.classifyPixels(BLACK_PIXELS)).toMatchObject({
      sceneId: "food",
    });
  });
});

describe("classifyImage", () => {
  it("needs no GPU, which iOS denies in the background", async () => {
    jest.spyOn(Skia.Surface, "MakeOffscreen").mockReturnValue(null);
    const classifier = createSceneClassifier(
      createFakeRuntime(async () => CONFIDENT_FOOD),
    );
    expect(await classifier.classifyImage(readSamplePhoto("food-2"))).toBe(
      "food",
    );
  });

  it("returns General below a confidence of 0.6", async () => {
    const classifier = createSceneClassifier(
      createFakeRuntime(async () => UNCERTAIN_FOOD),
    );
    expect(await classifier.classifyImage(readSamplePhoto("food-2"))).toBe(
      "general",
    );
  });

  it("returns null if the model fails", async () => {
    const classifier = createSceneClassifier(
      createFailingRuntime(new Error("Invalid model")),
    );
    expect(
      await classifier.classifyImage(readSamplePhoto("food-2")),
    ).toBeNull();
  });

  it("logs a model failure", async () => {
    const error = new Error("Out of memory");
    const classifier = createSceneClassifier(createFailingRuntime(error));
    await classifier.classifyImage(readSamplePhoto("food-2"));
    expect(logger.error).toHaveBeenCalledWith(expect.any(String), {
      error: expect.objectContaining({
        message: expect.stringContaining(error.message),
      }),
    });
  });
});

describe("with the bundled model", () => {
  it.each([
    ["food-2", "food"],
    ["pet-1", "pet"],
  ])("classifies %s as %s", async (name, expectedSceneId) => {
    const classifier = createSceneClassifier(nodeModelRuntime);
    expect(await classifier.classifyImage(readSamplePhoto(name))).toBe(
      expectedSceneId,
    );
  });

  it.each([
    ["a covered lens", 0],
    ["a blank wall", 200],
  ])("is confident that %s is General", async (_, level) => {
    const classifier = createSceneClassifier(nodeModelRuntime);
    const prediction = await classifier.classifyPixels(
      BLACK_PIXELS.map(() => level),
    );
    expect(prediction.sceneId).toBe("general");
    expect(prediction.confidence).toBeGreaterThanOrEqual(0.6);
  });
});
