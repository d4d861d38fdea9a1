import type { SceneId } from "../../catalog/scenes";
import { getStyle } from "../../catalog/styles";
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
