import { expectLoggedError } from "../../../test/loggedErrors";
import type { SceneId } from "../../catalog/scenes";
import { getStyle } from "../../catalog/styles";
import { ModelLoadError } from "../../detection/sceneClassifier";
import {
  createSceneSelector,
  getActiveStyle,
  type SceneSelector,
} from "../sceneSelector";

const classifyPixels = jest.fn();
let selector: SceneSelector;

beforeEach(() => {
  selector = createSceneSelector({
    classifyPixels: classifyPixels.mockReset(),
  });
});

async function detectScene(sceneId: SceneId) {
  classifyPixels.mockResolvedValue({ sceneId, confidence: 1 });
  for (let runIndex = 0; runIndex < 3; runIndex++)
    await selector.classifySample(new Uint8Array());
}

function getActiveStyleId() {
  return getActiveStyle(selector.state.getState()).id;
}

it("uses the first style of the detected scene", async () => {
  await detectScene("pet");
  expect(getActiveStyleId()).toBe("sunny");
});

it("returns to the style that the user chose for a scene", async () => {
  await detectScene("pet");
  selector.chooseStyle(getStyle("wool"));
  await detectScene("food");
  await detectScene("pet");
  expect(getActiveStyleId()).toBe("wool");
});

it("keeps a locked scene when results arrive later", async () => {
  selector.lockScene("night");
  await detectScene("pet");
  expect(getActiveStyleId()).toBe("evening");
});

it("shows the detected scene as soon as it is unlocked", async () => {
  selector.lockScene("night");
  await detectScene("pet");
  selector.lockScene(null);
  expect(getActiveStyleId()).toBe("sunny");
});

it("drops a sample while the model is busy", () => {
  classifyPixels.mockReturnValue(new Promise(() => {}));
  void selector.classifySample(new Uint8Array());
  void selector.classifySample(new Uint8Array());
  expect(classifyPixels).toHaveBeenCalledTimes(1);
});

it("ignores detections while it is frozen", async () => {
  selector.setFrozen(true);
  await detectScene("pet");
  expect(getActiveStyleId()).toBe("clear");
});

it.each([
  [1, "cinema"],
  [-1, "paper"],
] as const)("steps by %i from the first style to %s", (offset, expectedId) => {
  selector.chooseAdjacentStyle(offset);
  expect(getActiveStyleId()).toBe(expectedId);
});

describe("the detection", () => {
  async function runUnsureModel(runCount: number) {
    classifyPixels.mockResolvedValue({ sceneId: "travel", confidence: 0.4 });
    for (let runIndex = 0; runIndex < runCount; runIndex++)
      await selector.classifySample(new Uint8Array());
  }

  beforeEach(() => detectScene("food"));

  it("stays current through two unsure runs", async () => {
    await runUnsureModel(2);
    expect(selector.state.getState().isDetectionCurrent).toBe(true);
  });

  it("is no longer current after three unsure runs", async () => {
    await runUnsureModel(3);
    expect(selector.state.getState().isDetectionCurrent).toBe(false);
  });

  it("is no longer current after a reset", () => {
    selector.resetDetection();
    expect(selector.state.getState().isDetectionCurrent).toBe(false);
  });
});

describe("after a failed run, detection", () => {
  async function failRun(error: Error) {
    expectLoggedError("Failed to classify a camera frame");
    classifyPixels.mockRejectedValueOnce(error);
    await selector.classifySample(new Uint8Array());
  }

  it("continues if an inference failed", async () => {
    await failRun(new Error("NaN"));
    await detectScene("pet");
    expect(getActiveStyleId()).toBe("sunny");
  });

  it("does not reload the model for each sample", async () => {
    await failRun(new ModelLoadError());
    await detectScene("pet");
    expect(classifyPixels).toHaveBeenCalledTimes(1);
  });

  it("reloads the model after a reset", async () => {
    await failRun(new ModelLoadError());
    selector.resetDetection();
    await detectScene("pet");
    expect(getActiveStyleId()).toBe("sunny");
  });
});
